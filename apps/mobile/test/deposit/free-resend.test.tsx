import { screen } from "@testing-library/react-native";

import { failWithNetworkError, refuse } from "@test/helpers/fake-api";
import { BANK_COUNTERPARTY, buildTransaction } from "@test/helpers/fixtures";
import {
  createPaymentApi,
  enterTransactionPin,
  getContinueButton,
  selectTab,
  submitPayment,
} from "@test/helpers/payment-steps";
import { advanceTime, fillField, pressButton, renderApp } from "@test/helpers/render-app";

function createResendApi() {
  const deposit = buildTransaction({
    id: "deposit-1",
    type: "card_deposit",
    status: "failed",
    amountKobo: 200_000,
    narration: "Rent",
  });
  const refund = buildTransaction({ id: "refund-1", linkedTransactionId: "deposit-1" });
  const api = createPaymentApi();
  api.on("GET /transactions/{id}", ({ pathParameters: { id } }) =>
    id === deposit.id ? deposit : { ...refund, id },
  );
  api.on("GET /deposits/{id}/resend", () => ({ amountKobo: 200_000 }));
  return api;
}

async function openResend(api = createResendApi()) {
  await renderApp({ api, url: "/transaction/deposit-1" });
  await pressButton("Send from wallet instead");
  await advanceTime(0);
  return api;
}

test("Home's notice of the failure leads to the resend", async () => {
  const api = createResendApi();
  api.home.failedPaymentIds = ["deposit-1"];
  await renderApp({ api });

  await pressButton("View");

  expect(await screen.findByRole("button", { name: "Send from wallet instead" })).toBeVisible();
});

test("a wallet that holds only the refund sends all of it to the same account", async () => {
  const api = createResendApi();
  api.home.wallet.balanceKobo = 200_000;

  await openResend(api);

  expect(await submitPayment(api, "POST /transfers")).toMatchObject({
    amountKobo: 200_000,
    failedDepositId: "deposit-1",
    narration: "Rent",
    recipient: { kind: "bank", bankCode: "058", accountNumber: "0123456785" },
  });
});

test("the refund's own receipt offers the free resend", async () => {
  const { api } = await renderApp({ api: createResendApi(), url: "/transaction/refund-1" });

  await pressButton("Send to a bank");

  expect(await submitPayment(api, "POST /transfers")).toMatchObject({
    failedDepositId: "deposit-1",
  });
});

test("the resend stays free for another bank account", async () => {
  const api = await openResend();
  api.on("POST /lookups/bank-account", ({ body }) => ({ ...BANK_COUNTERPARTY, ...body }));

  await pressButton("Change");
  await fillField("Account number", "0123456792");
  await pressButton("GTBank");
  await pressButton("Continue");

  expect(await submitPayment(api, "POST /transfers")).toMatchObject({
    failedDepositId: "deposit-1",
    recipient: { accountNumber: "0123456792" },
  });
});

test("a wallet transfer does not claim the free resend", async () => {
  const api = await openResend();

  await pressButton("Change");
  await selectTab("To a wallet user");
  await fillField("Phone number", "08030000002");
  await pressButton("Continue");

  expect(await submitPayment(api, "POST /transfers")).not.toHaveProperty("failedDepositId");
});

test("an amount above the refund is an ordinary transfer with its fee", async () => {
  const api = await openResend();

  await pressButton("0");

  expect(screen.getByText("Fee ₦25.00 · Total ₦20,025.00")).toBeVisible();
  expect(await submitPayment(api, "POST /transfers")).not.toHaveProperty("failedDepositId");
});

test("after RESEND_UNAVAILABLE the form shows the ordinary fee", async () => {
  const api = await openResend();
  await pressButton("Continue");
  api.on("POST /transfers", () => refuse("RESEND_UNAVAILABLE"));
  api.on("GET /deposits/{id}/resend", () => ({ amountKobo: 0 }));
  await enterTransactionPin();

  await pressButton("Go back");

  expect(await screen.findByText("Fee ₦10.00 · Total ₦2,010.00")).toBeVisible();
});

test("Continue is disabled while the free amount is unknown", async () => {
  const api = createResendApi();
  api.on("GET /deposits/{id}/resend", failWithNetworkError);

  await openResend(api);
  await advanceTime(2000);

  expect(screen.getByRole("button", { name: "Try again" })).toBeVisible();
  expect(getContinueButton()).toBeDisabled();
});
