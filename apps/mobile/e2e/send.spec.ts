import type { Page } from "@playwright/test";

import {
  createUser,
  enterPin,
  expect,
  openApp,
  pressButton,
  setProviderMode,
  test,
} from "./helpers";
import { getBalanceButton } from "./helpers/cards";
import {
  confirmPayment,
  fillField,
  openConfirmation,
  readBalanceKobo,
  selectBankRecipient,
  selectOption,
} from "./helpers/payments";

const WRONG_PIN = "0001";

/** Opens the amount of a bank transfer for a new user whose balance is ₦1,000. */
async function openBankTransfer(page: Page, amountDigits: string) {
  const user = await createUser({ balanceKobo: 100_000 });
  await openApp(page, user);
  await pressButton(page, "Send");
  await selectBankRecipient(page);
  for (const digit of amountDigits) await pressButton(page, digit);
  return user;
}

test("acceptance check 7: with ₦1,000, a bank transfer of ₦995 is refused and ₦990 leaves ₦0", async ({
  page,
}) => {
  const user = await openBankTransfer(page, "995");
  await expect(page.getByText("Fee ₦10.00 · Total ₦1,005.00")).toBeVisible();
  await expect(page.getByText("Insufficient balance")).toBeVisible();
  await expect(page.getByRole("button", { name: "Continue" })).toBeDisabled();

  await pressButton(page, "Delete");
  await pressButton(page, "0");
  await confirmPayment(page, user);

  await expect(page.getByText("Sent to Babatunde Bello")).toBeVisible();
  await expect(page.getByText("Successful", { exact: true })).toBeVisible();
  await pressButton(page, "Done");
  await expect(getBalanceButton(page)).toContainText("₦0.00");
});

test("acceptance check 9: three wrong PINs block outflows for 30 minutes with a countdown", async ({
  page,
}) => {
  const user = await openBankTransfer(page, "500");
  await openConfirmation(page);
  await enterPin(page, WRONG_PIN);
  await expect(page.getByText("Wrong PIN. 2 attempts left.")).toBeVisible();
  await enterPin(page, WRONG_PIN);
  await expect(page.getByText("Wrong PIN. 1 attempt left.")).toBeVisible();

  await enterPin(page, WRONG_PIN);

  await expect(page.getByRole("timer")).toHaveText(/^29:5\d$/);
  await page.goto("/airtime");
  await selectOption(page, "₦100");
  await openConfirmation(page);
  await expect(page.getByRole("timer")).toHaveText(/^29:\d\d$/);
  await expect(page.getByText("Enter your transaction PIN")).toBeHidden();
  expect(await readBalanceKobo(user)).toBe(100_000);
});

test("a wallet transfer appears on the recipient's open Home", async ({ page, secondPage }) => {
  const sender = await createUser({ balanceKobo: 500_000 });
  const recipient = await createUser({ fullName: "Ọláolúwa Adébáyọ̀" });
  await openApp(secondPage, recipient);
  await expect(getBalanceButton(secondPage)).toContainText("₦0.00");
  await openApp(page, sender, "/send");
  await fillField(page, "Phone number", recipient.phone);
  await pressButton(page, "Continue");
  await fillField(page, "Amount", "₦1,024.35");

  await confirmPayment(page, sender);

  await expect(page.getByText("Sent to Ọláolúwa Adébáyọ̀")).toBeVisible();
  await expect(getBalanceButton(secondPage)).toContainText("₦1,024.35");
  await expect(secondPage.getByText("+₦1,024.35")).toBeVisible();
});

test("a pending transfer resolves by itself", async ({ page }) => {
  const user = await openBankTransfer(page, "500");
  await setProviderMode(user, "pending");
  await confirmPayment(page, user);
  await expect(page.getByText("Transfer to Babatunde Bello is on its way")).toBeVisible();

  await setProviderMode(user, "successful");

  // The worker's first re-queries run 5 and 15 seconds after the payment.
  await expect(page.getByText("Sent to Babatunde Bello")).toBeVisible({ timeout: 30_000 });
});
