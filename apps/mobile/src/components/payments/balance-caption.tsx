import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorText } from "@/components/ui/error-text";
import { Text } from "@/components/ui/text";
import { formatNaira } from "@/lib/formats/money";
import type { AmountCheck } from "@/lib/payments/use-amount-check";
import { MAX_FIXED_AREA_FONT_SCALE } from "@/lib/ui/theme";

/** The wallet's balance, under the reason why the amount cannot be paid. */
export function BalanceCaption({
  balanceKobo,
  errorMessage,
}: Pick<AmountCheck, "balanceKobo" | "errorMessage">) {
  const { t } = useTranslation();
  return (
    <View>
      <ErrorText
        message={errorMessage}
        align="center"
        maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
      />
      {balanceKobo !== undefined && (
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
        >
          {t("payments.balance", { balance: formatNaira(balanceKobo) })}
        </Text>
      )}
    </View>
  );
}
