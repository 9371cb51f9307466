import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/text";
import { formatNaira } from "@/lib/formats/money";
import { WALLET_TYPES } from "@/lib/transactions/filters";
import { useTheme } from "@/lib/ui/theme";

import { BreakdownCard } from "./breakdown-card";
import type { ReportProps } from "./report-props";
import { TotalTiles } from "./total-tiles";
import { VolumeCard } from "./volume-card";

export function WalletReport({ statistics, range, onOpenHistory }: ReportProps) {
  const { t } = useTranslation();
  const { chartColors } = useTheme();
  const { moneyInKobo, moneyOutKobo, feeKobo, totalKobo, byDay, byType } = statistics;
  const slices = byType.map(({ type, amountKobo, count }) => ({
    label: t(`transactions.types.${type}`),
    countLabel: t("statistics.transactionCount", { count }),
    amountKobo,
    color: chartColors[WALLET_TYPES.indexOf(type)],
    onPress: () => onOpenHistory({ type, status: "successful" }),
  }));

  return (
    <>
      <TotalTiles
        totals={[
          { label: t("statistics.moneyIn"), value: formatNaira(moneyInKobo), color: "accent" },
          { label: t("statistics.moneyOut"), value: formatNaira(moneyOutKobo) },
        ]}
      />
      <VolumeCard range={range} dayTotals={byDay} />
      <BreakdownCard title={t("statistics.byType")} slices={slices} totalKobo={totalKobo} />
      <Text variant="caption" color="textSecondary" align="center">
        {t("statistics.successfulOnly")}
        {feeKobo > 0 && `\n${t("statistics.fees", { amount: formatNaira(feeKobo) })}`}
      </Text>
    </>
  );
}
