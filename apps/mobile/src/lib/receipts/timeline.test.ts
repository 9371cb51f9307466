import { buildTransaction } from "@test/helpers/fixtures";

import { buildTimeline } from "./timeline";

const createdAt = "2027-01-07T08:20:00Z";

test("a pending transfer waits for the bank", () => {
  const transfer = buildTransaction({ type: "transfer_bank", status: "pending", createdAt });

  expect(buildTimeline(transfer)).toEqual([
    { state: "complete", title: "Paid from your wallet", detail: "09:20" },
    { state: "current", title: "Waiting for GTBank", detail: "This page updates by itself" },
  ]);
});

test("a failed deposit ends with the refund and the new balance", () => {
  const deposit = buildTransaction({
    type: "card_deposit",
    status: "failed",
    balanceAfterKobo: 2_635_000,
    createdAt,
    completedAt: "2027-01-07T08:21:00Z",
  });

  expect(buildTimeline(deposit)).toEqual([
    { state: "complete", title: "Card accepted", detail: "09:20" },
    { state: "failed", title: "GTBank did not accept the deposit", detail: "09:21" },
    { state: "complete", title: "Added to your wallet", detail: "09:21 · New balance ₦26,350.00" },
  ]);
});

test("an outcome on a later day includes its date", () => {
  const completedAt = "2027-01-08T06:00:00Z";
  const airtime = buildTransaction({ type: "airtime", status: "reversed", createdAt, completedAt });

  expect(buildTimeline(airtime)[1].detail).toBe("8 Jan 2027, 07:00");
});
