import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmationSheet } from "@/components/payments/confirmation-sheet";
import { FooterDivider } from "@/components/payments/footer-divider";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { apiClient, callApi } from "@/lib/api/client";
import { describeRecipient } from "@/lib/beneficiaries/presentation";
import type { CardPinForm } from "@/lib/cards/use-card-pin-form";
import { formatNaira } from "@/lib/formats/money";
import { parseNarration } from "@/lib/payments/narration";
import type { VerifiedBankAccount } from "@/lib/payments/use-bank-account-form";
import { usePayment } from "@/lib/payments/use-payment";

interface DepositActionProps {
  account: VerifiedBankAccount | undefined;
  card: CardPinForm;
  narrationText: string;
}

/** The deposit form's Continue button and the confirmation that it opens. */
export function DepositAction({ account, card, narrationText }: DepositActionProps) {
  const { t } = useTranslation();
  const { value: narration, validationError: narrationValidationError } =
    parseNarration(narrationText);
  const details = account && {
    bankCode: account.bankCode,
    accountNumber: account.accountNumber,
    cardPin: card.digits,
    narration,
  };
  const payment = usePayment({
    formValues: details,
    send:
      details &&
      (({ reference, expiresAt }) =>
        callApi(apiClient.POST("/deposits", { body: { reference, expiresAt, ...details } }))),
  });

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
        disabled={!account || !card.canLookUp || narrationValidationError !== undefined}
        isLoading={card.isLookingUp}
        onPress={() => card.lookUp(payment.open)}
      />
      {account && card.valueKobo !== undefined && (
        <ConfirmationSheet
          payment={payment}
          title={t("cards.deposit.confirmation", { name: describeRecipient(account).name })}
          amountKobo={card.valueKobo}
          balanceEffect="none"
          recipient={account}
          confirmLabel={t("cards.deposit.confirm", { amount: formatNaira(card.valueKobo) })}
          rows={[
            {
              label: t("cards.deposit.account"),
              value: describeRecipient(account).details,
            },
            ...(narration ? [{ label: t("cards.deposit.narration"), value: narration }] : []),
            { label: t("cards.paidWith"), value: t("cards.cardName") },
          ]}
        />
      )}
    </>
  );
}
