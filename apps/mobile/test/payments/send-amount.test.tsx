import { screen } from "@testing-library/react-native";

import { neverRespond } from "@test/helpers/fake-api";
import { buildWallet } from "@test/helpers/fixtures";
import {
  advanceTime,
  emitLiveEvent,
  fillField,
  pressButton,
  renderApp,
  setOnline,
} from "@test/helpers/render-app";
import {
  createPaymentApi,
  enterTransactionPin,
  findConfirmation,
  getContinueButton,
  PAYMENT_FIELDS,
  selectOption,
  selectTab,
  submitPayment,
} from "@test/helpers/payment-steps";

async function openBankTransfer(wallet = buildWallet()) {
  const api = createPaymentApi();
  api.home.wallet = wallet;
  const url = "/send/amount?bankCode=058&accountNumber=0123456785";
  const app = await renderApp({ api, url });
  await screen.findByText("Musa Bello");
  return app;
}

async function addNarration(text: string) {
  await pressButton("Add a narration");
  await fillField("Narration (optional)", text);
  await pressButton("Done");
}

test("a wallet transfer sends the keypad's amount after one name lookup", async () => {
  const { api, getPathname } = await renderApp({ api: createPaymentApi(), url: "/send" });
  await fillField("Phone number", "0803 000 0002");
  await pressButton("Continue");
  for (const key of ["1", "0", "2", "4", "Decimal point", "3", "9", "Delete", "5"]) {
    await pressButton(key);
  }

  const body = await submitPayment(api, "POST /transfers");

  expect(body).toEqual({
    ...PAYMENT_FIELDS,
    amountKobo: 102_435,
    narration: null,
    recipient: { kind: "wallet", phone: "+2348030000002" },
  });
  expect(api.getRequests("POST /lookups/wallet")).toHaveLength(1);
  expect(getPathname()).toBe("/transaction/payment-1");
});

test("a bank transfer sends a preset amount with its narration", async () => {
  const { api } = await renderApp({ api: createPaymentApi(), url: "/send" });
  await selectTab("To a bank account");
  await fillField("Account number", "0123456785");
  await pressButton("GTBank");
  await pressButton("Continue");
  await selectOption("₦5,000");
  await addNarration(" <b>rent</b> ");

  const body = await submitPayment(api, "POST /transfers");

  expect(body).toEqual({
    ...PAYMENT_FIELDS,
    amountKobo: 500_000,
    narration: "<b>rent</b>",
    recipient: { kind: "bank", bankCode: "058", accountNumber: "0123456785" },
  });
});

test("the limits and the balance are shown before an amount is entered", async () => {
  await openBankTransfer(buildWallet({ remainingDailyLimitKobo: 3_000_000 }));

  expect(screen.getByText("₦100.00 to ₦200,000.00 · ₦30,000.00 left today")).toBeVisible();
  expect(screen.getByText("Balance ₦24,350.00")).toBeVisible();
});

test.each([
  ["₦1,024.35", "Fee ₦10.00 · Total ₦1,034.35"],
  ["5000.01", "Fee ₦25.00 · Total ₦5,025.01"],
])("the pasted amount %p shows %p", async (text, expectedSummary) => {
  await openBankTransfer();

  await fillField("Amount", text);

  expect(screen.getByText(expectedSummary)).toBeVisible();
});

test.each([
  ["99,99", "Use a full stop before the kobo, like 1,500.50."],
  ["1.005", "Use at most two digits for the kobo."],
  ["-5", "The amount can’t be negative."],
  ["99.99", "The minimum is ₦100.00"],
  ["200,000.01", "The maximum is ₦200,000.00 at a time"],
  ["30,000.01", "You have ₦30,000.00 left of your ₦500,000.00 daily limit. It resets at midnight."],
  ["24,325.01", "Insufficient balance"],
])("the amount %p is refused before the PIN: %s", async (text, expectedMessage) => {
  await openBankTransfer(buildWallet({ remainingDailyLimitKobo: 3_000_000 }));

  await fillField("Amount", text);

  await advanceTime(1000);
  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(getContinueButton()).toBeDisabled();
});

test("the first digit of an amount is not reported as below the minimum", async () => {
  await openBankTransfer();

  await pressButton("5");

  expect(screen.queryByRole("alert")).toBeNull();
});

test("the confirmation shows the account, the fee and the total", async () => {
  await openBankTransfer();
  await fillField("Amount", "12,000");

  await pressButton("Continue");

  const confirmation = await findConfirmation();
  expect(confirmation.getByText("Send to Musa Bello")).toBeOnTheScreen();
  expect(confirmation.getByText("GTBank · 0123456785")).toBeOnTheScreen();
  expect(confirmation.getByText("Fee ₦25.00 · Total ₦12,025.00")).toBeOnTheScreen();
});

test("a payment's own live debit is not reported as an insufficient balance", async () => {
  const { api } = await openBankTransfer();
  api.on("POST /transfers", neverRespond);
  await fillField("Amount", "24,325");
  await pressButton("Continue");
  await enterTransactionPin();

  await emitLiveEvent("wallet.updated", buildWallet({ balanceKobo: 0, version: 2 }));

  expect(screen.getByText("Balance ₦0.00")).toBeOnTheScreen();
  expect(screen.queryByText("Insufficient balance")).toBeNull();
});

test("a narration over 100 characters disables Continue", async () => {
  await openBankTransfer();
  await selectOption("₦1,000");

  await addNarration("a".repeat(101));

  expect(screen.getByText("Keep the narration to 100 characters.")).toBeVisible();
  expect(getContinueButton()).toBeDisabled();
});

test("going offline disables Continue and keeps the amount", async () => {
  await openBankTransfer();
  await selectOption("₦1,000");

  await setOnline(false);

  expect(getContinueButton()).toBeDisabled();
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("₦1,000");
});

test("changing the recipient keeps the amount and the narration", async () => {
  const { api } = await openBankTransfer();
  await selectOption("₦2,000");
  await addNarration("100% =1+1");

  await pressButton("Change");
  await selectTab("To a wallet user");
  await fillField("Phone number", "0803 000 0002");
  await pressButton("Continue");

  expect(await submitPayment(api, "POST /transfers")).toMatchObject({
    amountKobo: 200_000,
    narration: "100% =1+1",
    recipient: { kind: "wallet" },
  });
});
