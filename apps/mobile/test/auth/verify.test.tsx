import { getTimestampAfter } from "@test/helpers/fixtures";
import { screen } from "@testing-library/react-native";

import { failWithNetworkError, refuse } from "@test/helpers/fake-api";
import { advanceTime, fillField, pressButton } from "@test/helpers/render-app";

import {
  acceptSignIn,
  openCodeScreen,
  openWelcome,
  submitPhone,
} from "@test/helpers/sign-in-steps";

test("names the number that received the code", async () => {
  await openCodeScreen();

  expect(await screen.findByText(/by SMS to 0803\s000\s0001/)).toBeOnTheScreen();
});

test("the sixth digit signs a returning user in", async () => {
  const { getPathname } = await openCodeScreen();

  await fillField("SMS code", "482913");

  expect(await screen.findByLabelText("Home tab")).toBeOnTheScreen();
  expect(getPathname()).toBe("/");
});

test.each(["482 913", "482913 is your Kaadi code. It expires in 5 minutes."])(
  "submits the code in the pasted text %j",
  async (text) => {
    const { api } = await openCodeScreen();

    await fillField("SMS code", text);
    await advanceTime(0);

    expect(api.getRequests("POST /auth/verify")).toMatchObject([
      { body: { phone: "+2348030000001", otpCode: "482913" } },
    ]);
  },
);

test("a code of seven digits uses no attempt", async () => {
  const { api } = await openCodeScreen();

  await fillField("SMS code", "4829135");

  expect(screen.getByRole("alert")).toHaveTextContent(/The code has 6 digits/);
  expect(api.getRequests("POST /auth/verify")).toEqual([]);
});

test("clears a wrong code and shows the remaining attempts", async () => {
  const { api } = await openCodeScreen();
  api.on("POST /auth/verify", () => refuse("OTP_INVALID", { attemptsRemaining: 4 }, 401));

  await fillField("SMS code", "000000");

  expect(await screen.findByText(/wrong or has expired. 4 attempts left/)).toBeOnTheScreen();
  expect(screen.getByLabelText("SMS code")).toHaveDisplayValue("");
});

test("Try again resubmits the code after a network failure", async () => {
  const { api } = await openCodeScreen();
  api.on("POST /auth/verify", failWithNetworkError);
  await fillField("SMS code", "482913");

  await pressButton("Try again");
  await advanceTime(0);

  const otpCodes = api.getRequests("POST /auth/verify").map(({ body }) => body.otpCode);
  expect(otpCodes).toEqual(["482913", "482913"]);
});

test.each(["OTP_INVALID", "OTP_LOCKED"] as const)(
  "%s with lockedUntil replaces the code field with a countdown",
  async (errorCode) => {
    const { api } = await openCodeScreen();
    const lockedUntil = getTimestampAfter(15 * 60_000);
    api.on("POST /auth/verify", () => refuse(errorCode, { lockedUntil }));

    await fillField("SMS code", "000000");
    await advanceTime(65_000);

    expect(screen.getByRole("timer")).toHaveTextContent(/13:5\d/);
    expect(screen.queryByLabelText("SMS code")).toBeNull();
  },
);

test("a code used by a lost response is explained, and a new one is offered at once", async () => {
  const { api } = await openCodeScreen();
  api.on("POST /auth/verify", () => refuse("OTP_INVALID", { isCodeUsed: true }, 401));
  await fillField("SMS code", "482913");
  await screen.findByText(/^That code was right, but the connection dropped/);
  expect(screen.queryByText(/wrong or has expired/)).toBeNull();

  await pressButton("Send a new code");

  expect(await screen.findByText("We sent you a new code.")).toBeOnTheScreen();
});

test("after too many sends, the last code can still be entered", async () => {
  const { api } = await openWelcome();
  const details = { retryAfterSeconds: 600, codeExpiresInSeconds: 200 };
  api.on("POST /auth/otp", () => refuse("RATE_LIMITED", details, 429));

  await submitPhone();

  expect(await screen.findByText(/Enter the last one you got/)).toBeOnTheScreen();
  expect(screen.getByText(/^Resend code in (10:00|09:59)/)).toBeOnTheScreen();
});

test("after too many sends with no valid code, Welcome says how long to wait", async () => {
  const { api } = await openWelcome();
  api.on("POST /auth/otp", () => refuse("RATE_LIMITED", { retryAfterSeconds: 300 }, 429));

  await submitPhone();

  expect(await screen.findByText("Too many tries. Try again in 5 minutes.")).toBeOnTheScreen();
});

async function openCodeScreenDuringSignUpPause() {
  const app = await openWelcome();
  app.api.on("POST /auth/otp", () => ({ expiresInSeconds: 300, signUpPauseSeconds: 120 }));
  await submitPhone();
  return app;
}

test("while sign-ups are paused, a new user learns when to ask again", async () => {
  await openCodeScreenDuringSignUpPause();

  expect(await screen.findByText(/Sign-ups are busy. Please come back in 2 minutes/)).toBeVisible();
});

test("a code that is sent after the pause replaces its notice", async () => {
  const { api } = await openCodeScreenDuringSignUpPause();
  await advanceTime(120_000);
  acceptSignIn(api);

  await pressButton("Resend code");

  expect(await screen.findByText("We sent you a new code.")).toBeVisible();
  expect(screen.queryByText(/^New to Kaadi/)).toBeNull();
});

test("offers Resend code only after 30 seconds", async () => {
  await openCodeScreen();
  await advanceTime(28_000);
  expect(screen.queryByRole("button", { name: "Resend code" })).toBeNull();

  await advanceTime(3000);

  expect(screen.getByRole("button", { name: "Resend code" })).toBeEnabled();
});

test("Resend code requests another code and restarts the countdown", async () => {
  const { api } = await openCodeScreen();
  await advanceTime(31_000);

  await pressButton("Resend code");

  expect(await screen.findByText("Resend code in 00:30")).toBeOnTheScreen();
  expect(api.getRequests("POST /auth/otp")).toHaveLength(2);
});

test("Change number returns to the entered number", async () => {
  await openCodeScreen();

  await pressButton("Change number");

  expect(await screen.findByLabelText("Phone number")).toHaveDisplayValue("0803 000 0001");
});
