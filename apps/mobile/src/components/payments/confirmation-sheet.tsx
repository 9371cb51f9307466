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
  ...summaryProps
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  const isAuthorizing = payment.step === "confirming" || payment.step === "submitting";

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
      <PaymentSummary {...summaryProps} />
    </Sheet>
  );
}
