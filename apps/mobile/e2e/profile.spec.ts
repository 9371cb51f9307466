import {
  blockLiveUpdates,
  createCard,
  createUser,
  dropNextResponse,
  enterPin,
  expect,
  openApp,
  pressButton,
  runOperatorCommand,
  test,
} from "./helpers";
import { submitCardPin } from "./helpers/cards";
import { resetPin } from "./helpers/sign-in";
import { createAirtimePurchase } from "./helpers/transactions";

test("a changed PIN approves the next payment @main", async ({ page }) => {
  const customer = await createUser({ balanceKobo: 100_000 });
  await openApp(page, customer, "/profile");

  await pressButton(page, "Change PIN");
  await enterPin(page, customer.transactionPin);
  await enterPin(page, "7391");
  await enterPin(page, "7391");

  await expect(page.getByText("Your PIN has been changed")).toBeVisible();
  const purchase = await createAirtimePurchase({ ...customer, transactionPin: "7391" }, 50_000);
  expect(purchase.status).toBe("successful");
});

test("a PIN forgotten during a payment is reset with the operator’s code", async ({ page }) => {
  const customer = await createUser();
  const { cardPin } = await createCard({ valueKobo: 100_000 });
  await openApp(page, customer, "/fund");
  await submitCardPin(page, cardPin);
  await pressButton(page, "Forgot PIN?");

  await resetPin(page, customer, "7391");
  await pressButton(page, "Done");
  await pressButton(page, "Continue");
  await enterPin(page, "7391");

  await expect(page.getByText("Added to your wallet")).toBeVisible();
});

test("a changed name is shown on Profile", async ({ page }) => {
  const customer = await createUser();
  await openApp(page, customer, "/profile");
  await pressButton(page, "Change name");

  await page.getByLabel("Full name").fill("Amaka Eze");
  await pressButton(page, "Continue");
  await enterPin(page, customer.transactionPin);
  await pressButton(page, "Done");

  await expect(
    page.getByText("Amaka Eze", { exact: true }).filter({ visible: true }),
  ).toBeVisible();
});

test("a closure whose response is lost ends on Welcome with the true outcome", async ({ page }) => {
  const customer = await createUser({ balanceKobo: 4000 });
  await openApp(page, customer, "/profile");
  await pressButton(page, "Close account");
  await pressButton(page, "Give up ₦40.00 and close");
  await dropNextResponse(page, "/me/closure");

  await enterPin(page, customer.transactionPin);

  await expect(page.getByText(/^Your account is closed/)).toBeVisible();
});

test("a user frozen by the operator is told so", async ({ page }) => {
  const customer = await createUser();
  await blockLiveUpdates(page);
  await openApp(page, customer);
  await page.getByText("No transactions yet").waitFor();

  await runOperatorCommand("accounts", "freeze", customer.phone, "--reason", "Phone stolen");
  await page.reload();

  await expect(page.getByText(/^Your account was frozen/)).toBeVisible();
});

test("signing out leaves none of the user’s data on the phone", async ({ page }) => {
  await openApp(page, await createUser(), "/profile");
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain("balanceKobo");

  await pressButton(page, "Sign out");
  await pressButton(page, "Yes, sign out");

  await expect(page).toHaveURL("/welcome");
  await expect.poll(readStorage).not.toMatch(/balanceKobo|Amaka/);
});
