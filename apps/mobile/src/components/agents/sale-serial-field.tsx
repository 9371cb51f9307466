import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip, ChipRow } from "@/components/ui/chip";
import { useOwnStock } from "@/lib/agents/queries";
import { listSerialPrefixes } from "@/lib/agents/stock";
import type { CardSale } from "@/lib/agents/use-card-sale";
import { parseSerial } from "@/lib/cards";
import { groupDigits, removeNonDigits } from "@/lib/digits";
import { spacing } from "@/lib/theme";

import { SerialField } from "./serial-field";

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
        label={t("agents.sale.serialLabel")}
        value={sale.serialText}
        onChangeText={sale.typeSerial}
        onScanPress={onScanPress}
      />
      {arePrefixesVisible && (
        <ChipRow>
          {prefixes.map((prefix) => (
            <Chip
              key={prefix}
              label={t("agents.sale.serialPrefix", { prefix: groupDigits(prefix) })}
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
