import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { formatNaira, formatNairaShort } from "@/lib/formats/money";
import { spacing, useTheme } from "@/lib/ui/theme";

import { BreakdownCard } from "./breakdown-card";
import type { ReportProps } from "./report-props";
import { TotalRow } from "./total-row";
import { TotalTiles } from "./total-tiles";
import { VolumeCard } from "./volume-card";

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
      <VolumeCard range={range} dayTotals={byDay} />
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
