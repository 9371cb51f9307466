import { screen } from "@testing-library/react-native";

import { createPaymentApi, enterTransactionPin, selectOption } from "@test/helpers/payment-steps";
import {
  buildAgentHome,
  buildMovement,
  buildSalesTotal,
  createAgentApi,
} from "@test/helpers/agent-fixtures";
import { failWithServerError, neverRespond } from "@test/helpers/fake-api";
import { buildTransaction, buildWallet } from "@test/helpers/fixtures";
import {
  advanceTime,
  emitLiveEvent,
  pressButton,
  renderApp,
  setOnline,
} from "@test/helpers/render-app";

test("Home shows today's sales and the latest sales", async () => {
  const api = createAgentApi();
  const recentSales = [buildTransaction({ type: "card_sale" })];
  api.on("GET /agent/home", () => buildAgentHome({ recentSales }));

  await renderApp({ api });

  expect(await screen.findByText("Today’s sales 14 cards")).toBeVisible();
  expect(screen.getByTestId("sales-today")).toHaveTextContent("₦21,500.00");
  expect(screen.getByText("2701 0004 4191")).toBeVisible();
});

test.each([
  [null, /· Not used yet$/],
  ["2025-03-04T11:25:00Z", /· Used$/],
])("a sale with cardUsedAt %s says whether the card was used", async (cardUsedAt, expectedText) => {
  const api = createAgentApi();
  const recentSales = [buildTransaction({ type: "card_sale", cardUsedAt })];
  api.on("GET /agent/home", () => buildAgentHome({ recentSales }));

  await renderApp({ api });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test.each([
  [6_400_000, 13_600_000, /You owe Hauwa Yusuf.*₦64,000.00.*sell ₦136,000.00 more before you pay/],
  [6_400_000, 100_000, /You can sell ₦1,000.00 more within your group’s limit/],
  [-500_000, 20_500_000, /Paid ahead to Hauwa Yusuf.*₦5,000.00/],
])(
  "Home shows a debt of %d kobo with %d kobo available",
  async (balanceKobo, availableKobo, name) => {
    const api = createAgentApi();
    const debt = { balanceKobo, availableKobo, creditLimitKobo: 20_000_000 };
    api.on("GET /agent/home", () => buildAgentHome({ debt }));

    await renderApp({ api });

    expect(await screen.findByRole("button", { name })).toBeVisible();
  },
);

test("Home names a PIN reset as the cause of a lower available amount", async () => {
  const api = createAgentApi();
  api.home.user.cappedUntil = "2099-01-09T08:26:00Z";
  const debt = { balanceKobo: 0, availableKobo: 500_000, creditLimitKobo: 20_000_000 };
  api.on("GET /agent/home", () => buildAgentHome({ debt }));

  await renderApp({ api });

  expect(
    await screen.findByText("You can sell ₦5,000.00 more after your PIN reset."),
  ).toBeVisible();
});

test("only a low denomination has the low-stock mark", async () => {
  await renderApp({ api: createAgentApi() });

  expect(await screen.findByRole("button", { name: "₦500, 1,200 cards" })).toBeVisible();
  expect(screen.getByRole("button", { name: "₦5,000, 2, Low stock" })).toBeVisible();
});

test("an agent without cards is told whom to ask", async () => {
  const api = createAgentApi();
  api.on("GET /agent/home", () => buildAgentHome({ stockLevels: [] }));

  await renderApp({ api });

  expect(await screen.findByText(/Ask your super agent/)).toBeVisible();
});

test("a failed request shows an error and never ₦0.00", async () => {
  const api = createAgentApi();
  api.on("GET /agent/home", failWithServerError);
  await renderApp({ api });

  await advanceTime(2000);

  expect(await screen.findByText("We couldn’t load your sales")).toBeVisible();
  expect(screen.queryByTestId("sales-today")).toBeNull();
});

test("Home shows the cached data after a restart", async () => {
  const app = await renderApp({ api: createAgentApi() });
  await screen.findByTestId("sales-today");
  app.api.on("GET /agent/home", neverRespond);

  await app.restart();

  expect(await screen.findByTestId("sales-today")).toHaveTextContent("₦21,500.00");
});

test("sales of an earlier day are labelled with their date", async () => {
  const api = createAgentApi();
  const salesToday = buildSalesTotal({ saleDate: "2025-03-04" });
  api.on("GET /agent/home", () => buildAgentHome({ salesToday }));

  await renderApp({ api });

  expect(await screen.findByText("Sales on 4 Mar 14 cards")).toBeVisible();
});

test("Record sale is disabled offline", async () => {
  await renderApp({ api: createAgentApi() });
  await screen.findByTestId("sales-today");

  await setOnline(false);

  expect(screen.getByText(/^Offline — last updated/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Record sale" })).toBeDisabled();
});

test("Record sale is disabled for a frozen account", async () => {
  const api = createAgentApi();
  api.home.wallet = buildWallet({ status: "frozen" });

  await renderApp({ api });

  expect(await screen.findByText(/Your account is frozen/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Record sale" })).toBeDisabled();
});

test.each(["agent", "super_agent"] as const)(
  "Home of role %s reports a payment with an unknown outcome after a restart",
  async (role) => {
    const api = createPaymentApi();
    api.on("POST /airtime", neverRespond);
    const app = await renderApp({ api, role, url: "/airtime" });
    await selectOption("₦500");
    await pressButton("Continue");
    await enterTransactionPin();

    await app.restart();

    expect(await screen.findByText(/We’re checking if your last payment/)).toBeVisible();
  },
);

test("a stock movement event refreshes the stock", async () => {
  const { api } = await renderApp({ api: createAgentApi() });
  await screen.findByTestId("sales-today");
  const stockLevels = [{ denominationKobo: 50_000, cardCount: 0, isLow: true }];
  api.on("GET /agent/home", () => buildAgentHome({ stockLevels }));

  await emitLiveEvent("stock.moved", buildMovement({ kind: "recall" }));

  expect(await screen.findByRole("button", { name: "₦500, 0, Sold out" })).toBeVisible();
});

test("See serials lists the ranges in stock", async () => {
  await renderApp({ api: createAgentApi() });
  await screen.findByTestId("sales-today");

  await pressButton("See serials");

  expect(await screen.findByText("2701 0004 4188 – 2701 0004 4196")).toBeVisible();
});

test.each([
  ["customer", "/record-sale"],
  ["customer", "/stock"],
  ["customer", "/stock-movements"],
  ["customer", "/debt"],
  ["customer", "/shop"],
  ["agent", "/add-agent"],
  ["agent", "/credit-limit"],
  ["agent", "/record-payment"],
  ["agent", "/report-lost"],
  ["agent", "/allocate"],
  ["agent", "/recall"],
  ["agent", "/agents/agent-2"],
  ["super_agent", "/record-sale"],
] as const)("role %s is redirected from %s to Home", async (role, url) => {
  const app = await renderApp({ role, url });

  expect(app.getPathname()).toBe("/");
});
