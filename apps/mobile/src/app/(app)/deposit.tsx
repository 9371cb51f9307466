import { useLocalSearchParams } from "expo-router";

import { DepositForm } from "@/components/deposit/deposit-form";
import { useCardEntry } from "@/lib/cards/use-card-entry";

type DepositParameters = { bankCode?: string; accountNumber?: string; narration?: string };

export default function DepositScreen() {
  const { bankCode, accountNumber, narration } = useLocalSearchParams<DepositParameters>();
  const entry = useCardEntry();
  return (
    <DepositForm
      entry={entry}
      initialAccount={bankCode && accountNumber ? { bankCode, accountNumber } : undefined}
      initialNarration={narration}
    />
  );
}
