import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import type { Statistics } from "@/lib/statistics/queries";
import { createFakeApi, failWithServerError } from "@test/helpers/fake-api";
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  setOnline,
} from "@test/helpers/render-app";

const WALLET_STATISTICS: Statistics = {
  totalKobo: 2_000_000,
  count: 3,
  moneyInKobo: 1_500_000,
  moneyOutKobo: 500_000,
  feeKobo: 0,
  byType: [
    { type: "card_fund", amountKobo: 1_500_000, count: 2 },
    { type: "bill", amountKobo: 500_000, count: 1 },
  ],
  byDay: [
    { date: "2027-01-04", amountKobo: 270_000, count: 1 },
    { date: "2027-01-05", amountKobo: 1_730_000, count: 2 },
  ],
  byDenomination: [],
  byAgent: [],
  inflow: {
    amountKobo: 1_500_000,
    count: 2,
    byType: [{ type: "card_fund", amountKobo: 1_500_000, count: 2 }],
    byDay: [
      { date: "2027-01-04", amountKobo: 270_000, count: 1 },
      { date: "2027-01-05", amountKobo: 1_230_000, count: 1 },
    ],
  },
  outflow: {
    amountKobo: 500_000,
    count: 1,
    byType: [{ type: "bill", amountKobo: 500_000, count: 1 }],
    byDay: [{ date: "2027-01-05", amountKobo: 500_000, count: 1 }],
  },
};

const EMPTY_FLOW = { amountKobo: 0, count: 0, byType: [], byDay: [] };

const GROUP_STATISTICS: Statistics = {
  ...WALLET_STATISTICS,
  count: 25,
  byDenomination: [{ denominationKobo: 80_000, amountKobo: 2_000_000, count: 25 }],
  byAgent: Array.from({ length: 25 }, (_, index) => ({
    agentId: `agent-${index + 1}`,
    fullName: `Agent ${index + 1}`,
    amountKobo: 80_000,
    count: 1,
  })),
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-08T09:00:00Z") });
});

async function renderStatistics(statistics = WALLET_STATISTICS, url = "/statistics") {
  const api = createFakeApi();
  api.on("GET /stats", () => statistics);
  const app = await renderApp({ api, url });
  await advanceTime(100);
  return app;
}

async function selectPeriod(name: string) {
  await fireEvent.press(screen.getByRole("tab", { name }));
  await advanceTime(100);
}

async function selectMoneyIn() {
  await fireEvent.press(screen.getByRole("radio", { name: /^Money in/ }));
}

async function touchBar(name: RegExp) {
  const columnWidth = 10;
  const bars = screen.getAllByRole("img", { name: /, ₦/ });
  const layout = { width: bars.length * columnWidth };
  await fireEvent(screen.getByTestId("bar-plot"), "layout", { nativeEvent: { layout } });
  const x = bars.indexOf(screen.getByRole("img", { name })) * columnWidth;
  await act(() => fireGestureHandler(getByGestureTestId("bar-selection"), [{ x }]));
}

test.each([
  ["This week", "2027-01-04", "2027-01-10"],
  ["This month", "2027-01-01", "2027-01-31"],
])("%s requests %s to %s", async (period, startDate, endDate) => {
  const { api } = await renderStatistics();

  await selectPeriod(period);

  expect(api.getRequests("GET /stats").at(-1)?.query).toEqual({
    scope: "wallet",
    startDate,
    endDate,
  });
});

test("a custom range requests its dates", async () => {
  const { api } = await renderStatistics();

  await selectPeriod("Custom");
  await pressButton("Last 12 months");
  await pressButton("Apply");

  await screen.findByText("Money out by month");
  expect(api.getRequests("GET /stats").at(-1)?.query).toMatchObject({
    startDate: "2026-02-01",
    endDate: "2027-01-08",
  });
});

test.each(["Money in, ₦15,000.00", "Money out, ₦5,000.00", "Tue, 5 Jan, ₦5,000.00"])(
  "a screen reader gets the figure: %s",
  async (label) => {
    await renderStatistics();

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  },
);

test("a screen reader gets a type's count, amount and percentage", async () => {
  await renderStatistics();

  await selectMoneyIn();

  expect(screen.getByRole("button", { name: /^Scratch cards/ })).toHaveAccessibleName(
    /2 transactions.*₦15,000\.00.*100%/,
  );
});

test("the Money in tile replaces the charts of money out", async () => {
  await renderStatistics();

  await selectMoneyIn();

  expect(screen.getByText("Tue, 5 Jan ₦12,300.00")).toBeOnTheScreen();
  expect(screen.queryByText("Bills")).toBeNull();
});

