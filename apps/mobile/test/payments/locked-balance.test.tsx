import { fireEvent, screen } from "@testing-library/react-native";

import { refuse } from "@test/helpers/fake-api";
import {
  createPaymentApi,
  enterTransactionPin,
  getContinueButton,
} from "@test/helpers/payment-steps";
import { advanceTime, fillField, pressButton, renderApp } from "@test/helpers/render-app";

async function enterAmountAboveLockedBalance() {
  const { api, restart } = await renderApp({ api: createPaymentApi(), url: "/profile" });
  await fireEvent(await screen.findByLabelText("Fingerprint or face unlock"), "valueChange", true);
  await restart("/send/amount?bankCode=058&accountNumber=0123456785");
  await screen.findByText("Musa Bello");
  await fillField("Amount", "50,000");
  await advanceTime(1000);
  return api;
}

test("an amount above a locked balance looks like any other before the PIN", async () => {
  await enterAmountAboveLockedBalance();

  expect(screen.queryByText("Insufficient balance")).toBeNull();
  expect(getContinueButton()).toBeEnabled();
});

test("an amount above a locked balance is refused after the PIN", async () => {
  const api = await enterAmountAboveLockedBalance();
  api.on("POST /transfers", () => refuse("INSUFFICIENT_BALANCE"));

  await pressButton("Continue");
  await enterTransactionPin();

  expect(await screen.findByText("Insufficient balance")).toBeVisible();
});
