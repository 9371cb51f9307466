import { screen, waitFor } from "@testing-library/react-native";

import { buildAgent, buildSuperAgentHome, createSuperAgentApi } from "@test/helpers/agent-fixtures";
import { failWithServerError, neverRespond, refuse } from "@test/helpers/fake-api";
import { layOutList, layOutRows, pressListRow } from "@test/helpers/lists";
import { selectOption } from "@test/helpers/payment-steps";
import {
  advanceTime,
  emitLiveEvent,
  fillField,
  pressButton,
  renderApp,
  setOnline,
} from "@test/helpers/render-app";

async function renderHome(api = createSuperAgentApi()) {
  const app = await renderApp({ api });
  await layOutList("agent-list");
  return app;
}

describe("Home", () => {
  test("shows the group's sales and the unallocated stock", async () => {
    await renderHome();

    expect(await screen.findByTestId("sales-today")).toHaveTextContent("₦348,000.00");
    expect(screen.getByRole("button", { name: "Allocate cards, 1,202 left" })).toBeEnabled();
    expect(screen.getByText("1,202 cards worth ₦610,000.00")).toBeVisible();
  });

  test("lists each agent with stock and sales", async () => {
    await renderHome();

    const name = /Sani Danjuma.*6 cards · Owes ₦64,000.*₦21,500.00.*Low stock/;
    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  });

  test("loads the next page at the end of the list", async () => {
    const api = createSuperAgentApi();
    api.on("GET /superagent/agents", ({ query }) =>
      query.cursor === "page-2"
        ? { items: [buildAgent({ id: "agent-3", name: "Yemi Alabi" })], nextCursor: null }
        : { items: [buildAgent()], nextCursor: "page-2" },
    );
    await renderHome(api);
    await screen.findByText("Bisi Afolabi");

    await layOutRows("agent-list");

    expect(await screen.findByText("Yemi Alabi")).toBeOnTheScreen();
  });

  test("lists an agent once who is in two pages", async () => {
    const api = createSuperAgentApi();
    api.on("GET /superagent/agents", ({ query }) =>
      query.cursor === "page-2"
        ? { items: [buildAgent(), buildAgent({ id: "agent-3", name: "Yemi" })], nextCursor: null }
        : { items: [buildAgent()], nextCursor: "page-2" },
    );
    await renderHome(api);
    await screen.findByText("Bisi Afolabi");

    await layOutRows("agent-list");

    await screen.findByText("Yemi");
    expect(screen.getAllByText("Bisi Afolabi")).toHaveLength(1);
  });

  test.each([
    [{ stock: { cardCount: 0, isLow: true } }, "No stock"],
    [{ isSuspended: true }, "Paused"],
  ])("marks an agent with %j as %s", async (overrides, expectedStatus) => {
    const api = createSuperAgentApi();
    api.on("GET /superagent/agents", () => ({ items: [buildAgent(overrides)], nextCursor: null }));

    await renderHome(api);

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  });

  test("shows both debts", async () => {
    await renderHome();

    expect(
      await screen.findByRole("button", { name: /Agents owe you.*₦612,500.00/ }),
    ).toBeVisible();
    expect(screen.getByRole("button", { name: /You owe Kaadi.*₦904,000.00/ })).toBeVisible();
  });

  test("warns at 80% of the group's limit", async () => {
    const api = createSuperAgentApi();
    const debt = { balanceKobo: 800_000, creditLimitKobo: 1_000_000, availableKobo: 200_000 };
    api.on("GET /superagent/home", () => buildSuperAgentHome({ debt }));

    await renderHome(api);

    expect(await screen.findByText(/can sell only ₦2,000.00 more/)).toBeVisible();
  });

  test("follows an agent's sale", async () => {
    const { api } = await renderHome();
    await screen.findByText("Bisi Afolabi");
    const items = [buildAgent({ debtKobo: 6_450_000 })];
    api.on("GET /superagent/home", () => buildSuperAgentHome({ agentsDebtKobo: 61_300_000 }));
    api.on("GET /superagent/agents", () => ({ items, nextCursor: null }));

    await emitLiveEvent("network.updated", {});

    expect(await screen.findByText("₦613,000.00")).toBeVisible();
    expect(await screen.findByText(/Owes ₦64,500/)).toBeOnTheScreen();
  });

  test("sorts by debt", async () => {
    const { api } = await renderHome();
    await pressButton("Sort by, Sales today");

    await selectOption("Owes most");

    const name = /Sani Danjuma.*₦21,500 today.*₦64,000.00/;
    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
    expect(api.getRequests("GET /superagent/agents").at(-1)?.query.sort).toBe("debt");
  });

  test("searches by the trimmed text", async () => {
    await renderHome();

    await fillField("Search 2 agents", " Sani ");
    await advanceTime(1000);

    await waitFor(() => expect(screen.queryByText("Bisi Afolabi")).toBeNull());
    expect(screen.getByText("Sani Danjuma")).toBeOnTheScreen();
  });

  test("offers to clear a search without results", async () => {
    await renderHome();
    await fillField("Search 2 agents", "Zainab");

    await pressButton("Show all agents");

    expect(await screen.findByText("Bisi Afolabi")).toBeOnTheScreen();
  });

  test("shows the cached data after a restart", async () => {
    const app = await renderHome();
    await screen.findByText("Bisi Afolabi");
    app.api.on("GET /superagent/home", neverRespond);
    app.api.on("GET /superagent/agents", neverRespond);

    await app.restart();
    await layOutList("agent-list");

    expect(await screen.findByText("Bisi Afolabi")).toBeOnTheScreen();
    expect(screen.getByTestId("sales-today")).toHaveTextContent("₦348,000.00");
  });

  test("disables Allocate cards offline", async () => {
    await renderHome();

    await setOnline(false);

    expect(screen.getByRole("button", { name: /^Allocate cards/ })).toBeDisabled();
  });

  test("shows an error if the agents cannot be loaded", async () => {
    const api = createSuperAgentApi();
    api.on("GET /superagent/agents", failWithServerError);
    await renderHome(api);

    await advanceTime(2000);

    expect(await screen.findByText("We couldn’t load your agents")).toBeVisible();
  });

  test("opens an agent from the row", async () => {
    const app = await renderHome();

    await pressListRow("agent-list", /Bisi Afolabi/);

    expect(app.getPathname()).toBe("/agents/agent-1");
    expect(await screen.findByTestId("agent-debt")).toHaveTextContent("₦64,000.00");
  });
});

