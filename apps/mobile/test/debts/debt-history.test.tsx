import { screen } from "@testing-library/react-native";

import type { DebtEvent } from "@/lib/debts/presentation";
import { createAgentApi, createSuperAgentApi } from "@test/helpers/agent-fixtures";
import { failWithServerError, type FakeApi } from "@test/helpers/fake-api";
import { getTimestampAfter } from "@test/helpers/fixtures";
import { layOutList, pressListRow } from "@test/helpers/lists";
import {
  advanceTime,
  emitLiveEvent,
  enterPin,
  pressButton,
  renderApp,
} from "@test/helpers/render-app";

function buildEvent(overrides: Partial<DebtEvent> = {}): DebtEvent {
  return {
    id: "event-1",
    kind: "sales",
    amountKobo: 2_150_000,
    balanceAfterKobo: 6_400_000,
    cardCount: 14,
    serial: null,
    agentId: "agent-1",
    agentName: "Bisi Afolabi",
    createdAt: "2025-03-04T17:10:00Z",
    reversedAt: null,
    reversibleUntil: null,
    ...overrides,
  };
}

function buildRemittance(reversibleForMs: number): DebtEvent {
  const reversibleUntil = getTimestampAfter(reversibleForMs);
  return buildEvent({
    kind: "remittance",
    amountKobo: -8_800_000,
    balanceAfterKobo: 0,
    reversibleUntil,
  });
}

async function renderHistory(api: FakeApi, items: DebtEvent[], url = "/debt") {
  api.on("GET /debt/history", () => ({ items, nextCursor: null }));
  const app = await renderApp({ api, url });
  await layOutList("debt-history");
  return app;
}

test.each([
  [buildEvent(), ["14 cards sold", "4 Mar 2025", "₦21,500.00", "Owed ₦64,000.00"]],
  [buildRemittance(0), ["You paid Hauwa", "4 Mar 2025, 18:10", "−₦88,000.00", "Owed ₦0.00"]],
  [
    buildEvent({
      kind: "void",
      serial: "270100044191",
      amountKobo: -100_000,
      balanceAfterKobo: -50_000,
    }),
    ["Card cancelled", "4 Mar 2025 2701 0004 4191", "−₦1,000.00", "Ahead ₦500.00"],
  ],
])("an agent's row %# shows its event and the running debt", async (event, expectedTexts) => {
  await renderHistory(createAgentApi(), [event]);

  for (const text of expectedTexts) expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("a live update adds the new event", async () => {
  const { api } = await renderHistory(createAgentApi(), []);
  await screen.findByText(/^No sales or payments yet/);
  api.on("GET /debt/history", () => ({ items: [buildEvent()], nextCursor: null }));

  await emitLiveEvent("network.updated", {});

  expect(await screen.findByText("14 cards sold")).toBeOnTheScreen();
});

test("a failed request keeps the debt and offers a retry", async () => {
  const api = createAgentApi();
  api.on("GET /debt/history", failWithServerError);
  await renderApp({ api, url: "/debt" });

  await advanceTime(2000);

  expect(await screen.findByRole("button", { name: "Try again" })).toBeVisible();
  expect(screen.getByTestId("debt-balance")).toHaveTextContent("₦64,000.00");
});

test.each([
  [/^Agents owe you/, "₦612,500.00", { scope: "agents" }],
  [/^You owe Kaadi/, "₦904,000.00", {}],
])("%s opens its own history", async (name, expectedBalance, expectedQuery) => {
  const api = createSuperAgentApi();
  api.on("GET /debt/history", () => ({ items: [], nextCursor: null }));
  await renderApp({ api });

  await pressButton(name);

  await screen.findByText(/^No sales or payments yet/);
  expect(screen.getByTestId("debt-balance")).toHaveTextContent(expectedBalance);
  expect(api.getRequests("GET /debt/history")[0].query).toEqual(expectedQuery);
});

describe("reversal", () => {
  const route = "POST /superagent/remittances/{id}/reversal";
  const url = "/debt?agentId=agent-1";

  test("a super agent reverses a recent payment with the PIN", async () => {
    const { api } = await renderHistory(createSuperAgentApi(), [buildRemittance(3_600_000)], url);
    api.on(route, () => ({}));
    await pressListRow("debt-history", /Tap to reverse/);

    await enterPin("2580");

    await screen.findByText("Payment reversed");
    expect(api.getRequests(route)).toMatchObject([
      { pathParameters: { id: "event-1" }, body: { transactionPin: "2580" } },
    ]);
  });

  test("is not offered after its deadline", async () => {
    await renderHistory(createSuperAgentApi(), [buildRemittance(-3_600_000)], url);

    await screen.findByText("Paid you");
    expect(screen.queryByText(/Tap to reverse/)).toBeNull();
  });

  test("is not offered to the agent", async () => {
    await renderHistory(createAgentApi(), [buildRemittance(3_600_000)]);

    await screen.findByText("You paid Hauwa");
    expect(screen.queryByText(/Tap to reverse/)).toBeNull();
  });
});
