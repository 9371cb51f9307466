import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { failWithNetworkError, neverRespond, refuse } from "@test/helpers/fake-api";
import { advanceTime, fillField, pressButton, setOnline } from "@test/helpers/render-app";
import {
  FIRST_SERIAL,
  renderSaleScreen,
  respondWithCard,
  scanBarcode,
  SECOND_SERIAL,
  sellCard,
} from "@test/helpers/sale-steps";

describe("scanning", () => {
  test("a scan shows the card's value and sells nothing", async () => {
    const { api } = await renderSaleScreen();

    await scanBarcode(FIRST_SERIAL);

    expect(await screen.findByText("₦500.00")).toBeVisible();
    expect(screen.getByText("Serial 2701 0000 0008 · in your stock")).toBeVisible();
    expect(api.getRequests("POST /agent/sales")).toHaveLength(0);
  });

  test("five barcode callbacks give one check and one sale", async () => {
    const { api } = await renderSaleScreen();
    for (let frameIndex = 0; frameIndex < 4; frameIndex++) await scanBarcode(FIRST_SERIAL);

    await sellCard(FIRST_SERIAL);

    expect(api.getRequests("GET /agent/cards/{serial}")).toHaveLength(1);
    expect(api.getRequests("POST /agent/sales")).toHaveLength(1);
  });

  test("each sale has its own reference", async () => {
    const { api } = await renderSaleScreen();

    await sellCard(FIRST_SERIAL);
    await sellCard(SECOND_SERIAL);

    const [first, second] = api.getRequests("POST /agent/sales").map(({ body }) => body);
    expect([first.serial, second.serial]).toEqual([FIRST_SERIAL, SECOND_SERIAL]);
    expect(second.reference).not.toBe(first.reference);
  });

  test("consecutive sales show their total", async () => {
    await renderSaleScreen();

    await sellCard(FIRST_SERIAL);
    await sellCard(SECOND_SERIAL);

    expect(screen.getByText("2 cards sold so far · ₦1,000.00")).toBeVisible();
  });

  test("a sale does not reload the wallet", async () => {
    const { api } = await renderSaleScreen();

    await sellCard(FIRST_SERIAL);
    await advanceTime(1000);

    expect(api.getRequests("GET /home")).toHaveLength(1);
  });

  test("the card just sold raises no error when the camera reads it again", async () => {
    const { api } = await renderSaleScreen();
    await sellCard(FIRST_SERIAL);
    api.on("GET /agent/cards/{serial}", () => refuse("CARD_ALREADY_SOLD"));
    await advanceTime(10_000);

    await scanBarcode(FIRST_SERIAL);
    await advanceTime(100);

    expect(screen.getByText("₦500 card sold")).toBeVisible();
  });
});

describe("typing", () => {
  test("a typed serial is sold", async () => {
    const { api } = await renderSaleScreen();
    await pressButton("Type the serial");
    await fillField("Serial number", "2701-0000-0008 ");

    await pressButton("Record sale");

    await screen.findByText("₦500 card sold");
    expect(api.getRequests("POST /agent/sales")[0].body.serial).toBe(FIRST_SERIAL);
  });

  test("a prefix from the stock leaves four digits to type", async () => {
    await renderSaleScreen();
    await pressButton("Type the serial");

    await pressButton("2701 0004 …");

    expect(screen.getByLabelText("Serial number")).toHaveDisplayValue("2701 0004");
  });

  test("a mistyped serial gets its message without a request", async () => {
    const { api } = await renderSaleScreen();
    await pressButton("Type the serial");

    await fillField("Serial number", "270100000018");

    expect(screen.getByText("That serial number isn’t right. Check each digit.")).toBeVisible();
    expect(api.getRequests("GET /agent/cards/{serial}")).toHaveLength(0);
  });
});

describe("failures", () => {
  test.each([
    ["CARD_NOT_IN_STOCK", "This card isn’t in your stock."],
    ["CARD_ALREADY_SOLD", "This card has already been sold."],
    ["CARD_VOID", "This card was cancelled. Don’t sell it; return it to your super agent."],
  ] as const)("%s has its own message and blocks the sale", async (code, expectedMessage) => {
    const { api } = await renderSaleScreen();
    api.on("GET /agent/cards/{serial}", () => refuse(code));

    await scanBarcode(FIRST_SERIAL);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(screen.getByRole("button", { name: "Record sale" })).toBeDisabled();
  });

  test.each([
    [undefined, "You sold this card at 12:25, 4 Mar. It hasn’t been used yet."],
    ["2025-03-05T08:00:00Z", "You sold this card at 12:25, 4 Mar. It was used at 09:00, 5 Mar."],
  ])("a sold card with usedAt %s shows its sale and its use", async (usedAt, expectedMessage) => {
    const { api } = await renderSaleScreen();
    const details = { soldAt: "2025-03-04T11:25:00Z", usedAt };
    api.on("GET /agent/cards/{serial}", () => refuse("CARD_ALREADY_SOLD", details));

    await scanBarcode(FIRST_SERIAL);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  test.each([
    ["failed", failWithNetworkError, /We couldn’t reach Kaadi/],
    ["rate-limited", () => refuse("RATE_LIMITED", {}, 429), /^Too many tries/],
  ])("a %s check can be repeated without another scan", async (_name, respond, expectedMessage) => {
    const { api } = await renderSaleScreen();
    api.on("GET /agent/cards/{serial}", respond);
    await scanBarcode(FIRST_SERIAL);
    await screen.findByText(expectedMessage);
    api.on("GET /agent/cards/{serial}", respondWithCard);

    await pressButton("Try again");

    expect(await screen.findByText("₦500.00")).toBeVisible();
  });

  test("two taps in one frame send one reference", async () => {
    const { api } = await renderSaleScreen();
    await scanBarcode(FIRST_SERIAL);
    const button = await screen.findByRole("button", { name: "Record sale", disabled: false });

    await act(async () => {
      await fireEvent.press(button);
      await fireEvent.press(button);
    });

    await screen.findByText("₦500 card sold");
    const references = api.getRequests("POST /agent/sales").map(({ body }) => body.reference);
    expect(new Set(references).size).toBe(1);
  });

  test("the screen cannot be closed while the sale is being sent", async () => {
    const app = await renderSaleScreen();
    app.api.on("POST /agent/sales", neverRespond);
    await scanBarcode(FIRST_SERIAL);
    await pressButton("Record sale");
    await screen.findByRole("button", { name: "Record sale", busy: true });

    await act(() => router.back());

    expect(app.getPathname()).toBe("/record-sale");
  });

  test("a checked card cannot be sold offline", async () => {
    await renderSaleScreen();
    await scanBarcode(FIRST_SERIAL);
    await screen.findByText("₦500.00");

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Record sale" })).toBeDisabled();
  });
});
