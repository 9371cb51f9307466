import { Keyboard, StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { formatNairaShort } from "@/lib/money";
import { type AmountForm, formatAmountText } from "@/lib/payments/use-amount-form";

interface AmountPresetsProps {
  form: AmountForm;
  presetsKobo: number[];
  columnCount: 3 | 4;
}

// Leaves room for the gaps. A chip grows to fill its row, and wraps when its text is larger.
const MIN_WIDTHS = { 3: "30%", 4: "21%" } as const;

export function AmountPresets({ form, presetsKobo, columnCount }: AmountPresetsProps) {
  function selectPreset(presetKobo: number) {
    Keyboard.dismiss();
    form.setText(formatAmountText(presetKobo));
  }

  return (
    <View style={styles.grid}>
      {presetsKobo.map((presetKobo) => (
        <View key={presetKobo} style={{ flexGrow: 1, minWidth: MIN_WIDTHS[columnCount] }}>
          <Chip
            label={formatNairaShort(presetKobo)}
            isSelected={presetKobo === form.amountKobo}
            onPress={() => selectPreset(presetKobo)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
