import { useTranslation } from "react-i18next";

import { DiscardChangesSheet } from "@/components/navigation/discard-changes-sheet";
import type { Payment } from "@/lib/payments/use-payment";

interface DiscardCardPinSheetProps {
  hasDigits: boolean;
  payment: Payment;
  onDiscard: () => void;
}

/** Asks before Back discards a typed card PIN. */
export function DiscardCardPinSheet({ hasDigits, payment, onDiscard }: DiscardCardPinSheetProps) {
  const { t } = useTranslation();
  const isOpeningReceipt = payment.request.step === "accepted";
  return (
    <DiscardChangesSheet
      hasChanges={hasDigits && !isOpeningReceipt}
      title={t("cards.discard.title")}
      message={t("cards.discard.message")}
      confirmLabel={t("cards.discard.confirm")}
      onDiscard={onDiscard}
    />
  );
}
