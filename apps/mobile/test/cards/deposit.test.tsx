import { screen, waitFor } from "@testing-library/react-native";

import { createFakeApi, neverRespond, refuse } from "@test/helpers/fake-api";
import { BANK_COUNTERPARTY, buildTransaction, getTimestampAfter } from "@test/helpers/fixtures";
import { fillField, pressButton, renderApp } from "@test/helpers/render-app";

const PREFILLED_URL = "/deposit?bankCode=058&accountNumber=0123456785";

function createDepositApi() {
  const api = createFakeApi();
  api.on("POST /lookups/bank-account", () => BANK_COUNTERPARTY);
  api.on("POST /cards/lookup", () => ({ valueKobo: 200_000 }));
  api.on("POST /deposits", () => buildTransaction({ id: "deposit-1", type: "card_deposit" }));
  return api;
}

async function continueWithCard() {
  await fillField("Card PIN", "1234 5678 9012 3456");
  await pressButton("Continue");
}

test("a deposit shows the card's value, takes no transaction PIN and ends on its receipt", async () => {
  const app = await renderApp({ api: createDepositApi(), url: "/deposit" });
  await fillField("Account number", "012 345 6785");
  await pressButton("GTBank");
  await fillField("Narration (optional)", " School fees ");
  await continueWithCard();

  await pressButton("Deposit ₦2,000.00");

  await waitFor(() => expect(app.getPathname()).toBe("/transaction/deposit-1"));
  expect(app.api.getRequests("POST /deposits")[0].body).toEqual({
    reference: expect.any(String),
    expiresAt: expect.any(String),
    bankCode: "058",
    accountNumber: "0123456785",
    cardPin: "1234567890123456",
    narration: "School fees",
  });
});

test("the route's parameters fill the account and look up its name", async () => {
  await renderApp({ api: createDepositApi(), url: PREFILLED_URL });

  expect(await screen.findByText("Musa Bello")).toBeVisible();
});

test("the picker finds a bank by name", async () => {
  await renderApp({ api: createDepositApi(), url: "/deposit" });
  await pressButton("Bank, Choose a bank");
  await fillField("Search banks", "zen");

  await pressButton(/Zenith Bank$/);

  expect(screen.getByRole("button", { name: "Bank, Zenith Bank" })).toBeVisible();
});

test("an 11-digit account number gets a length error and is kept whole", async () => {
  await renderApp({ api: createDepositApi(), url: "/deposit" });

  await fillField("Account number", "08030000001");

  expect(screen.getByText(/^An account number has 10 digits/)).toBeVisible();
  expect(screen.getByLabelText("Account number")).toHaveDisplayValue("08030000001");
});

test("editing the account number removes the previous name and disables Continue", async () => {
  const { api } = await renderApp({ api: createDepositApi(), url: PREFILLED_URL });
  await fillField("Card PIN", "1234567890123456");
  await screen.findByText("Musa Bello");
  api.on("POST /lookups/bank-account", neverRespond);

  await fillField("Account number", "0123456786");

  expect(screen.queryByText("Musa Bello")).toBeNull();
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

test("an unknown account is reported without a retry", async () => {
  const api = createDepositApi();
  api.on("POST /lookups/bank-account", () => refuse("ACCOUNT_NOT_FOUND"));

  await renderApp({ api, url: PREFILLED_URL });

  expect(await screen.findByText(/^We couldn’t find this account/)).toBeVisible();
  expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
});

test("a lookup at an unavailable bank can be repeated", async () => {
  const api = createDepositApi();
  api.on("POST /lookups/bank-account", () => refuse("BANK_UNAVAILABLE"));
  await renderApp({ api, url: PREFILLED_URL });
  await screen.findByText(/^This bank isn’t responding/);
  api.on("POST /lookups/bank-account", () => BANK_COUNTERPARTY);

  await pressButton("Try again");

  expect(await screen.findByText("Musa Bello")).toBeVisible();
});

test("the confirmation warns about the same deposit in the last five minutes", async () => {
  const api = createDepositApi();
  api.home.recentTransactions = [buildTransaction({ type: "card_deposit", amountKobo: 200_000 })];
  await renderApp({ api, url: PREFILLED_URL });

  await continueWithCard();

  expect(await screen.findByText(/^You already sent ₦2,000.00 to this recipient/)).toBeVisible();
});

test("a PIN lock blocks a deposit", async () => {
  const api = createDepositApi();
  api.home.user.pinLockedUntil = getTimestampAfter(600_000);
  await renderApp({ api, url: PREFILLED_URL });

  await continueWithCard();

  expect(await screen.findByText("Too many wrong PINs")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Deposit ₦2,000.00" })).toBeNull();
});
