import type { Page } from "@playwright/test";

import {
  blockLiveUpdates,
  createApiClient,
  createCard,
  createUser,
  dropNextResponse,
  expect,
  isLookupByReference,
  openApp,
  pressButton,
  readBody,
  requeryPendingTransactions,
  setProviderModes,
  test,
} from "./helpers";
import { fillBankAccount, getBalanceButton, submitCardPin } from "./helpers/cards";
import { readBalanceKobo } from "./helpers/payments";

/** Opens the confirmation of a ₦2,000 deposit for a new user whose balance is ₦500. */
async function openDepositConfirmation(page: Page) {
  const user = await createUser({ balanceKobo: 50_000 });
  const { cardPin } = await createCard({ valueKobo: 200_000 });
  await openApp(page, user);
  await pressButton(page, "Deposit");
  await fillBankAccount(page);
  await submitCardPin(page, cardPin);
  return user;
}

test("acceptance check 5: a deposit pays the named account and leaves the wallet unchanged", async ({
  page,
}) => {
  const user = await openDepositConfirmation(page);
  await expect(page.getByText("Deposit to Babatunde Bello", { exact: true })).toBeVisible();

  await pressButton(page, "Deposit ₦2,000.00");

  await expect(page.getByText("Deposited to Babatunde Bello")).toBeVisible();
  await expect(page.getByText("Successful", { exact: true })).toBeVisible();
  expect(await readBalanceKobo(user)).toBe(50_000);
});

test("acceptance check 6: a failed payout adds the card's value to the wallet", async ({
  page,
}) => {
  await setProviderModes({ payout: "failed" });
  await openDepositConfirmation(page);

  await pressButton(page, "Deposit ₦2,000.00");

  await expect(page.getByText("Deposit to Babatunde Bello failed")).toBeVisible();
  await expect(page.getByText(/^StatusFailed$/)).toBeVisible();
  await expect(page.getByText("We added the card’s ₦2,000.00 to your wallet")).toBeVisible();
  await pressButton(page, "Done");
  await expect(getBalanceButton(page)).toContainText("₦2,500.00");
});

test("a deposit that times out at the provider succeeds later without a wallet credit", async ({
  page,
}) => {
  await setProviderModes({ payout: "timeout" });
  const user = await openDepositConfirmation(page);
  await pressButton(page, "Deposit ₦2,000.00");
  await expect(page.getByText("Babatunde Bello is on its way")).toBeVisible();

  await setProviderModes({ payout: "successful" });
  await requeryPendingTransactions();

  await expect(page.getByText("Deposited to Babatunde Bello")).toBeVisible();
  expect(await readBalanceKobo(user)).toBe(50_000);
});

test("Try again after a lost response shows the first deposit's receipt", async ({ page }) => {
  await blockLiveUpdates(page);
  const user = await openDepositConfirmation(page);
  await page.route(isLookupByReference, (route) => route.abort());
  await dropNextResponse(page, "/deposits");
  await pressButton(page, "Deposit ₦2,000.00");

  await pressButton(page, "Try again");
  await pressButton(page, "Deposit ₦2,000.00");

  await expect(page.getByText("Deposited to Babatunde Bello")).toBeVisible();
  const { items } = await readBody(createApiClient(user).GET("/transactions"));
  expect(items.filter(({ type }) => type === "card_deposit")).toHaveLength(1);
});
