import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { createFakeApi, failWithNetworkError, neverRespond, refuse } from "@test/helpers/fake-api";
import { buildUser, getTimestampAfter } from "@test/helpers/fixtures";
import {
  advanceTime,
  enterPin,
  fillField,
  pressButton,
  renderApp,
  setOnline,
} from "@test/helpers/render-app";

async function enterNewPin() {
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
  const { api } = await renderApp({ url: "/change-pin" });
  api.on("PUT /me/pin", () => buildUser());

  await submitPinChange();

  expect(await screen.findByText("Your PIN has been changed")).toBeVisible();
  expect(api.getRequests("PUT /me/pin")).toMatchObject([
    { body: { currentPin: "2580", newPin: "7391" } },
  ]);
});

test("a wrong current PIN returns to the first step with the attempts left", async () => {
  const { api } = await renderApp({ url: "/change-pin" });
  api.on("PUT /me/pin", () => refuse("PIN_INVALID", { attemptsRemaining: 2 }));

  await submitPinChange();

  expect(await screen.findByText("Wrong PIN. 2 attempts left.")).toBeVisible();
  expect(screen.getByText("Enter your current PIN")).toBeVisible();
});

test("a PIN lock replaces the keypad with a countdown", async () => {
  const { api } = await renderApp({ url: "/change-pin" });
  api.on("PUT /me/pin", () =>
    refuse("PIN_LOCKED", { lockedUntil: getTimestampAfter(30 * 60_000) }),
  );

  await submitPinChange();

  expect(await screen.findByRole("timer")).toBeVisible();
  expect(screen.queryByRole("button", { name: "1" })).toBeNull();
});

test("after a lost response, Try again repeats the identical request", async () => {
  const { api } = await renderApp({ url: "/change-pin" });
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
  const app = await renderApp({ url: "/change-pin" });
  app.api.on("PUT /me/pin", neverRespond);
  await submitPinChange();
  await advanceTime(100);

  await act(() => router.back());

  expect(app.getPathname()).toBe("/change-pin");
});

test("the keypad is disabled offline", async () => {
  await renderApp({ url: "/change-pin" });

  await setOnline(false);

  expect(screen.getByRole("button", { name: "1" })).toBeDisabled();
});

test("a pasted reset code is sent with the new PIN", async () => {
  const { api } = await renderApp({ url: "/forgot-pin" });
  api.on("POST /me/pin-reset", () => buildUser());

  await submitPinReset("Your code is 482 913, valid for 15 minutes");

  expect(await screen.findByText("Your PIN has been changed")).toBeVisible();
  expect(api.getRequests("POST /me/pin-reset")).toMatchObject([
    { body: { resetCode: "482913", newPin: "7391" } },
  ]);
});

test("a reset code with seven digits is refused, not shortened", async () => {
  await renderApp({ url: "/forgot-pin" });
  await pressButton("I have a reset code");

  await fillField("Reset code", "4829131");

  expect(screen.getByText("A reset code has 6 digits.")).toBeVisible();
});

test("a wrong reset code returns to the code field with the attempts left", async () => {
  const { api } = await renderApp({ url: "/forgot-pin" });
  api.on("POST /me/pin-reset", () => refuse("RESET_CODE_INVALID", { attemptsRemaining: 4 }));

  await submitPinReset("000000");

  expect(
    await screen.findByText("That reset code is wrong or has expired. 4 attempts left."),
  ).toBeVisible();
});

test("a reset ends the PIN lock", async () => {
  const api = createFakeApi();
  api.home.user = buildUser({ pinLockedUntil: getTimestampAfter(30 * 60_000) });
  api.on("POST /me/pin-reset", () => buildUser());
  await renderApp({ api, url: "/change-pin" });
  await pressButton("Forgot PIN?");
  await submitPinReset("482913");

  await pressButton("Done");
  await act(() => router.push("/change-pin"));

  expect(await screen.findByText("Enter your current PIN")).toBeVisible();
});
