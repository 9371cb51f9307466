import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildMovement,
  createAgentApi,
  createSuperAgentApi,
  FIRST_TEN_CARDS,
} from "@test/helpers/agent-fixtures";
import { refuse } from "@test/helpers/fake-api";
import { layOutList, pressListRow } from "@test/helpers/lists";
import { renderAllocation, reviewCards } from "@test/helpers/movement-steps";
import {
  advanceTime,
  emitLiveEvent,
  enterPin,
  fillField,
  pressButton,
  renderApp,
  setOnline,
} from "@test/helpers/render-app";

const NEXT_TEN_CARDS = { firstSerial: "270100000016", lastSerial: "270100000107", cardCount: 10 };

describe("allocation", () => {
  test("the displayed ranges are the ones requested", async () => {
    const { api } = await renderAllocation();
    await reviewCards();
    await screen.findByText("2701 0000 0008 – 2701 0000 0099");

    await pressButton("Allocate 10 cards");

    await screen.findByText("Allocated to Bisi Afolabi");
    expect(api.getRequests("POST /superagent/allocations")[0].body).toEqual({
      reference: expect.any(String),
      expiresAt: expect.any(String),
      agentId: "agent-1",
      denominationKobo: 50_000,
      quantity: 10,
      expectedSerialRanges: [FIRST_TEN_CARDS],
    });
  });

  test("the next agent gets the same value and quantity under a new reference", async () => {
    const { api } = await renderAllocation();
    await reviewCards();
    await pressButton("Allocate 10 cards");
    await pressButton("Next agent");

    await pressListRow("agent-list", /Sani Danjuma/);
    await pressButton("Review serials");
    await pressButton("Allocate 10 cards");

    await screen.findByText("Allocated to Sani Danjuma");
    const [first, second] = api.getRequests("POST /superagent/allocations").map(({ body }) => body);
    expect(second).toMatchObject({ agentId: "agent-2", denominationKobo: 50_000, quantity: 10 });
    expect(second.reference).not.toBe(first.reference);
  });

  test.each([
    ["the same movement", {}, 0],
    ["another movement", { reference: "another-reference" }, 1],
  ])(
    "stock is refetched once per movement after a live event for %s",
    async (_, changes, expectedCount) => {
      const { api } = await renderAllocation();
      await reviewCards();
      await pressButton("Allocate 10 cards");
      await screen.findByText("Allocated to Bisi Afolabi");
      await advanceTime(500);
      expect(api.getRequests("GET /stock")).toHaveLength(2);

      await emitLiveEvent("stock.moved", buildMovement(changes));
      await advanceTime(500);

      expect(api.getRequests("GET /stock")).toHaveLength(2 + expectedCount);
    },
  );

  test("the picker shows each agent's phone number", async () => {
    await renderAllocation("/allocate");

    await layOutList("agent-list");

    expect(
      await screen.findByRole("button", { name: /Bisi Afolabi.*0803 000 0005/ }),
    ).toBeOnTheScreen();
  });

  test("a supplied agent is marked and listed last", async () => {
    await renderAllocation();
    await reviewCards();
    await pressButton("Allocate 10 cards");

    await pressButton("Next agent");

    await layOutList("agent-list");
    const rows = await screen.findAllByRole("button", { name: /in stock/ });
    expect(rows[1]).toHaveTextContent(/Bisi Afolabi.*Supplied/);
  });

  test("Allocate more keeps the agent for another card value", async () => {
    const { api } = await renderAllocation();
    await reviewCards();
    await pressButton("Allocate 10 cards");

    await pressButton("Allocate more");
    await fireEvent.press(screen.getByRole("radio", { name: /^₦5,000/ }));
    await pressButton("All 2");
    await pressButton("Review serials");
    await pressButton("Allocate 2 cards");

    await screen.findByText("Allocated to Bisi Afolabi");
    expect(api.getRequests("POST /superagent/allocations")[1].body).toMatchObject({
      agentId: "agent-1",
      denominationKobo: 500_000,
    });
  });

  test("the form shows the agent's stock of the chosen card value", async () => {
    await renderAllocation();

    await fireEvent.press(await screen.findByRole("radio", { name: /^₦5,000/ }));

    expect(screen.getByText("0803 000 0005 2 × ₦5,000 in stock")).toBeVisible();
  });

  test("a scanned first card selects its value", async () => {
    const { api } = await renderAllocation();
    await pressButton("Scan the barcode");
    await fillField("Simulated barcode", "270100044196");
    await fillField("Number of cards", "1");

    await pressButton("Review serials");

    await screen.findByRole("button", { name: "Allocate 1 card", disabled: false });
    expect(api.getRequests("POST /superagent/allocations/preview")[0].body).toMatchObject({
      denominationKobo: 500_000,
      firstSerial: "270100044196",
    });
  });

  test("a first serial outside the stock gets its own message", async () => {
    const { api } = await renderAllocation();
    api.on("POST /superagent/allocations/preview", () => refuse("CARD_NOT_IN_STOCK"));
    await fillField("Start from serial (optional)", "2701 0000 0016");

    await reviewCards();

    expect(await screen.findByText("This card isn’t in your unallocated stock.")).toBeVisible();
  });

  test("too few cards shows the available count under the field", async () => {
    await renderAllocation();

    await reviewCards("1,201");

    expect(screen.getByText("Not enough cards: 1,200 available.")).toBeVisible();
    expect(screen.queryByText("Serial numbers")).toBeNull();
  });

  test("the server's available count replaces the confirmation button", async () => {
    const { api } = await renderAllocation();
    const refusePreview = () => refuse("INSUFFICIENT_STOCK", { availableCount: 4 });
    api.on("POST /superagent/allocations/preview", refusePreview);

    await reviewCards();

    expect(await screen.findByText("Not enough cards: 4 available.")).toBeVisible();
    expect(screen.queryByRole("button", { name: "Allocate 10 cards" })).toBeNull();
  });

  test("changed stock shows the new ranges, which need another confirmation", async () => {
    const { api } = await renderAllocation();
    await reviewCards();
    await screen.findByText("2701 0000 0008 – 2701 0000 0099");
    api.on("POST /superagent/allocations", () => refuse("STOCK_CHANGED"));
    api.on("POST /superagent/allocations/preview", () => ({ serialRanges: [NEXT_TEN_CARDS] }));

    await pressButton("Allocate 10 cards");

    expect(await screen.findByText("2701 0000 0016 – 2701 0000 0107")).toBeVisible();
    expect(screen.getByText(/The stock changed, so nothing was moved/)).toBeVisible();
    expect(api.getRequests("POST /superagent/allocations")).toHaveLength(1);
  });

  test("the result stays on screen after the last card is allocated", async () => {
    const { api } = await renderAllocation();
    await reviewCards();
    api.on("GET /stock", () => ({ items: [] }));

    await pressButton("Allocate 10 cards");

    await screen.findByText(/You have no cards to allocate/);
    expect(screen.getByText("Allocated to Bisi Afolabi")).toBeVisible();
  });

  test("Done leaves the form", async () => {
    const app = await renderAllocation();
    await reviewCards();
    await pressButton("Allocate 10 cards");

    await pressButton("Done");

    expect(app.getPathname()).toBe("/");
  });

  test("the confirmation is disabled offline", async () => {
    await renderAllocation();
    await reviewCards();
    await screen.findByText("2701 0000 0008 – 2701 0000 0099");

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Allocate 10 cards" })).toBeDisabled();
  });
});

