import {
  API_URL,
  captureScreen,
  createCard,
  createUser,
  enterPin,
  openApp,
  pressButton,
  test,
} from "../helpers";
import { fillBankAccount, submitCardPin } from "../helpers/cards";

const WRONG_PIN = "0001";

test("Fund wallet", async ({ page, context }) => {
  const user = await createUser({ balanceKobo: 1_935_000 });
  const { cardPin } = await createCard({ valueKobo: 500_000 });
  await openApp(page, user, "/fund");
  await page.getByRole("textbox", { name: "Card PIN" }).fill(cardPin.slice(0, 10));
  await captureScreen(page, "fund");

  await pressButton(page, "Back");
  await captureScreen(page, "fund-discard");

  await pressButton(page, "Cancel");
  await context.setOffline(true);
  await captureScreen(page, "fund-offline");

  await context.setOffline(false);
  await submitCardPin(page, cardPin);
  await enterPin(page, user.transactionPin.slice(0, 2));
  await captureScreen(page, "fund-confirmation");

  await enterPin(page, user.transactionPin.slice(2));
  await page.getByText("Added to your wallet").waitFor();
  await captureScreen(page, "fund-success");
});

test("Fund wallet with wrong card PINs", async ({ page }) => {
  await openApp(page, await createUser(), "/fund");
  for (const digit of "1234") {
    await submitCardPin(page, `482109375512660${digit}`);
    await page.getByRole("alert").waitFor();
  }
  await captureScreen(page, "fund-wrong-card");

  await submitCardPin(page, "4821093755126605");
  await page.getByText("Too many wrong card PINs").waitFor();
  await captureScreen(page, "fund-card-entry-locked");
});

test("the confirmation sheet before a payment", async ({ page, context }) => {
  await openApp(page, await createUser(), "/fund");
  await submitCardPin(page, (await createCard({ valueKobo: 500_000 })).cardPin);
  await page.getByText("Enter your transaction PIN").waitFor();
  await context.setOffline(true);
  await captureScreen(page, "confirmation-offline");

  await context.setOffline(false);
  await enterPin(page, WRONG_PIN);
  await page.getByText("Wrong PIN").waitFor();
  await captureScreen(page, "confirmation-wrong-pin");

  await enterPin(page, WRONG_PIN.repeat(2));
  await page.getByRole("timer").waitFor();
  await captureScreen(page, "confirmation-locked");
});

test("Deposit to bank", async ({ page }) => {
  await openApp(page, await createUser(), "/deposit");
  await page.getByRole("textbox", { name: "Account number" }).waitFor();
  await captureScreen(page, "deposit-empty");

  await fillBankAccount(page);
  await pressButton(page, "Bank, GTBank");
  await captureScreen(page, "deposit-bank-picker");

  await page.getByRole("dialog").getByRole("button", { name: "GTBank" }).click();
  await page.getByRole("textbox", { name: "Narration" }).fill("School fees");
  await submitCardPin(
    page,
    (await createCard({ valueKobo: 200_000, status: "allocated" })).cardPin,
  );
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "deposit-card-refused");

  await submitCardPin(page, (await createCard({ valueKobo: 200_000 })).cardPin);
  await page.getByRole("dialog").waitFor();
  await captureScreen(page, "deposit-confirmation");

  await page.route(`${API_URL}/deposits`, (route) => route.abort());
  await pressButton(page, "Deposit ₦2,000.00");
  await page.getByText("Checking your payment").waitFor();
  await captureScreen(page, "confirmation-unknown");
});

test("a refused deposit", async ({ page }) => {
  const json = { code: "BANK_UNAVAILABLE", message: "The bank is unavailable" };
  await page.route(`${API_URL}/deposits`, (route) => route.fulfill({ status: 424, json }));
  await openApp(page, await createUser(), "/deposit");
  await fillBankAccount(page);
  await submitCardPin(page, (await createCard({ valueKobo: 200_000 })).cardPin);
  await pressButton(page, "Deposit ₦2,000.00");
  await page.getByText("No money was moved").waitFor();
  await captureScreen(page, "confirmation-refused");
});
