import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import type { Payment } from "@/lib/payments/use-payment";
import { useIsOnline } from "@/lib/queries/connectivity";
import { getErrorMessage } from "@/lib/text/error-messages";
import { formatCountdown, useCountdown } from "@/lib/time/countdown";

import { SheetNotice } from "./sheet-notice";

interface OutcomeProps {
  payment: Payment;
}

/** The confirmation sheet's footer for a payment that has no receipt. */
export function PaymentOutcome({ payment }: OutcomeProps) {
  switch (payment.step) {
    case "refused":
      return <RefusedOutcome payment={payment} />;
    case "notSent":
    case "previousNotSent":
      return <NotSentOutcome payment={payment} step={payment.step} />;
    case "unknown":
    case "previousUnknown":
      return <UnknownOutcome payment={payment} step={payment.step} />;
    default:
      return null;
  }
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

function NotSentOutcome({ payment, step }: OutcomeProps & { step: "notSent" | "previousNotSent" }) {
  const { t } = useTranslation();
  return (
    <>
      <SheetNotice
        icon="undo"
        tone="neutral"
        title={t(`payments.${step}.title`)}
        message={t(`payments.${step}.message`)}
      />
      <Button
        label={t(step === "notSent" ? "common.tryAgain" : "common.continue")}
        onPress={payment.retry}
      />
    </>
  );
}

function UnknownOutcome({ payment, step }: OutcomeProps & { step: "unknown" | "previousUnknown" }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const remainingSeconds = useCountdown(payment.resolutionDeadline);
  const message =
    isOnline && remainingSeconds > 0
      ? t(`payments.${step}.message`, { time: formatCountdown(remainingSeconds) })
      : t(`payments.${step}.overdueMessage`);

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
