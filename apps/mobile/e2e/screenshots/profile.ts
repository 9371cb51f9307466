import {
  API_URL,
  captureScreen,
  createUser,
  enterPin,
  expect,
  openApp,
  pressButton,
  test,
} from "../helpers";
import { sendMessage, sendStaffReply } from "../helpers/support-thread";
import { createWalletTransfer, LONG_NAME } from "../helpers/transactions";

test("profile and limits", async ({ page }) => {
  const customer = await createUser({ balanceKobo: 20_000_000 });
  await createWalletTransfer(customer, await createUser(), 12_750_000);
  await sendStaffReply(customer, "Your transfer has arrived.");
  await openApp(page, customer, "/profile");
  await expect(page.getByText(/left today/)).toBeVisible();
  await captureScreen(page, "profile");

  await page.getByText(/^Kaadi \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, "profile-account-actions");

  await pressButton(page, "Close account");
  await captureScreen(page, "profile-close-account");

  await pressButton(page, "Cancel");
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
  await context.setOffline(true);
  await captureScreen(page, "pin-change-offline");

  await context.setOffline(false);
  await page.route(`${API_URL}/me/pin`, () => undefined);
  await enterPin(page, "73917391");
  await captureScreen(page, "pin-change-submitting");
});

test("wrong current PIN", async ({ page }) => {
  async function submitWrongPin(expectedText: RegExp) {
    for (const pin of ["9999", "7391", "7391"]) await enterPin(page, pin);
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
  await openApp(page, await createUser(), "/forgot-pin");
  await expect(page.getByText("Get a reset code")).toBeVisible();
  await captureScreen(page, "pin-forgot");

  await pressButton(page, "I have a reset code");
  await page.getByLabel("Reset code").fill("482");
  await captureScreen(page, "pin-forgot-code");

  await page.getByLabel("Reset code").fill("482913");
  await enterPin(page, "73917391");
  await expect(page.getByText(/reset code is wrong/)).toBeVisible();
  await captureScreen(page, "pin-forgot-wrong-code");
});
