import { Stack, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { AmountStep } from "@/components/send/amount-step";
import type { TransferAddress, TransferDraft } from "@/lib/send/recipients";

type AmountParameters = TransferDraft & {
  phone?: string;
  bankCode?: string;
  accountNumber?: string;
};

export default function SendAmountScreen() {
  const { t } = useTranslation();
  const {
    phone,
    bankCode = "",
    accountNumber = "",
    amountText,
    narrationText,
    failedDepositId,
  } = useLocalSearchParams<AmountParameters>();
  const address: TransferAddress = phone
    ? { kind: "wallet", phone }
    : { kind: "bank", bankCode, accountNumber };

  return (
    <>
      <Stack.Screen options={{ title: t("send.title") }} />
      <AmountStep address={address} draft={{ amountText, narrationText, failedDepositId }} />
    </>
  );
}
