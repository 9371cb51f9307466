import { screen } from "@testing-library/react-native";

import type { Transaction } from "@/lib/api/types";
import { createFakeApi, failWithServerError } from "@test/helpers/fake-api";
import { buildTransaction } from "@test/helpers/fixtures";
import { renderReceipt } from "@test/helpers/receipts";
import {
  advanceTime,
  emitLiveEvent,
  pressButton,
  renderApp,
  setOnline,
} from "@test/helpers/render-app";

const TOKEN = "55312208914766300412";

function markSuccessful(transaction: Transaction): Transaction {
  const completedAt = transaction.createdAt;
  return { ...transaction, status: "successful", isUnresolved: false, completedAt, version: 2 };
}

test("shows the recipient, fee, total, balance and receipt number", async () => {
  await renderReceipt({ type: "transfer_bank", amountKobo: 1_200_000, feeKobo: 2500 });

  expect(screen.getByTestId("receipt-amount")).toHaveTextContent("₦12,000.00");
  for (const text of ["Sent to Musa Bello", "₦25.00", "₦12,025.00", "₦24,350.00", "KD-7Q4M-X2PA"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each(["successful", "reversed"] as const)(
  "a %s receipt omits a hidden balance",
  async (status) => {
    const app = await renderApp();
    const airtime = buildTransaction({ type: "airtime", status });
    app.api.on("GET /transactions/{id}", () => airtime);
    await pressButton("Wallet balance, ₦24,350.00");

    await app.restart(`/transaction/${airtime.id}`);

    expect(await screen.findByText("Paid from your wallet")).toBeOnTheScreen();
    expect(screen.queryByText(/24,350/)).toBeNull();
  },
);

test("a new successful payment plays the success haptic once", async () => {
  const { device } = await renderReceipt({ type: "airtime" }, { isNew: true });

  expect(device.playHaptic.mock.calls).toEqual([["success"]]);
});

test("an earlier payment plays no haptic", async () => {
  const { device } = await renderReceipt({ type: "airtime" });

  expect(device.playHaptic).not.toHaveBeenCalled();
});

test("Done returns to Home", async () => {
  const { getPathname } = await renderReceipt({ type: "airtime" }, { isNew: true });

  await pressButton("Done");

  expect(getPathname()).toBe("/");
});

test("a pending payment says not to pay again and does not offer to", async () => {
  await renderReceipt({ type: "transfer_bank", status: "pending" });

  expect(screen.getByText(/Please don’t pay again/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Pay again" })).toBeNull();
});

test("polls a pending payment until it resolves", async () => {
  const { api, transaction } = await renderReceipt({ type: "transfer_bank", status: "pending" });
  api.on("GET /transactions/{id}", () => markSuccessful(transaction));

  await advanceTime(30_000);

  expect(screen.getByText("Received by GTBank")).toBeOnTheScreen();
  expect(api.getRequests("GET /transactions/{id}")).toHaveLength(2);
});

test("a late poll response does not undo a live event", async () => {
  const { api, transaction } = await renderReceipt({ type: "airtime", status: "pending" });
  const poll = Promise.withResolvers<Transaction>();
  api.on("GET /transactions/{id}", () => poll.promise);
  await advanceTime(3000);

  await emitLiveEvent("transaction.updated", markSuccessful(transaction));
  poll.resolve(transaction);
  await advanceTime(100);

  expect(screen.getByText("Successful")).toBeOnTheScreen();
});

test("a reversed transfer says that the amount and fee were returned", async () => {
  await renderReceipt({ type: "transfer_bank", status: "reversed", feeKobo: 1000 });

  expect(
    screen.getByText("Your money is safe. We returned ₦1,010.00 to your wallet."),
  ).toBeOnTheScreen();
});

test("a failed deposit says that the card's value is in the wallet", async () => {
  await renderReceipt({ type: "card_deposit", status: "failed", balanceAfterKobo: 100_000 });

  expect(
    screen.getByText(
      "Your money is safe. We added ₦1,000.00 to your wallet, with one free bank transfer.",
    ),
  ).toBeOnTheScreen();
});

test("a deposit offers another card to the same account", async () => {
  const app = await renderReceipt({ type: "card_deposit", narration: "Rice" });

  await pressButton("Deposit again");

  expect(app.getPathname()).toBe("/deposit");
  expect(app.getSearchParams()).toMatchObject({
    bankCode: "058",
    accountNumber: "0123456785",
    narration: "Rice",
  });
});

test("a deposit shows its cards and session ID", async () => {
  await renderReceipt({ type: "card_deposit", cardCount: 3, sessionId: "090405270108" });

  expect(screen.getByText("3 Kaadi cards")).toBeOnTheScreen();
  expect(screen.getByText("090405270108")).toBeOnTheScreen();
});

test.each([
  ["card_sale", "Kaadi cancelled this card. It can’t be used, and you owe nothing for it."],
  ["transfer_wallet", "We returned ₦1,000.00 from your wallet to the sender."],
] as const)("a reversed %s credit promises no refund", async (type, expectedNotice) => {
  await renderReceipt({ type, direction: "credit", status: "reversed" });

  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  expect(screen.queryByText(/to your wallet|did not accept/)).toBeNull();
});

test("an adjustment shows its direction and reason", async () => {
  await renderReceipt({ type: "adjustment", direction: "debit", narration: "Credited twice" });

  expect(screen.getByText("Taken from your wallet by Kaadi")).toBeOnTheScreen();
  expect(screen.getByText("Credited twice")).toBeOnTheScreen();
});

test("a received transfer cannot be paid again", async () => {
  await renderReceipt({ type: "transfer_wallet", direction: "credit" });

  expect(screen.getByText("Received from Tunde Adeyemi")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Pay again" })).toBeNull();
});

test("Pay again is disabled offline", async () => {
  await renderReceipt({ type: "airtime" });

  await setOnline(false);

  expect(screen.getByRole("button", { name: "Pay again" })).toBeDisabled();
});

test("copies the token without spaces", async () => {
  const { device } = await renderReceipt({ type: "bill", token: TOKEN });

  await pressButton(/^Copy token/);

  expect(await screen.findByText("Copied")).toBeOnTheScreen();
  expect(device.clipboard.setText).toHaveBeenCalledWith(TOKEN);
});

test("shows a token that arrives after the payment", async () => {
  const { api, transaction } = await renderReceipt({ type: "bill", isUnresolved: true });
  expect(screen.getByText("Getting your token…")).toBeOnTheScreen();
  api.on("GET /transactions/{id}", () => ({ ...markSuccessful(transaction), token: TOKEN }));

  await advanceTime(3000);

  expect(await screen.findByText("5531 2208 9147 6630 0412")).toBeOnTheScreen();
});

test("an unknown transaction is reported as not found", async () => {
  await renderApp({ url: "/transaction/unknown" });

  expect(await screen.findByText(/We can’t find this transaction/)).toBeOnTheScreen();
});

test("a failed request can be tried again", async () => {
  const api = createFakeApi();
  const sale = buildTransaction({ type: "card_sale" });
  api.on("GET /transactions/{id}", failWithServerError);
  await renderApp({ api, url: `/transaction/${sale.id}` });
  await advanceTime(2000);
  api.on("GET /transactions/{id}", () => sale);

  await pressButton("Try again");

  expect(await screen.findByText("Scratch card sold")).toBeOnTheScreen();
});
