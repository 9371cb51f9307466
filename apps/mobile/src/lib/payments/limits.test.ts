import { buildConfig, buildWallet } from "@test/helpers/fixtures";

import { type AmountCheckInput, calculateFee, predictRefusal } from "./limits";

function getRefusalCode(
  input: Pick<AmountCheckInput, "type" | "amountKobo"> & Partial<AmountCheckInput>,
) {
  const wallet = buildWallet({ balanceKobo: 99_000_000 });
  return predictRefusal({ config: buildConfig(), wallet, ...input })?.code;
}

test.each([
  ["transfer_bank", 500_000, 1000],
  ["transfer_bank", 500_001, 2500],
  ["transfer_bank", 5_000_000, 2500],
  ["transfer_bank", 5_000_001, 5000],
  ["transfer_wallet", 5_000_001, 0],
] as const)("a %s of %d kobo costs %d kobo", (type, amountKobo, expected) => {
  expect(calculateFee(type, amountKobo, buildConfig())).toBe(expected);
});

test.each([
  ["airtime", 4999, "AMOUNT_BELOW_MINIMUM"],
  ["airtime", 5000, undefined],
  ["transfer_wallet", 9999, "AMOUNT_BELOW_MINIMUM"],
  ["transfer_wallet", 10_000, undefined],
  ["transfer_bank", 20_000_000, undefined],
  ["transfer_bank", 20_000_001, "AMOUNT_ABOVE_MAXIMUM"],
] as const)("a %s of %d kobo gives %s", (type, amountKobo, expected) => {
  expect(getRefusalCode({ type, amountKobo })).toBe(expected);
});

test.each([
  [99_000, undefined],
  [99_001, "INSUFFICIENT_BALANCE"],
])("with ₦1,000, a bank transfer of %d kobo plus its fee gives %s", (amountKobo, expected) => {
  const wallet = buildWallet({ balanceKobo: 100_000 });

  expect(getRefusalCode({ type: "transfer_bank", amountKobo, wallet })).toBe(expected);
});

test.each([
  [50_000, undefined],
  [50_001, "DAILY_LIMIT_EXCEEDED"],
])("with ₦500 of the daily limit left, %d kobo gives %s", (amountKobo, expected) => {
  const wallet = buildWallet({ remainingDailyLimitKobo: 50_000 });

  expect(getRefusalCode({ type: "transfer_bank", amountKobo, wallet })).toBe(expected);
});

test("a biller's minimum applies", () => {
  expect(getRefusalCode({ type: "bill", amountKobo: 99_999, minimumKobo: 100_000 })).toBe(
    "AMOUNT_BELOW_MINIMUM",
  );
});

test("a frozen wallet cannot pay", () => {
  const wallet = buildWallet({ status: "frozen" });

  expect(getRefusalCode({ type: "airtime", amountKobo: 10_000, wallet })).toBe("WALLET_FROZEN");
});

test("an unknown balance is left for the server to check", () => {
  expect(
    getRefusalCode({ type: "airtime", amountKobo: 10_000, wallet: undefined }),
  ).toBeUndefined();
});
