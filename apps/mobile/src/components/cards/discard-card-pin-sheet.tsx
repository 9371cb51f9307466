import { useIsFocused } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import type { Payment } from "@/lib/payments/use-payment";

interface DiscardCardPinSheetProps {
  hasDigits: boolean;
  payment: Payment;
  onDiscard: () => void;
}

/** Asks before Back discards a typed card PIN. */
export function DiscardCardPinSheet({ hasDigits, payment, onDiscard }: DiscardCardPinSheetProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void }>();
  const isOpeningReceipt = payment.request.step === "accepted";
  usePreventRemove(hasDigits && isFocused && !isOpeningReceipt, setBlockedNavigation);

  function discardCardPin() {
    onDiscard();
    setBlockedNavigation(undefined);
    blockedNavigation?.repeat();
  }

  return (
    <ConfirmSheet
      isOpen={blockedNavigation !== undefined}
      title={t("cards.discard.title")}
      message={t("cards.discard.message")}
      confirmLabel={t("cards.discard.confirm")}
      onConfirm={discardCardPin}
      onClose={() => setBlockedNavigation(undefined)}
    />
  );
}
