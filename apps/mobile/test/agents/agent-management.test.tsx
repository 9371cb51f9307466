import { fireEvent, screen } from "@testing-library/react-native";

import type { AgentDetail } from "@/lib/agents/types";
import { buildAgent, createSuperAgentApi } from "@test/helpers/agent-fixtures";
import { failWithNetworkError, refuse } from "@test/helpers/fake-api";
import { getTimestampAfter } from "@test/helpers/fixtures";
import { enterPin, fillField, pressButton, renderApp, setOnline } from "@test/helpers/render-app";

const UPDATE_ROUTE = "PATCH /superagent/agents/{id}";
const PIN_FIELDS = { reference: expect.any(String), transactionPin: "2580" };
const NO_STOCK = { stock: { cardCount: 0, isLow: true }, stockItems: [] };

function renderAgent(overrides: Partial<AgentDetail> = {}) {
  const api = createSuperAgentApi();
  api.on("GET /superagent/agents/{id}", () => buildAgent(overrides));
  api.on(UPDATE_ROUTE, () => buildAgent());
  return renderApp({ api, url: "/agents/agent-1" });
}

test.each([
  ["Pause selling", true, "Selling paused"],
  ["Resume selling", false, "Selling resumed"],
])("%s sends isSuspended=%s with the PIN", async (label, isSuspended, expectedTitle) => {
  const { api } = await renderAgent({ isSuspended: !isSuspended });
  await pressButton(label);

  await enterPin("2580");

  await screen.findByText(expectedTitle);
  expect(api.getRequests(UPDATE_ROUTE)[0].body).toEqual({ ...PIN_FIELDS, isSuspended });
});

test("a confirmation shows the agent's phone number", async () => {
  await renderAgent();

  await pressButton("Pause selling");

  expect(await screen.findByText("Bisi Afolabi · 0803 000 0005")).toBeOnTheScreen();
});

test("a lost response is retried with the same reference", async () => {
  const { api } = await renderAgent();
  api.on(UPDATE_ROUTE, failWithNetworkError);
  await pressButton("Pause selling");
  await enterPin("2580");
  await screen.findByText(/We couldn’t confirm this/);
  api.on(UPDATE_ROUTE, () => buildAgent());

  await enterPin("2580");

  await screen.findByText("Selling paused");
  const [firstRequest, retry] = api.getRequests(UPDATE_ROUTE);
  expect(retry.body).toEqual(firstRequest.body);
});

test("a PIN lock replaces the keypad with a countdown", async () => {
  const { api } = await renderAgent();
  const lockedUntil = getTimestampAfter(1_790_000);
  api.on(UPDATE_ROUTE, () => refuse("PIN_LOCKED", { lockedUntil }));
  await pressButton("Pause selling");

  await enterPin("9071");

  expect(await screen.findByRole("timer")).toHaveTextContent(/^29:/);
});

test.each([
  ["₦50,000", 5_000_000],
  ["0", 0],
])("a credit limit typed as %s is sent as %d kobo", async (text, creditLimitKobo) => {
  const { api } = await renderAgent();
  await pressButton(/^Credit limit/);
  await fillField("The most this agent can owe you", text);
  await pressButton("Continue");

  await enterPin("2580");

  await screen.findByText("Credit limit set");
  expect(api.getRequests(UPDATE_ROUTE)[0].body).toEqual({ ...PIN_FIELDS, creditLimitKobo });
});

test.each([
  [{ debtKobo: 0 }, /^Recall their 1,202 cards/],
  [NO_STOCK, /^Collect the ₦64,000.00 they owe/],
  [{ ...NO_STOCK, debtKobo: -100_000 }, /^They paid ₦1,000.00 in advance/],
])("removing an agent with %j names the step that remains", async (overrides, expectedStep) => {
  await renderAgent(overrides);

  await pressButton("Remove agent");

  expect(screen.getByText(expectedStep)).toBeOnTheScreen();
});

test.each([
  ["Recall cards", {}, "/recall"],
  ["Record payment", NO_STOCK, "/record-payment"],
])("a blocked removal offers %s as its first step", async (label, overrides, expectedPathname) => {
  const { getPathname } = await renderAgent(overrides);
  await pressButton("Remove agent");
  const [, sheetButton] = screen.getAllByRole("button", { name: label });

  await fireEvent.press(sheetButton);

  expect(getPathname()).toBe(expectedPathname);
});

test("a removal is confirmed and ends on Home", async () => {
  const { api, getPathname } = await renderAgent({ ...NO_STOCK, debtKobo: 0 });
  await pressButton("Remove agent");
  api.on("POST /superagent/agents/{id}/removal", () => undefined);
  api.on("GET /superagent/agents/{id}", () => refuse("NOT_FOUND", {}, 404));
  await enterPin("2580");
  await screen.findByText("Agent removed");

  await pressButton("Done");

  expect(getPathname()).toBe("/");
});

test.each(["Record payment", "Report lost cards", "Pause selling", "Remove agent"])(
  "%s is disabled offline",
  async (name) => {
    await renderAgent();
    await screen.findByTestId("agent-debt");

    await setOnline(false);

    expect(screen.getByRole("button", { name })).toBeDisabled();
  },
);
