import { usePrefetchQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { PaymentRoute } from "@/components/payments/payment-route";
import { AmountStep } from "@/components/send/amount-step";
import { RecipientStep } from "@/components/send/recipient-step";
import type { Transaction } from "@/lib/api/types";
import { formatAmountText } from "@/lib/payments/use-amount-form";
import { configQueryOptions } from "@/lib/queries/config";
import type { TransferDraft } from "@/lib/send/recipients";

export default function SendScreen() {
  const { t } = useTranslation();
  const { kind, amountText, narrationText, failedDepositId } = useLocalSearchParams<
    TransferDraft & { kind?: string }
  >();
  // The amount step needs the fees, which load while the user enters the recipient.
  usePrefetchQuery(configQueryOptions);

  function renderForm(payment?: Transaction) {
    if (payment?.counterparty.kind !== "wallet" && payment?.counterparty.kind !== "bank") {
      return (
        <RecipientStep
          initialKind={kind === "bank" ? kind : "wallet"}
          draft={{ amountText, narrationText, failedDepositId }}
        />
      );
    }
    const draft = {
      amountText: formatAmountText(payment.amountKobo),
      narrationText: payment.narration ?? "",
      failedDepositId: payment.status === "failed" ? payment.id : undefined,
    };
    return <AmountStep address={payment.counterparty} draft={draft} />;
  }

  return <PaymentRoute title={t("send.title")} renderForm={renderForm} />;
}
