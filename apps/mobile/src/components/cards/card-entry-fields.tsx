import { useIsFocused } from "expo-router";
import { type PropsWithChildren, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CardScanner } from "@/components/scanner/card-scanner";
import { Banner } from "@/components/ui/banner";
import { Button, type ButtonAction } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { useScreenCaptureBlock } from "@/device/use-screen-capture-block";
import type { CardEntry } from "@/lib/cards/use-card-entry";
import { spacing } from "@/lib/ui/theme";

import { ScratchCardInput } from "./scratch-card-input";

interface CardEntryFieldsProps extends PropsWithChildren {
  entry: CardEntry;
  label: string;
}

/** Takes a card PIN from the keyboard, the clipboard or the camera. `children` follow Paste. */
export function CardEntryFields({ entry, label, children }: CardEntryFieldsProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isScanning, setIsScanning] = useState(false);
  useScreenCaptureBlock();
  const retryAction = { label: t("common.tryAgain"), onPress: entry.lookUpCard };

  return (
    <View style={styles.fields}>
      {isScanning ? (
        isFocused && <PinScanner entry={entry} />
      ) : (
        <ScratchCardInput entry={entry} label={label} onScanPress={() => setIsScanning(true)} />
      )}
      {entry.errorMessage && (
        <Banner
          tone="danger"
          message={entry.errorMessage}
          action={entry.canLookUp ? retryAction : undefined}
        />
      )}
      <View style={styles.actions}>
        {isScanning ? (
          <Chip icon="keypad" label={t("cards.type")} onPress={() => setIsScanning(false)} />
        ) : (
          <Chip icon="paste" label={t("cards.paste")} onPress={entry.pasteFromClipboard} />
        )}
        {children}
      </View>
    </View>
  );
}

/** Stays open for the next card, and ignores the last one, which may still be in the frame. */
function PinScanner({ entry }: { entry: CardEntry }) {
  const [lastPin, setLastPin] = useState<string>();

  function submitPin(pin: string) {
    const isInForm = pin === entry.digits || entry.cards.some((card) => card.pin === pin);
    if (pin === lastPin && isInForm) return;
    setLastPin(pin);
    entry.submitText(pin);
  }

  return <CardScanner code="pin" isPaused={entry.isLookingUp} onScan={submitPin} />;
}

interface CardEntryButtonProps extends ButtonAction {
  entry: CardEntry;
  disabled: boolean;
}

/** A card form's primary button. While the field holds an unchecked PIN, it checks that PIN. */
export function CardEntryButton({ entry, ...buttonProps }: CardEntryButtonProps) {
  const { t } = useTranslation();
  const { isLookingUp, canLookUp, errorMessage } = entry;
  const hasUncheckedPin = isLookingUp || (canLookUp && !errorMessage);
  if (!hasUncheckedPin) return <Button {...buttonProps} />;
  return (
    <Button
      label={t(isLookingUp ? "cards.checking" : "cards.check")}
      isLoading={isLookingUp}
      onPress={entry.lookUpCard}
    />
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
