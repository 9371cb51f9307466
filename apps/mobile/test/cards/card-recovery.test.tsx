import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { Tabs } from "@/device/native/tabs";

import { createFakeApi, refuse } from "@test/helpers/fake-api";
import { createFakeDevice } from "@test/helpers/fake-device";
import { buildTransaction, buildUser, getTimestampAfter } from "@test/helpers/fixtures";
import { enterPin, fillField, pressButton, renderApp, setOnline } from "@test/helpers/render-app";

const SUPPORT_DRAFT =
  "I can’t read the PIN on my scratch card. Its serial number is 2701 0004 4196.";

async function enterCard(partialCardPin: string) {
  await fillField("Serial number", "2701-0004-4196");
  await pressButton("Continue");
  for (const digit of partialCardPin) await pressButton(digit === "?" ? "Can’t read" : digit);
}

async function submitCard() {
  await enterCard("?8210??75512660?");
  await pressButton("Continue");
  await enterPin("2580");
}

test("the serial and the partial PIN fund the wallet", async () => {
  const { api } = await renderApp({ url: "/fund/recover" });
  api.on("POST /cards/recover", () => buildTransaction());

  await submitCard();

  expect(await screen.findByText("Added to your wallet")).toBeVisible();
  expect(api.getRequests("POST /cards/recover")).toMatchObject([
    {
      body: { serial: "270100044196", partialCardPin: "?8210??75512660?", transactionPin: "2580" },
    },
  ]);
});

test("a miss keeps the entered digits", async () => {
  const { api } = await renderApp({ url: "/fund/recover" });
  api.on("POST /cards/recover", () => refuse("CARD_INVALID", { attemptsRemaining: 4 }));
  await submitCard();

  await pressButton("Go back");

  expect(screen.getByText("16 of 16 digits")).toBeVisible();
});

test("a missed entry cannot be sent again, even if it is retyped", async () => {
  const { api } = await renderApp({ url: "/fund/recover" });
  api.on("POST /cards/recover", () => refuse("CARD_INVALID", { attemptsRemaining: 4 }));
  await submitCard();
  await pressButton("Go back");
  await pressButton("Delete");
  await pressButton("4");
  expect(screen.getByRole("button", { name: "Continue" })).toBeEnabled();

  await pressButton("Delete");
  await pressButton("Can’t read");

  expect(screen.getByText("These digits didn’t match")).toBeVisible();
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

test("the digits typed on Fund are carried over", async () => {
  await renderApp({ url: "/fund" });
  await fillField("Card PIN", "4821 09");

  await pressButton(/scratched off/);
  await enterCard("?");

  expect(screen.getByLabelText("Card PIN so far: 4 8 2 1 0 9 missing")).toBeVisible();
});

test("a PIN that Fund refused cannot be sent again unchanged", async () => {
  const { api } = await renderApp({ url: "/fund" });
  api.on("POST /cards/lookup", () => refuse("CARD_INVALID", { attemptsRemaining: 4 }));
  await fillField("Card PIN", "4821093755126604");
  await screen.findByText(/4 attempts left/);

  await pressButton(/scratched off/);
  await enterCard("");

  expect(screen.getByText("These digits didn’t match")).toBeVisible();
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

test("Back asks before it discards the digits", async () => {
  await renderApp({ url: "/fund/recover" });
  await enterCard("48");

  await act(() => router.back());
  await pressButton("Cancel");

  expect(screen.getByLabelText("Card PIN so far: 4 8")).toBeVisible();
});

test("Back also asks after a fifth unreadable digit", async () => {
  await renderApp({ url: "/fund/recover" });
  await enterCard("48?????");

  await act(() => router.back());
  await pressButton("Cancel");

  expect(screen.getByLabelText(/^Card PIN so far: 4 8 missing/)).toBeVisible();
});

test("a hidden balance is not shown on the success screen", async () => {
  const { api } = await renderApp();
  api.on("POST /cards/recover", () => buildTransaction());
  await pressButton(/₦24,350.00/);
  await act(() => router.push("/fund/recover"));

  await submitCard();

  await screen.findByText("Added to your wallet");
  expect(screen.queryByText(/24,350/)).toBeNull();
});

test("a mistyped serial is caught before any digit of the PIN is entered", async () => {
  await renderApp({ url: "/fund/recover" });

  await fillField("Serial number", "270100044192");
  await pressButton("Continue");

  expect(screen.getByText("That serial number isn’t right. Check each digit.")).toBeVisible();
});

test("a fifth unreadable digit leads to Support with the serial and no PIN digits", async () => {
  await renderApp({ url: "/fund/recover" });
  await enterCard("48?????");

  await pressButton("Ask support");

  expect(await screen.findByLabelText("Message")).toHaveDisplayValue(SUPPORT_DRAFT);
});

test("a badly damaged card goes to Support straight from the serial", async () => {
  await renderApp({ url: "/fund/recover" });
  await fillField("Serial number", "270100044196");

  await pressButton("More than 4 digits missing?");

  expect(await screen.findByLabelText("Message")).toHaveDisplayValue(SUPPORT_DRAFT);
});

test("the phone’s native tabs also deliver the serial to Support", async () => {
  await renderApp({ device: { ...createFakeDevice(), Tabs }, url: "/fund/recover" });
  await enterCard("?????");

  await pressButton("Ask support");

  expect(await screen.findByLabelText("Message")).toHaveDisplayValue(SUPPORT_DRAFT);
});

test("Delete removes the last digit", async () => {
  await renderApp({ url: "/fund/recover" });
  await enterCard("4?8");

  await pressButton("Delete");

  expect(screen.getByLabelText("Card PIN so far: 4 missing")).toBeVisible();
});

test("a card entry lock disables Continue", async () => {
  const api = createFakeApi();
  api.home.user = buildUser({
    cardEntryLockedUntil: getTimestampAfter(3_600_000),
  });
  await renderApp({ api, url: "/fund/recover" });

  await enterCard("?8210??75512660?");

  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

test("going offline disables Continue", async () => {
  await renderApp({ url: "/fund/recover" });
  await enterCard("?8210??75512660?");

  await setOnline(false);

  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});
