import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";

import { createAgentApi, createSuperAgentApi } from "@test/helpers/agent-fixtures";
import { getSocket } from "@test/helpers/fake-socket";
import { buildTransaction } from "@test/helpers/fixtures";
import { advanceTime, emitLiveEvent, renderApp, setOnline } from "@test/helpers/render-app";

test("a change between the launch and the first connection reaches Home", async () => {
  const { api } = await renderApp();
  await advanceTime(100);
  api.home.recentTransactions = [buildTransaction({ type: "transfer_bank" })];

  await emitLiveEvent("connect", undefined);

  expect(await screen.findByText("Musa Bello")).toBeVisible();
});

test("the connection that follows the network's return refreshes Home", async () => {
  const { api } = await renderApp();
  await setOnline(false);
  await setOnline(true);
  await advanceTime(1000);

  await emitLiveEvent("connect", undefined);

  expect(api.getRequests("GET /home")).toHaveLength(3);
});

test.each([
  [false, 2],
  [true, 1],
])(
  "with socket.connected %s, returning to the app makes %d requests for Home in all",
  async (isConnected, expectedCount) => {
    const { api } = await renderApp();
    getSocket().connected = isConnected;
    await act(() => focusManager.setFocused(false));

    await act(() => focusManager.setFocused(true));
    await advanceTime(0);

    expect(api.getRequests("GET /home")).toHaveLength(expectedCount);
  },
);

test("a removed agent gets the customer's Home at once", async () => {
  const { api } = await renderApp({ api: createAgentApi() });
  api.home.user = { ...api.home.user, role: "customer" };

  await emitLiveEvent("user.updated", api.home.user);

  expect(await screen.findByText("Enter a scratch card PIN")).toBeVisible();
  expect(screen.queryByText("Record sale")).toBeNull();
});

test("a change in the group refreshes the super agent's totals and agents, but not the wallet", async () => {
  const { api } = await renderApp({ api: createSuperAgentApi() });
  await advanceTime(100);

  await emitLiveEvent("network.updated", {});

  expect(api.getRequests("GET /superagent/home")).toHaveLength(2);
  expect(api.getRequests("GET /superagent/agents")).toHaveLength(2);
  expect(api.getRequests("GET /home")).toHaveLength(1);
});

test("a change of a customer's invitations refreshes Home", async () => {
  const { api } = await renderApp();

  await emitLiveEvent("network.updated", {});

  expect(api.getRequests("GET /home")).toHaveLength(2);
});
