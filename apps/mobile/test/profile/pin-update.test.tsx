import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { WARNING_COLOR } from "@test/helpers/colors";
import { createFakeApi, failWithNetworkError, neverRespond, refuse } from "@test/helpers/fake-api";
import { buildUser, buildWallet, getTimestampAfter } from "@test/helpers/fixtures";
import {
  advanceTime,
  enterPin,
  fillField,
  pressButton,
  renderApp,
  setOnline,
} from "@test/helpers/render-app";

function openScreen(url: string, api = createFakeApi()) {
  api.on("POST /me/pin-check", () => undefined);
  api.on("POST /me/reset-code-check", () => undefined);
  return renderApp({ api, url });
}

async function enterNewPin() {
  await screen.findByText("Choose a new PIN");
  await enterPin("7391");
  await enterPin("7391");
}

async function submitPinChange() {
  await enterPin("2580");
  await enterNewPin();
}

async function submitPinReset(resetCode: string) {
  await pressButton("I have a reset code");
  await fillField("Reset code", resetCode);
  await enterNewPin();
}

test("changing the PIN sends the current and the new PIN", async () => {
  const { api } = await openScreen("/change-pin");
  api.on("PUT /me/pin", () => buildUser());

  await submitPinChange();

  expect(await screen.findByText("Your PIN has been changed")).toBeVisible();
  expect(api.getRequests("PUT /me/pin")).toMatchObject([
    { body: { currentPin: "2580", newPin: "7391" } },
  ]);
});

test.each([
  [
    refuse("PIN_INVALID", { attemptsRemaining: 2, attemptsUntilFreeze: 14 }),
    "Wrong PIN. 2 attempts left.",
  ],
  [
    refuse("PIN_INVALID", { attemptsRemaining: 1, attemptsUntilFreeze: 1 }),
    "Wrong PIN. One more will freeze your wallet.",
  ],
  [refuse("WALLET_FROZEN"), "Your wallet is frozen. Contact support to use it again."],
])(
  "refusal %# of the current PIN is shown before a new PIN is asked",
  async (refusal, expectedText) => {
    const { api } = await openScreen("/change-pin");
    api.on("POST /me/pin-check", () => refusal);

    await enterPin("9999");

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(screen.getByText("Enter your current PIN")).toBeVisible();
  },
);

test("a PIN lock replaces the keypad with a countdown", async () => {
  const { api } = await openScreen("/change-pin");
  api.on("POST /me/pin-check", () =>
    refuse("PIN_LOCKED", { lockedUntil: getTimestampAfter(30 * 60_000) }),
  );

  await enterPin("9999");

  expect(await screen.findByRole("timer")).toBeVisible();
  expect(screen.queryByRole("button", { name: "1" })).toBeNull();
});

test.each([
  ["7777", /too easy to guess/],
  ["1234", /too easy to guess/],
  ["9876", /too easy to guess/],
  ["2580", /That’s your current PIN/],
])("the new PIN %s is refused at its first entry", async (newPin, expectedText) => {
  await openScreen("/change-pin");
  await enterPin("2580");
  await screen.findByText("Choose a new PIN");

  await enterPin(newPin);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedText);
});

test("an unknown outcome has the warning colour", async () => {
  const { api } = await openScreen("/change-pin");
  api.on("PUT /me/pin", failWithNetworkError);

  await submitPinChange();

  await screen.findByText("We couldn’t confirm your new PIN");
  const warningIcons = screen.container.queryAll(({ props }) => props.tintColor === WARNING_COLOR);
  expect(warningIcons).toHaveLength(1);
});

