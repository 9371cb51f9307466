import type { Page } from "@playwright/test";

import {
  createUser,
  expect,
  pressButton,
  requeryPendingTransactions,
  setProviderModes,
  test,
} from "./support";
import { createBankTransfer, openReceipt, readSharedFile } from "./support/transactions";

/** Leaves a balance of ₦3,990.00. */
async function openTransferReceipt(page: Page): Promise<void> {
  const user = await createUser({ fullName: "Ọláolúwa Adébáyọ̀", balanceKobo: 500_000 });
  await openReceipt(page, user, await createBankTransfer(user, 100_000));
}

test("a pending receipt shows the reversal by itself", async ({ page }) => {
  await setProviderModes({ payout: "pending" });
  await openTransferReceipt(page);
  await expect(page.getByText("Please don’t pay again")).toBeVisible();

  await setProviderModes({ payout: "failed" });
  await requeryPendingTransactions();

  await expect(page.getByText("We returned ₦1,010.00 to your wallet")).toBeVisible();
  await expect(page.getByText("New balance ₦5,000.00")).toBeVisible();
});

for (const format of ["text", "PDF"]) {
  test(`a receipt shared as ${format} has the sender's name and no balance`, async ({ page }) => {
    await openTransferReceipt(page);

    const content = (await readSharedFile(page, `Share as ${format}`)).toString();

    expect(content).toContain("Ọláolúwa Adébáyọ̀");
    expect(content).not.toContain("3,990");
  });
}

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
