import type { DehydratedState, InfiniteData } from "@tanstack/react-query";

import type { Home, Schemas, Transaction } from "@/lib/api/types";
import { normalizeText } from "@/lib/formats/text";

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
    failedPaymentIds: [],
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
    case "statistics":
      return undefined;
    default:
      return data;
  }
}

function normalizeStrings<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value), (_, field: unknown) =>
    typeof field === "string" ? normalizeText(field) : field,
  );
}

/** Normalizes the text of the responses cached by release 1.0.0, and adds their missing fields. */
export function migrateQueries(queries: DehydratedQuery[]): DehydratedQuery[] {
  return normalizeStrings(queries)
    .map((query) => ({ ...query, state: { ...query.state, data: migrateData(query) } }))
    .filter(({ state }) => state.data !== undefined);
}
