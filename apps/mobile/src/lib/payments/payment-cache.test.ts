import { buildHome, buildTransaction } from "@test/helpers/fixtures";

import type { Home } from "@/lib/api/types";
import { queryKeys } from "@/lib/queries/keys";
import { createQueryClient } from "@/lib/queries/query-client";

import { storePayment } from "./payment-cache";

test.each([
  ["after", "2027-01-08T09:00:01Z", 100],
  ["before", "2027-01-08T08:59:59Z", 2_435_000],
])("a payment %s Home's latest transaction (%s) leaves %d kobo", (_order, createdAt, expected) => {
  const queryClient = createQueryClient();
  const recentTransactions = [buildTransaction({ createdAt: "2027-01-08T09:00:00Z" })];
  queryClient.setQueryData(queryKeys.home, buildHome({ recentTransactions }));

  storePayment(queryClient, buildTransaction({ createdAt, balanceAfterKobo: 100 }));

  expect(queryClient.getQueryData<Home>(queryKeys.home)?.wallet.balanceKobo).toBe(expected);
});