test("the selected tile is kept when the period changes", async () => {
  await renderStatistics();
  await selectMoneyIn();

  await selectPeriod("This month");

  expect(screen.getByText("Money in by day")).toBeOnTheScreen();
});

test("a period without money out opens on money in", async () => {
  await renderStatistics({ ...WALLET_STATISTICS, outflow: EMPTY_FLOW });

  expect(screen.getByRole("radio", { name: "Money in, ₦15,000.00" })).toBeChecked();
});

test("a direction without transactions says so", async () => {
  await renderStatistics({ ...WALLET_STATISTICS, inflow: EMPTY_FLOW });

  await selectMoneyIn();

  expect(screen.getByText("No money came in during this period.")).toBeOnTheScreen();
});

test("touching a bar shows its value", async () => {
  await renderStatistics();
  await selectMoneyIn();

  await touchBar(/^Mon, 4 Jan/);

  expect(screen.getByText("Mon, 4 Jan ₦2,700.00")).toBeOnTheScreen();
});

test("changing the period selects its highest bar", async () => {
  await renderStatistics();
  await selectPeriod("This month");
  await touchBar(/^Sun, 31 Jan/);

  await selectPeriod("This week");

  expect(screen.getByText("Tue, 5 Jan ₦5,000.00")).toBeOnTheScreen();
});

test("a type opens its successful transactions for the same dates", async () => {
  const app = await renderStatistics();

  await pressButton(/^Bills/);

  expect(app.getPathname()).toBe("/history");
  for (const filter of ["Bills", "Successful", "4–8 Jan"]) {
    expect(screen.getByRole("button", { name: `Remove filter: ${filter}` })).toBeOnTheScreen();
  }
});

test.each([
  ["transfer_wallet", /^Wallet transfers/, "credit"],
  ["card_deposit", /^Deposited cards/, undefined],
] as const)(
  "money in of type %s opens its own transactions",
  async (type, name, expectedDirection) => {
    const byType = [{ type, amountKobo: 1_500_000, count: 2 }];
    const inflow = { ...WALLET_STATISTICS.inflow, byType };
    const { api } = await renderStatistics({ ...WALLET_STATISTICS, inflow });
    await selectMoneyIn();

    await pressButton(name);
    await advanceTime(100);

    const query = api.getRequests("GET /transactions").at(-1)?.query;
    expect([query?.type, query?.direction]).toEqual([type, expectedDirection]);
  },
);

test("a range longer than a year cannot be applied", async () => {
  await renderStatistics();

  await selectPeriod("Custom");
  await fillField("From", "2026-01-07");

  expect(screen.getByText("Choose dates up to one year apart.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Apply" })).toBeDisabled();
});

test("a period without transactions shows an empty state instead of charts", async () => {
  await renderStatistics({ ...WALLET_STATISTICS, count: 0, byType: [], byDay: [] });

  expect(screen.getByText("No money moved in this period.")).toBeOnTheScreen();
  expect(screen.queryByText(/ by day$/)).toBeNull();
});

test("a failed request shows an error", async () => {
  const { api } = await renderStatistics();
  api.on("GET /stats", failWithServerError);

  await selectPeriod("This month");
  await advanceTime(2000);

  expect(screen.getByText("We couldn’t load the statistics")).toBeOnTheScreen();
});

test("cached statistics show after an offline restart", async () => {
  const { restart } = await renderStatistics();
  await setOnline(false);

  await restart("/statistics");

  expect(await screen.findByLabelText("Money in, ₦15,000.00")).toBeOnTheScreen();
  expect(screen.getByText(/^Offline — last updated/)).toBeOnTheScreen();
});

test("sales are split by card value", async () => {
  await renderStatistics(GROUP_STATISTICS, "/insights?scope=sales");

  expect(screen.getByRole("group", { name: /^₦800 cards/ })).toHaveTextContent(
    /25 sold.*₦20,000\.00.*100%/,
  );
});

test("a large group shows its agents twenty at a time", async () => {
  await renderStatistics(GROUP_STATISTICS, "/insights?scope=sales");
  expect(screen.getAllByText(/^Agent \d/)).toHaveLength(20);

  await pressButton("Show more agents");

  expect(screen.getAllByText(/^Agent \d/)).toHaveLength(25);
});

test("an agent's total opens that agent's sales", async () => {
  const app = await renderStatistics(GROUP_STATISTICS, "/insights?scope=sales");

  await pressButton(/Agent 9/);

  expect(app.getSearchParams()).toMatchObject({ agentId: "agent-9", startDate: "2027-01-04" });
});
