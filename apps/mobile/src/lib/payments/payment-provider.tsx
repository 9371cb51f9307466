import { useQuery, useQueryClient } from "@tanstack/react-query";
import { type Href, router } from "expo-router";
import {
  createContext,
  type ReactNode,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
} from "react";

import type { Transaction } from "@/lib/api/types";
import { queryKeys } from "@/lib/queries/keys";

import { storePayment } from "./payment-cache";
import { createPaymentStore, type PaymentState, type PaymentStore } from "./payment-store";

const OUTCOME_POLL_INTERVAL_MS = 3000;

const PaymentContext = createContext<PaymentStore | null>(null);

function getReceiptHref({ id, type }: Transaction): Href {
  return type === "card_fund"
    ? { pathname: "/fund/success", params: { id } }
    : { pathname: "/transaction/[id]", params: { id, isNew: "true" } };
}

function showReceipt(transaction: Transaction): void {
  // Removes every screen of the form, so that Back cannot return to it.
  if (router.canDismiss()) router.dismissAll();
  router.push(getReceiptHref(transaction));
}

/** Holds the payment above every screen, so that it resolves wherever the user goes. */
export function PaymentProvider({ userId, children }: { userId: string; children: ReactNode }) {
  const queryClient = useQueryClient();
  const [store] = useState(() =>
    createPaymentStore(userId, (transaction) => {
      storePayment(queryClient, transaction);
      showReceipt(transaction);
    }),
  );
  const state = useSyncExternalStore(store.subscribe, store.getState);

  useEffect(() => {
    void store.restore();
    return store.deactivate;
  }, [store]);

  useQuery({
    queryKey: queryKeys.paymentOutcome(state.attempt),
    queryFn: () => store.checkOutcome().then(() => null),
    enabled: state.status === "unknown",
    refetchInterval: OUTCOME_POLL_INTERVAL_MS,
    staleTime: 0,
    retry: false,
    notifyOnChangeProps: [],
  });

  return <PaymentContext value={store}>{children}</PaymentContext>;
}

export function usePaymentStore(): { store: PaymentStore; state: PaymentState } {
  const store = use(PaymentContext);
  if (!store) throw new Error("usePaymentStore must be called inside PaymentProvider");
  return { store, state: useSyncExternalStore(store.subscribe, store.getState) };
}
