import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { hasErrorCode } from "@/lib/api/api-error";
import type { PaymentOrder } from "@/lib/payments/orders";
import type { AmountCheck } from "@/lib/payments/use-amount-check";
import { usePayment } from "@/lib/payments/use-payment";
import { queryKeys } from "@/lib/queries/keys";

import { ConfirmationSheet } from "./confirmation-sheet";

interface PaymentActionProps {
  /** Undefined while the form is incomplete. */
  order: PaymentOrder | undefined;
  check: AmountCheck;
}

type OrderSnapshot = PaymentOrder & { amountKobo: number; feeKobo?: number };

/** A wallet payment form's Continue button and the confirmation that it opens. */
export function PaymentAction({ order, check }: PaymentActionProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  // A copy, so that a catalogue refresh cannot change the price while the PIN is being entered.
  const [snapshot, setSnapshot] = useState<OrderSnapshot>();
  const payment = usePayment({
    send: snapshot && ((request) => snapshot.send({ ...request, amountKobo: snapshot.amountKobo })),
    formValues: { order, amountKobo: check.amountKobo },
    onRefused: (error) => {
      if (!hasErrorCode(error, "PRICE_CHANGED", "PLAN_NOT_FOUND")) return;
      void queryClient.invalidateQueries({ queryKey: queryKeys.plans });
    },
  });

  function openConfirmation() {
    if (!order || !check.amountKobo) return;
    setSnapshot({ ...order, amountKobo: check.amountKobo, feeKobo: check.feeKobo });
    payment.open();
  }

  return (
    <>
      <Button
        label={t("common.continue")}
        disabled={!order || !check.isPayable}
        onPress={openConfirmation}
      />
      {snapshot && (
        <ConfirmationSheet
          payment={payment}
          title={snapshot.title}
          amountKobo={snapshot.amountKobo}
          feeKobo={snapshot.feeKobo}
          rows={snapshot.rows}
          recipient={snapshot.recipient}
        />
      )}
    </>
  );
}
