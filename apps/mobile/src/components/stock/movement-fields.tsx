import { useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { CardScanner } from "@/components/scanner/card-scanner";
import { SerialField } from "@/components/scanner/serial-field";
import { Button } from "@/components/ui/button";
import { Chip, ChipRow } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { OptionGrid, OptionTile } from "@/components/ui/option-tile";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import type { StockLevel } from "@/lib/agents/types";
import { formatNairaShort } from "@/lib/formats/money";
import type { MovementFieldName, MovementForm } from "@/lib/stock/movement-form";
import { spacing } from "@/lib/ui/theme";

interface MovementFieldsProps {
  form: MovementForm;
  onFieldLayout(fieldName: MovementFieldName, event: LayoutChangeEvent): void;
}

export function MovementFields({ form, onFieldLayout }: MovementFieldsProps) {
  return (
    <>
      <View onLayout={(event) => onFieldLayout("denomination", event)}>
        <DenominationField form={form} />
      </View>
      <View onLayout={(event) => onFieldLayout("quantity", event)}>
        <QuantityField form={form} />
      </View>
      <View onLayout={(event) => onFieldLayout("serial", event)}>
        <FirstSerialField form={form} />
      </View>
    </>
  );
}

function DenominationField({ form }: { form: MovementForm }) {
  const { t } = useTranslation();
  const label = t("stock.form.denomination");
  return (
    <Field label={label} error={form.errors.denomination}>
      <OptionGrid label={label}>
        {form.sourceItems.map((item) => (
          <DenominationTile
            key={item.denominationKobo}
            level={item}
            isSelected={item === form.item}
            onSelect={() => form.selectDenomination(item.denominationKobo)}
          />
        ))}
      </OptionGrid>
    </Field>
  );
}

interface DenominationTileProps {
  level: StockLevel;
  isSelected: boolean;
  onSelect(): void;
}

function DenominationTile({ level, ...tileProps }: DenominationTileProps) {
  const { t } = useTranslation();
  const denomination = formatNairaShort(level.denominationKobo);
  const cardsLeft = t("stock.cardsLeft", { quantity: level.cardCount });
  return (
    <OptionTile
      {...tileProps}
      label={`${denomination}, ${cardsLeft}`}
      columnCount={2}
      style={styles.tile}
    >
      <Text variant="headline">{denomination}</Text>
      <Text variant="caption" color="textSecondary">
        {cardsLeft}
      </Text>
    </OptionTile>
  );
}

function QuantityField({ form }: { form: MovementForm }) {
  const { t } = useTranslation();
  const availableCount = form.item?.cardCount;
  return (
    <View style={styles.quantity}>
      <TextField
        label={t("stock.form.quantity")}
        value={form.quantityText}
        error={form.errors.quantity}
        inputMode="numeric"
        autoComplete="off"
        selectTextOnFocus
        onChangeText={form.setQuantityText}
      />
      <ChipRow>
        {form.quantityPresets.map((quantity) => (
          <Chip
            key={quantity}
            label={quantity === availableCount ? t("stock.form.all", { quantity }) : `${quantity}`}
            isSelected={form.quantityText === `${quantity}`}
            onPress={() => form.setQuantityText(`${quantity}`)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

function FirstSerialField({ form }: { form: MovementForm }) {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const closeScanner = () => setIsScanning(false);
  return (
    <>
      <SerialField
        label={t("stock.form.firstSerial")}
        hint={t("stock.form.firstSerialHint")}
        value={form.serialText}
        error={form.errors.serial}
        onChangeText={form.enterSerial}
        onScanPress={() => setIsScanning(true)}
      />
      <Sheet
        isOpen={isScanning}
        title={t("stock.form.scanFirstCard")}
        footer={<Button variant="secondary" label={t("scanner.type")} onPress={closeScanner} />}
        onClose={closeScanner}
      >
        <CardScanner
          code="serial"
          onScan={(serial) => {
            form.enterSerial(serial);
            closeScanner();
          }}
          style={styles.scanner}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 0 },
  quantity: { gap: spacing.xs },
  scanner: { minHeight: 300 },
});
