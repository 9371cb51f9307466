import { Stack, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { RecipientChips } from "@/components/beneficiaries/recipient-chips";
import { CardLockBanner } from "@/components/cards/card-lock-banner";
import { CardPinField } from "@/components/cards/card-pin-inputs";
import { DepositAction } from "@/components/cards/deposit-action";
import { BankAccountFields } from "@/components/payments/bank-account-fields";
import { NarrationField } from "@/components/payments/narration-field";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { RequestBanner } from "@/components/requests/request-banner";
import { Screen } from "@/components/ui/screen";
import { useCardPinForm } from "@/lib/cards/use-card-pin-form";
import { useBankAccountForm } from "@/lib/payments/use-bank-account-form";

type DepositParameters = { bankCode?: string; accountNumber?: string; narration?: string };

export default function DepositScreen() {
  const { t } = useTranslation();
  const { narration = "", ...initialAccount } = useLocalSearchParams<DepositParameters>();
  const account = useBankAccountForm(initialAccount);
  const card = useCardPinForm();
  const [narrationText, setNarrationText] = useState(narration);

  return (
    <Screen
      footer={
        <DepositAction
          account={account.verifiedAccount}
          card={card}
          narrationText={narrationText}
        />
      }
    >
      <Stack.Screen options={{ title: t("cards.deposit.title") }} />
      <OfflineBanner />
      <RequestBanner />
      <RecipientChips
        kind="bank"
        isSelected={({ bankCode, accountNumber }) =>
          bankCode === account.bank?.code && accountNumber === account.accountNumberText
        }
        onSelect={account.selectAccount}
      />
      <BankAccountFields form={account} />
      <CardPinField form={card} autoFocus={initialAccount.accountNumber !== undefined} />
      <CardLockBanner />
      <NarrationField value={narrationText} onChangeText={setNarrationText} />
    </Screen>
  );
}
