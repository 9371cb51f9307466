import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ActionTile, ActionTileRow } from "@/components/ui/action-tile";
import type { Transaction } from "@/lib/api/types";
import { useIsOnline } from "@/lib/queries/connectivity";
import { getNextPayment } from "@/lib/receipts/summary";
import { useShareReceipt } from "@/lib/receipts/use-share-receipt";
import { openSupport } from "@/lib/support/support-link";

import { ShareSheet } from "./share-sheet";

interface ReceiptActionsProps {
  transaction: Transaction;
  query: UseQueryResult<Transaction>;
}

export function ReceiptActions({ transaction, query }: ReceiptActionsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sharing = useShareReceipt(transaction, query);
  const nextPayment = getNextPayment(transaction);

  return (
    <>
      <ActionTileRow>
        <ActionTile icon="share" label={t("receipts.actions.share")} onPress={sharing.openSheet} />
        {nextPayment && (
          <ActionTile
            icon={nextPayment.icon}
            label={nextPayment.label}
            disabled={!isOnline}
            onPress={() => router.navigate(nextPayment.href)}
          />
        )}
        <ActionTile
          icon="flag"
          label={t("receipts.actions.report")}
          onPress={() => openSupport({ topic: "transaction", transactionId: transaction.id })}
        />
      </ActionTileRow>
      <ShareSheet sharing={sharing} />
    </>
  );
}
