import { screen, waitFor } from "@testing-library/react-native";

import type { ListedOutlet } from "@/lib/outlets/requests";
import { createFakeApi } from "@test/helpers/fake-api";
import { layOutList, pressListRow } from "@test/helpers/lists";
import { advanceTime, fillField, pressButton, renderApp } from "@test/helpers/render-app";

const OUTLET: ListedOutlet = {
  id: "outlet-1",
  name: "Eze Phones",
  town: "Nsukka",
  address: "Opposite the post office",
  phone: "+2348030000002",
  denominationsKobo: [50_000, 500_000],
};

async function openOutletList(items = [OUTLET]) {
  const api = createFakeApi();
  api.on("GET /outlets", () => ({ items, nextCursor: null }));
  api.on("GET /support/messages", () => ({ items: [], nextCursor: null }));
  const app = await renderApp({ api, url: "/support" });
  await pressButton("Can’t find scratch cards");
  await pressButton("Enugu");
  await layOutList("outlet-list");
  return app;
}

test("a shop is listed with its address and card values", async () => {
  await openOutletList();

  expect(await screen.findByText("Opposite the post office, Nsukka")).toBeOnTheScreen();
  expect(screen.getByLabelText("Cards in stock: ₦500, ₦5,000")).toBeOnTheScreen();
});

test("a search sends the state and the trimmed town", async () => {
  const { api } = await openOutletList();

  await fillField("Search by town", " Nsukka ");
  await advanceTime(1000);

  await waitFor(() =>
    expect(api.getRequests("GET /outlets").at(-1)?.query).toEqual({
      state: "Enugu",
      search: "Nsukka",
    }),
  );
});

test("the call button dials the shop", async () => {
  const { device } = await openOutletList();

  await pressListRow("outlet-list", "Call Eze Phones");

  await waitFor(() => expect(device.openUrl).toHaveBeenCalledWith("tel:+2348030000002"));
});

test("a device that cannot call shows the number", async () => {
  const { device } = await openOutletList();
  device.openUrl.mockRejectedValue(new Error("no app handles tel:"));

  await pressListRow("outlet-list", "Call Eze Phones");

  expect(await screen.findByText("0803 000 0002")).toBeOnTheScreen();
});

test("a state without shops says so", async () => {
  await openOutletList([]);

  expect(await screen.findByText(/^No listed agent in Enugu/)).toBeVisible();
});

test("the state is remembered after a restart", async () => {
  const { restart } = await openOutletList();

  await restart("/find-cards");

  expect(await screen.findByRole("button", { name: "State, Enugu" })).toBeVisible();
});

test("the support message opens with the area filled in", async () => {
  await openOutletList([]);
  await fillField("Search by town", "Nsukka");

  await pressButton("None near you? Tell support");

  expect(await screen.findByLabelText("Town or area")).toHaveDisplayValue("Nsukka");
  expect(screen.getByRole("button", { name: "State, Enugu" })).toBeOnTheScreen();
});
