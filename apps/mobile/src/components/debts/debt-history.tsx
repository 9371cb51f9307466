import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PagedList } from "@/components/queries/paged-list";
import { StaleDataBanner } from "@/components/queries/query-state";
import { RequestBanner } from "@/components/requests/request-banner";
import { Avatar } from "@/components/ui/avatar";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useRefreshAgentQueries } from "@/lib/agents/queries";
import { type DebtEvent, getEventDetail, getEventTitle } from "@/lib/debts/presentation";
import { type DebtFilters, useDebtHistory } from "@/lib/debts/requests";
import { formatNaira } from "@/lib/formats/money";
import { getServerTime } from "@/lib/time/server-clock";
import { useClockValue } from "@/lib/time/use-clock-value";
import { spacing } from "@/lib/ui/theme";

import { DebtSummary, type DebtSummaryProps } from "./debt-cards";
import { ReversalSheet } from "./remittance-sheets";

const EVENT_ICONS = {
  sales: "card",
  void: "undo",
  remittance: "cash",
  reversal: "undo",
  adjustment: "edit",
} as const;

interface DebtHistoryProps {
  filters?: DebtFilters;
  /** Undefined until `summaryQuery` has data. */
  summary: DebtSummaryProps | undefined;
  summaryQuery: UseQueryResult<unknown>;
  /** Undefined when the user is the creditor. */
  creditorName?: string;
}

/** A debt, and the events that changed it. */
export function DebtHistory({
  filters = {},
  summary,
  summaryQuery,
  creditorName,
}: DebtHistoryProps) {
  const { t } = useTranslation();
  const query = useDebtHistory(filters);
  const refreshAgentQueries = useRefreshAgentQueries();
  const [openRemittance, setOpenRemittance] = useState<DebtEvent>();
  const isCreditor = Boolean(filters.scope ?? filters.agentId);

  const header = (
    <>
      <StaleDataBanner query={summaryQuery.isRefetchError ? summaryQuery : query} />
      <RequestBanner />
      <View style={styles.summary}>
        {summary ? (
          <DebtSummary {...summary} />
        ) : (
          summaryQuery.isLoading && <Skeleton height={146} />
        )}
      </View>
    </>
  );
  return (
    <Screen isScrollable={false}>
      <PagedList
        testID="debt-history"
        query={query}
        header={header}
        emptyState={<EmptyState icon="ledger" message={t("debts.history.empty")} />}
        errorTitle={t("debts.history.loadFailed")}
        onRefresh={refreshAgentQueries}
        renderRow={(event) => (
          <DebtEventRow
            event={event}
            creditorName={creditorName}
            showsAgent={filters.scope === "agents"}
            onReverse={isCreditor ? () => setOpenRemittance(event) : undefined}
          />
        )}
      />
      {openRemittance && (
        <ReversalSheet remittance={openRemittance} onClose={() => setOpenRemittance(undefined)} />
      )}
    </Screen>
  );
}

interface DebtEventRowProps {
  event: DebtEvent;
  creditorName?: string;
  showsAgent: boolean;
  onReverse?(): void;
}

function DebtEventRow({ event, creditorName, showsAgent, onReverse }: DebtEventRowProps) {
  const { t } = useTranslation();
  const { kind, agentName, amountKobo, balanceAfterKobo, reversibleUntil } = event;
  const detail = useClockValue(() => getEventDetail(event));
  const isReversible = useClockValue(
    () => reversibleUntil !== null && Date.parse(reversibleUntil) > getServerTime(),
  );
  const onPress = isReversible ? onReverse : undefined;
  const eventTitle = getEventTitle(event, creditorName);
  const name = showsAgent ? agentName : null;
  const subtitle = name ? `${eventTitle} · ${detail}` : detail;
  return (
    <ListRow
      title={name ?? eventTitle}
      subtitle={onPress ? `${subtitle}\n${t("debts.reversal.hint")}` : subtitle}
      leading={
        <Avatar icon={EVENT_ICONS[kind]} tone={kind === "remittance" ? "accent" : "neutral"} />
      }
      value={
        <>
          <Text variant="row" weight="semibold" isTabular>
            {formatNaira(amountKobo)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(balanceAfterKobo < 0 ? "debts.history.prepaid" : "debts.history.owed", {
              amount: formatNaira(Math.abs(balanceAfterKobo)),
            })}
          </Text>
        </>
      }
      wrapsText
      hasDivider
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.sm },
});
