import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SerialField } from "@/components/scanner/serial-field";
import { Chip, ChipRow } from "@/components/ui/chip";
import { useOwnStock } from "@/lib/agents/queries";
import { parseSerial } from "@/lib/formats/card-numbers";
import { groupDigits, removeNonDigits } from "@/lib/formats/digits";
import type { CardSale } from "@/lib/sales/use-card-sale";
import { listSerialPrefixes } from "@/lib/stock/presentation";
import { spacing } from "@/lib/ui/theme";

/** Offers the serial prefixes in the agent's stock, which leaves four digits to type. */
export function SaleSerialField({ sale, onScanPress }: { sale: CardSale; onScanPress(): void }) {
  const { t } = useTranslation();
  const prefixes = listSerialPrefixes(useOwnStock().data?.items ?? []);
  // A valid serial hides the chips, so that the card's value fits above the keyboard.
  const arePrefixesVisible = prefixes.length > 0 && !parseSerial(sale.serialText).value;
  return (
    <View style={styles.field}>
      <SerialField
        autoFocus
        label={t("sales.serialLabel")}
        value={sale.serialText}
        onChangeText={sale.typeSerial}
        onScanPress={onScanPress}
      />
      {arePrefixesVisible && (
        <ChipRow>
          {prefixes.map((prefix) => (
            <Chip
              key={prefix}
              label={t("sales.serialPrefix", { prefix: groupDigits(prefix) })}
              isSelected={removeNonDigits(sale.serialText).startsWith(prefix)}
              onPress={() => sale.typeSerial(prefix)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
