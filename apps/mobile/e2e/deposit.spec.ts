import type { Page } from "@playwright/test";

import {
  blockLiveUpdates,
  createApiClient,
  createUser,
  dropNextResponse,
  expect,
  isLookupByReference,
  openApp,
  pressButton,
  readBody,
  setProviderMode,
  settlePendingPayments,
  test,
} from "./helpers";
import {
  addNewCard,
  confirmDeposit,
  fillCardPin,
  getBalanceButton,
  selectDepositAccount,
} from "./helpers/cards";
import { readBalanceKobo } from "./helpers/payments";

/** Opens the confirmation of a ₦2,000 deposit for a new user whose balance is ₦500. */
async function openDepositConfirmation(page: Page) {
  const user = await createUser({ balanceKobo: 50_000 });
  await openApp(page, user);
  await pressButton(page, "Deposit");
  await selectDepositAccount(page);
  await addNewCard(page, 200_000);
  await pressButton(page, "Deposit ₦2,000.00");
  return user;
}

test("acceptance check 5: a deposit pays the named account and leaves the wallet unchanged", async ({
  page,
}) => {
  const user = await openDepositConfirmation(page);
  await expect(page.getByText("Deposit to Babatunde Bello", { exact: true })).toBeVisible();

  await pressButton(page, "Confirm deposit");

  await expect(page.getByText("Deposited to Babatunde Bello")).toBeVisible();
  await expect(page.getByText("Successful", { exact: true })).toBeVisible();
  expect(await readBalanceKobo(user)).toBe(50_000);
});

test("acceptance check 6: a failed payout adds the card's value to the wallet", async ({
  page,
}) => {
  const user = await openDepositConfirmation(page);
  await setProviderMode(user, "failed");

  await pressButton(page, "Confirm deposit");

  await expect(page.getByText("Deposit to Babatunde Bello failed")).toBeVisible();
  await expect(page.getByText(/^StatusFailed$/)).toBeVisible();
  await expect(page.getByText("We added ₦2,000.00 to your wallet")).toBeVisible();
  await pressButton(page, "Done");
  await expect(getBalanceButton(page)).toContainText("₦2,500.00");
});

test("a deposit that times out at the provider succeeds later without a wallet credit", async ({
  page,
}) => {
  const user = await openDepositConfirmation(page);
  await setProviderMode(user, "timeout");
  await pressButton(page, "Confirm deposit");
  await expect(page.getByText("Babatunde Bello is on its way")).toBeVisible();

  await settlePendingPayments(user, "successful");

  await expect(page.getByText("Deposited to Babatunde Bello")).toBeVisible();
  expect(await readBalanceKobo(user)).toBe(50_000);
});

test("Try again after a lost response shows the first deposit's receipt", async ({ page }) => {
  await blockLiveUpdates(page);
  const user = await openDepositConfirmation(page);
  await page.route(isLookupByReference, (route) => route.abort());
  await dropNextResponse(page, "/deposits");
  await pressButton(page, "Confirm deposit");

  await pressButton(page, "Try again");
  await pressButton(page, "Confirm deposit");

  await expect(page.getByText("Deposited to Babatunde Bello")).toBeVisible();
  const { items } = await readBody(createApiClient(user).GET("/transactions"));
  expect(items.filter(({ type }) => type === "card_deposit")).toHaveLength(1);
});

test("four cards make one payout with one receipt @main", async ({ page }) => {
  const user = await createUser();
  await openApp(page, user, "/deposit");
  await selectDepositAccount(page);
  for (const valueKobo of [1_000_000, 500_000, 200_000, 50_000]) await addNewCard(page, valueKobo);

  await confirmDeposit(page);

  await expect(page.getByText("Deposited to Babatunde Bello")).toBeVisible();
  const { items } = await readBody(createApiClient(user).GET("/transactions"));
  expect(items).toMatchObject([{ type: "card_deposit", amountKobo: 1_750_000, cardCount: 4 }]);
});

test("a card's error is fully visible at 360×640", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, await createUser(), "/deposit");
  await selectDepositAccount(page);

  await fillCardPin(page, "4821093755126604");

  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
});
