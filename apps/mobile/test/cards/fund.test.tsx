import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { createFakeApi, refuse } from "@test/helpers/fake-api";
import { buildTransaction } from "@test/helpers/fixtures";
import { selectOption } from "@test/helpers/payment-steps";
import {
  advanceTime,
  enterPin,
  fillField,
  pressButton,
  renderApp,
  setOnline,
} from "@test/helpers/render-app";

async function openFundScreen() {
  const api = createFakeApi();
  api.on("POST /cards/lookup", () => ({ valueKobo: 100_000 }));
  api.on("POST /cards/redeem", () => buildTransaction({ balanceAfterKobo: 2_535_000 }));
  return renderApp({ api, url: "/fund" });
}

function submitCardPin() {
  return fillField("Card PIN", "1234567890123456");
}

test("redeeming a card shows its amount and the new balance", async () => {
  const { api } = await openFundScreen();

  await submitCardPin();
  await pressButton("Continue");
  await enterPin("2468");

  expect(await screen.findByText("Added to your wallet")).toBeVisible();
  expect(screen.getByText("₦1,000.00")).toBeVisible();
  expect(screen.getByText("₦25,350.00")).toBeVisible();
  expect(api.getRequests("POST /cards/redeem")).toMatchObject([
    { body: { cardPin: "1234567890123456", transactionPin: "2468" } },
  ]);
});

test("Done returns to Home", async () => {
  const app = await openFundScreen();
  await submitCardPin();
  await pressButton("Continue");
  await enterPin("2468");

  await pressButton("Done");

  expect(app.getPathname()).toBe("/");
});

test("Paste takes the PIN from a copied message", async () => {
  const { api, device } = await openFundScreen();
  device.clipboard.getText.mockResolvedValue("N1000 card PIN: 1234-5678-9012-3456");

  await pressButton("Paste");

  await screen.findByText("PIN ending 3456");
  expect(api.getRequests("POST /cards/lookup")[0].body).toEqual({ cardPin: "1234567890123456" });
});

test("Paste with an empty clipboard keeps the typed digits", async () => {
  await openFundScreen();
  await fillField("Card PIN", "123456");

  await pressButton("Paste");

  expect(screen.getByText("There’s no card PIN to paste. Copy it first.")).toBeVisible();
  expect(screen.getByLabelText("Card PIN")).toHaveDisplayValue("1234 56");
});

test("a 17-digit PIN is rejected locally instead of being truncated", async () => {
  await openFundScreen();

  await fillField("Card PIN", "1234 5678 9012 3456 7");

  expect(screen.getByText("That’s too many digits. A card PIN has 16.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

test("a used card is reported before the transaction PIN is asked", async () => {
  const { api } = await openFundScreen();
  api.on("POST /cards/lookup", () => refuse("CARD_USED"));

  await submitCardPin();

  expect(await screen.findByText("This card has already been used")).toBeVisible();
  expect(screen.queryByText("Enter your transaction PIN")).toBeNull();
});

test("a wrong card PIN cannot use a second attempt until it is edited", async () => {
  const { api } = await openFundScreen();
  api.on("POST /cards/lookup", () => refuse("CARD_INVALID", { attemptsRemaining: 4 }));

  await submitCardPin();

  expect(await screen.findByText(/4 attempts left\.$/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

test("the card entry lock shows a countdown and disables Continue", async () => {
  jest.useFakeTimers({ now: new Date("2027-01-08T09:00:00Z") });
  const { api } = await openFundScreen();
  api.on("POST /cards/lookup", () =>
    refuse("CARD_ENTRY_LOCKED", { lockedUntil: "2027-01-08T09:59:30Z" }),
  );

  await submitCardPin();

  expect(await screen.findByText(/^Too many wrong card PINs\. Try again in 59:\d\d/)).toBeVisible();
  expect(await screen.findByRole("button", { name: "Continue" })).toBeDisabled();
});

test("Continue is disabled offline", async () => {
  await openFundScreen();
  await fillField("Card PIN", "1234567890123456");

  await setOnline(false);

  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

test("a slow card lookup opens no confirmation over another screen", async () => {
  const { api } = await openFundScreen();
  api.latencyMs = 5000;
  await submitCardPin();

  await pressButton("Digits scratched off?");
  await advanceTime(5000);

  expect(screen.queryByLabelText("Confirm payment", { includeHiddenElements: true })).toBeNull();
});

test("Back from the bank account keeps the card for the wallet", async () => {
  await openFundScreen();
  await submitCardPin();
  await selectOption("A bank account");
  await pressButton("Continue");

  await act(() => router.back());

  expect(screen.getByText("PIN ending 3456")).toBeVisible();
  expect(screen.getByRole("radio", { name: "My wallet" })).toBeChecked();
});
