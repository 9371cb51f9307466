import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { BalanceCaption } from "@/components/payments/balance-caption";
import { Input } from "@/components/ui/input";
import { Text } from "@/components/ui/text";
import { formatNaira, formatNairaShort } from "@/lib/formats/money";
import type { AmountForm } from "@/lib/payments/use-amount-form";
import { applyTextEdit, getDisplayText } from "@/lib/send/amount-entry";
import { i18n } from "@/lib/text/i18n";
import { fonts, MAX_FIXED_AREA_FONT_SCALE, spacing, typography } from "@/lib/ui/theme";

const MAX_FONT_SIZE = 52;
const MIN_FONT_SIZE = 24;
const GLYPH_WIDTH_EM = 0.6;

/** The keypad's amount with its fee. It is a text input so that the system's Paste works on it. */
export function AmountDisplay({ form }: { form: AmountForm }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const displayText = getDisplayText(form.text);
  const fittingFontSize = (width - 2 * spacing.screen) / (displayText.length * GLYPH_WIDTH_EM);
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(MAX_FONT_SIZE, fittingFontSize));

  return (
    <View style={styles.display}>
      <View style={styles.inputRow}>
        <Input
          aria-label={t("payments.amount")}
          value={displayText}
          placeholder={formatNairaShort(0)}
          keyboardType="decimal-pad"
          showSoftInputOnFocus={false}
          autoComplete="off"
          allowFontScaling={false}
          style={[styles.input, { fontSize }]}
          onChangeText={(editedText) => form.setText(applyTextEdit(form.text, editedText))}
        />
      </View>
      <Text
        variant="detail"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
      >
        {getSummary(form)}
      </Text>
      <BalanceCaption balanceKobo={form.balanceKobo} errorMessage={form.errorMessage} />
    </View>
  );
}

function getSummary({ feeKobo, totalKobo, limitsHint }: AmountForm): string | undefined {
  if (totalKobo === undefined) return limitsHint;
  const total = formatNaira(totalKobo);
  return feeKobo
    ? i18n.t("payments.feeAndTotal", { fee: formatNaira(feeKobo), total })
    : i18n.t("send.noFeeAndTotal", { total });
}

const styles = StyleSheet.create({
  display: { gap: spacing.xs },
  inputRow: { flexDirection: "row", height: 64 },
  input: {
    fontFamily: fonts.semibold,
    letterSpacing: typography.amount.letterSpacing,
    textAlign: "center",
  },
});
