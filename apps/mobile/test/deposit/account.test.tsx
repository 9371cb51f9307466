import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import {
  confirmDeposit,
  createDepositApi,
  enterCard,
  getDepositButton,
  renderCardsStep,
  SAVED_ACCOUNT_NAME,
} from "@test/helpers/deposit-steps";
import { neverRespond, refuse } from "@test/helpers/fake-api";
import { BANK_COUNTERPARTY } from "@test/helpers/fixtures";
import { getContinueButton } from "@test/helpers/payment-steps";
import { advanceTime, fillField, pressButton, renderApp } from "@test/helpers/render-app";

function renderAccountStep() {
  return renderApp({ api: createDepositApi(), url: "/deposit" });
}

async function enterAccount(accountNumber: string) {
  await fillField("Account number", accountNumber);
  await pressButton("GTBank");
}

test("a deposit to a new account takes no transaction PIN and ends on its receipt", async () => {
  const app = await renderAccountStep();
  await enterAccount("012 345 6785");
  await pressButton("Continue");
  await enterCard(2000);
  await pressButton("Add a narration");
  await fillField("Narration (optional)", " School fees ");
  await pressButton("Done");

  await confirmDeposit();

  expect(app.getPathname()).toBe("/transaction/deposit-1");
  expect(app.api.getRequests("POST /deposits")[0].body).toEqual({
    reference: expect.any(String),
    expiresAt: expect.any(String),
    bankCode: "058",
    accountNumber: "0123456785",
    cardPin: "0020004821090001",
    additionalCardPins: [],
    narration: "School fees",
  });
});

test("a saved account opens the card PIN field with the keyboard", async () => {
  await renderAccountStep();

  await pressButton(SAVED_ACCOUNT_NAME);

  expect(screen.getByLabelText("Card PIN")).toHaveProp("autoFocus", true);
});

test("saved accounts that failed to load can be requested again", async () => {
  const api = createDepositApi();
  api.on("GET /beneficiaries", () => refuse("FORBIDDEN"));
  await renderApp({ api, url: "/deposit" });
  await screen.findByText("We couldn’t load your saved recipients.");
  api.on("GET /beneficiaries", () => ({ items: [], nextCursor: null }));

  await pressButton("Try again");

  expect(await screen.findByText("People you pay will show here.")).toBeVisible();
});

test("the bank picker separates the suggested banks from the others", async () => {
  await renderAccountStep();
  await fillField("Account number", "0123456785");

  await pressButton("Bank, Choose a bank");

  const texts = screen.getAllByText(/^(Suggested for this number|Other banks|OPay)$/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    "Suggested for this number",
    "Other banks",
    "OPay",
  ]);
});

test("Change keeps the cards and pays the new account", async () => {
  const { api } = await renderCardsStep();
  await enterCard(2000);
  api.on("POST /lookups/bank-account", ({ body }) => ({ ...BANK_COUNTERPARTY, ...body }));

  await pressButton("Change");
  await enterAccount("0123456792");
  await pressButton("Continue");
  await confirmDeposit();

  expect(api.getRequests("POST /deposits")).toMatchObject([
    { body: { accountNumber: "0123456792", cardPin: "0020004821090001" } },
  ]);
});

test("a slow card lookup opens no confirmation while the account is being edited", async () => {
  const { api } = await renderCardsStep();
  api.latencyMs = 5000;
  await enterCard(2000);

  await pressButton("Change");
  await advanceTime(5000);

  expect(screen.queryByLabelText("Confirm payment")).toBeNull();
  expect(screen.getByLabelText("Account number")).toBeVisible();
});

test("Back from the cards returns to the typed account", async () => {
  await renderAccountStep();
  await enterAccount("0123456785");
  await pressButton("Continue");

  await act(() => router.back());

  expect(screen.getByLabelText("Account number")).toHaveDisplayValue("0123456785");
});

test("the picker finds a bank by name", async () => {
  await renderAccountStep();
  await pressButton("Bank, Choose a bank");
  await fillField("Search banks", "zen");

  await pressButton(/Zenith Bank$/);

  expect(screen.getByRole("button", { name: "Bank, Zenith Bank" })).toBeVisible();
});

test("an 11-digit account number gets a length error and is kept whole", async () => {
  await renderAccountStep();

  await fillField("Account number", "08030000001");

  expect(screen.getByText(/^An account number has 10 digits/)).toBeVisible();
  expect(screen.getByLabelText("Account number")).toHaveDisplayValue("08030000001");
});

test("editing the account number removes the previous name and disables Continue", async () => {
  const { api } = await renderAccountStep();
  await enterAccount("0123456792");
  await screen.findByText("Musa Bello");
  api.on("POST /lookups/bank-account", neverRespond);

  await fillField("Account number", "0123456786");

  expect(screen.queryByText("Musa Bello")).toBeNull();
  expect(getContinueButton()).toBeDisabled();
});

test("an unknown account in a link cannot be paid", async () => {
  const api = createDepositApi();
  api.on("POST /lookups/bank-account", () => refuse("ACCOUNT_NOT_FOUND"));
  await renderCardsStep(api);

  await enterCard(2000);

  expect(screen.getByText(/^We couldn’t find this account/)).toBeVisible();
  expect(getDepositButton()).toBeDisabled();
});

test("a lookup at an unavailable bank can be repeated", async () => {
  const api = createDepositApi();
  api.on("POST /lookups/bank-account", () => refuse("BANK_UNAVAILABLE"));
  await renderCardsStep(api);
  await screen.findByText(/^This bank isn’t responding/);
  api.on("POST /lookups/bank-account", () => BANK_COUNTERPARTY);

  await pressButton("Try again");

  expect(await screen.findByText("Musa Bello")).toBeVisible();
});
