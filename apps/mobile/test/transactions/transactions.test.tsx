import { fireEvent, screen } from "@testing-library/react-native";

import type { Transaction, User } from "@/lib/api/types";
import {
  createFakeApi,
  failWithNetworkError,
  failWithServerError,
  type FakeApi,
  refuse,
} from "@test/helpers/fake-api";
import { buildTransaction } from "@test/helpers/fixtures";
import { layOutList, scrollToListEnd } from "@test/helpers/lists";
import {
  advanceTime,
  emitLiveEvent,
  fillField,
  pressButton,
  renderApp,
  setOnline,
} from "@test/helpers/render-app";

const TRANSFER = buildTransaction({ type: "transfer_wallet" });

function buildPage(items: Transaction[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

async function renderHistory(url = "/transactions", role: User["role"] = "customer") {
  const api = createFakeApi();
  api.on("GET /transactions", ({ query }) => buildPage(query.search ? [] : [TRANSFER]));
  const app = await renderApp({ api, url, role });
  await layOutList("transaction-list");
  return app;
}

async function getLastQuery(api: FakeApi) {
  await advanceTime(500);
  return api.getRequests("GET /transactions").at(-1)?.query;
}

async function selectFilter(name: string, option: string) {
  await pressButton(name);
  await fireEvent.press(screen.getByRole("radio", { name: option }));
}

async function typeSearch(...texts: string[]) {
  await pressButton("Search");
  for (const text of texts) await fillField("Name, number or receipt no.", text);
  await advanceTime(500);
}

test("shows transactions under their day", async () => {
  await renderHistory();

  expect(await screen.findByRole("heading", { name: "Today" })).toBeOnTheScreen();
  expect(screen.getByText("Tunde Adeyemi")).toBeOnTheScreen();
});

test("combines the type, status and date filters", async () => {
  const { api } = await renderHistory();

  await selectFilter("Type", "Airtime");
  await selectFilter("Status", "Reversed");
  await pressButton("Dates");
  await fillField("From", "2024-03-01");
  await fillField("To", "2024-03-08");
  await pressButton("Apply");

  expect(await getLastQuery(api)).toEqual({
    scope: "wallet",
    type: "airtime",
    status: "reversed",
    startDate: "2024-03-01",
    endDate: "2024-03-08",
  });
});

test("the Failed filter includes reversed transactions", async () => {
  const { api } = await renderHistory();

  await selectFilter("Status", "Failed");

  expect(await getLastQuery(api)).toEqual({ scope: "wallet", status: "failed,reversed" });
});

test("a filter from a link can be removed", async () => {
  const { api } = await renderHistory("/history?type=bill");

  await pressButton("Remove filter: Bills");

  expect(await getLastQuery(api)).toEqual({ scope: "wallet" });
});

test("an applied filter comes before the others", async () => {
  await renderHistory("/history?startDate=2024-03-01&endDate=2024-03-08");

  const [firstChip] = screen.getAllByRole("button", { name: /^(Type|Status|Dates)/ });

  expect(firstChip).toHaveAccessibleName("Dates, 1–8 Mar 2024");
});

test("removing a transfer filter also removes its direction", async () => {
  const { api } = await renderHistory("/history?type=transfer_wallet&direction=debit");

  await pressButton("Remove filter: Sent to wallets");

  expect(await getLastQuery(api)).toEqual({ scope: "wallet" });
});

test("pressing an active filter opens its options with the current one checked", async () => {
  await renderHistory("/history?type=bill");

  await pressButton("Type, Bills");

  expect(screen.getByRole("radio", { name: "Bills" })).toBeChecked();
});

test("editing the date filter starts from its dates", async () => {
  const { api } = await renderHistory("/history?startDate=2024-03-01&endDate=2024-03-08");

  await pressButton(/^Dates, /);
  await fillField("To", "2024-03-09");
  await pressButton("Apply");

  expect(await getLastQuery(api)).toMatchObject({ startDate: "2024-03-01", endDate: "2024-03-09" });
});

test("ignores invalid filters in a link", async () => {
  const { api } = await renderHistory("/history?type=loan&startDate=soon&endDate=2027-13-40");

  expect(await getLastQuery(api)).toEqual({ scope: "wallet" });
});

test("dates in the wrong order cannot be applied", async () => {
  await renderHistory();

  await pressButton("Dates");
  await fillField("To", "2020-01-01");

  expect(screen.getByText("The first date must be on or before the last date.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Apply" })).toBeDisabled();
});

test("searches once, after the user stops typing", async () => {
  const { api } = await renderHistory();

  await typeSearch("M", "Mu", "\u200EMusa ");

  await screen.findByText("Nothing matches your search or filters.");
  const searches = api.getRequests("GET /transactions").flatMap(({ query }) => query.search ?? []);
  expect(searches).toEqual(["Musa"]);
});

test("an empty result offers to clear the filters", async () => {
  await renderHistory();
  await typeSearch("Musa");

  await pressButton("Clear filters");
  await layOutList("transaction-list");

  expect(await screen.findByText("Tunde Adeyemi")).toBeOnTheScreen();
});

test("names the cause when a search is too long", async () => {
  const { api } = await renderHistory();
  api.on("GET /transactions", () => refuse("VALIDATION_FAILED"));

  await typeSearch("a".repeat(101));

  expect(await screen.findByText(/That search is too long/)).toBeOnTheScreen();
});

test("a new transaction appears without a refresh", async () => {
  const { api } = await renderHistory();
  const airtime = buildTransaction({ type: "airtime" });
  api.on("GET /transactions", () => buildPage([airtime, TRANSFER]));

  await emitLiveEvent("transaction.updated", airtime);

  expect(await screen.findByText("MTN airtime")).toBeOnTheScreen();
});

test("a page that fails to load keeps the list and can be tried again", async () => {
  const api = createFakeApi();
  api.on("GET /transactions", ({ query }) =>
    query.cursor ? failWithServerError() : buildPage([TRANSFER], "second-page"),
  );
  await renderApp({ api, url: "/transactions" });
  await layOutList("transaction-list");
  await scrollToListEnd("transaction-list");
  await advanceTime(2000);
  api.on("GET /transactions", () => buildPage([buildTransaction({ type: "airtime" })]));

  await pressButton("Try again");

  expect(await screen.findByText("MTN airtime")).toBeOnTheScreen();
  expect(screen.getByText("Tunde Adeyemi")).toBeOnTheScreen();
});

test("cached pages show after an offline restart", async () => {
  const { restart } = await renderHistory();
  await setOnline(false);

  await restart("/transactions");
  await layOutList("transaction-list");

  expect(await screen.findByText("Tunde Adeyemi")).toBeOnTheScreen();
  expect(screen.getByText(/^Offline — last updated/)).toBeOnTheScreen();
});

test("a receipt opens from a cached page after an offline restart", async () => {
  const { restart } = await renderHistory();
  await setOnline(false);

  await restart(`/transaction/${TRANSFER.id}`);

  expect(await screen.findByText("Sent to Tunde Adeyemi")).toBeOnTheScreen();
});

test("an offline search finds the saved transactions", async () => {
  await renderHistory();
  await setOnline(false);

  await typeSearch("adeyemi tunde");
  await layOutList("transaction-list");

  expect(await screen.findByText("Tunde Adeyemi")).toBeOnTheScreen();
  expect(screen.getByText("Offline — saved transactions only")).toBeOnTheScreen();
});

test("a search that cannot reach the server finds the saved transactions", async () => {
  const { api } = await renderHistory();
  api.on("GET /transactions", failWithNetworkError);

  await typeSearch("tunde");
  await advanceTime(2000);
  await layOutList("transaction-list");

  expect(await screen.findByText("Tunde Adeyemi")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

test("a filter that is not cached says so offline, instead of showing no matches", async () => {
  await renderHistory();
  await setOnline(false);

  await selectFilter("Type", "Airtime");

  expect(await screen.findByText(/isn’t saved on your phone yet/)).toBeOnTheScreen();
});

test("a failed first page is an error, not an empty history", async () => {
  const api = createFakeApi();
  api.on("GET /transactions", failWithServerError);
  await renderApp({ api, url: "/transactions" });

  await advanceTime(2000);

  expect(await screen.findByText("We couldn’t load your transactions")).toBeOnTheScreen();
});

test("an empty history offers to fund the wallet", async () => {
  const { getPathname } = await renderApp({ url: "/transactions" });

  await pressButton("Fund wallet");

  expect(getPathname()).toBe("/fund");
});

test("the Sales tab lists sales and has no type filter", async () => {
  const { api } = await renderHistory("/sales", "agent");

  expect(await getLastQuery(api)).toEqual({ scope: "sales" });
  expect(screen.queryByRole("button", { name: "Type" })).toBeNull();
});

test.each([
  ["/sales", /· Bisi Afolabi$/],
  ["/history?agentId=agent-1", /· Not used yet$/],
])("a super agent's sale row at %s matches %s", async (url, expectedText) => {
  const api = createFakeApi();
  const sale = buildTransaction({ type: "card_sale" });
  const counterparty = { ...sale.counterparty, agentName: "Bisi Afolabi" };
  api.on("GET /transactions", () => buildPage([{ ...sale, counterparty }]));

  await renderApp({ api, url, role: "super_agent" });
  await layOutList("transaction-list");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("an agent's sales open that agent's statistics", async () => {
  const app = await renderHistory("/history?agentId=agent-1", "super_agent");

  await pressButton("View statistics");

  expect(app.getPathname()).toBe("/insights");
  expect(app.getSearchParams()).toEqual({ scope: "sales", agentId: "agent-1" });
});
