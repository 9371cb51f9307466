import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SalesCard } from "@/components/sales/sales-card";
import { StockSection } from "@/components/stock/stock-section";
import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FoilButton } from "@/components/ui/foil-strip";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { GroupedSection } from "@/components/ui/section";
import { Skeleton, SkeletonRows } from "@/components/ui/skeleton";
import { useDevice } from "@/device/device-services";
import { useCanChangeStock } from "@/lib/agents/availability";
import type { AgentDetail } from "@/lib/agents/types";
import { formatPhone } from "@/lib/formats/phone";
import { spacing } from "@/lib/ui/theme";

export function AgentDetails({ agent }: { agent: AgentDetail }) {
  const { t } = useTranslation();
  const canChangeStock = useCanChangeStock();
  return (
    <>
      <AgentContact agent={agent} />
      {agent.isFrozen && <Banner tone="danger" icon="lock" message={t("agents.detail.frozen")} />}
      <SalesCard seller="agent" sales={agent.salesToday}>
        <FoilButton
          icon="stock"
          label={t("stock.allocation.title")}
          disabled={!canChangeStock || agent.isFrozen}
          onPress={() => router.navigate(`/allocate?agentId=${agent.id}`)}
        />
      </SalesCard>
      <SalesLinks agent={agent} />
      <StockSection
        levels={agent.stockItems}
        emptyMessage={t("stock.empty.groupMember")}
        onOpen={() => router.navigate(`/stock?agentId=${agent.id}`)}
      />
      <StockLinks agentId={agent.id} canRecall={canChangeStock && agent.stock.cardCount > 0} />
    </>
  );
}

export function AgentDetailsSkeleton() {
  return (
    <>
      <SkeletonRows count={1} />
      <Skeleton height={184} />
      <Skeleton width={96} />
      <Skeleton height={88} />
    </>
  );
}

function AgentContact({ agent: { name, phone } }: { agent: AgentDetail }) {
  const { t } = useTranslation();
  const { openUrl } = useDevice();
  const call = useMutation({ mutationFn: () => openUrl(`tel:${phone}`) });
  return (
    <>
      <ListRow
        title={name}
        subtitle={formatPhone(phone)}
        leading={<Avatar name={name} size={56} />}
        trailing={
          <IconButton icon="call" label={t("agents.detail.call", { name })} onPress={call.mutate} />
        }
      />
      {call.isError && <Banner tone="danger" message={t("agents.detail.callFailed")} />}
    </>
  );
}

function SalesLinks({ agent }: { agent: AgentDetail }) {
  const { t } = useTranslation();
  const params = { scope: "sales", agentId: agent.id, agentName: agent.name };
  return (
    <View style={styles.salesLinks}>
      <Button
        variant="pill"
        icon="transactions"
        label={t("common.tabs.transactions")}
        onPress={() => router.navigate({ pathname: "/history", params })}
        style={styles.salesLink}
      />
      <Button
        variant="pill"
        icon="chart"
        label={t("common.tabs.statistics")}
        onPress={() => router.navigate({ pathname: "/insights", params })}
        style={styles.salesLink}
      />
    </View>
  );
}

function StockLinks({ agentId, canRecall }: { agentId: string; canRecall: boolean }) {
  const { t } = useTranslation();
  return (
    <GroupedSection>
      <ListRow
        icon="history"
        title={t("stock.movements.title")}
        hasChevron
        hasDivider
        onPress={() => router.navigate(`/stock-movements?agentId=${agentId}`)}
      />
      <ListRow
        icon="undo"
        title={t("stock.recall.title")}
        hasChevron
        disabled={!canRecall}
        onPress={() => router.navigate(`/recall?agentId=${agentId}`)}
      />
    </GroupedSection>
  );
}

const styles = StyleSheet.create({
  salesLinks: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: -spacing.sm },
  salesLink: { flexGrow: 1, minWidth: "45%" },
});
