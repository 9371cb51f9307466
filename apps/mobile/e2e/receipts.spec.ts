import type { Locator, Page } from "@playwright/test";

import {
  createUser,
  expect,
  openApp,
  pressButton,
  setProviderMode,
  settlePendingPayments,
  test,
} from "./helpers";
import {
  createBankTransfer,
  openHtml,
  openReceipt,
  readDownload,
  readSharedFile,
} from "./helpers/transactions";

/** Leaves a balance of ₦3,990.00. */
async function openTransferReceipt(page: Page): Promise<void> {
  const user = await createUser({ fullName: "Ọláolúwa Adébáyọ̀", balanceKobo: 500_000 });
  await openReceipt(page, user, await createBankTransfer(user, 100_000));
}

function getTimelineSteps(page: Page): Locator {
  return page.getByRole("list", { name: "Progress" }).getByRole("listitem");
}

test("a successful transfer shows its fee, balance, receipt number and timeline", async ({
  page,
}) => {
  await openTransferReceipt(page);

  await expect(page.getByText(/^Fee₦10\.00$/)).toBeVisible();
  await expect(page.getByText(/^Balance after₦3,990\.00$/)).toBeVisible();
  await expect(page.getByText(/^KD-\w{4}-\w{4}$/)).toBeVisible();
  await expect(getTimelineSteps(page)).toContainText([
    "Paid from your wallet",
    "Received by GTBank",
  ]);
});

test("a pending receipt shows the reversal by itself", async ({ page }) => {
  const user = await createUser({ balanceKobo: 500_000 });
  await setProviderMode(user, "pending");
  await openReceipt(page, user, await createBankTransfer(user, 100_000));
  await expect(page.getByText("Please don’t pay again")).toBeVisible();

  await settlePendingPayments(user, "failed");

  await expect(page.getByText("We returned ₦1,010.00 to your wallet")).toBeVisible();
  await expect(page.getByText("New balance ₦5,000.00")).toBeVisible();
});

test("a receipt shared as PDF has the sender's name and no balance", async ({ page }) => {
  await openTransferReceipt(page);

  const content = (await readSharedFile(page, "Share as PDF")).toString();

  expect(content).toContain("Ọláolúwa Adébáyọ̀");
  expect(content).not.toContain("3,990");
});

test("the link in the PDF opens the verification page", async ({ page }) => {
  await openTransferReceipt(page);
  await openHtml(page, (await readSharedFile(page, "Share as PDF")).toString());

  await page.getByRole("link", { name: /Scan to verify/ }).click();

  await expect(page.getByRole("heading")).toHaveText("This payment was successful");
});

test("a CSV statement from Transactions ends with the closing balance", async ({ page }) => {
  const user = await createUser({ balanceKobo: 500_000 });
  await createBankTransfer(user, 100_000);
  await openApp(page, user, "/transactions");
  await pressButton(page, "Get a statement");
  await page.getByRole("tab", { name: "CSV" }).click();
  await pressButton(page, "Get statement");

  const statement = await readDownload(page, "Save or share");

  expect(statement.toString()).toMatch(/"Closing balance".*,3990\.00,""\r\n$/);
});

test("shares the image drawn by the server", async ({ page }) => {
  await openTransferReceipt(page);

  const image = await readSharedFile(page, "Share as image");

  expect(image.toString("ascii", 1, 4)).toBe("PNG");
});
