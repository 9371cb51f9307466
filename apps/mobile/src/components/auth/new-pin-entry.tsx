import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Heading } from "@/components/ui/heading";
import { PinEntry } from "@/components/ui/pin-entry";

interface NewPinEntryProps {
  title: string;
  error?: string;
  isSubmitting: boolean;
  disabled?: boolean;
  onConfirm(pin: string): void;
}

/** Takes a new PIN twice and calls `onConfirm` when both entries match. */
export function NewPinEntry({ title, error, onConfirm, ...entryProps }: NewPinEntryProps) {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const isConfirming = firstPin !== null || entryProps.isSubmitting;
  const lastError = hasMismatch ? t("auth.pin.mismatch") : error;

  function confirmPin(pin: string) {
    setFirstPin(null);
    setHasMismatch(pin !== firstPin);
    if (pin === firstPin) onConfirm(pin);
  }

  return (
    <>
      <Heading
        title={isConfirming ? t("auth.pin.confirmTitle") : title}
        description={t(isConfirming ? "auth.pin.confirmDescription" : "auth.pin.createDescription")}
      />
      <PinEntry
        {...entryProps}
        error={isConfirming ? undefined : lastError}
        onComplete={isConfirming ? confirmPin : setFirstPin}
        style={styles.entry}
      />
    </>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1 },
});
