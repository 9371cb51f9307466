import { screen } from "@testing-library/react-native";

import { createFakeApi, failWithNetworkError, neverRespond } from "@test/helpers/fake-api";
import { buildTransaction, buildWallet } from "@test/helpers/fixtures";
import {
  advanceTime,
  emitLiveEvent,
  pressButton,
  renderApp,
  setOnline,
} from "@test/helpers/render-app";

const ACTION_NAMES = ["Deposit", "Fund wallet", "Send", "Airtime", "Data", "Bills"];

function getDisabledActions() {
  return ACTION_NAMES.filter((name) => screen.queryByRole("button", { name, disabled: true }));
}

test("a new wallet shows ₦0.00 and the empty message", async () => {
  const api = createFakeApi();
  api.home.wallet = buildWallet({ balanceKobo: 0 });

  await renderApp({ api });

  expect(await screen.findByText("₦0.00")).toBeVisible();
  expect(
    screen.getByText("No transactions yet — fund your wallet with a scratch card"),
  ).toBeVisible();
});

test("a recent transaction's row states its amount and status", async () => {
  const api = createFakeApi();
  api.home.recentTransactions = [buildTransaction({ type: "airtime", status: "reversed" })];

  await renderApp({ api });

  expect(
    await screen.findByRole("button", { name: /^M MTN airtime.*Today.*−₦1,000.00.*Reversed$/ }),
  ).toBeVisible();
});

test("a hidden balance stays hidden after a restart", async () => {
  const app = await renderApp();
  await pressButton("Wallet balance, ₦24,350.00");

  await app.restart();

  expect(await screen.findByRole("button", { name: "Wallet balance, hidden" })).toBeVisible();
  expect(screen.queryByText("₦24,350.00")).toBeNull();
});

test("a failed request without a cache shows an error instead of ₦0.00", async () => {
  const api = createFakeApi();
  api.on("GET /home", failWithNetworkError);

  await renderApp({ api });
  await advanceTime(2000);

  expect(await screen.findByText("We couldn’t load your wallet")).toBeVisible();
  expect(screen.queryByText(/₦/)).toBeNull();
});

test("Try again loads the wallet after a failure", async () => {
  const api = createFakeApi();
  api.on("GET /home", failWithNetworkError);
  await renderApp({ api });
  await advanceTime(2000);
  api.on("GET /home", () => api.home);

  await pressButton("Try again");

  expect(await screen.findByText("₦24,350.00")).toBeVisible();
});

test("a launch shows the cached balance before the server answers", async () => {
  const app = await renderApp();
  await screen.findByText("₦24,350.00");
  app.api.on("GET /home", neverRespond);

  await app.restart();

  expect(await screen.findByText("₦24,350.00")).toBeVisible();
});

test("each launch requests Home once", async () => {
  const app = await renderApp();
  await screen.findByText("₦24,350.00");

  await app.restart();
  await advanceTime(1000);

  expect(app.api.getRequests("GET /home")).toHaveLength(2);
});

test("a failed refresh keeps the cached balance for the next launch", async () => {
  const app = await renderApp();
  await screen.findByText("₦24,350.00");
  app.api.on("GET /home", failWithNetworkError);
  await app.restart();
  await advanceTime(2000);
  await screen.findByText(/^Couldn’t refresh — last updated/);

  await app.restart();

  expect(await screen.findByText("₦24,350.00")).toBeVisible();
});

test("offline, Home shows the time of its last update and disables every action", async () => {
  jest.useFakeTimers({ now: new Date("2027-01-08T08:14:00Z") });
  await renderApp();
  await screen.findByText("₦24,350.00");

  await setOnline(false);

  expect(screen.getByText("Offline — last updated 09:14")).toBeVisible();
  expect(getDisabledActions()).toEqual(ACTION_NAMES);
});

test("a frozen wallet shows a notice and disables every action", async () => {
  const api = createFakeApi();
  api.home.wallet = buildWallet({ status: "frozen" });

  await renderApp({ api });

  expect(await screen.findByText(/^Your wallet is frozen/)).toBeVisible();
  expect(getDisabledActions()).toEqual(ACTION_NAMES);
});

test("a live event updates the balance", async () => {
  await renderApp();
  await screen.findByText("₦24,350.00");

  await emitLiveEvent("wallet.updated", buildWallet({ balanceKobo: 3_000_000, version: 2 }));

  expect(await screen.findByText("₦30,000.00")).toBeVisible();
});

test("a live event adds a transaction to the recent list", async () => {
  await renderApp();
  await screen.findByText("₦24,350.00");

  await emitLiveEvent(
    "transaction.updated",
    buildTransaction({ type: "transfer_wallet", direction: "credit" }),
  );

  expect(await screen.findByText("Tunde Adeyemi")).toBeVisible();
});

test("an agent's Wallet tab shows their own balance", async () => {
  await renderApp({ role: "agent", url: "/wallet" });

  expect(await screen.findByText("₦24,350.00")).toBeVisible();
});
