import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PinScreen } from "@/components/auth/pin-screen";
import { PinUpdateScreen } from "@/components/profile/update-screens";
import { PinLockNotice } from "@/components/requests/pin-authorization";
import { Screen } from "@/components/ui/screen";
import { usePinChange } from "@/lib/profile/account-changes";
import { useLock } from "@/lib/session/locks";

function openForgotPin() {
  router.replace("/forgot-pin");
}

export default function ChangePinScreen() {
  const { t } = useTranslation();
  const lockSeconds = useLock("pin");
  const update = usePinChange();

  return (
    <PinUpdateScreen title={t("profile.changePin.title")} update={update}>
      {lockSeconds > 0 ? (
        <Screen contentStyle={styles.locked}>
          <PinLockNotice remainingSeconds={lockSeconds} onForgotPin={openForgotPin} />
        </Screen>
      ) : (
        <PinScreen
          heading={t("profile.changePin.heading")}
          description={t("profile.changePin.description")}
          error={update.errorMessage}
          isSubmitting={update.isSubmitting}
          action={{ label: t("requests.pin.forgot"), onPress: openForgotPin }}
          onComplete={update.submitCredential}
        />
      )}
    </PinUpdateScreen>
  );
}

const styles = StyleSheet.create({
  locked: { justifyContent: "center" },
});
