import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import {
  buildCardPin,
  confirmDeposit,
  createDepositApi,
  enterCard,
  getDepositButton,
  renderCardsStep,
  SAVED_ACCOUNT_NAME,
} from "@test/helpers/deposit-steps";
import { refuse } from "@test/helpers/fake-api";
import { selectOption } from "@test/helpers/payment-steps";
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  setOnline,
} from "@test/helpers/render-app";
import { FIRST_SERIAL, scanBarcode } from "@test/helpers/sale-steps";

const URLS = ["/fund", "/deposit?bankCode=058&accountNumber=0123456785"];
const CARD_PIN = buildCardPin(2000, "9032");

describe.each(URLS)("scanning in %s", (url) => {
  async function openScanner() {
    const { api } = await renderApp({ api: createDepositApi(), url });
    await pressButton("Scan the QR code");
    return api;
  }

  test("the QR code adds the card", async () => {
    await openScanner();

    await scanBarcode(CARD_PIN);

    expect(await screen.findByText("PIN ending 9032")).toBeVisible();
  });

  test("a serial barcode asks to scratch the panel, and sends nothing", async () => {
    const api = await openScanner();

    await scanBarcode(FIRST_SERIAL);

    expect(screen.getByText("Scratch the panel first")).toBeVisible();
    expect(api.getRequests("POST /cards/lookup")).toEqual([]);
  });

  test("a wrong QR code that stays in the frame uses one attempt", async () => {
    const api = await openScanner();
    api.on("POST /cards/lookup", () => refuse("CARD_INVALID"));

    await scanBarcode(CARD_PIN);
    await advanceTime(2000);
    await scanBarcode(CARD_PIN);
    await advanceTime(0);

    expect(api.getRequests("POST /cards/lookup")).toHaveLength(1);
  });
});

test("the scanner stays open for the next card of a deposit", async () => {
  await renderCardsStep();
  await pressButton("Scan the QR code");

  for (const valueNaira of [2000, 5000]) {
    await scanBarcode(buildCardPin(valueNaira));
    await advanceTime(0);
  }

  expect(getDepositButton()).toHaveAccessibleName("Deposit ₦7,000.00");
});

test("a scratched card with both codes in the frame gets no warning", async () => {
  await renderCardsStep();
  await pressButton("Scan the QR code");

  for (const text of [FIRST_SERIAL, CARD_PIN, FIRST_SERIAL, CARD_PIN, FIRST_SERIAL]) {
    await scanBarcode(text);
    await advanceTime(600);
  }

  expect(screen.getByRole("heading", { name: "1 card" })).toBeVisible();
  expect(screen.queryByText(/Scratch the panel|Hold one card|already added/)).toBeNull();
});

test("a scanned PIN goes from Home to a bank without a route parameter or storage", async () => {
  const app = await renderApp({ api: createDepositApi() });
  await pressButton("Enter a scratch card PIN");
  await pressButton("Scan the QR code");
  await scanBarcode(CARD_PIN);
  await selectOption("A bank account");
  await pressButton("Continue");
  await pressButton(SAVED_ACCOUNT_NAME);
  expect(app.getSearchParams()).toEqual({});
  app.api.latencyMs = 5000;

  await confirmDeposit();
  await advanceTime(2000);

  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const secureItems = app.device.secureStorage.setItem.mock.calls;
  expect(JSON.stringify([storedItems, secureItems])).not.toContain(CARD_PIN);
  expect(app.api.getRequests("POST /deposits")).toMatchObject([{ body: { cardPin: CARD_PIN } }]);
});

test("a corrected PIN is looked up only when the user asks", async () => {
  const { api } = await renderCardsStep();
  api.on("POST /cards/lookup", () => refuse("CARD_INVALID"));
  await enterCard(2000, "9999");

  await fillField("Card PIN", buildCardPin(2000, "999"));
  await enterCard(2000, "9992");
  await enterCard(2000, "9032");
  await pressButton("Check this card");
  await advanceTime(0);

  const requestedPins = api.getRequests("POST /cards/lookup").map(({ body }) => body.cardPin);
  expect(requestedPins).toEqual(["0020004821099999", "0020004821099032"]);
});

test("a card is added by Try again once the agent has activated it", async () => {
  const { api } = await renderCardsStep();
  api.on("POST /cards/lookup", () => refuse("CARD_NOT_ACTIVE"));
  await enterCard(2000, "9032");
  api.on("POST /cards/lookup", () => ({ valueKobo: 200_000 }));

  await pressButton("Try again");

  expect(await screen.findByText("PIN ending 9032")).toBeVisible();
});

test("a PIN typed offline can be checked after reconnecting", async () => {
  await renderCardsStep();
  await setOnline(false);
  await enterCard(2000, "9032");
  await setOnline(true);

  await pressButton("Check this card");

  expect(await screen.findByText("PIN ending 9032")).toBeVisible();
});

describe.each(URLS)("Back from %s", (url) => {
  async function goBackWithCardPin(text: string) {
    const app = await renderApp({ url });
    await fillField("Card PIN", text);
    await act(() => router.back());
    return app;
  }

  test("asks nothing while the card PIN is empty", async () => {
    const app = await goBackWithCardPin("");

    expect(app.getPathname()).toBe("/");
  });

  test("keeps the typed card PIN after Cancel", async () => {
    const app = await goBackWithCardPin("123456");

    await pressButton("Cancel");

    expect(app.getPathname()).toBe(url.split("?")[0]);
    expect(screen.getByLabelText("Card PIN")).toHaveDisplayValue("1234 56");
  });

  test("leaves after Discard", async () => {
    const app = await goBackWithCardPin("123456");

    await pressButton("Discard");

    expect(app.getPathname()).toBe("/");
  });
});
