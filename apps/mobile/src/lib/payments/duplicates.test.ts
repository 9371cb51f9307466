import type { Transaction } from "@/lib/api/types";
import {
  BANK_COUNTERPARTY,
  buildTransaction,
  PHONE_COUNTERPARTY,
  WALLET_COUNTERPARTY,
} from "@test/helpers/fixtures";

import { findDuplicate } from "./duplicates";

const WALLET_TRANSFER = {
  type: "transfer_wallet",
  recipient: WALLET_COUNTERPARTY,
  amountKobo: 100_000,
} as const;
const BANK_TRANSFER = {
  type: "transfer_bank",
  recipient: BANK_COUNTERPARTY,
  amountKobo: 100_000,
} as const;

test.each<[string, Partial<Transaction>, boolean]>([
  ["sent five minutes ago", { createdAt: "2027-01-08T08:55:00Z" }, true],
  ["pending for six minutes", { status: "pending", createdAt: "2027-01-08T08:54:00Z" }, true],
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

  expect(findDuplicate([transaction], WALLET_TRANSFER) === transaction).toBe(expected);
});

test("the same account number at another bank is another recipient", () => {
  const transfer = buildTransaction({ type: "transfer_bank" });
  const recipient = { ...BANK_COUNTERPARTY, bankCode: "057" };

  expect(findDuplicate([transfer], { ...BANK_TRANSFER, recipient })).toBeUndefined();
});

test.each(["card_deposit", "transfer_bank"] as const)(
  "a %s counts for its bank account",
  (type) => {
    const payment = buildTransaction({ type });

    expect(findDuplicate([payment], BANK_TRANSFER)).toBe(payment);
  },
);

test("data does not duplicate airtime of the same amount for the same number", () => {
  const airtime = buildTransaction({ type: "airtime", amountKobo: 50_000 });
  const order = { type: "data", recipient: PHONE_COUNTERPARTY, amountKobo: 50_000 } as const;

  expect(findDuplicate([airtime], order)).toBeUndefined();
});
