import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { OfflineBanner } from "@/components/queries/offline-banner";
import { Button } from "@/components/ui/button";
import { PinEntry } from "@/components/ui/pin-entry";
import { SheetNotice } from "@/components/ui/sheet-notice";
import { Text } from "@/components/ui/text";
import { hasErrorCode } from "@/lib/api/api-error";
import { useIsOnline } from "@/lib/queries/connectivity";
import { useLock } from "@/lib/session/locks";
import { getErrorMessage } from "@/lib/text/error-messages";
import { formatCountdown } from "@/lib/time/countdown";

interface PinAuthorizationProps {
  /** The last attempt's error. Only a wrong PIN is shown here. */
  error: unknown;
  isSubmitting: boolean;
  /** Replaces the keypad with a button, for a request that takes no PIN. A PIN lock still applies. */
  confirmLabel?: string;
  /** `transactionPin` is empty if `confirmLabel` is set. */
  onSubmit(transactionPin: string): void;
  /** Closes the sheet before the Forgot PIN screen opens. */
  onLeave(): void;
}

/** A sheet's PIN keypad, or the countdown of the PIN lock. */
export function PinAuthorization({
  error,
  isSubmitting,
  confirmLabel,
  onSubmit,
  onLeave,
}: PinAuthorizationProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const lockSeconds = useLock("pin");

  function openForgotPin() {
    onLeave();
    router.push("/forgot-pin");
  }

  if (lockSeconds > 0) {
    return <PinLockNotice remainingSeconds={lockSeconds} onForgotPin={openForgotPin} />;
  }
  return (
    <>
      <OfflineBanner />
      {confirmLabel ? (
        <Button
          label={confirmLabel}
          isLoading={isSubmitting}
          disabled={!isOnline}
          onPress={() => onSubmit("")}
        />
      ) : (
        <PinEntry
          title={t(isSubmitting ? "requests.pin.submitting" : "requests.pin.prompt")}
          error={hasErrorCode(error, "PIN_INVALID") ? getErrorMessage(error) : undefined}
          isSubmitting={isSubmitting}
          disabled={!isOnline}
          action={{ label: t("requests.pin.forgot"), onPress: openForgotPin }}
          onComplete={onSubmit}
        />
      )}
    </>
  );
}

interface PinLockNoticeProps {
  remainingSeconds: number;
  onForgotPin(): void;
}

export function PinLockNotice({ remainingSeconds, onForgotPin }: PinLockNoticeProps) {
  const { t } = useTranslation();
  return (
    <SheetNotice
      icon="lock"
      tone="danger"
      title={t("requests.pin.lockTitle")}
      message={t("requests.pin.lockMessage")}
    >
      <Text role="timer" variant="amount" align="center" isTabular>
        {formatCountdown(remainingSeconds)}
      </Text>
      <Button variant="link" label={t("requests.pin.forgot")} onPress={onForgotPin} />
    </SheetNotice>
  );
}
