import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildMovement, FIRST_TEN_CARDS } from "@test/helpers/agent-fixtures";
import { failWithNetworkError, neverRespond } from "@test/helpers/fake-api";
import { renderAllocation, reviewCards } from "@test/helpers/movement-steps";
import { advanceTime, pressButton } from "@test/helpers/render-app";

const ROUTE = "POST /superagent/allocations";

async function loseAllocationResponse() {
  const app = await renderAllocation("/stock-movements?agentId=agent-1");
  await pressButton("Allocate cards");
  app.api.on(ROUTE, failWithNetworkError);
  app.api.on("GET /stock/movements", failWithNetworkError);
  await reviewCards();
  await pressButton("Allocate 10 cards");
  await screen.findByText("Checking your stock movement");
  const reference = String(app.api.getRequests(ROUTE)[0].body.reference);
  return { ...app, reference };
}

test("Try again sends the same reference and ranges", async () => {
  const { api, reference } = await loseAllocationResponse();
  api.on(ROUTE, () => buildMovement());

  await pressButton("Try again");
  await pressButton("Allocate 10 cards");

  await screen.findByText("Allocated to Bisi Afolabi");
  expect(api.getRequests(ROUTE)[1].body).toMatchObject({
    reference,
    expectedSerialRanges: [FIRST_TEN_CARDS],
  });
});

test("the history does not claim that nothing was allocated", async () => {
  await loseAllocationResponse();

  await act(() => router.back());

  expect(await screen.findByText(/^Can’t check yet/)).toBeVisible();
  expect(screen.queryByText(/No cards have been allocated/)).toBeNull();
});

test("a second allocation cannot be confirmed after a restart", async () => {
  const { restart } = await loseAllocationResponse();
  await restart("/allocate?agentId=agent-1");

  await reviewCards();

  expect(await screen.findByText("Checking your last stock movement")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Allocate 10 cards" })).toBeNull();
});

test("the allocation is reported once a lookup succeeds", async () => {
  const { api, reference } = await loseAllocationResponse();
  await act(() => router.back());
  const items = [buildMovement({ reference })];
  api.on("GET /stock/movements", () => ({ items, nextCursor: null }));

  await advanceTime(3000);

  expect(await screen.findByText("Allocated to Bisi Afolabi earlier: 10 × ₦500.")).toBeVisible();
});

test("the sheet says to hand over the cards only once the allocation is confirmed", async () => {
  const { api, reference } = await loseAllocationResponse();
  expect(screen.queryByText("Hand over these cards")).toBeNull();
  const items = [buildMovement({ reference })];
  api.on("GET /stock/movements", () => ({ items, nextCursor: null }));

  await advanceTime(3000);

  expect(await screen.findByText("Hand over these cards")).toBeOnTheScreen();
});

test.each([
  ["stalls", neverRespond, "Checking for updates…"],
  ["fails", failWithNetworkError, /^Couldn’t refresh/],
])(
  "a history whose refresh %s after an allocation does not claim to be empty",
  async (_, respond, expectedText) => {
    const { api } = await renderAllocation("/stock-movements?agentId=agent-1");
    await pressButton("Allocate cards");
    api.on("GET /stock/movements", respond);
    await reviewCards();
    await pressButton("Allocate 10 cards");

    await pressButton("Done");
    await advanceTime(4000);

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(screen.queryByText(/No cards have been allocated/)).toBeNull();
  },
);
