import type { DehydratedState, InfiniteData } from "@tanstack/react-query";

import type { Home, Schemas, Transaction } from "@/lib/api/types";

type DehydratedQuery = DehydratedState["queries"][number];

function migrateTransaction(transaction: Transaction): Transaction {
  return {
    ...transaction,
    cardCount: 1,
    cardUsedAt: null,
    sessionId: null,
    units: null,
    verificationPath: "",
  };
}

function migrateHome(home: Home): Home {
  return {
    ...home,
    user: { ...home.user, cappedUntil: null, nameChangeAvailableAt: null },
    recentTransactions: home.recentTransactions.map(migrateTransaction),
    invitations: [],
  };
}

function migrateTransactionList(list: InfiniteData<Schemas["TransactionPage"]>) {
  const pages = list.pages.map((page) => ({ ...page, items: page.items.map(migrateTransaction) }));
  return { ...list, pages };
}

/** Returns undefined for a response whose new fields have no true default, such as a debt. */
function migrateData({ queryKey: [root, part], state: { data } }: DehydratedQuery): unknown {
  switch (root) {
    case "home":
      return migrateHome(data as Home);
    case "transaction":
      return migrateTransaction(data as Transaction);
    case "transactionList":
      return migrateTransactionList(data as InfiniteData<Schemas["TransactionPage"]>);
    case "agentOverview":
      return part === "stock" ? data : undefined;
    case "agentDetail":
    case "config":
      return undefined;
    default:
      return data;
  }
}

/** Adds the fields that the responses cached by release 1.0.0 lack. */
export function migrateQueries(queries: DehydratedQuery[]): DehydratedQuery[] {
  return queries
    .map((query) => ({ ...query, state: { ...query.state, data: migrateData(query) } }))
    .filter(({ state }) => state.data !== undefined);
}
