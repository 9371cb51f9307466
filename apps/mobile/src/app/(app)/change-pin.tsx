import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PinUpdateScreen } from "@/components/profile/pin-update-screen";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { PinLockNotice } from "@/components/requests/pin-authorization";
import { Heading } from "@/components/ui/heading";
import { PinEntry } from "@/components/ui/pin-entry";
import { Screen } from "@/components/ui/screen";
import { changePin, usePinUpdate } from "@/lib/profile/pin-update";
import { useIsOnline } from "@/lib/queries/connectivity";
import { useLock } from "@/lib/session/locks";

function openForgotPin() {
  router.replace("/forgot-pin");
}

export default function ChangePinScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const lockSeconds = useLock("pin");
  const update = usePinUpdate(changePin);

  return (
    <PinUpdateScreen title={t("profile.changePin.title")} update={update}>
      {lockSeconds > 0 ? (
        <Screen contentStyle={styles.locked}>
          <PinLockNotice remainingSeconds={lockSeconds} onForgotPin={openForgotPin} />
        </Screen>
      ) : (
        <Screen>
          <OfflineBanner />
          <Heading
            title={t("profile.changePin.heading")}
            description={t("profile.changePin.description")}
          />
          <PinEntry
            error={update.refusalMessage}
            disabled={!isOnline}
            action={{ label: t("requests.pin.forgot"), onPress: openForgotPin }}
            onComplete={update.setCredential}
            style={styles.entry}
          />
        </Screen>
      )}
    </PinUpdateScreen>
  );
}

const styles = StyleSheet.create({
  locked: { justifyContent: "center" },
  entry: { flexGrow: 1 },
});
