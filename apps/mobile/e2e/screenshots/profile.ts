import {
  API_URL,
  blockLiveUpdates,
  captureScreen,
  createUser,
  enterPin,
  expect,
  openApp,
  pressButton,
  refuseRequests,
  runOperatorCommand,
  test,
} from "../helpers";
import { getBalanceButton } from "../helpers/cards";
import { captureRequestStates } from "../helpers/request-states";
import { sendMessage, sendStaffReply } from "../helpers/support-thread";
import { createWalletTransfer, LONG_NAME } from "../helpers/transactions";

test("profile and limits", async ({ page }) => {
  const customer = await createUser({ balanceKobo: 20_000_000 });
  await createWalletTransfer(customer, await createUser(), 12_750_000);
  await sendStaffReply(customer, "Your transfer has arrived.");
  await openApp(page, customer, "/profile");
  await expect(page.getByText(/left today/)).toBeVisible();
  await captureScreen(page, "profile");

  await captureScreen(page, "profile-account-actions", page.getByText(/^Kaadi \d/));

  await pressButton(page, /^Limits and fees/);
  await expect(page.getByText("Bank transfer fees")).toBeVisible();
  await captureScreen(page, "profile-limits");
});

test("limits without data", async ({ page }) => {
  await page.route(`${API_URL}/home`, () => undefined);
  await openApp(page, await createUser(), "/limits");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "profile-limits-loading");

  await page.route(`${API_URL}/home`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText("We couldn’t load your limits")).toBeVisible();
  await captureScreen(page, "profile-limits-error");
});

test("offline with a long name", async ({ page, context }) => {
  await openApp(page, await createUser({ role: "super_agent", fullName: LONG_NAME }), "/support");
  await expect(page.getByText("How can we help?")).toBeVisible();
  await context.setOffline(true);
  await sendMessage(page, "Hello");
  await page.getByRole("tab", { name: "Profile" }).click();
  await captureScreen(page, "profile-offline");

  await pressButton(page, "Sign out");
  await captureScreen(page, "profile-sign-out");
});

test("change PIN", async ({ page }) => {
  const customer = await createUser();
  await openApp(page, customer, "/change-pin");
  await expect(page.getByText("Enter your current PIN")).toBeVisible();
  await captureScreen(page, "pin-change");

  await enterPin(page, customer.transactionPin);
  await captureScreen(page, "pin-change-new");

  await enterPin(page, "1234");
  await captureScreen(page, "pin-change-too-simple");

  await page.route(`${API_URL}/me/pin`, (route) => route.abort(), { times: 1 });
  await enterPin(page, "73917391");
  await expect(page.getByText("We couldn’t confirm your new PIN")).toBeVisible();
  await captureScreen(page, "pin-change-unknown");

  await pressButton(page, "Try again");
  await expect(page.getByText("Your PIN has been changed")).toBeVisible();
  await captureScreen(page, "pin-change-success");
});

test("change PIN without a connection", async ({ page, context }) => {
  const customer = await createUser();
  await openApp(page, customer, "/change-pin");
  await enterPin(page, customer.transactionPin);
  await page.getByText("Choose a new PIN").waitFor();
  await context.setOffline(true);
  await captureScreen(page, "pin-change-offline");

  await context.setOffline(false);
  await page.route(`${API_URL}/me/pin`, () => undefined);
  await enterPin(page, "73917391");
  await captureScreen(page, "pin-change-submitting");
});

test("wrong current PIN", async ({ page }) => {
  async function submitWrongPin(expectedText: RegExp) {
    await enterPin(page, "9999");
    await expect(page.getByText(expectedText).last()).toBeVisible();
  }
  await openApp(page, await createUser(), "/change-pin");
  await submitWrongPin(/2 attempts left/);
  await captureScreen(page, "pin-change-wrong");

  await submitWrongPin(/1 attempt left/);
  await submitWrongPin(/^\d\d:\d\d$/);
  await captureScreen(page, "pin-change-locked");
});

