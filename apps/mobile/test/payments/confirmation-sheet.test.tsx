import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import {
  createFakeApi,
  failWithServerError,
  type FakeApi,
  neverRespond,
  refuse,
} from "@test/helpers/fake-api";
import { buildTransaction, buildWallet } from "@test/helpers/fixtures";
import { findConfirmation } from "@test/helpers/payment-steps";
import {
  advanceTime,
  enterPin,
  fillField,
  pressButton,
  renderApp,
  setOnline,
} from "@test/helpers/render-app";

const REDEEM = "POST /cards/redeem";

const refuseAsLocked = () => refuse("PIN_LOCKED", { lockedUntil: "2027-01-08T09:29:50Z" });

async function continueToSheet(cardPin = "1234567890123456") {
  await fillField("Card PIN", cardPin);
  await pressButton("Continue");
}

async function openSheet(respond: () => unknown = () => buildTransaction()) {
  jest.useFakeTimers({ now: new Date("2027-01-08T09:00:00Z") });
  const api = createFakeApi();
  api.on("POST /cards/lookup", () => ({ valueKobo: 100_000 }));
  api.on(REDEEM, respond);
  const app = await renderApp({ api, url: "/fund" });
  await continueToSheet();
  await screen.findByText("Enter your transaction PIN");
  return app;
}

async function submitPayment(respond?: () => unknown) {
  const app = await openSheet(respond);
  await enterPin("2468");
  await advanceTime(0);
  return app;
}

function commitPayment(api: FakeApi) {
  api.on("GET /transactions", ({ query }) => ({
    items: [buildTransaction({ reference: query.reference })],
    nextCursor: null,
  }));
}

describe("before the payment is sent", () => {
  test("the keypad is disabled offline", async () => {
    await openSheet();

    await setOnline(false);

    expect(screen.getByRole("button", { name: "1" })).toBeDisabled();
  });

  test("Forgot PIN? closes the sheet and opens the recovery screen", async () => {
    const app = await openSheet();

    await pressButton("Forgot PIN?");

    expect(app.getPathname()).toBe("/forgot-pin");
    expect(
      screen.queryByText("Enter your transaction PIN", { includeHiddenElements: true }),
    ).toBeNull();
  });
});

describe("while the request is in flight", () => {
  test("the sheet cannot be dismissed or submitted again", async () => {
    await submitPayment(neverRespond);

    expect(screen.getByRole("button", { name: "Close" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "1" })).toBeDisabled();
  });

  test("the card PIN and the transaction PIN are not stored", async () => {
    await submitPayment(neverRespond);
    await advanceTime(2000);

    const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(storedText).toContain("expiresAt");
    expect(storedText).not.toMatch(/1234567890123456|"2468\\"/);
  });
});

test("Back from the receipt does not return to the form", async () => {
  const app = await submitPayment();
  await screen.findByText("Added to your wallet");

  await act(() => router.back());

  expect(app.getPathname()).toBe("/");
});

test("Home shows the payment's balance when the network fails after its response", async () => {
  const { api } = await openSheet(() => ({
    ...buildTransaction(),
    wallet: buildWallet({ balanceKobo: 2_535_000, version: 2 }),
  }));
  api.on("GET /home", neverRespond);

  await enterPin("2468");
  await pressButton("Done");

  expect(await screen.findByRole("button", { name: "Wallet balance, ₦25,350.00" })).toBeVisible();
});

describe("after a refusal", () => {
  test("a wrong PIN shows the remaining attempts", async () => {
    await submitPayment(() => refuse("PIN_INVALID", { attemptsRemaining: 2 }));

    expect(await screen.findByText("Wrong PIN. 2 attempts left.")).toBeVisible();
  });

  test("a PIN lock replaces the keypad with a countdown", async () => {
    await submitPayment(refuseAsLocked);

    expect(await screen.findByRole("timer")).toHaveTextContent(/^29:\d\d$/);
    expect(screen.queryByRole("button", { name: "1" })).toBeNull();
  });

  test("the keypad returns when the lock ends", async () => {
    await submitPayment(() => refuse("PIN_LOCKED", { lockedUntil: "2027-01-08T09:00:10Z" }));
    await screen.findByRole("timer");

    await advanceTime(11_000);

    expect(screen.getByRole("button", { name: "1" })).toBeEnabled();
  });

  test("the lock is shown after a restart before the server answers", async () => {
    const app = await submitPayment(refuseAsLocked);
    app.api.on("GET /home", neverRespond);

    await app.restart("/fund");
    await continueToSheet();

    expect(await screen.findByRole("timer")).toHaveTextContent(/^29:\d\d$/);
  });

  test("any other refusal says that no money moved", async () => {
    await submitPayment(() => refuse("CARD_USED"));

    expect(await screen.findByText("No money was moved")).toBeVisible();
    expect(screen.getByText("This card has already been used")).toBeVisible();
    expect(screen.queryByText("Balance after")).toBeNull();
  });
});

