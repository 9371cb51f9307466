import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { formatNaira } from "@/lib/formats/money";
import type { CardSale } from "@/lib/sales/use-card-sale";
import { formatCardCount } from "@/lib/stock/presentation";
import { spacing, typography } from "@/lib/ui/theme";

/** What the agent does next. After several sales it adds their total, for a customer who buys many. */
export function SaleGuidance({ step, soldCards }: Pick<CardSale, "step" | "soldCards">) {
  const { t } = useTranslation();
  const totalKobo = soldCards.reduce((total, { valueKobo }) => total + valueKobo, 0);
  return (
    <View style={styles.guidance}>
      <Text variant="detail" color="textSecondary" align="center">
        {(step.name === "ready" || step.name === "submitting") && t("sales.collectCash")}
        {step.name === "sold" && t("sales.nextCard")}
      </Text>
      {step.name === "sold" && soldCards.length > 1 && (
        <Text variant="detail" weight="medium" align="center">
          {t("sales.total", {
            cardCount: formatCardCount(soldCards.length),
            amount: formatNaira(totalKobo),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Two lines are reserved, so that the camera above keeps its size from one step to the next.
  guidance: { minHeight: 2 * typography.detail.lineHeight, paddingHorizontal: spacing.md },
});
