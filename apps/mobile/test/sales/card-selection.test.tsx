import { fireEvent, screen } from "@testing-library/react-native";

import { buildMovement } from "@test/helpers/agent-fixtures";
import { refuse } from "@test/helpers/fake-api";
import { advanceTime, emitLiveEvent, fillField, pressButton } from "@test/helpers/render-app";
import {
  FIRST_SERIAL,
  renderSaleScreen,
  respondWithCard,
  scanBarcode,
  SECOND_SERIAL,
  sellCard,
} from "@test/helpers/sale-steps";

const FIRST_CARD_STATUS = "Serial 2701 0000 0008 · in your stock";

async function selectFirstCard() {
  const app = await renderSaleScreen();
  await scanBarcode(FIRST_SERIAL);
  await screen.findByText(FIRST_CARD_STATUS);
  return app;
}

function getSaleButton() {
  return screen.getByRole("button", { name: "Record sale" });
}

test("a barcode outside the frame does not replace the selected card", async () => {
  await selectFirstCard();
  const barcode = { text: SECOND_SERIAL, center: { x: 0.5, y: 0.9 } };

  await fireEvent(screen.getByLabelText("Simulated barcode"), "scan", barcode);
  await advanceTime(100);

  expect(screen.getByText(FIRST_CARD_STATUS)).toBeVisible();
});

test("two cards in the frame select neither", async () => {
  await selectFirstCard();

  for (const serial of [SECOND_SERIAL, FIRST_SERIAL, SECOND_SERIAL]) await scanBarcode(serial);
  await advanceTime(100);

  expect(screen.getByText("Hold one card in the frame")).toBeVisible();
  expect(getSaleButton()).toBeDisabled();
});

test("a sold card that replaces another in the frame is refused", async () => {
  const { api } = await renderSaleScreen();
  await sellCard(FIRST_SERIAL);
  await scanBarcode(SECOND_SERIAL);
  api.on("GET /agent/cards/{serial}", () => refuse("CARD_ALREADY_SOLD"));

  await scanBarcode(FIRST_SERIAL);

  expect(await screen.findByText("This card has already been sold.")).toBeVisible();
  expect(getSaleButton()).toBeDisabled();
});

test("the card that stays in the frame is sold after another was read once", async () => {
  const { api } = await selectFirstCard();
  await scanBarcode(SECOND_SERIAL);

  await sellCard(FIRST_SERIAL);

  expect(api.getRequests("POST /agent/sales")[0].body.serial).toBe(FIRST_SERIAL);
});

test("an unknown barcode clears the selected card", async () => {
  await selectFirstCard();

  await scanBarcode("PARCEL-4471");

  expect(screen.getByText("That isn’t a Kaadi card barcode")).toBeVisible();
  expect(getSaleButton()).toBeDisabled();
});

test("changing to the keyboard clears the scanned card", async () => {
  await selectFirstCard();

  await pressButton("Type the serial");

  expect(getSaleButton()).toBeDisabled();
});

test("changing to the camera clears the typed card", async () => {
  await renderSaleScreen();
  await pressButton("Type the serial");
  await fillField("Serial number", FIRST_SERIAL);
  await screen.findByText(FIRST_CARD_STATUS);

  await pressButton("Scan the barcode");

  expect(getSaleButton()).toBeDisabled();
});

test("a refused card is checked again when it returns to the frame", async () => {
  const { api } = await renderSaleScreen();
  api.on("GET /agent/cards/{serial}", () => refuse("CARD_NOT_IN_STOCK"));
  await scanBarcode(FIRST_SERIAL);
  await screen.findByText("This card isn’t in your stock.");
  api.on("GET /agent/cards/{serial}", respondWithCard);
  await advanceTime(1000);

  await scanBarcode(FIRST_SERIAL);

  expect(await screen.findByText(FIRST_CARD_STATUS)).toBeVisible();
});

test("a refused card that stays in the frame is checked again after an allocation", async () => {
  const { api } = await renderSaleScreen();
  api.on("GET /agent/cards/{serial}", () => refuse("CARD_NOT_IN_STOCK"));
  await scanBarcode(FIRST_SERIAL);
  await screen.findByText("This card isn’t in your stock.");
  api.on("GET /agent/cards/{serial}", respondWithCard);

  await emitLiveEvent("stock.moved", buildMovement());

  expect(await screen.findByText(FIRST_CARD_STATUS)).toBeVisible();
});

test("the field is empty after a typed sale", async () => {
  await renderSaleScreen();
  await pressButton("Type the serial");
  await fillField("Serial number", FIRST_SERIAL);

  await pressButton("Record sale");

  await screen.findByText("₦500 card sold");
  expect(screen.getByLabelText("Serial number")).toHaveDisplayValue("");
});

test("a short serial gets an error when editing ends", async () => {
  await renderSaleScreen();
  await pressButton("Type the serial");
  await fillField("Serial number", "27010000000");

  await fireEvent(screen.getByLabelText("Serial number"), "blur");

  expect(screen.getByRole("alert")).toHaveTextContent("A serial number has 12 digits.");
});
