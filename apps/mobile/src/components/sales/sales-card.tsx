import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MissingAmount } from "@/components/home/missing-amount";
import { AmountText } from "@/components/ui/amount-text";
import { BrandCard } from "@/components/ui/brand-card";
import { Text } from "@/components/ui/text";
import { useTextSeparator } from "@/components/ui/use-text-separator";
import type { SalesTotal } from "@/lib/agents/types";
import { formatCardCount } from "@/lib/stock/presentation";
import { formatDayAndMonth, getToday } from "@/lib/time/dates";
import { useClockValue } from "@/lib/time/use-clock-value";
import { spacing } from "@/lib/ui/theme";

interface SalesCardProps extends PropsWithChildren {
  seller: "agent" | "group";
  /** Undefined while loading and after a failure, which must never read as ₦0.00. */
  sales: SalesTotal | undefined;
  isLoading?: boolean;
}

export function SalesCard({ seller, sales, isLoading = false, children }: SalesCardProps) {
  const { t } = useTranslation();
  const separator = useTextSeparator();
  const today = useClockValue(getToday);
  // The persisted cache can hold the sales of an earlier day.
  const label =
    sales && sales.saleDate < today
      ? t(`sales.salesCard.${seller}.earlier`, { date: formatDayAndMonth(sales.saleDate) })
      : t(`sales.salesCard.${seller}.today`);

  return (
    <BrandCard style={styles.card}>
      <View accessible style={styles.total}>
        <Text variant="detail" color="onBrandSecondary">
          {sales ? [label, formatCardCount(sales.cardCount)].join(separator) : label}
        </Text>
        {sales ? (
          <AmountText amountKobo={sales.amountKobo} color="onBrand" testID="sales-today" />
        ) : (
          <MissingAmount isLoading={isLoading} />
        )}
      </View>
      {children}
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
  total: { gap: 2 },
});
