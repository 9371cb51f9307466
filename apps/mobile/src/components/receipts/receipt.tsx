import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { OfflineBanner } from "@/components/queries/offline-banner";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { DetailRows } from "@/components/ui/detail-rows";
import { Screen } from "@/components/ui/screen";
import type { Transaction } from "@/lib/api/types";
import { useIsOnline } from "@/lib/queries/connectivity";
import { getNextPayment } from "@/lib/receipts/next-payment";
import { getDetailRows } from "@/lib/receipts/rows";
import { getReceiptNotice } from "@/lib/receipts/summary";

import { ReceiptActions } from "./receipt-actions";
import { ReceiptSummary } from "./receipt-summary";
import { StatusTimeline } from "./status-timeline";
import { PendingTokenCard, TokenCard } from "./token-card";

interface ReceiptProps {
  transaction: Transaction;
  /** Whether the receipt ends a payment flow. */
  isNew: boolean;
  query: UseQueryResult<Transaction>;
}

export function Receipt({ transaction, isNew, query }: ReceiptProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { status, token, isUnresolved } = transaction;
  const isSuccessful = status === "successful";
  const notice = getReceiptNotice(transaction);
  const nextPayment = getNextPayment(transaction);

  const footer = (nextPayment || isNew) && (
    <>
      {nextPayment && (
        <Button
          variant={isNew ? "secondary" : "primary"}
          label={nextPayment.label}
          disabled={!isOnline}
          onPress={() => router.navigate(nextPayment.href)}
        />
      )}
      {isNew && <Button label={t("common.done")} onPress={() => router.dismissAll()} />}
    </>
  );

  return (
    <Screen footer={footer} onRefresh={async () => isOnline && query.refetch()}>
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <ReceiptSummary transaction={transaction} isNew={isNew} />
      {notice && <Banner tone={status === "pending" ? "warning" : "accent"} message={notice} />}
      {isSuccessful && isUnresolved && <PendingTokenCard />}
      {isSuccessful && token !== null && <TokenCard token={token} />}
      {!isSuccessful && <StatusTimeline transaction={transaction} />}
      <ReceiptActions transaction={transaction} />
      <DetailRows rows={getDetailRows(transaction)} />
      {isSuccessful && <StatusTimeline transaction={transaction} />}
    </Screen>
  );
}
