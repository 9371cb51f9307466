import { act, fireEvent, screen } from "@testing-library/react-native";
import { type Href, router } from "expo-router";

import { createSuperAgentApi } from "@test/helpers/agent-fixtures";
import {
  confirmDeposit,
  createDepositApi,
  enterCard,
  SAVED_ACCOUNT_NAME,
} from "@test/helpers/deposit-steps";
import { createFakeApi, type FakeApi, neverRespond } from "@test/helpers/fake-api";
import { BILLER_COUNTERPARTY, buildTransaction } from "@test/helpers/fixtures";
import { layOutList, scrollList, scrollToListEnd } from "@test/helpers/lists";
import { buildBeneficiary } from "@test/helpers/payment-fixtures";
import {
  createPaymentApi,
  enterTransactionPin,
  getContinueButton,
} from "@test/helpers/payment-steps";
import {
  advanceTime,
  emitLiveEvent,
  pressButton,
  renderApp,
  setOnline,
} from "@test/helpers/render-app";

const LIST_TEST_ID = "transaction-list";
// Longer than any findBy query waits, so that only advanceTime completes a request.
const ROUND_TRIP_MS = 8000;

async function navigateTo(href: Href) {
  await act(() => router.navigate(href));
  await advanceTime(0);
}

function completeRoundTrip() {
  return advanceTime(ROUND_TRIP_MS + 100);
}

function receiveTransaction() {
  return emitLiveEvent("transaction.updated", buildTransaction());
}

function getRequestedCursors(api: FakeApi) {
  return api.getRequests("GET /transactions").map(({ query }) => query.cursor ?? "first");
}

async function renderTwoPageHistory(olderTransaction = buildTransaction()) {
  const api = createFakeApi();
  const firstPageItems = [buildTransaction()];
  api.on("GET /transactions", ({ query }) => ({
    items: query.cursor ? [olderTransaction] : firstPageItems,
    nextCursor: query.cursor ? null : "second",
  }));
  await renderApp({ api, url: "/transactions" });
  await layOutList(LIST_TEST_ID);
  return api;
}

async function loadSecondPage() {
  await scrollToListEnd(LIST_TEST_ID);
  await advanceTime(100);
}

describe.each([
  ["/transactions", "GET /transactions"],
  ["/statistics", "GET /stats"],
] as const)("after a new transaction, the hidden tab %s", (url, route) => {
  async function receiveTransactionOnHome() {
    const api = createFakeApi();
    api.on("GET /stats", () => ({ count: 0 }));
    await renderApp({ api, url });
    await navigateTo("/");
    await receiveTransaction();
    return api;
  }

  test("sends no request", async () => {
    const api = await receiveTransactionOnHome();

    expect(api.getRequests(route)).toHaveLength(1);
  });

  test("refreshes once on focus", async () => {
    const api = await receiveTransactionOnHome();

    await navigateTo(url);

    expect(api.getRequests(route)).toHaveLength(2);
  });
});

test("a new transaction joins a scrolled history with one request", async () => {
  const [newest, middle, oldest] = [100, 200, 300].map((amountKobo) =>
    buildTransaction({ amountKobo }),
  );
  const api = createFakeApi();
  let firstPage = { items: [newest, middle], nextCursor: "second" };
  api.on("GET /transactions", ({ query }) =>
    query.cursor ? { items: [oldest], nextCursor: null } : firstPage,
  );
  await renderApp({ api, url: "/transactions" });
  await layOutList(LIST_TEST_ID);
  await loadSecondPage();
  firstPage = { items: [buildTransaction({ amountKobo: 900 }), newest], nextCursor: "shifted" };

  await receiveTransaction();

  await scrollList(LIST_TEST_ID, 0);
  await advanceTime(100);
  expect(getRequestedCursors(api)).toEqual(["first", "second", "first"]);
  expect(screen.getAllByText(/^\+₦[1239]\.00$/)).toHaveLength(4);
});

