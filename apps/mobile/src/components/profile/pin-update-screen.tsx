import { router, Stack } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { NewPinEntry } from "@/components/auth/new-pin-entry";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { Button } from "@/components/ui/button";
import { ErrorState } from "@/components/ui/error-state";
import { Heading } from "@/components/ui/heading";
import { Screen } from "@/components/ui/screen";
import { SuccessMark } from "@/components/ui/success-mark";
import type { PinUpdate } from "@/lib/profile/pin-update";
import { useIsOnline } from "@/lib/queries/connectivity";
import { spacing } from "@/lib/ui/theme";

interface PinUpdateScreenProps extends PropsWithChildren {
  title: string;
  update: PinUpdate;
}

/** The steps that changing and resetting a PIN share. `children` collects the credential. */
export function PinUpdateScreen({ title, update, children }: PinUpdateScreenProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // Leaving during the request would hide which of the two PINs is valid.
  usePreventRemove(update.isSubmitting, () => undefined);

  return (
    <>
      <Stack.Screen options={{ title }} />
      {update.step === "credential" && children}
      {update.step === "newPin" && (
        <Screen>
          <OfflineBanner />
          <NewPinEntry
            title={t("profile.newPin.heading")}
            isSubmitting={update.isSubmitting}
            disabled={!isOnline}
            onConfirm={update.submitNewPin}
          />
        </Screen>
      )}
      {update.step === "unknownOutcome" && (
        <Screen>
          <ErrorState
            title={t("profile.newPin.unknownTitle")}
            message={t("profile.newPin.unknownMessage")}
            isRetrying={update.isSubmitting}
            onRetry={update.retryRequest}
          />
        </Screen>
      )}
      {update.step === "success" && (
        <Screen
          contentStyle={styles.success}
          footer={<Button label={t("common.done")} onPress={() => router.back()} />}
        >
          <SuccessMark size={88} />
          <Heading
            align="center"
            title={t("profile.newPin.successTitle")}
            description={t("profile.newPin.successMessage")}
          />
        </Screen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  success: { alignItems: "center", justifyContent: "center", gap: spacing.xl },
});
