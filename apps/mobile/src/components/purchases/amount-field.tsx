import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AmountPresets } from "@/components/payments/amount-presets";
import { TextField } from "@/components/ui/text-field";
import { applyAmountEdit } from "@/lib/formats/money";
import type { AmountForm } from "@/lib/payments/use-amount-form";
import { spacing } from "@/lib/ui/theme";

export function AmountField({ form, presetsKobo }: { form: AmountForm; presetsKobo: number[] }) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <TextField
        label={t("payments.amount")}
        prefix="₦"
        placeholder="0"
        value={form.text}
        error={form.errorMessage}
        hint={form.limitsHint}
        inputMode="decimal"
        autoComplete="off"
        onChangeText={(text) => form.setText(applyAmountEdit(form.text, text))}
      />
      <AmountPresets form={form} presetsKobo={presetsKobo} columnCount={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
