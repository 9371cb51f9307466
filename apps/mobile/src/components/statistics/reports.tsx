import { useTranslation } from "react-i18next";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import { formatNaira, formatNairaShort } from "@/lib/formats/money";
import type { Statistics } from "@/lib/statistics/queries";
import type { DateRange } from "@/lib/time/date-range";
import { type HistoryParameters, WALLET_TYPES } from "@/lib/transactions/filters";
import { spacing, useTheme } from "@/lib/ui/theme";

import { BreakdownCard } from "./breakdown-card";
import { TotalOptions, TotalRow, TotalTiles } from "./totals";
import { VolumeCard } from "./volume-card";

interface ReportProps {
  statistics: Statistics;
  range: DateRange;
  /** Opens the transactions behind one total, for the same dates. */
  onOpenHistory(filter: HistoryParameters): void;
}

const FLOWS = ["inflow", "outflow"] as const;
const FLOW_DIRECTIONS = { inflow: "credit", outflow: "debit" } as const;
const FLOW_COLORS = { inflow: "accent", outflow: "text" } as const;

export type Flow = (typeof FLOWS)[number];

interface WalletReportProps extends ReportProps {
  /** Undefined until the user presses a tile. */
  selectedFlow: Flow | undefined;
  onSelectFlow(flow: Flow): void;
}

export function WalletReport({ selectedFlow, onSelectFlow, ...props }: WalletReportProps) {
  const { t } = useTranslation();
  const { statistics } = props;
  const { feeKobo, inflow, outflow } = statistics;
  const flow = selectedFlow ?? (outflow.count > 0 ? "outflow" : "inflow");
  const hasDeposits = inflow.byType.some(({ type }) => type === "card_deposit");

  return (
    <>
      <TotalOptions
        label={t("statistics.flow")}
        options={FLOWS.map((option) => ({
          label: t(`statistics.${option}.title`),
          value: formatNaira(statistics[option].amountKobo),
          color: FLOW_COLORS[option],
          isSelected: option === flow,
          onSelect: () => onSelectFlow(option),
        }))}
      />
      <FlowCharts key={flow} flow={flow} {...props} />
      <Text variant="caption" color="textSecondary" align="center">
        {t("statistics.successfulOnly")}
        {hasDeposits && `\n${t("statistics.depositsCountTwice")}`}
        {feeKobo > 0 && `\n${t("statistics.fees", { amount: formatNaira(feeKobo) })}`}
      </Text>
    </>
  );
}

function FlowCharts({ flow, statistics, range, onOpenHistory }: ReportProps & { flow: Flow }) {
  const { t } = useTranslation();
  const { chartColors } = useTheme();
  const { amountKobo: totalKobo, byDay, byType } = statistics[flow];
  if (byType.length === 0)
    return <EmptyState icon="chart" message={t(`statistics.${flow}.empty`)} />;

  const subject = t(`statistics.${flow}.title`);
  const slices = byType.map(({ type, amountKobo, count }) => ({
    label:
      flow === "inflow" && type === "card_deposit"
        ? t("statistics.depositedCards")
        : t(`transactions.types.${type}`),
    countLabel: t("statistics.transactionCount", { count }),
    amountKobo,
    color: chartColors[WALLET_TYPES.indexOf(type)],
    onPress: () => onOpenHistory({ type, direction: FLOW_DIRECTIONS[flow], status: "successful" }),
  }));
  return (
    <>
      <VolumeCard subject={subject} color={FLOW_COLORS[flow]} range={range} dayTotals={byDay} />
      <BreakdownCard
        title={t("statistics.byType", { subject })}
        slices={slices}
        totalKobo={totalKobo}
      />
    </>
  );
}

const AGENT_PAGE_SIZE = 20;

export function SalesReport({ statistics, range, onOpenHistory }: ReportProps) {
  const { t } = useTranslation();
  const { chartColors } = useTheme();
  const { totalKobo, byDay, byDenomination, byAgent } = statistics;
  const slices = byDenomination.map(({ denominationKobo, amountKobo, count }, index) => ({
    label: t("statistics.denomination", { value: formatNairaShort(denominationKobo) }),
    countLabel: t("statistics.soldCount", { count }),
    amountKobo,
    color: chartColors[index % chartColors.length],
  }));

  return (
    <>
      <TotalTiles
        totals={[
          { label: t("statistics.sales"), value: formatNaira(totalKobo), color: "accent" },
          { label: t("statistics.cardsSold"), value: String(statistics.count) },
        ]}
      />
      <VolumeCard subject={t("statistics.sales")} color="accent" range={range} dayTotals={byDay} />
      <BreakdownCard title={t("statistics.byDenomination")} slices={slices} totalKobo={totalKobo} />
      {byAgent.length > 0 && <AgentTotals statistics={statistics} onOpenHistory={onOpenHistory} />}
    </>
  );
}

function AgentTotals({ statistics, onOpenHistory }: Omit<ReportProps, "range">) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(AGENT_PAGE_SIZE);
  const { byAgent, totalKobo } = statistics;

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="headline">
        {t("statistics.byAgent")}
      </Text>
      {byAgent.slice(0, visibleCount).map(({ agentId, fullName, amountKobo, count }, index) => (
        <TotalRow
          key={agentId}
          label={fullName}
          countLabel={t("statistics.soldCount", { count })}
          amountKobo={amountKobo}
          totalKobo={totalKobo}
          leading={<Avatar name={fullName} tone="raised" size={36} />}
          hasDivider={index < byAgent.length - 1}
          onPress={() => onOpenHistory({ agentId, agentName: fullName })}
        />
      ))}
      {visibleCount < byAgent.length && (
        <Button
          variant="link"
          label={t("statistics.showMoreAgents")}
          onPress={() => setVisibleCount(visibleCount + AGENT_PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
});
