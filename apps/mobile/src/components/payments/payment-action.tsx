import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import type { ApiError } from "@/lib/api/api-error";
import type { PaymentOrder } from "@/lib/payments/orders";
import type { AmountCheck } from "@/lib/payments/use-amount-check";
import { usePayment } from "@/lib/payments/use-payment";

import { ConfirmationSheet } from "./confirmation-sheet";

export interface PaymentActionProps {
  /** Undefined while the form is incomplete. */
  order: PaymentOrder | undefined;
  check: AmountCheck;
  onRefused?: (error: ApiError) => void;
}

/** A wallet payment form's Continue button and the confirmation that it opens. */
export function PaymentAction({ order, check, onRefused }: PaymentActionProps) {
  const { t } = useTranslation();
  const payment = usePayment(onRefused);
  return (
    <>
      <Button
        label={t("common.continue")}
        disabled={!order || !check.isPayable}
        onPress={() => order && payment.open({ ...order, feeKobo: check.feeKobo })}
      />
      <ConfirmationSheet payment={payment} />
    </>
  );
}
