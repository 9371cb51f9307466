import { BANK_COUNTERPARTY, buildTransaction, WALLET_COUNTERPARTY } from "@test/helpers/fixtures";

import type { Transaction } from "@/lib/api/types";

import { findRecentDuplicate } from "./duplicates";

test.each<[string, Partial<Transaction>, boolean]>([
  ["sent five minutes ago", { createdAt: "2027-01-08T08:55:00Z" }, true],
  ["still pending", { status: "pending" }, true],
  ["older than five minutes", { createdAt: "2027-01-08T08:54:59Z" }, false],
  ["reversed", { status: "reversed" }, false],
  ["received from the recipient", { direction: "credit" }, false],
  ["of another amount", { amountKobo: 100_001 }, false],
  [
    "to another number",
    { counterparty: { ...WALLET_COUNTERPARTY, phone: "+2348030000003" } },
    false,
  ],
])("a transfer %s (%j) is a duplicate: %s", (_description, overrides, expected) => {
  jest.useFakeTimers({ now: new Date("2027-01-08T09:00:00Z") });
  const transaction = buildTransaction({ type: "transfer_wallet", ...overrides });

  expect(findRecentDuplicate([transaction], WALLET_COUNTERPARTY, 100_000) === transaction).toBe(
    expected,
  );
});

test("the same account number at another bank is another recipient", () => {
  const transfer = buildTransaction({ type: "transfer_bank" });
  const recipient = { ...BANK_COUNTERPARTY, bankCode: "057" };

  expect(findRecentDuplicate([transfer], recipient, 100_000)).toBeUndefined();
});

test.each(["card_deposit", "transfer_bank"] as const)(
  "a %s counts for its bank account",
  (type) => {
    const payment = buildTransaction({ type });

    expect(findRecentDuplicate([payment], BANK_COUNTERPARTY, 100_000)).toBe(payment);
  },
);
