import { createUser, enterPin, expect, openApp, pressButton, test } from "./helpers";
import { fillField, readBalanceKobo } from "./helpers/payments";
import { createBankTransfer } from "./helpers/transactions";

test("Pay again takes three taps from Home and warns about the duplicate", async ({ page }) => {
  const user = await createUser({ balanceKobo: 500_000 });
  await createBankTransfer(user, 150_000);
  await openApp(page, user);

  await pressButton(page, /^Chinedu Etim/);
  await pressButton(page, "Pay again");
  await pressButton(page, "Continue");
  await expect(page.getByText("You already sent ₦1,500.00 to this recipient")).toBeVisible();
  await enterPin(page, user.transactionPin);

  await expect(page.getByRole("button", { name: "Done" })).toBeVisible();
  await expect(page.getByText("School fees")).toBeVisible();
  expect(await readBalanceKobo(user)).toBe(198_000);
});

test("a recipient renamed in Send fills Deposit", async ({ page }) => {
  const user = await createUser({ balanceKobo: 500_000 });
  await createBankTransfer(user, 150_000);
  await openApp(page, user, "/send");
  await page.getByRole("tab", { name: "To a bank account" }).click();
  await pressButton(page, "Rename or remove Chinedu Etim");
  await fillField(page, "Nickname", "Landlord");
  await pressButton(page, "Save");
  await pressButton(page, "Back");

  await pressButton(page, "Deposit");
  await pressButton(page, /^Landlord/);
  await expect(page.getByText("Chinedu Etim", { exact: true }).last()).toBeVisible();
});

test("a recipient can be removed in Deposit", async ({ page }) => {
  const user = await createUser({ balanceKobo: 500_000 });
  await createBankTransfer(user, 150_000);
  await openApp(page, user, "/deposit");

  await pressButton(page, "Rename or remove Chinedu Etim");
  await pressButton(page, "Remove");
  await expect(page.getByText("Remove Chinedu Etim?")).toBeVisible();
  await pressButton(page, "Remove");
  await expect(page.getByText("People you pay will show here").last()).toBeVisible();
});