test("a refresh also requests a later page that has a pending payment", async () => {
  const api = await renderTwoPageHistory(buildTransaction({ type: "airtime", status: "pending" }));
  await loadSecondPage();

  await receiveTransaction();

  expect(getRequestedCursors(api)).toEqual(["first", "second", "first", "second"]);
});

test("a refresh after a reconnection requests every loaded page", async () => {
  const api = await renderTwoPageHistory();
  await loadSecondPage();

  await emitLiveEvent("connect", undefined);
  await advanceTime(100);

  expect(getRequestedCursors(api)).toEqual(["first", "second", "first", "second"]);
});

test("a history requests no second page before it is scrolled", async () => {
  const api = await renderTwoPageHistory();

  await fireEvent(screen.getByTestId(LIST_TEST_ID), "endReached");
  await advanceTime(100);

  expect(getRequestedCursors(api)).toEqual(["first"]);
});

test("a hidden history requests no second page", async () => {
  const api = await renderTwoPageHistory();
  await scrollList(LIST_TEST_ID, 2000);
  await advanceTime(100);
  const list = screen.getByTestId(LIST_TEST_ID);
  await navigateTo("/");

  await fireEvent(list, "endReached");
  await advanceTime(100);

  expect(getRequestedCursors(api)).toEqual(["first"]);
});

test("a hidden and a visible history request each page once on reconnect", async () => {
  const api = await renderTwoPageHistory();
  await navigateTo("/history?scope=wallet");
  await layOutList(LIST_TEST_ID);
  await loadSecondPage();

  await setOnline(false);
  await setOnline(true);
  await advanceTime(100);

  expect(getRequestedCursors(api)).toEqual(["first", "second", "first", "second"]);
});

test("a card sale does not refetch the wallet", async () => {
  const { api } = await renderApp({ role: "agent", url: "/wallet" });

  await emitLiveEvent("transaction.updated", buildTransaction({ type: "card_sale" }));

  expect(api.getRequests("GET /home")).toHaveLength(1);
});

test("a new transaction does not refetch an open form's saved recipients", async () => {
  const { api } = await renderApp({ url: "/send" });

  await receiveTransaction();

  expect(api.getRequests("GET /beneficiaries")).toHaveLength(1);
});

test("Send requests the fees before it has a recipient", async () => {
  const { api } = await renderApp();

  await pressButton("Send");
  await advanceTime(0);

  expect(api.getRequests("GET /config")).toHaveLength(1);
});

test("Allocate lists the agents without waiting for the stock", async () => {
  const api = createSuperAgentApi();
  api.on("GET /stock", neverRespond);

  await renderApp({ api, url: "/allocate" });

  expect(await screen.findByRole("heading", { name: "Who gets the cards?" })).toBeOnTheScreen();
});

test("one card reaches a saved account in two round trips", async () => {
  const app = await renderApp({ api: createDepositApi(), url: "/deposit" });
  await screen.findByRole("button", { name: SAVED_ACCOUNT_NAME });
  app.api.latencyMs = ROUND_TRIP_MS;

  await pressButton(SAVED_ACCOUNT_NAME);
  await enterCard(2000);
  await completeRoundTrip();
  await confirmDeposit();
  await completeRoundTrip();

  expect(app.getPathname()).toBe("/transaction/deposit-1");
  expect(app.api.getRequests("POST /lookups/bank-account")).toEqual([]);
});

test("a saved biller is paid in two round trips, with no catalogue cached", async () => {
  const savedBill = buildBeneficiary({
    ...BILLER_COUNTERPARTY,
    category: "tv",
    billerCode: "dstv",
    planCode: "dstv-yanga",
  });
  const app = await renderApp({ api: createPaymentApi([savedBill]), url: "/bills" });
  await screen.findByRole("button", { name: /45012345678/ });
  app.api.latencyMs = ROUND_TRIP_MS;

  await pressButton(/45012345678/);
  await completeRoundTrip();
  await fireEvent.press(getContinueButton());
  await enterTransactionPin();
  await completeRoundTrip();

  expect(app.getPathname()).toBe("/transaction/payment-1");
  expect(app.api.getRequests("POST /lookups/bill-customer")).toHaveLength(1);
});
