import AsyncStorage from "@react-native-async-storage/async-storage";
import { createContext, type PropsWithChildren, use, useEffect, useState } from "react";
import { createStore, type StoreApi, useStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Transaction } from "@/lib/api/types";
import { useIsInForeground } from "@/lib/queries/connectivity";
import { useHome } from "@/lib/queries/home";
import { useCurrentUser } from "@/lib/session/session";
import { getUserStorageKey } from "@/lib/session/user-storage";

// Well above the number of transactions on Home, where an ID can reappear.
const MAX_SEEN_ID_COUNT = 50;

interface UnseenFailures {
  /** Payments that are pending, or have failed without the user seeing it. */
  watchedIds: string[];
  seenIds: string[];
  watchPayments(ids: string[]): void;
  unwatchPayment(id: string): void;
  markFailureSeen(id: string): void;
}

const UnseenFailuresContext = createContext<StoreApi<UnseenFailures> | null>(null);

export function hasFailed({ direction, status }: Transaction): boolean {
  return direction === "debit" && (status === "failed" || status === "reversed");
}

function createUnseenFailuresStore(userId: string) {
  return createStore<UnseenFailures>()(
    persist(
      (set, get) => ({
        watchedIds: [],
        seenIds: [],
        watchPayments(ids) {
          const { watchedIds, seenIds } = get();
          const newIds = ids.filter((id) => !watchedIds.includes(id) && !seenIds.includes(id));
          if (newIds.length > 0) set({ watchedIds: [...newIds, ...watchedIds] });
        },
        unwatchPayment(id) {
          set({ watchedIds: get().watchedIds.filter((watchedId) => watchedId !== id) });
        },
        markFailureSeen(id) {
          set({ seenIds: [...new Set([id, ...get().seenIds])].slice(0, MAX_SEEN_ID_COUNT) });
          get().unwatchPayment(id);
        },
      }),
      {
        name: getUserStorageKey(userId, "unseenFailures"),
        storage: createJSONStorage(() => AsyncStorage),
        skipHydration: true,
      },
    ),
  );
}

/** Remembers each pending or failed payment on Home until it succeeds or its failure is seen. */
export function UnseenFailuresProvider({ children }: PropsWithChildren) {
  const userId = useCurrentUser().id;
  const [store] = useState(() => createUnseenFailuresStore(userId));
  const [isRestored, setIsRestored] = useState(false);
  const home = useHome().data;

  useEffect(() => {
    void Promise.resolve(store.persist.rehydrate()).then(() => setIsRestored(true));
  }, [store]);

  useEffect(() => {
    if (!isRestored || !home) return;
    const pendingPayments = home.recentTransactions.filter(({ status }) => status === "pending");
    store
      .getState()
      .watchPayments([...pendingPayments.map(({ id }) => id), ...home.failedPaymentIds]);
  }, [store, isRestored, home]);

  // A change before the restoration would overwrite the saved IDs.
  return isRestored ? (
    <UnseenFailuresContext value={store}>{children}</UnseenFailuresContext>
  ) : null;
}

export function useUnseenFailures(): UnseenFailures {
  const store = use(UnseenFailuresContext);
  if (!store) throw new Error("useUnseenFailures must be called inside UnseenFailuresProvider");
  return useStore(store);
}

/** For the screen that shows the status of `transaction`. */
export function useMarkFailureSeen(transaction: Transaction | undefined): void {
  const { markFailureSeen } = useUnseenFailures();
  const isInForeground = useIsInForeground();
  const failedId = transaction && hasFailed(transaction) ? transaction.id : undefined;

  useEffect(() => {
    if (failedId && isInForeground) markFailureSeen(failedId);
  }, [failedId, isInForeground, markFailureSeen]);
}
