import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CardLockBanner } from "@/components/cards/card-lock-banner";
import { ConfirmationSheet } from "@/components/payments/confirmation-sheet";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { RequestBanner } from "@/components/requests/request-banner";
import { Button } from "@/components/ui/button";
import { Heading } from "@/components/ui/heading";
import { Keypad } from "@/components/ui/keypad";
import { Screen } from "@/components/ui/screen";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useScreenCaptureBlock } from "@/device/use-screen-capture-block";
import { type CardRecovery, UNREADABLE_DIGIT } from "@/lib/card-recovery/use-card-recovery";
import { openSupport } from "@/lib/support/support-link";

import { DamagedCard } from "./damaged-card";

function getTextKey({ needsSupport, isRefused }: CardRecovery) {
  if (needsSupport) return "tooMany";
  return isRefused ? "refused" : "pin";
}

export function PartialPinForm({ recovery }: { recovery: CardRecovery }) {
  const { t } = useTranslation();
  const { serial, needsSupport, payment } = recovery;
  const textKey = getTextKey(recovery);
  useScreenCaptureBlock();
  useAnnouncement(needsSupport ? t("cardRecovery.tooManyHeading") : undefined);

  const footer = needsSupport ? (
    <Button
      label={t("cardRecovery.askSupport")}
      onPress={() => openSupport({ draft: "damaged_card", serial })}
    />
  ) : (
    <Button
      label={t("common.continue")}
      disabled={!recovery.canSubmit}
      onPress={recovery.openConfirmation}
    />
  );
  return (
    <>
      <Screen footer={footer} contentStyle={styles.content}>
        <OfflineBanner />
        <RequestBanner />
        <CardLockBanner />
        <Heading
          title={t(`cardRecovery.${textKey}Heading`)}
          description={t(`cardRecovery.${textKey}Description`)}
        />
        <DamagedCard recovery={recovery} />
        <View style={styles.keypad}>
          <Keypad
            action={{
              label: t("cardRecovery.unreadableKey"),
              onPress: () => recovery.appendDigit(UNREADABLE_DIGIT),
            }}
            disabled={payment.isOpen}
            onKeyPress={recovery.appendDigit}
            onDelete={recovery.deleteDigit}
          />
        </View>
      </Screen>
      <ConfirmationSheet payment={payment} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  keypad: { flexGrow: 1, justifyContent: "flex-end" },
});
