import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { createAgentApi } from "@test/helpers/agent-fixtures";
import { failWithNetworkError } from "@test/helpers/fake-api";
import { fillField, pressButton, renderApp } from "@test/helpers/render-app";

async function openShop() {
  const api = createAgentApi();
  api.on("GET /agent/outlet", () => ({ outlet: null }));
  api.on("PUT /agent/outlet", ({ body }) => body);
  const app = await renderApp({ api });
  await screen.findByTestId("sales-today");
  await pressButton(/^My shop/);
  return app;
}

async function fillShop() {
  const app = await openShop();
  await fillField("Shop name", " Eze  Phones ");
  await pressButton(/^State/);
  await pressButton("Enugu");
  await fillField("Town", "Nsukka");
  await fillField("Address", "Opposite the post office");
  return app;
}

test("a new shop is saved unlisted", async () => {
  const { api } = await fillShop();

  await pressButton("Save");

  await screen.findByText("Shop saved");
  expect(api.getRequests("PUT /agent/outlet")[0].body).toEqual({
    reference: expect.any(String),
    name: "Eze Phones",
    state: "Enugu",
    town: "Nsukka",
    address: "Opposite the post office",
    isListed: false,
  });
});

test("the switch lists the shop", async () => {
  await fillShop();
  await fireEvent(screen.getByLabelText("Show to customers"), "valueChange", true);

  await pressButton("Save");

  expect(await screen.findByText(/^Customers in Enugu can find you/)).toBeOnTheScreen();
});

test("each empty field gets an error", async () => {
  await openShop();

  await pressButton("Save");

  expect(screen.getAllByRole("alert")).toHaveLength(4);
});

test("a long town names its limit", async () => {
  await fillShop();
  await fillField("Town", "a".repeat(41));

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Keep it to 40 characters.");
});

test("a failed save keeps the input", async () => {
  const { api } = await fillShop();
  api.on("PUT /agent/outlet", failWithNetworkError);

  await pressButton("Save");

  await screen.findByText(/We couldn’t reach Kaadi/);
  expect(screen.getByLabelText("Town")).toHaveDisplayValue("Nsukka");
});

test("Back asks before it discards changes", async () => {
  await fillShop();

  await act(() => router.back());

  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
});
