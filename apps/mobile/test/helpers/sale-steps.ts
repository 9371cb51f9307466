import { screen } from "@testing-library/react-native";

import { createAgentApi } from "./agent-fixtures";
import type { RecordedRequest } from "./fake-api";
import { buildTransaction } from "./fixtures";
import { fillField, pressButton, renderApp } from "./render-app";

export const FIRST_SERIAL = "270100000008";
export const SECOND_SERIAL = "270100000016";

export function respondWithCard({ pathParameters }: RecordedRequest) {
  return { serial: pathParameters.serial, valueKobo: 50_000, requiresPin: false };
}

export function respondWithSale({ body }: RecordedRequest) {
  return buildTransaction({
    type: "card_sale",
    amountKobo: 50_000,
    reference: String(body.reference),
  });
}

export function renderSaleScreen(api = createAgentApi()) {
  api.on("GET /agent/cards/{serial}", respondWithCard);
  api.on("POST /agent/sales", respondWithSale);
  return renderApp({ api, url: "/record-sale" });
}

export function scanBarcode(barcode: string) {
  return fillField("Simulated barcode", barcode);
}

export async function sellCard(serial: string) {
  await scanBarcode(serial);
  await pressButton("Record sale");
  await screen.findByText("₦500 card sold");
}
