import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { OfflineBanner } from "@/components/queries/offline-banner";
import { Button } from "@/components/ui/button";
import { PinEntry } from "@/components/ui/pin-entry";
import { hasErrorCode } from "@/lib/api/api-error";
import type { Payment } from "@/lib/payments/use-payment";
import { useIsOnline } from "@/lib/queries/connectivity";
import { useLock } from "@/lib/session/locks";
import { getErrorMessage } from "@/lib/text/error-messages";

import { PinLockNotice } from "./pin-lock-notice";

interface PaymentAuthorizationProps {
  payment: Payment;
  confirmLabel: string | undefined;
}

export function PaymentAuthorization({ payment, confirmLabel }: PaymentAuthorizationProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const lockSeconds = useLock("pin");
  const isSubmitting = payment.step === "submitting";

  function openForgotPin() {
    payment.close();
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
          onPress={payment.confirm}
        />
      ) : (
        <PinEntry
          title={isSubmitting ? t("payments.submitting") : t("payments.enterPin")}
          error={
            hasErrorCode(payment.error, "PIN_INVALID") ? getErrorMessage(payment.error) : undefined
          }
          isSubmitting={isSubmitting}
          disabled={!isOnline}
          action={{ label: t("payments.forgotPin"), onPress: openForgotPin }}
          onComplete={payment.confirm}
        />
      )}
    </>
  );
}
