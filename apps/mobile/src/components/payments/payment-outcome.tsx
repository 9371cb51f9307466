import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { useIsOnline } from "@/lib/connectivity";
import { formatCountdown, useCountdown } from "@/lib/countdown";
import { getErrorMessage } from "@/lib/error-messages";
import type { Payment } from "@/lib/payments/use-payment";

import { SheetNotice } from "./sheet-notice";

interface OutcomeProps {
  payment: Payment;
}

/** The confirmation sheet's footer for a payment that has no receipt. */
export function PaymentOutcome({ payment }: OutcomeProps) {
  if (payment.step === "refused") return <RefusedOutcome payment={payment} />;
  if (payment.step === "notSent") return <NotSentOutcome payment={payment} />;
  return <UnknownOutcome payment={payment} />;
}

function RefusedOutcome({ payment }: OutcomeProps) {
  const { t } = useTranslation();
  const message = getErrorMessage(payment.error);
  return (
    <>
      <SheetNotice
        icon="error"
        tone="danger"
        title={t("payments.refusedTitle")}
        message={message}
        announcement={message}
      />
      <Button label={t("payments.goBack")} onPress={payment.close} />
    </>
  );
}

function NotSentOutcome({ payment }: OutcomeProps) {
  const { t } = useTranslation();
  return (
    <>
      <SheetNotice
        icon="undo"
        tone="neutral"
        title={t("payments.notSent.title")}
        message={t("payments.notSent.message")}
      />
      <Button label={t("common.tryAgain")} onPress={payment.retry} />
    </>
  );
}

function UnknownOutcome({ payment }: OutcomeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const remainingSeconds = useCountdown(payment.resolutionDeadline);
  const step = payment.step === "blocked" ? "blocked" : "unknown";
  const message =
    isOnline && remainingSeconds > 0
      ? t(`payments.${step}.message`, { time: formatCountdown(remainingSeconds) })
      : t("payments.unknown.overdueMessage");

  return (
    <>
      <SheetNotice
        icon={isOnline ? "clock" : "offline"}
        tone="warning"
        title={t(`payments.${step}.title`)}
        message={message}
      />
      {step === "unknown" && isOnline ? (
        <Button label={t("common.tryAgain")} onPress={payment.retry} />
      ) : (
        <Button variant="secondary" label={t("payments.goBack")} onPress={payment.close} />
      )}
    </>
  );
}
