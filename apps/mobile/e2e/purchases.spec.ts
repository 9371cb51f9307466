import {
  blockLiveUpdates,
  createUser,
  expect,
  openApp,
  pressButton,
  setProviderMode,
  settlePendingPayments,
  test,
} from "./helpers";
import { getBalanceButton } from "./helpers/cards";
import { confirmPayment, fillField, readBalanceKobo, selectOption } from "./helpers/payments";

test("acceptance check 8: failed airtime is reversed and the balance is restored", async ({
  page,
}) => {
  const user = await createUser({ balanceKobo: 100_000 });
  await setProviderMode(user, "failed");
  await openApp(page, user);
  await pressButton(page, "Airtime");
  await selectOption(page, "₦500");

  await confirmPayment(page, user);

  await expect(page.getByText("We returned ₦500.00 to your wallet.")).toBeVisible();
  await pressButton(page, "Done");
  await expect(page.getByRole("button", { name: /airtime.*Reversed/ })).toBeVisible();
  await expect(getBalanceButton(page)).toContainText("₦1,000.00");
  expect(await readBalanceKobo(user)).toBe(100_000);
});

test("a prepaid electricity receipt has a token that can be copied @main", async ({ page }) => {
  const user = await createUser({ balanceKobo: 500_000 });
  await openApp(page, user);
  await pressButton(page, "Bills");
  await pressButton(page, "Ikeja Electric");
  await fillField(page, "Meter number", "4501 2345 678");
  await expect(page.getByText("Adaeze Etim")).toBeVisible();
  await fillField(page, "Amount", "3,000");
  await confirmPayment(page, user);

  await pressButton(page, /^Copy token/);

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toMatch(/^\d{20}$/);
  expect(await readBalanceKobo(user)).toBe(200_000);
});

test("a TV subscription saves its smartcard as a recent recipient", async ({ page }) => {
  const user = await createUser({ balanceKobo: 500_000 });
  await openApp(page, user, "/bills");
  await selectOption(page, "TV");
  await pressButton(page, "DStv");
  await fillField(page, "Smartcard number", "7023456781");
  await selectOption(page, /^DStv Padi/);

  await confirmPayment(page, user);

  await expect(page.getByText("Paid to DStv")).toBeVisible();
  await pressButton(page, "Done");
  await pressButton(page, "Bills");
  await expect(page.getByText("DStv · 7023456781")).toBeVisible();
});

test("an electricity token that arrives later appears on the open receipt", async ({ page }) => {
  const user = await createUser({ balanceKobo: 500_000 });
  await setProviderMode(user, "pending");
  // Without the socket, only the receipt's polling can deliver the token.
  await blockLiveUpdates(page);
  await openApp(page, user, "/bills");
  await pressButton(page, "Ikeja Electric");
  await fillField(page, "Meter number", "45012345678");
  await selectOption(page, "₦3,000");
  await confirmPayment(page, user);
  await expect(page.getByText("is on its way")).toBeVisible();

  await settlePendingPayments(user, "successful");

  await expect(page.getByRole("button", { name: /^Copy token/ })).toBeVisible();
});
