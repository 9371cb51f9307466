import type { Page } from "@playwright/test";

import {
  API_URL,
  blockLiveUpdates,
  createUser,
  dropNextResponse,
  expect,
  expireUnresolvedRequests,
  openApp,
  pressButton,
  test,
} from "./helpers";
import { createGroup, scanBarcode } from "./helpers/agents";
import { getBalanceButton } from "./helpers/cards";
import { NETWORK_WRITES } from "./helpers/network-writes";
import { createWalletTransfer } from "./helpers/transactions";
import { PAYMENT_WRITES, type WriteForm } from "./helpers/value-writes";

const VALUE_WRITES = [...PAYMENT_WRITES, ...NETWORK_WRITES];

async function openFilledForm(page: Page, form: WriteForm): Promise<void> {
  await blockLiveUpdates(page);
  await openApp(page, form.user, form.screenPath);
  await form.fillForm(page);
}

async function restartWithWorkingNetwork(page: Page): Promise<void> {
  await page.goto("about:blank");
  await page.unrouteAll();
  await page.goto("/");
}

/** Lets the next request to `apiPath` commit, then fails its response and every later request. */
async function failNetworkAfterCommit(page: Page, apiPath: string): Promise<void> {
  await page.route(API_URL + apiPath, async (route) => {
    await route.fetch();
    // The reachability check still passes, as it does on a network that is merely weak.
    await page.route(
      ({ origin, pathname }) => origin === API_URL && pathname !== "/health",
      (laterRoute) => laterRoute.abort(),
    );
    await route.abort();
  });
}

for (const { name, apiPath, successText, earlierText, createForm } of VALUE_WRITES) {
  test(`${name} happens once after a lost request and a lost response`, async ({ page }) => {
    const form = await createForm();
    await openFilledForm(page, form);
    await page.route(API_URL + apiPath, (route) => route.abort());
    await expireUnresolvedRequests(page);
    await form.confirm(page);
    await expect(page.getByText(/^This .* wasn’t sent/)).toBeVisible();
    expect(await form.countWrites()).toBe(0);

    await page.unrouteAll({ behavior: "wait" });
    await dropNextResponse(page, apiPath);
    await pressButton(page, "Try again");
    await form.confirm(page);

    await expect(page.getByText(successText)).toBeVisible();
    expect(await form.countWrites()).toBe(1);
  });

  test(`${name} is reported on Home after a restart before its response`, async ({ page }) => {
    const form = await createForm();
    await openFilledForm(page, form);
    const { promise: commit, resolve: reportCommit } = Promise.withResolvers<unknown>();
    await page.route(API_URL + apiPath, (route) => route.fetch().then(reportCommit));
    await form.confirm(page);
    await commit;

    await restartWithWorkingNetwork(page);

    await expect(page.getByText(earlierText)).toBeVisible();
    expect(await form.countWrites()).toBe(1);
  });
}

test("a sale that cannot be checked has a banner on Home until it is known", async ({ page }) => {
  const { agent, addCards } = await createGroup();
  const [{ serial }] = await addCards("allocated", 2);
  await blockLiveUpdates(page);
  await openApp(page, agent);
  await pressButton(page, "Record sale");
  await failNetworkAfterCommit(page, "/agent/sales");
  await scanBarcode(page, serial);
  await pressButton(page, "Record sale");
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();

  await pressButton(page, "Close");
  await expect(page.getByText(/^Can’t check yet if your last sale/)).toBeVisible();

  await page.unrouteAll();
  await expect(page.getByTestId("sales-today")).toHaveText("₦500.00");
});

test("live updates resume as soon as the network returns", async ({ page, context }) => {
  const [user, sender] = [await createUser(), await createUser({ balanceKobo: 100_000 })];
  let isSocketRefused = true;
  let attemptCount = 0;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    attemptCount += 1;
    return isSocketRefused ? socket.close() : socket.connectToServer();
  });
  await page.clock.install();
  await openApp(page, user);
  await expect(getBalanceButton(page)).toContainText("₦0.00");
  // After seven failures, the backoff is at its maximum of 30 seconds.
  await expect(async () => {
    await page.clock.fastForward(30_000);
    expect(attemptCount).toBeGreaterThan(7);
  }).toPass({ intervals: [100] });
  await context.setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  const attemptCountWhileOffline = attemptCount;

  isSocketRefused = false;
  await context.setOffline(false);

  await expect.poll(() => attemptCount).toBeGreaterThan(attemptCountWhileOffline);
  await createWalletTransfer(sender, user, 50_000);
  await expect(getBalanceButton(page)).toContainText("₦500.00");
});
