import { router, Stack } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PinUpdateSteps } from "@/components/auth/pin-update-steps";
import { Button } from "@/components/ui/button";
import { Heading } from "@/components/ui/heading";
import { Screen } from "@/components/ui/screen";
import { SuccessMark } from "@/components/ui/success-mark";
import type { PinUpdate } from "@/lib/auth/pin-update";
import { useWallet } from "@/lib/queries/home";
import { spacing } from "@/lib/ui/theme";

import { PinResetCapBanner } from "./limits-overview";

interface PinUpdateScreenProps extends PropsWithChildren {
  title: string;
  update: PinUpdate;
}

/** Changes or resets the signed-in user's PIN. `children` collects the credential. */
export function PinUpdateScreen({ title, update, children }: PinUpdateScreenProps) {
  const { t } = useTranslation();
  const isFrozen = useWallet()?.status === "frozen";
  // Leaving during the request would hide which of the two PINs is valid.
  usePreventRemove(update.isSaving, () => undefined);

  return (
    <>
      <Stack.Screen options={{ title }} />
      {update.step === "success" ? (
        <UpdateSuccessScreen
          title={t("profile.newPin.successTitle")}
          description={t(isFrozen ? "profile.newPin.frozen" : "profile.newPin.successMessage")}
        >
          {!isFrozen && <PinResetCapBanner />}
        </UpdateSuccessScreen>
      ) : (
        <PinUpdateSteps update={update}>{children}</PinUpdateSteps>
      )}
    </>
  );
}

export function UpdateSuccessScreen({
  children,
  ...headingProps
}: PropsWithChildren<{ title: string; description: string }>) {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t("common.done")} onPress={() => router.back()} />}>
      <View style={styles.success}>
        <SuccessMark size={88} />
        <Heading align="center" {...headingProps} />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  success: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.xl },
});
