import { screen } from "@testing-library/react-native";

import { BANK_COUNTERPARTY, buildTransaction } from "./fixtures";
import { buildBeneficiary } from "./payment-fixtures";
import { createPaymentApi } from "./payment-steps";
import { advanceTime, fillField, pressButton, renderApp } from "./render-app";

export const SAVED_ACCOUNT_NAME = /Musa Bello.*0123456785/;

/** The first six digits are the card's value in naira, which the fake lookup reads. */
export function buildCardPin(valueNaira: number, ending = "0001") {
  return `${String(valueNaira).padStart(6, "0")}482109${ending}`;
}

export function createDepositApi() {
  const api = createPaymentApi([buildBeneficiary(BANK_COUNTERPARTY)]);
  api.on("POST /cards/lookup", ({ body }) => ({
    valueKobo: Number(String(body.cardPin).slice(0, 6)) * 100,
  }));
  api.on("POST /deposits", () => buildTransaction({ id: "deposit-1", type: "card_deposit" }));
  return api;
}

export function renderCardsStep(api = createDepositApi()) {
  return renderApp({ api, url: "/deposit?bankCode=058&accountNumber=0123456785" });
}

export async function enterCard(valueNaira: number, ending?: string) {
  await fillField("Card PIN", buildCardPin(valueNaira, ending));
  await advanceTime(0);
}

export function getDepositButton() {
  return screen.getByRole("button", { name: /^Deposit( ₦.*)?$/ });
}

export async function confirmDeposit() {
  await pressButton(/^Deposit ₦/);
  await pressButton("Confirm deposit");
  await advanceTime(0);
}