test("after a lost response, Try again repeats the identical request", async () => {
  const { api } = await openScreen("/change-pin");
  api.on("PUT /me/pin", failWithNetworkError);
  await submitPinChange();
  await screen.findByText("We couldn’t confirm your new PIN");
  api.on("PUT /me/pin", () => buildUser());

  await pressButton("Try again");

  expect(await screen.findByText("Your PIN has been changed")).toBeVisible();
  const [firstRequest, secondRequest] = api.getRequests("PUT /me/pin");
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test("Back does nothing while the new PIN is being saved", async () => {
  const app = await openScreen("/change-pin");
  app.api.on("PUT /me/pin", neverRespond);
  await submitPinChange();
  await advanceTime(100);

  await act(() => router.back());

  expect(app.getPathname()).toBe("/change-pin");
});

test("the keypad is disabled offline", async () => {
  await openScreen("/change-pin");

  await setOnline(false);

  expect(screen.getByRole("button", { name: "1" })).toBeDisabled();
});

test("Message support opens Support with the reset request written", async () => {
  await openScreen("/forgot-pin");

  await pressButton("Message support");

  expect(await screen.findByLabelText("Message")).toHaveDisplayValue(
    "I forgot my transaction PIN. Please help me reset it.",
  );
});

test("a pasted reset code is sent with the new PIN", async () => {
  const { api } = await openScreen("/forgot-pin");
  api.on("POST /me/pin-reset", () => buildUser());

  await submitPinReset("Your code is 482 913, valid for 15 minutes");

  expect(await screen.findByText("Your PIN has been changed")).toBeVisible();
  expect(api.getRequests("POST /me/pin-reset")).toMatchObject([
    { body: { resetCode: "482913", newPin: "7391" } },
  ]);
});

test("a reset code with seven digits is refused, not shortened", async () => {
  await openScreen("/forgot-pin");
  await pressButton("I have a reset code");

  await fillField("Reset code", "4829131");

  expect(screen.getByText("A reset code has 6 digits.")).toBeVisible();
});

test("a wrong reset code is refused before a new PIN is asked", async () => {
  const { api } = await openScreen("/forgot-pin");
  api.on("POST /me/reset-code-check", () => refuse("RESET_CODE_INVALID", { attemptsRemaining: 4 }));

  await pressButton("I have a reset code");
  await fillField("Reset code", "000000");

  expect(
    await screen.findByText("That reset code is wrong or has expired. 4 attempts left."),
  ).toBeVisible();
});

test("a reset code that could not be checked is kept for Try again", async () => {
  const { api } = await openScreen("/forgot-pin");
  api.on("POST /me/reset-code-check", failWithNetworkError);
  await pressButton("I have a reset code");
  await fillField("Reset code", "482913");
  await screen.findByRole("alert");
  api.on("POST /me/reset-code-check", () => undefined);

  await pressButton("Try again");

  expect(await screen.findByText("Choose a new PIN")).toBeVisible();
});

test("a reset to the current PIN asks only for another PIN", async () => {
  const { api } = await openScreen("/forgot-pin");
  api.on("POST /me/pin-reset", () => refuse("PIN_UNCHANGED"));

  await submitPinReset("482913");

  expect(await screen.findByText(/That’s your current PIN/)).toBeVisible();
  expect(screen.getByText("Choose a new PIN")).toBeVisible();
});

test("after a reset, a frozen user is told that the wallet is still frozen", async () => {
  const api = createFakeApi();
  api.home.wallet = buildWallet({ status: "frozen" });
  api.on("POST /me/pin-reset", () => buildUser());
  await openScreen("/forgot-pin", api);

  await submitPinReset("482913");

  expect(await screen.findByText(/^Your wallet is still frozen/)).toBeVisible();
});

test("a reset ends the PIN lock", async () => {
  const api = createFakeApi();
  api.home.user = buildUser({ pinLockedUntil: getTimestampAfter(30 * 60_000) });
  api.on("POST /me/pin-reset", () => (api.home.user = buildUser()));
  await openScreen("/change-pin", api);
  await pressButton("Forgot PIN?");
  await submitPinReset("482913");

  await pressButton("Done");
  await act(() => router.push("/change-pin"));

  expect(await screen.findByText("Enter your current PIN")).toBeVisible();
});
