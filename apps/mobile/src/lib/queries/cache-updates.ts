import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import type { Home, Transaction, Wallet } from "@/lib/api/types";

import { queryKeys } from "./keys";

const RECENT_TRANSACTION_COUNT = 5;

/** Queries whose results the server derives from transactions. */
const DEPENDENT_QUERY_KEYS = {
  wallet: [
    queryKeys.home,
    queryKeys.transactionList({ scope: "wallet" }),
    queryKeys.statistics({ scope: "wallet" }),
  ],
  sales: [
    queryKeys.agentOverviews,
    queryKeys.transactionList({ scope: "sales" }),
    queryKeys.statistics({ scope: "sales" }),
  ],
};

type TransactionPages = InfiniteData<{ items: Transaction[] }>;

/** Responses and live events arrive in any order, so the higher `version` wins. */
export function selectLatest<Value extends { version: number }>(
  cached: Value | undefined,
  incoming: Value,
): Value {
  return cached && cached.version > incoming.version ? cached : incoming;
}

/** Keeps the latest version of each transaction, newest transaction first. */
function deduplicateTransactions(transactions: Transaction[]): Transaction[] {
  const latestById = new Map<string, Transaction>();
  for (const transaction of transactions) {
    latestById.set(transaction.id, selectLatest(latestById.get(transaction.id), transaction));
  }
  return [...latestById.values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

export function mergeHome(cached: Home | undefined, incoming: Home): Home {
  if (!cached) return incoming;
  const transactions = [...incoming.recentTransactions, ...cached.recentTransactions];
  return {
    ...incoming,
    wallet: selectLatest(cached.wallet, incoming.wallet),
    recentTransactions: deduplicateTransactions(transactions).slice(0, RECENT_TRANSACTION_COUNT),
  };
}

function updateHome(queryClient: QueryClient, changes: Partial<Home>): void {
  queryClient.setQueryData<Home>(
    queryKeys.home,
    (home) => home && mergeHome(home, { ...home, ...changes }),
  );
}

function replaceInLists(queryClient: QueryClient, transaction: Transaction): void {
  const isSameTransaction = ({ id }: Transaction) => id === transaction.id;
  const replaceItem = (item: Transaction) => (isSameTransaction(item) ? transaction : item);
  queryClient.setQueriesData<TransactionPages>({ queryKey: queryKeys.transactionList() }, (list) =>
    list?.pages.some((page) => page.items.some(isSameTransaction))
      ? {
          ...list,
          pages: list.pages.map((page) => ({ ...page, items: page.items.map(replaceItem) })),
        }
      : undefined,
  );
}

export function storeWallet(queryClient: QueryClient, wallet: Wallet): void {
  updateHome(queryClient, { wallet });
}

/** Writes a transaction from a response or a live event into every query that shows it. */
export function storeTransaction(queryClient: QueryClient, incoming: Transaction): void {
  const detailKey = queryKeys.transaction(incoming.id);
  const storedVersion = queryClient.getQueryData<Transaction>(detailKey)?.version;
  const transaction = selectLatest(findCachedTransaction(queryClient, incoming.id), incoming);
  // A payment's response and its live event carry the same version, which needs one refresh.
  if (transaction.version === storedVersion) return;

  queryClient.setQueryData(detailKey, transaction);
  replaceInLists(queryClient, transaction);
  const scope = transaction.type === "card_sale" ? "sales" : "wallet";
  if (scope === "wallet") updateHome(queryClient, { recentTransactions: [transaction] });
  for (const queryKey of DEPENDENT_QUERY_KEYS[scope]) {
    void queryClient.invalidateQueries({ queryKey });
  }
  // Only payment forms show the saved recipients, and a payment closes its form.
  void queryClient.invalidateQueries({ queryKey: queryKeys.beneficiaries, refetchType: "none" });
}

function getListedCopies(queryClient: QueryClient, filters?: object): Transaction[] {
  return queryClient
    .getQueriesData<TransactionPages>({ queryKey: queryKeys.transactionList(filters) })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? []);
}

function getTransactionCopies(queryClient: QueryClient): Transaction[] {
  const recent = queryClient.getQueryData<Home>(queryKeys.home)?.recentTransactions ?? [];
  const details = queryClient
    .getQueriesData<Transaction>({ queryKey: queryKeys.transactionDetails })
    .flatMap(([, transaction]) => transaction ?? []);
  return [...recent, ...getListedCopies(queryClient), ...details];
}

/** Returns every transaction in the cache, newest first. */
export function getCachedTransactions(queryClient: QueryClient): Transaction[] {
  return deduplicateTransactions(getTransactionCopies(queryClient));
}

/** A sale has no agent ID, so only the lists requested for `agentId` can be used. */
export function getCachedAgentSales(queryClient: QueryClient, agentId: string): Transaction[] {
  return deduplicateTransactions(getListedCopies(queryClient, { agentId }));
}

/** Returns the latest copy of a transaction in any query, so that its detail opens offline. */
export function findCachedTransaction(
  queryClient: QueryClient,
  transactionId: string,
): Transaction | undefined {
  const copies = getTransactionCopies(queryClient).filter(({ id }) => id === transactionId);
  return deduplicateTransactions(copies).at(0);
}
