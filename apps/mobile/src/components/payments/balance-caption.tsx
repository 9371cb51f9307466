import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ErrorText } from "@/components/ui/error-text";
import { Text } from "@/components/ui/text";
import { formatNaira } from "@/lib/money";
import type { AmountCheck } from "@/lib/payments/use-amount-check";
import { spacing } from "@/lib/theme";

/** The wallet's balance, beside the reason why the amount cannot be paid. */
export function BalanceCaption({
  balanceKobo,
  errorMessage,
}: Pick<AmountCheck, "balanceKobo" | "errorMessage">) {
  const { t } = useTranslation();
  return (
    <View style={styles.caption}>
      <ErrorText message={errorMessage} align="center" />
      {balanceKobo !== undefined && (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {t("payments.balance", { balance: formatNaira(balanceKobo) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    alignItems: "center",
    columnGap: spacing.sm,
  },
});
