import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionTile, ActionTileRow } from "@/components/ui/action-tile";
import { AmountText } from "@/components/ui/amount-text";
import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { BrandCard } from "@/components/ui/brand-card";
import { FoilButton } from "@/components/ui/foil-strip";
import { ListRow } from "@/components/ui/list-row";
import { GroupedSection } from "@/components/ui/section";
import { Skeleton, SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { useTextSeparator } from "@/components/ui/use-text-separator";
import { formatUnbrokenPhone } from "@/lib/agents/presentation";
import { useCanSubmit } from "@/lib/agents/queries";
import type { AgentDetail } from "@/lib/agents/types";
import { getDebtLabel } from "@/lib/debts/presentation";
import { formatNaira } from "@/lib/formats/money";
import { formatCardCount } from "@/lib/stock/presentation";
import { formatDayAndMonth, toLagosDate } from "@/lib/time/dates";
import { sizes, spacing } from "@/lib/ui/theme";

import type { AgentAction } from "./agent-action-sheet";
import { CallButton } from "./contact";

interface AgentProps {
  agent: AgentDetail;
}

interface AgentDetailsProps extends AgentProps {
  onAction(action: AgentAction): void;
}

export function AgentDetails({ agent, onAction }: AgentDetailsProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { name, outlet } = agent;
  const phone = formatUnbrokenPhone(agent.phone);
  return (
    <View style={styles.sections}>
      <ListRow
        title={name}
        subtitle={outlet ? `${outlet.name}, ${outlet.town}\n${phone}` : phone}
        leading={!isLargeText && <Avatar name={name} />}
        trailing={<CallButton contact={agent} />}
      />
      {agent.isFrozen && <Banner tone="danger" icon="lock" message={t("agents.detail.frozen")} />}
      {agent.isSuspended && (
        <Banner
          tone="warning"
          icon="pause"
          message={t("agents.detail.suspended")}
          action={{ label: t("agents.detail.resume"), onPress: () => onAction("resume") }}
        />
      )}
      <DebtCard agent={agent} />
      <Shortcuts agent={agent} />
      <RecordLinks agent={agent} />
      <ManagementLinks agent={agent} onAction={onAction} />
    </View>
  );
}

export function AgentDetailsSkeleton() {
  return (
    <View style={styles.sections}>
      <SkeletonRows count={1} />
      <Skeleton height={184} />
      <Skeleton height={72} />
      <Skeleton height={3 * sizes.row} />
    </View>
  );
}

function DebtCard({ agent: { id, debtKobo, lastRemittanceAt } }: AgentProps) {
  const { t } = useTranslation();
  const canSubmit = useCanSubmit();
  const separator = useTextSeparator();
  const label = getDebtLabel("groupMember", debtKobo);
  const date = lastRemittanceAt && formatDayAndMonth(toLagosDate(lastRemittanceAt));
  return (
    <BrandCard style={styles.debtCard}>
      <View accessible>
        <Text variant="detail" color="onBrandSecondary">
          {date ? t("debts.lastPaid", { label, separator, date }) : label}
        </Text>
        <AmountText amountKobo={Math.abs(debtKobo)} color="onBrand" testID="agent-debt" />
      </View>
      <FoilButton
        icon="cash"
        label={t("debts.remittance.title")}
        disabled={!canSubmit}
        onPress={() => router.navigate(`/record-payment?agentId=${id}`)}
      />
    </BrandCard>
  );
}

function Shortcuts({ agent }: AgentProps) {
  const { t } = useTranslation();
  const canSubmit = useCanSubmit();
  const params = { scope: "sales", agentId: agent.id, agentName: agent.name };
  return (
    <ActionTileRow>
      <ActionTile
        icon="stock"
        label={t("agents.detail.allocate")}
        accessibilityLabel={t("stock.allocation.title")}
        disabled={!canSubmit || agent.isFrozen}
        onPress={() => router.navigate(`/allocate?agentId=${agent.id}`)}
      />
      <ActionTile
        icon="transactions"
        label={t("common.tabs.transactions")}
        onPress={() => router.navigate({ pathname: "/history", params })}
      />
      <ActionTile
        icon="chart"
        label={t("common.tabs.statistics")}
        onPress={() => router.navigate({ pathname: "/insights", params })}
      />
    </ActionTileRow>
  );
}

function RowValue({ children }: { children: string }) {
  return (
    <Text variant="detail" color="textSecondary">
      {children}
    </Text>
  );
}

function RecordLinks({ agent: { id, stock, salesToday, creditLimitKobo } }: AgentProps) {
  const { t } = useTranslation();
  return (
    <GroupedSection>
      <ListRow
        icon="card"
        title={t("stock.title")}
        value={<RowValue>{formatCardCount(stock.cardCount)}</RowValue>}
        hasChevron
        hasDivider
        onPress={() => router.navigate(`/stock?agentId=${id}`)}
      />
      <ListRow
        icon="ledger"
        title={t("debts.history.title")}
        subtitle={t("agents.detail.salesToday", { amount: formatNaira(salesToday.amountKobo) })}
        hasChevron
        hasDivider
        onPress={() => router.navigate(`/debt?agentId=${id}`)}
      />
      <ListRow
        icon="limits"
        title={t("debts.limit.title")}
        value={<RowValue>{formatNaira(creditLimitKobo)}</RowValue>}
        hasChevron
        onPress={() => router.navigate(`/credit-limit?agentId=${id}`)}
      />
    </GroupedSection>
  );
}

function ManagementLinks({ agent: { id, stock, isSuspended }, onAction }: AgentDetailsProps) {
  const { t } = useTranslation();
  const canSubmit = useCanSubmit();
  const canTakeCards = canSubmit && stock.cardCount > 0;
  const suspensionAction = isSuspended ? "resume" : "pause";
  return (
    <GroupedSection>
      <ListRow
        icon="undo"
        title={t("stock.recall.title")}
        hasChevron
        hasDivider
        disabled={!canTakeCards}
        onPress={() => router.navigate(`/recall?agentId=${id}`)}
      />
      <ListRow
        icon="warning"
        title={t("stock.loss.title")}
        hasChevron
        hasDivider
        disabled={!canTakeCards}
        onPress={() => router.navigate(`/report-lost?agentId=${id}`)}
      />
      <ListRow
        icon={isSuspended ? "play" : "pause"}
        title={t(`agents.actions.${suspensionAction}.title`)}
        titleColor={isSuspended ? "accent" : "danger"}
        hasDivider
        disabled={!canSubmit}
        onPress={() => onAction(suspensionAction)}
      />
      <ListRow
        icon="personRemove"
        title={t("agents.actions.remove.title")}
        titleColor="danger"
        disabled={!canSubmit}
        onPress={() => onAction("remove")}
      />
    </GroupedSection>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md, marginTop: -spacing.sm },
  debtCard: { gap: spacing.xl },
});
