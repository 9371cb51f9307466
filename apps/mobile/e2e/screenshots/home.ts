import { API_URL, captureScreen, createUser, openApp, signInSeededUser, test } from "../helpers";
import { getBalanceButton } from "../helpers/cards";
import { overrideWallet } from "../helpers/payments";
import { LONG_NAME } from "../helpers/transactions";

test("Home with activity", async ({ page, context }) => {
  await openApp(page, await signInSeededUser("customer"));
  await getBalanceButton(page).waitFor();
  await captureScreen(page, "home");

  await context.setOffline(true);
  await page.getByText("Offline — last updated").waitFor();
  await captureScreen(page, "home-offline");

  await context.setOffline(false);
  await getBalanceButton(page).click();
  await captureScreen(page, "home-balance-hidden");
});

test("Home of a new user", async ({ page }) => {
  await openApp(page, await createUser());
  await getBalanceButton(page).waitFor();
  await captureScreen(page, "home-empty");
});

test("Home of a frozen wallet with a long name and a large balance", async ({ page }) => {
  await overrideWallet(page, { status: "frozen", balanceKobo: 999_999_999 });
  await openApp(page, await createUser({ fullName: LONG_NAME }));
  await getBalanceButton(page).waitFor();
  await captureScreen(page, "home-frozen");
});

test("Home while loading", async ({ page }) => {
  await page.route(`${API_URL}/home`, () => undefined);
  await openApp(page, await createUser());
  await page.getByLabel("Loading").waitFor();
  await captureScreen(page, "home-loading");
});

test("Home after a failed request", async ({ page }) => {
  await page.route(`${API_URL}/home`, (route) => route.abort());
  await openApp(page, await createUser());
  await page.getByText("We couldn’t load your wallet").waitFor();
  await captureScreen(page, "home-error");
});
