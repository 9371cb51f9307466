import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CardLockBanner } from "@/components/cards/card-lock-banner";
import { ConfirmationSheet } from "@/components/payments/confirmation-sheet";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { RequestBanner } from "@/components/requests/request-banner";
import { Button } from "@/components/ui/button";
import { Heading } from "@/components/ui/heading";
import { Keypad } from "@/components/ui/keypad";
import { Screen } from "@/components/ui/screen";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { useScreenCaptureBlock } from "@/device/use-screen-capture-block";
import { type CardRecovery, UNREADABLE_DIGIT } from "@/lib/card-recovery/use-card-recovery";
import { useInputLimits } from "@/lib/queries/config";

import { DamagedCard } from "./damaged-card";

function getTextKey({ needsSupport, isRefused }: CardRecovery) {
  if (needsSupport) return "tooMany";
  return isRefused ? "refused" : "pin";
}

export function PartialPinForm({ recovery }: { recovery: CardRecovery }) {
  const { t } = useTranslation();
  const { needsSupport, payment } = recovery;
  const isLargeText = useIsLargeText();
  const { maxUnreadableDigits } = useInputLimits();
  const textKey = getTextKey(recovery);
  const heading = t(`cardRecovery.${textKey}Heading`, { maxUnreadableDigits });
  useScreenCaptureBlock();
  useAnnouncement(needsSupport ? heading : undefined);

  const button = needsSupport ? (
    <Button label={t("cardRecovery.askSupport")} onPress={recovery.contactSupport} />
  ) : (
    <Button
      label={t("common.continue")}
      disabled={!recovery.canSubmit}
      onPress={recovery.openConfirmation}
    />
  );
  const footer = (
    <>
      <Keypad
        action={{
          label: t("cardRecovery.unreadableKey"),
          onPress: () => recovery.appendDigit(UNREADABLE_DIGIT),
        }}
        disabled={payment.isOpen}
        onKeyPress={recovery.appendDigit}
        onDelete={recovery.deleteDigit}
      />
      {button}
    </>
  );
  return (
    <>
      <Screen footer={footer} contentStyle={styles.content}>
        <OfflineBanner />
        <RequestBanner />
        <CardLockBanner />
        {/* A large heading would push the digits out of view. */}
        {isLargeText && <DamagedCard recovery={recovery} />}
        <Heading title={heading} description={t(`cardRecovery.${textKey}Description`)} />
        {!isLargeText && <DamagedCard recovery={recovery} />}
      </Screen>
      <ConfirmationSheet payment={payment} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
});
