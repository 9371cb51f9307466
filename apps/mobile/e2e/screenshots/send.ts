import {
  API_URL,
  captureScreen,
  createUser,
  enterPin,
  expireUnresolvedRequests,
  openApp,
  pressButton,
  signInSeededUser,
  test,
} from "../helpers";
import { fillBankAccount } from "../helpers/cards";
import {
  confirmPayment,
  fillField,
  openConfirmation,
  overrideWallet,
  selectBankRecipient,
  selectOption,
} from "../helpers/payments";
import { createBankTransfer, LONG_NAME } from "../helpers/transactions";

test("choosing a recipient", async ({ page }) => {
  await openApp(page, await signInSeededUser("customer"), "/send");
  await page.getByRole("heading", { name: "Recent" }).waitFor();
  await captureScreen(page, "send-wallet");

  await fillField(page, "Phone number", "0909 999 9999");
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "send-wallet-not-found");

  await page.getByRole("tab", { name: "To a bank account" }).click();
  await page.getByRole("heading", { name: "Recent" }).waitFor();
  await captureScreen(page, "send-bank");

  await fillBankAccount(page);
  await page.getByText("Babatunde Bello", { exact: true }).waitFor();
  await captureScreen(page, "send-bank-verified");
});

test("a first bank transfer", async ({ page, context }) => {
  const user = await createUser({ balanceKobo: 2_435_000 });
  await openApp(page, user, "/send");
  await page.getByText("People you pay").waitFor();
  await captureScreen(page, "send-no-recipients");

  await selectBankRecipient(page);
  await captureScreen(page, "send-amount-empty");

  await fillField(page, "Amount", "24,350");
  await captureScreen(page, "send-amount-insufficient");

  await fillField(page, "Amount", "12,000");
  await captureScreen(page, "send-amount");

  await pressButton(page, "Add a narration");
  await fillField(page, "Narration", "School fees");
  await captureScreen(page, "send-narration");

  await pressButton(page, "Done");
  await context.setOffline(true);
  await captureScreen(page, "send-amount-offline");

  await context.setOffline(false);
  await openConfirmation(page);
  await enterPin(page, user.transactionPin.slice(0, 2));
  await captureScreen(page, "send-confirmation");
});

test("a long name and the largest amount", async ({ page }) => {
  const recipient = await createUser({ fullName: LONG_NAME });
  await overrideWallet(page, { balanceKobo: 999_999_999 });
  await openApp(page, await createUser(), "/send");
  await fillField(page, "Phone number", recipient.phone);
  await page.getByText("Ọláolúwa").waitFor();
  await captureScreen(page, "send-wallet-long-name");

  await pressButton(page, "Continue");
  await fillField(page, "Amount", "9,999,999.99");
  await captureScreen(page, "send-amount-above-maximum");

  await fillField(page, "Amount", "199,999.99");
  await openConfirmation(page);
  await captureScreen(page, "confirmation-long-name");
});

test("an amount above the daily limit", async ({ page }) => {
  await overrideWallet(page, { balanceKobo: 2_435_000, remainingDailyLimitKobo: 300_000 });
  await openApp(page, await createUser(), "/send");
  await selectBankRecipient(page);
  await fillField(page, "Amount", "5,000");
  await page.getByText("It resets at midnight").waitFor();
  await captureScreen(page, "send-amount-above-daily-limit");
});

test("paying again while the bank is unavailable", async ({ page }) => {
  const user = await createUser({ balanceKobo: 2_435_000 });
  await createBankTransfer(user, 150_000);
  const json = { code: "BANK_UNAVAILABLE", message: "The bank is unavailable" };
  await page.route(`${API_URL}/lookups/*`, (route) => route.fulfill({ status: 424, json }));
  await openApp(page, user);
  await pressButton(page, /^Chinedu Etim/);
  await pressButton(page, "Pay again");
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "send-bank-unavailable");

  await page.unrouteAll();
  await pressButton(page, "Try again");
  await openConfirmation(page);
  await captureScreen(page, "confirmation-duplicate");
});

test("a transfer that never reached the server", async ({ page }) => {
  const user = await createUser({ balanceKobo: 2_435_000 });
  await page.route(`${API_URL}/transfers`, (route) => route.abort());
  await expireUnresolvedRequests(page);
  await openApp(page, user, "/send");
  await selectBankRecipient(page);
  await selectOption(page, "₦5,000");
  await confirmPayment(page, user);
  await page.getByText("This payment wasn’t sent").waitFor();
  await captureScreen(page, "confirmation-not-sent");
});
