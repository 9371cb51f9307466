import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/ui/sheet";
import type { Payment } from "@/lib/payments/use-payment";

import { PaymentAuthorization } from "./payment-authorization";
import { PaymentOutcome } from "./payment-outcome";
import { PaymentSummary, type PaymentSummaryProps } from "./payment-summary";

interface ConfirmationSheetProps extends PaymentSummaryProps {
  payment: Payment;
  /** Replaces the PIN keypad with a button, for a payment that takes no transaction PIN. */
  confirmLabel?: string;
}

export function ConfirmationSheet({
  payment,
  confirmLabel,
  balanceEffect,
  ...summaryProps
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  const isAuthorizing = payment.step === "confirming" || payment.step === "submitting";
  // This payment's amount above an earlier payment's status would read as one payment.
  const hasSummary = payment.step !== "previousUnknown" && payment.step !== "previousNotSent";

  return (
    <Sheet
      isSecure
      isOpen={payment.isOpen}
      isDismissable={payment.step !== "submitting"}
      accessibilityLabel={t("payments.confirmation")}
      onClose={payment.close}
      footer={
        isAuthorizing ? (
          <PaymentAuthorization payment={payment} confirmLabel={confirmLabel} />
        ) : (
          <PaymentOutcome payment={payment} />
        )
      }
    >
      {hasSummary && (
        <PaymentSummary {...summaryProps} balanceEffect={isAuthorizing ? balanceEffect : "none"} />
      )}
    </Sheet>
  );
}