test("forgot PIN", async ({ page }) => {
  const customer = await createUser();
  await openApp(page, customer, "/forgot-pin");
  await expect(page.getByText("Get a reset code")).toBeVisible();
  await captureScreen(page, "pin-forgot");

  await pressButton(page, "I have a reset code");
  await page.getByLabel("Reset code").fill("482");
  await captureScreen(page, "pin-forgot-code");

  await page.getByLabel("Reset code").fill("482913");
  await expect(page.getByText(/reset code is wrong/)).toBeVisible();
  await captureScreen(page, "pin-forgot-wrong-code");

  const commandOutput = await runOperatorCommand("accounts", "issue-reset-code", customer.phone);
  await page.getByLabel("Reset code").fill(commandOutput.split("\n")[0]);
  await enterPin(page, "73917391");
  await expect(page.getByText(/^Your PIN was reset/)).toBeVisible();
  await captureScreen(page, "pin-forgot-success");

  await page.goto("/limits");
  await expect(page.getByText("Left of your temporary limit")).toBeVisible();
  await captureScreen(page, "profile-limits-capped");

  await page.goto("/close-account");
  await expect(page.getByText(/3 days after a PIN reset/)).toBeVisible();
  await captureScreen(page, "account-closure-blocked");
});

test("change name", async ({ page }) => {
  const customer = await createUser();
  async function submitName(fullName: string) {
    await page.getByLabel("Full name").fill(fullName);
    await pressButton(page, "Continue");
    await enterPin(page, customer.transactionPin);
  }
  await openApp(page, customer, "/change-name");
  await page.getByLabel("Full name").waitFor();
  await captureScreen(page, "account-name");

  await submitName("Kaadi Support");
  await expect(page.getByText(/^You can’t use that name/)).toBeVisible();
  await captureScreen(page, "account-name-refused");

  await refuseRequests(page, "/me", {
    code: "PIN_INVALID",
    attemptsRemaining: 1,
    attemptsUntilFreeze: 1,
  });
  await submitName(LONG_NAME);
  await expect(page.getByText(/will freeze your wallet/)).toBeVisible();
  await captureScreen(page, "account-name-pin");

  await page.unrouteAll();
  await enterPin(page, customer.transactionPin);
  await expect(page.getByText("Your name has been changed")).toBeVisible();
  await captureScreen(page, "account-name-success");

  await page.reload();
  await expect(page.getByText("You changed your name recently")).toBeVisible();
  await captureScreen(page, "account-name-too-soon");
});

test("change name without a response", async ({ page }) => {
  const customer = await createUser();
  await openApp(page, customer, "/change-name");
  await page.getByLabel("Full name").fill("Amaka Eze");
  await page.route(`${API_URL}/me`, (route) => route.abort());
  await pressButton(page, "Continue");
  await enterPin(page, customer.transactionPin);
  await expect(page.getByText("We couldn’t confirm the change")).toBeVisible();
  await captureScreen(page, "account-name-unknown");
});

test("close account", async ({ page }) => {
  const customer = await createUser({ balanceKobo: 4000 });
  await openApp(page, customer, "/close-account");
  await expect(page.getByText("Close your account?")).toBeVisible();
  await captureScreen(page, "account-closure");

  await pressButton(page, /^Give up/);
  await captureScreen(page, "account-closure-pin");

  await enterPin(page, customer.transactionPin);
  await expect(page.getByText(/^Your account is closed/)).toBeVisible();
  await captureScreen(page, "account-closure-success");
});

test("close account with a hidden balance and no response", async ({ page }) => {
  const customer = await createUser({ balanceKobo: 4000 });
  await openApp(page, customer);
  await getBalanceButton(page).filter({ hasText: "₦40" }).click();
  await page.getByRole("tab", { name: "Profile" }).click();
  await pressButton(page, "Close account");
  await expect(page.getByText("Closing gives up what’s left")).toBeVisible();
  await captureScreen(page, "account-closure-hidden-balance");

  await pressButton(page, /^Give up/);
  await page.route(`${API_URL}/me/closure`, (route) => route.abort(), { times: 1 });
  await enterPin(page, customer.transactionPin);
  await expect(page.getByText(/^We couldn’t confirm that your account/)).toBeVisible();
  await captureScreen(page, "account-closure-unknown");
});

test("a session that ends before the closure's response", async ({ page, context }) => {
  const customer = await createUser();
  await blockLiveUpdates(page);
  await openApp(page, customer, "/close-account");
  await pressButton(page, "Close my account");
  await page.route(
    `${API_URL}/me/closure`,
    async (route) => {
      await route.fetch();
      // Reconnecting makes the app send its revoked token.
      await context.setOffline(true);
      await page.getByText("You’re offline").first().waitFor();
      await context.setOffline(false);
    },
    { times: 1 },
  );
  await enterPin(page, customer.transactionPin);
  await expect(page.getByText(/^Checking that your account/)).toBeVisible();
  await captureScreen(page, "account-closure-checking");
});

test("close account without data", ({ page }) =>
  captureRequestStates(page, {
    name: "account-closure",
    screenPath: "/close-account",
    apiPath: "/me/closure",
  }));
