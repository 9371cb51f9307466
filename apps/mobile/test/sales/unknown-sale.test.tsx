import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { failWithNetworkError, neverRespond, refuse } from "@test/helpers/fake-api";
import { advanceTime, emitLiveEvent, pressButton } from "@test/helpers/render-app";
import {
  FIRST_SERIAL,
  renderSaleScreen,
  respondWithSale,
  scanBarcode,
  SECOND_SERIAL,
  sellCard,
} from "@test/helpers/sale-steps";

const BANNER = /if your last sale \(2701 0000 0008\) went through/;

async function loseSaleResponse() {
  const app = await renderSaleScreen();
  app.api.on("POST /agent/sales", failWithNetworkError);
  await scanBarcode(FIRST_SERIAL);
  await pressButton("Record sale");
  await screen.findByText(/We couldn’t confirm this sale/);
  app.api.on("POST /agent/sales", respondWithSale);
  return { ...app, sale: respondWithSale(app.api.getRequests("POST /agent/sales")[0]) };
}

test("Try again sends the same reference", async () => {
  const { api, sale } = await loseSaleResponse();

  await pressButton("Try again");

  await screen.findByText("₦500 card sold");
  expect(api.getRequests("POST /agent/sales")[1].body.reference).toBe(sale.reference);
});

test("a retry that meets an outage shows the reason", async () => {
  const { api } = await loseSaleResponse();
  api.on("POST /agent/sales", () => refuse("SERVICE_UNAVAILABLE", {}, 503));

  await pressButton("Try again");

  expect(await screen.findByText(/^Kaadi is busy right now/)).toBeVisible();
  expect(screen.getByText(/We couldn’t confirm this sale/)).toBeVisible();
});

test("a lookup confirms the sale without a second request", async () => {
  const { api, sale } = await loseSaleResponse();
  api.on("GET /transactions", () => ({ items: [sale], nextCursor: null }));

  await advanceTime(3000);

  expect(await screen.findByText("₦500 card sold")).toBeVisible();
  expect(api.getRequests("POST /agent/sales")).toHaveLength(1);
});

test("a live update confirms a sale whose response stalls", async () => {
  const { api } = await renderSaleScreen();
  api.on("POST /agent/sales", neverRespond);
  await scanBarcode(FIRST_SERIAL);
  await pressButton("Record sale");
  await advanceTime(100);

  await emitLiveEvent(
    "transaction.updated",
    respondWithSale(api.getRequests("POST /agent/sales")[0]),
  );

  expect(await screen.findByText("₦500 card sold")).toBeVisible();
});

test("Home has a banner after the screen is closed", async () => {
  await loseSaleResponse();

  await act(() => router.back());

  expect(await screen.findByText(BANNER)).toBeVisible();
});

test("Home reports the sale after a restart", async () => {
  const { api, sale, restart } = await loseSaleResponse();
  await act(() => router.back());
  const items = [{ ...sale, createdAt: "2025-03-04T11:25:00Z" }];
  api.on("GET /transactions", () => ({ items, nextCursor: null }));

  await restart();

  expect(await screen.findByText(/^You sold the ₦500 card .* at 12:25, 4 Mar/)).toBeVisible();
});

test("another card can be sold meanwhile", async () => {
  await loseSaleResponse();

  await sellCard(SECOND_SERIAL);

  expect(screen.getByText("Serial 2701 0000 0016")).toBeVisible();
  expect(screen.getByText(BANNER)).toBeVisible();
});

test("the same card cannot be sold under a new reference", async () => {
  const { restart } = await loseSaleResponse();
  await restart("/record-sale");

  await scanBarcode(FIRST_SERIAL);

  expect(await screen.findByText("Checking your sale of this card")).toBeVisible();
  expect(screen.getByRole("button", { name: "Record sale" })).toBeDisabled();
});

test("a sale that never arrived can be recorded again", async () => {
  await loseSaleResponse();
  await advanceTime(140_000);
  await screen.findByText("This sale wasn’t sent, so the card wasn’t sold.");

  await pressButton("Try again");
  await pressButton("Record sale");

  expect(await screen.findByText("₦500 card sold")).toBeVisible();
});
