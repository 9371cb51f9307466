import { type ComponentProps, type PropsWithChildren, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { OfflineBanner } from "@/components/queries/offline-banner";
import { Heading } from "@/components/ui/heading";
import { PinEntry } from "@/components/ui/pin-entry";
import { Screen } from "@/components/ui/screen";
import { validateNewPin } from "@/lib/auth/pin-update";
import { useIsOnline } from "@/lib/queries/connectivity";
import { spacing } from "@/lib/ui/theme";

interface PinScreenProps extends ComponentProps<typeof PinEntry>, PropsWithChildren {
  heading: string;
  description: string;
}

/** Only the heading scrolls, so every key stays in view. `children` goes below the keypad. */
export function PinScreen({ heading, description, children, ...entryProps }: PinScreenProps) {
  const isOnline = useIsOnline();
  return (
    <Screen isScrollable={false}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.top}
        contentContainerStyle={styles.heading}
      >
        <OfflineBanner />
        <Heading title={heading} description={description} />
      </ScrollView>
      <View style={styles.bottom}>
        <PinEntry {...entryProps} disabled={!isOnline} style={styles.entry} />
        {children}
      </View>
    </Screen>
  );
}

interface NewPinScreenProps {
  heading: string;
  currentPin?: string;
  error?: string;
  isSubmitting: boolean;
  onConfirm(pin: string): void;
}

/** Takes a new PIN twice and calls `onConfirm` when both entries match. */
export function NewPinScreen({
  heading,
  currentPin,
  error,
  isSubmitting,
  onConfirm,
}: NewPinScreenProps) {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [entryError, setEntryError] = useState<string>();
  const isConfirming = firstPin !== null || isSubmitting;

  function choosePin(pin: string) {
    const errorCode = validateNewPin(pin, currentPin);
    if (errorCode) setEntryError(t(`errors.codes.${errorCode}`));
    else setFirstPin(pin);
  }

  function confirmPin(pin: string) {
    setFirstPin(null);
    setEntryError(pin === firstPin ? undefined : t("auth.pin.mismatch"));
    if (pin === firstPin) onConfirm(pin);
  }

  return (
    <PinScreen
      heading={isConfirming ? t("auth.pin.confirmTitle") : heading}
      description={t(isConfirming ? "auth.pin.confirmDescription" : "auth.pin.createDescription")}
      error={isConfirming ? undefined : (entryError ?? error)}
      isSubmitting={isSubmitting}
      onComplete={isConfirming ? confirmPin : choosePin}
    />
  );
}

const styles = StyleSheet.create({
  top: { flexGrow: 0 },
  heading: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  bottom: { flexGrow: 1, gap: spacing.md, padding: spacing.screen, paddingTop: 0 },
  entry: { flexGrow: 1 },
});
