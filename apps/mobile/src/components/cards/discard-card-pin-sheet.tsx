import { useIsFocused } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import type { CardPinForm } from "@/lib/cards/use-card-pin-form";
import type { Payment } from "@/lib/payments/use-payment";

/** Asks before Back discards a typed card PIN. */
export function DiscardCardPinSheet({ form, payment }: { form: CardPinForm; payment: Payment }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void }>();
  const isOpeningReceipt = payment.request.step === "accepted";
  usePreventRemove(form.digits !== "" && isFocused && !isOpeningReceipt, setBlockedNavigation);

  function discardCardPin() {
    form.setText("");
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
