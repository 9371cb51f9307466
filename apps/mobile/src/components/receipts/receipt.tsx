import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { StaleDataBanner } from "@/components/queries/query-state";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { DetailRows } from "@/components/ui/detail-rows";
import { Screen } from "@/components/ui/screen";
import type { Transaction } from "@/lib/api/types";
import { useIsOnline } from "@/lib/queries/connectivity";
import { getDetailRows } from "@/lib/receipts/rows";
import { getReceiptNotice } from "@/lib/receipts/summary";
import { useBalanceVisibility } from "@/lib/session/balance-privacy";

import { ReceiptActions } from "./receipt-actions";
import { ReceiptSummary } from "./receipt-summary";
import { StatusTimeline } from "./status-timeline";
import { PendingTokenCard, TokenCard } from "./token-card";

// A receipt is shown as proof, so it reports a refresh sooner than other screens.
const REFRESH_DELAY_MS = 500;

interface ReceiptProps {
  transaction: Transaction;
  /** Whether the receipt ends a payment flow. */
  isNew: boolean;
  query: UseQueryResult<Transaction>;
}

export function Receipt({ transaction, isNew, query }: ReceiptProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isHidden } = useBalanceVisibility();
  const visibleTransaction = isHidden ? { ...transaction, balanceAfterKobo: null } : transaction;
  const { status, token, isUnresolved } = transaction;
  const isSuccessful = status === "successful";
  const notice = getReceiptNotice(transaction);
  const footer = isNew && <Button label={t("common.done")} onPress={() => router.dismissAll()} />;

  return (
    <Screen footer={footer} onRefresh={async () => isOnline && query.refetch()}>
      <StaleDataBanner query={query} refreshDelayMs={REFRESH_DELAY_MS} />
      <ReceiptSummary transaction={transaction} isNew={isNew} />
      {notice && <Banner icon={notice.tone === "accent" ? "wallet" : undefined} {...notice} />}
      {isSuccessful && isUnresolved && <PendingTokenCard />}
      {isSuccessful && token !== null && <TokenCard token={token} />}
      <ReceiptActions transaction={transaction} query={query} />
      {!isSuccessful && <StatusTimeline transaction={visibleTransaction} />}
      <DetailRows rows={getDetailRows(visibleTransaction)} />
      {isSuccessful && <StatusTimeline transaction={visibleTransaction} />}
    </Screen>
  );
}
