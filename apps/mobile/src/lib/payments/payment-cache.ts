import type { QueryClient } from "@tanstack/react-query";

import type { Home, Transaction } from "@/lib/api/types";
import { storeTransaction, storeWallet } from "@/lib/queries/cache-updates";
import { queryKeys } from "@/lib/queries/keys";

function isNewerThanHome(payment: Transaction, { recentTransactions }: Home): boolean {
  const paymentTime = Date.parse(payment.createdAt);
  return recentTransactions.every(({ createdAt }) => Date.parse(createdAt) < paymentTime);
}

/** Caches an accepted payment with its balance, because the refresh that follows it can fail. */
export function storePayment(queryClient: QueryClient, payment: Transaction): void {
  const home = queryClient.getQueryData<Home>(queryKeys.home);
  if (home && payment.balanceAfterKobo !== null && isNewerThanHome(payment, home)) {
    storeWallet(queryClient, { ...home.wallet, balanceKobo: payment.balanceAfterKobo });
  }
  storeTransaction(queryClient, payment);
}
