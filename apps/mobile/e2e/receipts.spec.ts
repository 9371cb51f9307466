import type { Locator, Page } from "@playwright/test";

import {
  createUser,
  expect,
  openApp,
  pressButton,
  requeryPendingTransactions,
  setProviderModes,
  test,
} from "./helpers";
import {
  createBankTransfer,
  createDeposit,
  createElectricityPurchase,
  createWalletTransfer,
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

function readClipboard(page: Page): Promise<string> {
  return page.evaluate(() => navigator.clipboard.readText());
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

test("a pending receipt shows the success by itself", async ({ page }) => {
  await setProviderModes({ payout: "pending" });
  await openTransferReceipt(page);
  await expect(page.getByText("Waiting for GTBank")).toBeVisible();

  await setProviderModes({ payout: "successful" });
  await requeryPendingTransactions();

  await expect(page.getByText("Sent to Chinedu Etim")).toBeVisible();
  await expect(page.getByText("Please don’t pay again")).toBeHidden();
});

test("a pending receipt shows the reversal by itself", async ({ page }) => {
  await setProviderModes({ payout: "pending" });
  await openTransferReceipt(page);
  await expect(page.getByText("Please don’t pay again")).toBeVisible();

  await setProviderModes({ payout: "failed" });
  await requeryPendingTransactions();

  await expect(page.getByText("We returned ₦1,010.00 to your wallet")).toBeVisible();
  await expect(page.getByText("New balance ₦5,000.00")).toBeVisible();
});

test("a failed deposit's timeline ends with the refund", async ({ page }) => {
  const user = await createUser({ balanceKobo: 50_000 });
  await setProviderModes({ payout: "failed" });

  await openReceipt(page, user, await createDeposit(user, 200_000));

  await expect(getTimelineSteps(page)).toContainText([
    "Card accepted",
    "GTBank did not accept the deposit",
    "New balance ₦2,500.00",
  ]);
});

test("copies an electricity token", async ({ page }) => {
  const user = await createUser({ balanceKobo: 500_000 });
  const bill = await createElectricityPurchase(user, 300_000);
  await openReceipt(page, user, bill);

  await pressButton(page, /^Copy token/);

  await expect(page.getByText("Copied")).toBeVisible();
  expect(await readClipboard(page)).toBe(bill.token);
});

test("the copy of a pending receipt states that it is not confirmed", async ({ page }) => {
  await setProviderModes({ payout: "pending" });
  await openTransferReceipt(page);

  await pressButton(page, "Share");
  await pressButton(page, "Copy as text");

  await expect(page.getByText("Receipt copied")).toBeVisible();
  expect(await readClipboard(page)).toContain("Status: Pending — not confirmed yet");
});

for (const format of ["text", "PDF"]) {
  test(`a receipt shared as ${format} has the sender's name and no balance`, async ({ page }) => {
    await openTransferReceipt(page);

    const content = (await readSharedFile(page, `Share as ${format}`)).toString();

    expect(content).toContain("Ọláolúwa Adébáyọ̀");
    expect(content).not.toContain("3,990");
  });
}

test("markup in a narration stays text in the PDF", async ({ page }) => {
  const user = await createUser({ balanceKobo: 500_000 });
  const transfer = await createWalletTransfer(user, await createUser(), 100_000, "<b>rent</b>");
  await openReceipt(page, user, transfer);

  await openHtml(page, (await readSharedFile(page, "Share as PDF")).toString());

  await expect(page.getByText("<b>rent</b>")).toBeVisible();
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

test("Report a problem opens Support with the transaction attached", async ({ page }) => {
  await openTransferReceipt(page);

  await pressButton(page, "Report a problem");

  await expect(page.getByRole("tab", { name: "Support", selected: true })).toBeVisible();
  await expect(page.getByText(/Chinedu Etim/i).last()).toBeVisible();
});
