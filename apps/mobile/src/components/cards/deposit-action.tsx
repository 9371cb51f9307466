import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmationSheet } from "@/components/payments/confirmation-sheet";
import { Button } from "@/components/ui/button";
import { FooterDivider } from "@/components/ui/divider";
import { Text } from "@/components/ui/text";
import type { CardPinForm } from "@/lib/cards/use-card-pin-form";
import { parseNarration } from "@/lib/payments/narration";
import { buildDepositOrder } from "@/lib/payments/orders";
import type { VerifiedBankAccount } from "@/lib/payments/use-bank-account-form";
import { usePayment } from "@/lib/payments/use-payment";
import { useInputLimits } from "@/lib/queries/config";

import { DiscardCardPinSheet } from "./discard-card-pin-sheet";

interface DepositActionProps {
  account: VerifiedBankAccount | undefined;
  card: CardPinForm;
  narrationText: string;
}

/** The deposit form's Continue button and the confirmation that it opens. */
export function DepositAction({ account, card, narrationText }: DepositActionProps) {
  const { t } = useTranslation();
  const limits = useInputLimits();
  const { value: narration, validationError: narrationError } = parseNarration(
    narrationText,
    limits,
  );
  const payment = usePayment();

  function openConfirmation(valueKobo: number) {
    if (!account) return;
    payment.open(buildDepositOrder(account, { cardPin: card.digits, narration }, valueKobo));
  }

  return (
    <>
      <View>
        <FooterDivider />
        <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
          {t("cards.deposit.note")}
        </Text>
      </View>
      <Button
        label={t("common.continue")}
        disabled={!account || !card.canLookUp || narrationError !== undefined}
        isLoading={card.isLookingUp}
        onPress={() => card.lookUp(openConfirmation)}
      />
      <ConfirmationSheet payment={payment} />
      <DiscardCardPinSheet
        hasDigits={card.digits !== ""}
        onDiscard={() => card.setText("")}
        payment={payment}
      />
    </>
  );
}
