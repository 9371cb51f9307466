import {
  API_URL,
  createApiClient,
  createUser,
  expect,
  openApp,
  pressButton,
  test,
} from "./helpers";
import { getBalanceButton, fillCardPin } from "./helpers/cards";

const OFFLINE_LABEL = /^Offline — last updated \d\d:\d\d$/;

test("acceptance check 12: offline, Home shows the cached balance and disables Send", async ({
  page,
  context,
}) => {
  await openApp(page, await createUser({ balanceKobo: 100_000 }));
  await expect(getBalanceButton(page)).toContainText("₦1,000.00");

  await context.setOffline(true);

  await expect(page.getByText(OFFLINE_LABEL)).toBeVisible();
  await expect(getBalanceButton(page)).toContainText("₦1,000.00");
  await expect(page.getByRole("button", { name: "Send", exact: true })).toBeDisabled();
});

test("a launch without access to the server shows the saved balance as offline", async ({
  page,
}) => {
  await openApp(page, await createUser({ balanceKobo: 100_000 }));
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("balanceKobo"));
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.reload();

  await expect(page.getByText(OFFLINE_LABEL)).toBeVisible();
  await expect(getBalanceButton(page)).toContainText("₦1,000.00");
});

test("a revoked session returns to sign-in and deletes the saved balance", async ({ page }) => {
  const user = await createUser({ balanceKobo: 100_000 });
  await openApp(page, user);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("balanceKobo"));
  await pressButton(page, "Fund wallet");
  await createApiClient(user).POST("/auth/sign-out");

  await fillCardPin(page, "1234567890123456");

  await expect(page.getByRole("textbox", { name: "Phone number" })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("balanceKobo");
});
