import { buildHome, buildTransaction, buildWallet } from "@test/helpers/fixtures";

import type { Home, Transaction } from "@/lib/api/types";

import { findCachedTransaction, mergeHome, storeTransaction, storeWallet } from "./cache-updates";
import { queryKeys } from "./keys";
import { createQueryClient } from "./query-provider";

const LIST_KEY = queryKeys.transactionList({ scope: "wallet" });
const PENDING = buildTransaction({ type: "airtime", status: "pending", version: 1 });
const SUCCESSFUL: Transaction = { ...PENDING, status: "successful", version: 2 };

function createCache(home: Partial<Home> = {}, listedTransactions: Transaction[] = []) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.home, buildHome(home));
  queryClient.setQueryData(LIST_KEY, {
    pages: [{ items: listedTransactions }],
    pageParams: [null],
  });
  return { queryClient, getHome: () => queryClient.getQueryData<Home>(queryKeys.home) };
}

describe("storeTransaction", () => {
  test("keeps the five newest transactions on Home", () => {
    const { queryClient, getHome } = createCache();

    for (const day of ["1", "6", "2", "5", "3", "4"]) {
      storeTransaction(
        queryClient,
        buildTransaction({ id: day, createdAt: `2027-01-0${day}T09:00:00Z` }),
      );
    }

    expect(getHome()?.recentTransactions.map(({ id }) => id)).toEqual(["6", "5", "4", "3", "2"]);
  });

  test("updates a listed transaction in its page", () => {
    const { queryClient } = createCache({}, [PENDING]);

    storeTransaction(queryClient, SUCCESSFUL);

    expect(queryClient.getQueryData(LIST_KEY)).toMatchObject({ pages: [{ items: [SUCCESSFUL] }] });
  });

  test("ignores a response that is older than a live event", () => {
    const { queryClient } = createCache();
    storeTransaction(queryClient, SUCCESSFUL);

    storeTransaction(queryClient, PENDING);

    expect(findCachedTransaction(queryClient, PENDING.id)?.status).toBe("successful");
  });

  test("keeps a card sale out of the wallet's recent transactions", () => {
    const { queryClient, getHome } = createCache();

    storeTransaction(queryClient, buildTransaction({ type: "card_sale" }));

    expect(getHome()?.recentTransactions).toEqual([]);
  });
});

test("storeWallet ignores an older version", () => {
  const { queryClient, getHome } = createCache({
    wallet: buildWallet({ balanceKobo: 500, version: 3 }),
  });

  storeWallet(queryClient, buildWallet({ balanceKobo: 900, version: 2 }));

  expect(getHome()?.wallet.balanceKobo).toBe(500);
});

test("mergeHome keeps a status that arrived while the response was in flight", () => {
  const home = mergeHome(
    buildHome({ recentTransactions: [SUCCESSFUL] }),
    buildHome({ recentTransactions: [PENDING] }),
  );

  expect(home.recentTransactions).toEqual([SUCCESSFUL]);
});
