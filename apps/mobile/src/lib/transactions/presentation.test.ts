import { buildTransaction, PHONE_COUNTERPARTY } from "@test/helpers/fixtures";

import { formatSignedAmount, getTransactionSubtitle, getTransactionTitle } from "./presentation";

test.each([
  ["card_fund", ["Scratch card", null, "+₦1,000.00"]],
  ["card_deposit", ["Musa Bello", "GTBank deposit", "₦1,000.00"]],
  ["transfer_wallet", ["Tunde Adeyemi", "Wallet", "−₦1,000.00"]],
  ["transfer_bank", ["Musa Bello", "GTBank", "−₦1,000.00"]],
  ["airtime", ["MTN airtime", "0803 000 0001", "−₦1,000.00"]],
  ["data", ["MTN 3 GB", "0803 000 0001", "−₦1,000.00"]],
  ["bill", ["Ikeja Electric", "Prepaid", "−₦1,000.00"]],
  ["card_sale", ["2701 0004 4191", "Not used yet", "₦1,000.00"]],
] as const)("a %s is presented as %j", (type, expected) => {
  const transaction = buildTransaction({ type });

  expect([
    getTransactionTitle(transaction),
    getTransactionSubtitle(transaction),
    formatSignedAmount(transaction),
  ]).toEqual(expected);
});

test("the card_fund linked to a failed deposit is titled as its refund", () => {
  const refund = buildTransaction({ type: "card_fund", linkedTransactionId: "deposit-1" });

  expect(getTransactionTitle(refund)).toBe("Deposit refund");
});

test("a plan name that contains its network does not repeat it", () => {
  const counterparty = { ...PHONE_COUNTERPARTY, planName: "MTN 1GB Daily" };

  expect(getTransactionTitle(buildTransaction({ type: "data", counterparty }))).toBe(
    "MTN 1GB Daily",
  );
});

test.each([
  ["credit", "+₦1,000.00"],
  ["debit", "−₦1,000.00"],
] as const)("a %s adjustment shows its reason and %s", (direction, expectedAmount) => {
  const adjustment = buildTransaction({ type: "adjustment", direction, narration: "Wrong card" });

  expect([
    getTransactionTitle(adjustment),
    getTransactionSubtitle(adjustment),
    formatSignedAmount(adjustment),
  ]).toEqual(["Kaadi adjustment", "Wrong card", expectedAmount]);
});