describe("agent detail", () => {
  const url = "/agents/agent-1";

  test.each([
    ["Transactions", "/history"],
    ["Statistics", "/insights"],
  ])("%s opens the agent's sales at %s", async (label, expectedPathname) => {
    const app = await renderApp({ api: createSuperAgentApi(), url });

    await pressButton(label);

    expect(app.getPathname()).toBe(expectedPathname);
    expect(app.getSearchParams()).toMatchObject({
      scope: "sales",
      agentId: "agent-1",
      agentName: "Bisi Afolabi",
    });
  });

  test("the call button dials the agent", async () => {
    const { device } = await renderApp({ api: createSuperAgentApi(), url });

    await pressButton("Call Bisi Afolabi");

    await waitFor(() => expect(device.openUrl).toHaveBeenCalledWith("tel:+2348030000005"));
  });

  test("a frozen agent's cards can be recalled but none can be allocated", async () => {
    const api = createSuperAgentApi();
    api.on("GET /superagent/agents/{id}", () => buildAgent({ isFrozen: true }));

    await renderApp({ api, url });

    expect(await screen.findByRole("button", { name: "Recall cards" })).toBeEnabled();
    expect(screen.getByRole("button", { name: "Allocate cards" })).toBeDisabled();
  });

  test("a rate-limited read can be tried again", async () => {
    const api = createSuperAgentApi();
    api.on("GET /superagent/agents/{id}", () => refuse("RATE_LIMITED", {}, 429));

    await renderApp({ api, url });

    expect(await screen.findByRole("button", { name: "Try again" })).toBeVisible();
    expect(screen.queryByText("This agent isn’t in your group.")).toBeNull();
  });

  test("an agent of another group is not shown", async () => {
    const api = createSuperAgentApi();
    api.on("GET /superagent/agents/{id}", () => refuse("NOT_FOUND", {}, 404));

    await renderApp({ api, url });

    expect(await screen.findByText("This agent isn’t in your group.")).toBeVisible();
  });
});