test("a recall requests the ranges that it displayed", async () => {
  const api = createSuperAgentApi();
  api.on("POST /superagent/recalls/preview", () => ({ serialRanges: [FIRST_TEN_CARDS] }));
  api.on("POST /superagent/recalls", () => buildMovement({ kind: "recall" }));
  await renderApp({ api, url: "/recall?agentId=agent-1" });
  await reviewCards();

  await pressButton("Recall 10 cards");

  await screen.findByText("Recalled from Bisi Afolabi");
  expect(api.getRequests("POST /superagent/recalls")[0].body).toMatchObject({
    agentId: "agent-1",
    expectedSerialRanges: [FIRST_TEN_CARDS],
  });
});

test.each([
  ["/report-lost?agentId=agent-1", "agent-1"],
  ["/report-lost", undefined],
])("%s reports the displayed ranges with the PIN", async (url, agentId) => {
  const api = createSuperAgentApi();
  api.on("POST /superagent/losses/preview", () => ({ serialRanges: [FIRST_TEN_CARDS] }));
  api.on("POST /superagent/losses", () => buildMovement({ kind: "loss" }));
  await renderApp({ api, url });
  await reviewCards();
  await pressButton("Report 10 cards lost");

  await enterPin("2580");

  await screen.findByText("Lost cards cancelled");
  expect(api.getRequests("POST /superagent/losses")[0].body).toEqual({
    reference: expect.any(String),
    expiresAt: expect.any(String),
    transactionPin: "2580",
    agentId,
    denominationKobo: 50_000,
    quantity: 10,
    expectedSerialRanges: [FIRST_TEN_CARDS],
  });
});

describe("history", () => {
  test.each([
    [{ kind: "loss" }, /^Bisi Afolabi.*Lost$/],
    [{ kind: "void", agentId: null, agentName: null }, /^Unallocated stock.*Cancelled$/],
  ] as const)("a movement with %j is listed", async (overrides, name) => {
    const api = createSuperAgentApi();
    api.on("GET /stock/movements", () => ({ items: [buildMovement(overrides)], nextCursor: null }));
    await renderApp({ api, url: "/stock-movements" });

    await layOutList("movement-list");

    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  });

  test.each([
    ["Received from Hauwa Yusuf", createAgentApi],
    ["Allocated to Bisi Afolabi", createSuperAgentApi],
  ])("a row opens its serial ranges under '%s'", async (expectedTitle, createApi) => {
    const api = createApi();
    api.on("GET /stock/movements", () => ({ items: [buildMovement()], nextCursor: null }));
    await renderApp({ api, url: "/stock-movements" });

    await pressListRow("movement-list", /10 × ₦500/);

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(screen.getByText("2701 0000 0008 – 2701 0000 0099")).toBeVisible();
  });

  test.each([
    [/Ask your super agent/, createAgentApi],
    [/No cards have been allocated or recalled yet/, createSuperAgentApi],
  ])("an empty history shows %s", async (expectedMessage, createApi) => {
    const api = createApi();
    api.on("GET /stock/movements", () => ({ items: [], nextCursor: null }));

    await renderApp({ api, url: "/stock-movements" });

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  test("an agent who has received no cards can call the super agent", async () => {
    const api = createAgentApi();
    api.on("GET /stock/movements", () => ({ items: [], nextCursor: null }));

    await renderApp({ api, url: "/stock-movements" });

    expect(await screen.findByRole("button", { name: "Call Hauwa Yusuf" })).toBeVisible();
  });
});
