import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import type { Beneficiary } from "@/lib/beneficiaries/types";

import { createFakeApi, type FakeApi, type Route } from "./fake-api";
import { BANK_COUNTERPARTY, buildTransaction, WALLET_COUNTERPARTY } from "./fixtures";
import { pressButton } from "./render-app";
import { BILLERS, PLANS } from "./payment-fixtures";

export const PAYMENT_FIELDS = {
  reference: expect.any(String),
  expiresAt: expect.any(String),
  transactionPin: "2580",
};

/** Every lookup and payment succeeds, and a payment's ID is "payment-1". */
export function createPaymentApi(beneficiaries: Beneficiary[] = []) {
  const api = createFakeApi();
  const id = "payment-1";
  api.on("GET /beneficiaries", ({ query }) => ({
    items: beneficiaries.filter(({ kind }) => kind === query.kind),
    nextCursor: null,
  }));
  api.on("GET /billers", ({ query }) => ({
    items: BILLERS.filter(({ category }) => category === query.category),
  }));
  api.on("GET /billers/{code}/plans", ({ pathParameters }) => ({
    items: PLANS[pathParameters.code],
  }));
  api.on("GET /data/plans", ({ query }) => ({ items: PLANS[query.network] }));
  api.on("POST /lookups/wallet", () => WALLET_COUNTERPARTY);
  api.on("POST /lookups/bank-account", () => BANK_COUNTERPARTY);
  api.on("POST /lookups/bill-customer", () => ({ customerName: "ADAEZE ETIM", minimumKobo: null }));
  api.on("POST /transfers", () => buildTransaction({ id, type: "transfer_bank" }));
  api.on("POST /airtime", () => buildTransaction({ id, type: "airtime" }));
  api.on("POST /data", () => buildTransaction({ id, type: "data" }));
  api.on("POST /bills", () => buildTransaction({ id, type: "bill" }));
  return api;
}

export function getContinueButton() {
  return screen.getByRole("button", { name: "Continue" });
}

export async function selectOption(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("radio", { name }));
}

export async function selectTab(name: string) {
  await fireEvent.press(await screen.findByRole("tab", { name }));
}

export async function findConfirmation() {
  return within(await screen.findByLabelText("Confirm payment"));
}

/** Uses the sheet's keypad, because the Send screen behind it has one too. */
export async function enterTransactionPin() {
  const confirmation = await findConfirmation();
  for (const name of PAYMENT_FIELDS.transactionPin) {
    await fireEvent.press(confirmation.getByRole("button", { name }));
  }
}

/** Confirms the form's payment and returns the body of its request. */
export async function submitPayment(api: FakeApi, route: Route) {
  await pressButton("Continue");
  await enterTransactionPin();
  await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
  await screen.findByTestId("receipt-amount");
  return api.getRequests(route)[0].body;
}
