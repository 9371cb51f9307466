import { QueryClient } from "@tanstack/react-query";

import type { Transaction } from "@/lib/api/types";
import { queryKeys } from "@/lib/queries/keys";
import { BANK_COUNTERPARTY, buildTransaction, PHONE_COUNTERPARTY } from "@test/helpers/fixtures";

import { searchCachedTransactions } from "./cached-search";
import type { TransactionListParameters } from "./history";

const createdAt = "2027-01-07T23:30:00Z";
const WALLET_TRANSACTIONS: Partial<Transaction>[] = [
  {
    id: "bank",
    type: "transfer_bank",
    status: "reversed",
    amountKobo: 1_275_000,
    narration: "Order 90817",
    counterparty: { ...BANK_COUNTERPARTY, bankName: "Zenith Bank", accountNumber: "2088413952" },
  },
  {
    id: "wallet",
    type: "transfer_wallet",
    receiptNumber: "KD-AB3C-N9ZZ",
    balanceAfterKobo: 4_821_550,
  },
  {
    id: "airtime",
    type: "airtime",
    counterparty: { ...PHONE_COUNTERPARTY, phone: "+2348035551234" },
  },
  { id: "bill", type: "bill", createdAt: "2027-01-07T22:30:00Z" },
];

function findIds(parameters: Partial<TransactionListParameters>) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  function storeList(filters: object, transactions: Partial<Transaction>[]) {
    const items = transactions.map((fields) => buildTransaction({ createdAt, ...fields }));
    queryClient.setQueryData(queryKeys.transactionList(filters), { pages: [{ items }] });
  }
  storeList({ scope: "wallet" }, WALLET_TRANSACTIONS);
  storeList({ scope: "sales", agentId: "agent-1" }, [{ id: "sale-1", type: "card_sale" }]);
  storeList({ scope: "sales", agentId: "agent-2" }, [
    { id: "sale-2", type: "card_sale", cardUsedAt: createdAt },
  ]);
  const matches = searchCachedTransactions(queryClient, { scope: "wallet", ...parameters });
  return matches.map(({ id }) => id);
}

test.each([
  ["\u200E0803 555 1234", ["airtime"]],
  ["12750", ["bank"]],
  ["₦12,750.00", ["bank"]],
  ["90817", ["bank"]],
  ["Zenith 2088413952", ["bank"]],
  ["wallet", ["wallet"]],
  ["transfer", ["bank", "wallet"]],
  ["electricity", ["bill"]],
  ["failed", ["bank"]],
  ["kd-ab3c-n9zz", ["wallet"]],
  ["n9zz", ["wallet"]],
  ["₦48,215.50", ["wallet"]],
  ["Bill payment", ["bill"]],
  ["airtime 8 Jan", ["airtime"]],
  ["7 January 2027", ["bill"]],
  ["23:30", ["bill"]],
  ["january transfer", ["bank", "wallet"]],
  ["5 Jan", []],
  ["Ifeanyi", []],
])("the search %j finds %j", (search, expectedIds) => {
  expect(findIds({ search })).toEqual(expectedIds);
});

test.each<[Partial<TransactionListParameters>, string[]]>([
  [{ type: "transfer_wallet", search: "transfer" }, ["wallet"]],
  [{ status: "failed" }, ["bank"]],
  [{ dateRange: { startDate: "2027-01-01", endDate: "2027-01-07" } }, ["bill"]],
  [{ scope: "sales" }, ["sale-1", "sale-2"]],
  [{ scope: "sales", agentId: "agent-2" }, ["sale-2"]],
  [{ scope: "sales", search: "Used" }, ["sale-2"]],
  [{ scope: "sales", search: "Not used yet" }, ["sale-1"]],
])("the filter %j finds %j", (parameters, expectedIds) => {
  expect(findIds(parameters)).toEqual(expectedIds);
});
