import { Stack, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { AmountStep } from "@/components/send/amount-step";
import type { TransferAddress, TransferDraft } from "@/lib/send/recipients";

export default function SendAmountScreen() {
  const { t } = useTranslation();
  const { amountText, narrationText, ...address } = useLocalSearchParams<
    TransferAddress & TransferDraft
  >();
  return (
    <>
      <Stack.Screen options={{ title: t("send.title") }} />
      <AmountStep address={address} draft={{ amountText, narrationText }} />
    </>
  );
}
