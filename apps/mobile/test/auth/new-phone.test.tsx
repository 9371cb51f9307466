import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { type FakeApi, refuse } from "@test/helpers/fake-api";
import { advanceTime, enterPin, fillField, pressButton } from "@test/helpers/render-app";
import { openCodeScreen, submitPhone } from "@test/helpers/sign-in-steps";

/** Accepts the PIN 2580, or the reset code 135790 with a new PIN. */
function requirePin(api: FakeApi) {
  api.on("POST /auth/verify", ({ body: { transactionPin, resetCode, newPin } }) => {
    if (resetCode && resetCode !== "135790") return refuse("RESET_CODE_INVALID");
    if (newPin || transactionPin === "2580")
      return { accessToken: "new-token", user: api.home.user };
    return transactionPin
      ? refuse("PIN_INVALID", { attemptsRemaining: 4 })
      : refuse("PIN_REQUIRED");
  });
}

async function openPinStep() {
  const app = await openCodeScreen();
  requirePin(app.api);
  await fillField("SMS code", "482913");
  await screen.findByText("Enter your transaction PIN");
  return app;
}

async function submitResetCode(resetCode: string) {
  await pressButton("I have a reset code");
  await fillField("Reset code", resetCode);
}

test("the PIN completes the sign-in with the same SMS code", async () => {
  const { api } = await openPinStep();

  await enterPin("2580");

  expect(await screen.findByLabelText("Home tab")).toBeOnTheScreen();
  expect(api.getRequests("POST /auth/verify")[1].body).toMatchObject({
    otpCode: "482913",
    transactionPin: "2580",
  });
});

test("the PIN step shows support’s contacts and no error", async () => {
  await openPinStep();

  expect(screen.getByText(/0800 000 0000 · support@kaadi.test/)).toBeOnTheScreen();
  expect(screen.queryByRole("alert")).toBeNull();
});

test("a wrong PIN shows the attempts left", async () => {
  await openPinStep();

  await enterPin("9999");

  expect(await screen.findByText("Wrong PIN. 4 attempts left.")).toBeOnTheScreen();
});

test("after too many wrong PINs, a reset replaces the keypad", async () => {
  const { api } = await openPinStep();
  api.on("POST /auth/verify", () => refuse("RESET_CODE_REQUIRED"));

  await enterPin("9999");

  expect(await screen.findByRole("button", { name: "Reset my PIN" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "1" })).toBeNull();
});

test("a reset code and a new PIN complete the sign-in", async () => {
  const { api } = await openPinStep();
  await pressButton("Forgot PIN?");
  await submitResetCode("135790");

  await enterPin("73917391");

  expect(await screen.findByLabelText("Home tab")).toBeOnTheScreen();
  expect(api.getRequests("POST /auth/verify").at(-1)?.body).toMatchObject({
    otpCode: "482913",
    resetCode: "135790",
    newPin: "7391",
  });
});

test("a wrong reset code is refused before a new PIN is asked", async () => {
  await openPinStep();
  await pressButton("Forgot PIN?");

  await submitResetCode("000000");

  expect(await screen.findByText("That reset code is wrong or has expired.")).toBeOnTheScreen();
});

test("Back returns from Forgot PIN to the PIN step", async () => {
  await openPinStep();
  await pressButton("Forgot PIN?");

  await act(() => router.back());

  expect(screen.getByText("Enter your transaction PIN")).toBeOnTheScreen();
});

test("a reset continues with a new SMS code after the first one expired", async () => {
  const { api } = await openPinStep();
  await pressButton("Forgot PIN?");
  api.on("POST /auth/verify", () => refuse("OTP_INVALID", {}, 401));
  await submitResetCode("135790");
  await screen.findByText("Your SMS code expired. Get a new one to continue.");
  requirePin(api);

  await pressButton("Send a new code");
  await fillField("SMS code", "771204");

  expect(await screen.findByLabelText("Reset code")).toBeOnTheScreen();
});

test("the device key is the same after a sign-out", async () => {
  const { api } = await openPinStep();
  await enterPin("2580");
  await screen.findByLabelText("Home tab");
  await act(() => router.navigate("/profile"));
  await pressButton("Sign out");
  await pressButton("Yes, sign out");

  await submitPhone();
  await fillField("SMS code", "771204");
  await advanceTime(0);

  const [firstKey, ...laterKeys] = api
    .getRequests("POST /auth/verify")
    .map(({ body }) => body.deviceKey);
  expect(firstKey).toMatch(/^[0-9a-f-]{36}$/);
  expect(laterKeys).toEqual([firstKey, firstKey]);
});

test("an unreadable device key is not replaced, and the PIN is asked instead", async () => {
  const { api, device } = await openCodeScreen();
  requirePin(api);
  device.secureStorage.getItem.mockRejectedValueOnce(new Error("Keystore is busy"));

  await fillField("SMS code", "482913");

  expect(await screen.findByText("Enter your transaction PIN")).toBeOnTheScreen();
  expect(device.secureStorage.setItem).not.toHaveBeenCalled();
});