describe("with an unknown outcome", () => {
  test("a timeout resolves to the receipt without a second request", async () => {
    const { api } = await submitPayment(neverRespond);
    await advanceTime(15_000);
    await screen.findByText("Checking your payment");

    commitPayment(api);
    await advanceTime(3000);

    expect(await screen.findByText("Added to your wallet")).toBeVisible();
    expect(api.getRequests(REDEEM)).toHaveLength(1);
  });

  test("Try again sends the same reference", async () => {
    const { api } = await submitPayment(failWithServerError);

    await pressButton("Try again");
    await enterPin("2468");
    await advanceTime(0);

    const [firstRequest, secondRequest] = api.getRequests(REDEEM);
    expect(secondRequest.body.reference).toBe(firstRequest.body.reference);
  });

  test("an unchanged form resumes its payment", async () => {
    await submitPayment(failWithServerError);
    await pressButton("Close");

    await pressButton("Continue");

    expect(await screen.findByText("Checking your payment")).toBeVisible();
  });

  test("an edited form is not told that it may have been paid", async () => {
    await submitPayment(failWithServerError);
    await pressButton("Close");

    await pressButton("Use a different card");
    await continueToSheet("9999888877776666");

    expect(await screen.findByText(/Your new payment hasn’t been sent\.$/)).toBeVisible();
    expect(screen.queryByText("Add to your wallet")).toBeNull();
  });

  test("a refused retry does not claim that no money moved", async () => {
    const { api } = await submitPayment(failWithServerError);
    api.on(REDEEM, () => refuse("CARD_USED"));

    await pressButton("Try again");
    await enterPin("2468");

    expect(await screen.findByText("Checking your payment")).toBeVisible();
    expect(screen.queryByText("No money was moved")).toBeNull();
  });

  test("an expired request is reported as not sent", async () => {
    await submitPayment(failWithServerError);

    await advanceTime(140_000);

    expect(await screen.findByText("This payment wasn’t sent")).toBeVisible();
  });
});

describe("after the app is terminated during the request", () => {
  test("the next launch announces the outcome on Home", async () => {
    const app = await submitPayment(neverRespond);
    commitPayment(app.api);

    await app.restart();

    expect(
      await screen.findByText("Your earlier card added ₦1,000.00 to your wallet."),
    ).toBeVisible();
    expect(app.api.getRequests(REDEEM)).toHaveLength(1);
  });

  test("a new payment waits until the outcome is known", async () => {
    const app = await submitPayment(neverRespond);

    await app.restart("/fund");
    await continueToSheet();

    expect(await screen.findByText("Checking your last payment")).toBeVisible();
    expect(screen.queryByRole("button", { name: "1" })).toBeNull();
  });

  test("a new payment first reports that the earlier one was not sent", async () => {
    const app = await submitPayment(neverRespond);
    await app.restart("/fund");
    await continueToSheet();

    await advanceTime(140_000);

    expect(await screen.findByText("Your last payment wasn’t sent")).toBeVisible();
    await fireEvent.press((await findConfirmation()).getByRole("button", { name: "Continue" }));
    expect(screen.getByText("Enter your transaction PIN")).toBeVisible();
  });

  test("Home reports an expired request as not sent", async () => {
    const app = await submitPayment(neverRespond);

    await app.restart();
    await advanceTime(140_000);

    expect(
      await screen.findByText("Your last payment wasn’t sent. No money was moved."),
    ).toBeVisible();
  });
});
