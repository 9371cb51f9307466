import {
  API_URL,
  captureScreen,
  createApiClient,
  createCard,
  createUser,
  openApp,
  pressButton,
  setProviderMode,
  test,
} from "../helpers";
import { addNewCard, confirmDeposit, fillBankAccount, fillCardPin } from "../helpers/cards";
import { fillField, overrideWallet } from "../helpers/payments";

const CARDS_STEP_PATH = "/deposit?bankCode=058&accountNumber=0123456785";

test("Deposit of several cards", async ({ page, context }) => {
  await openApp(page, await createUser(), "/deposit");
  await page.getByRole("textbox", { name: "Account number" }).waitFor();
  await captureScreen(page, "deposit-account");

  await fillBankAccount(page);
  await pressButton(page, "Bank, GTBank");
  await captureScreen(page, "deposit-bank-picker");

  await page.getByRole("searchbox").fill("Barclays");
  await captureScreen(page, "deposit-bank-no-match");

  await pressButton(page, "Clear search");
  await page.getByRole("dialog").getByRole("button", { name: "GTBank" }).click();
  await pressButton(page, "Continue");
  await captureScreen(page, "deposit-empty");

  for (const valueKobo of [1_000_000, 500_000, 200_000]) await addNewCard(page, valueKobo);
  await fillCardPin(page, "4821093755");
  await captureScreen(page, "deposit-cards");

  await context.setOffline(true);
  await captureScreen(page, "deposit-offline");

  await context.setOffline(false);
  await pressButton(page, "Deposit ₦17,000.00");
  await captureScreen(page, "deposit-confirmation");

  await page.route(`${API_URL}/deposits`, (route) => route.abort());
  await pressButton(page, "Confirm deposit");
  await page.getByText("Checking your payment").waitFor();
  await captureScreen(page, "deposit-unknown");
});

test("Deposit with refused cards", async ({ page }) => {
  const user = await createUser();
  await openApp(page, user, CARDS_STEP_PATH);
  const cardPin = await addNewCard(page, 500_000);
  await fillCardPin(page, (await createCard({ valueKobo: 200_000, status: "allocated" })).cardPin);
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "deposit-card-refused");

  await addNewCard(page, 200_000);
  await createApiClient(user).POST("/cards/redeem", {
    body: { reference: crypto.randomUUID(), cardPin, transactionPin: user.transactionPin },
  });
  await confirmDeposit(page);
  await page.getByText("No money was moved").waitFor();
  await captureScreen(page, "confirmation-refused");

  await pressButton(page, "Go back");
  await captureScreen(page, "deposit-card-excluded");

  await page.route(`${API_URL}/cards/lookup`, () => undefined);
  await fillCardPin(page, "4821093755126604");
  await captureScreen(page, "deposit-checking");
});

test("Deposit with the scanner", async ({ page }) => {
  await openApp(page, await createUser(), CARDS_STEP_PATH);
  await addNewCard(page, 500_000);
  await pressButton(page, "Scan the QR code");
  await fillField(page, "Simulated barcode", (await createCard({ valueKobo: 200_000 })).serial);
  await page.keyboard.press("Enter");
  await captureScreen(page, "deposit-scanner");
});

test("Deposit above the maximum, to a long name", async ({ page }) => {
  await page.route(`${API_URL}/lookups/bank-account`, async (route) => {
    const response = await route.fetch();
    const accountName = "OLUWADAMILOLA CHUKWUEMEKA ADEYEMI-BELLO";
    await route.fulfill({ response, json: { ...(await response.json()), accountName } });
  });
  await openApp(page, await createUser(), CARDS_STEP_PATH);
  await pressButton(page, "Add a narration");
  await fillField(page, "Narration", "Twelve bags of rice and two kegs of palm oil");
  await pressButton(page, "Done");
  for (const valueKobo of [15_000_000, 10_000_000]) await addNewCard(page, valueKobo);
  await captureScreen(page, "deposit-above-maximum");
});

for (const [name, remainingDailyLimitKobo] of Object.entries({ low: 300_000, reached: 0 })) {
  test(`Deposit with the daily limit ${name}`, async ({ page }) => {
    await overrideWallet(page, { remainingDailyLimitKobo });
    await openApp(page, await createUser(), "/deposit");
    await page.getByText("daily limit").waitFor();
    await captureScreen(page, `deposit-limit-${name}`);
  });
}

test("Deposit with a frozen wallet", async ({ page }) => {
  await overrideWallet(page, { status: "frozen" });
  await openApp(page, await createUser(), "/deposit");
  await page.getByText("Your cards keep their value").waitFor();
  await captureScreen(page, "deposit-frozen");
});

test("Deposit with card entry locked", async ({ page }) => {
  await openApp(page, await createUser(), CARDS_STEP_PATH);
  await addNewCard(page, 500_000);
  for (const attemptCount of [4, 3, 2, 1]) {
    await fillCardPin(page, `482109375512660${attemptCount}`);
    await page.getByText(`${attemptCount} attempt`).waitFor();
  }
  await fillCardPin(page, "4821093755126605");
  await page.getByRole("timer").waitFor();
  await captureScreen(page, "deposit-locked");
});

test("Deposit that fails and is resent", async ({ page }) => {
  const user = await createUser();
  await setProviderMode(user, "failed");
  await openApp(page, user, CARDS_STEP_PATH);
  await addNewCard(page, 200_000);
  await confirmDeposit(page);
  await pressButton(page, "Send from wallet instead");
  await page.getByText("No fee on your").waitFor();
  await captureScreen(page, "deposit-resend");
});
