import { getTimestampAfter } from "@test/helpers/fixtures";
import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeApi, neverRespond, refuse } from "@test/helpers/fake-api";
import { createFakeDevice } from "@test/helpers/fake-device";
import { advanceTime, pressButton, renderApp, setOnline } from "@test/helpers/render-app";

import { openWelcome, submitPhone } from "@test/helpers/sign-in-steps";

test.each(["0803 000 0001", "+234 (0) 803-000-0001"])(
  "requests a code for %s in E.164",
  async (text) => {
    const { api } = await openWelcome();

    await submitPhone(text);

    expect(api.getRequests("POST /auth/otp")).toMatchObject([
      { body: { phone: "+2348030000001" } },
    ]);
  },
);

test.each(["", "080300000012"])("asks for a Nigerian mobile number after %j", async (text) => {
  const { api } = await openWelcome();

  await submitPhone(text);

  expect(screen.getByRole("alert")).toHaveTextContent(/Enter a Nigerian mobile number/);
  expect(api.getRequests("POST /auth/otp")).toEqual([]);
});

test("offers Try again after 15 seconds and keeps the number", async () => {
  const { api } = await openWelcome();
  api.on("POST /auth/otp", neverRespond);
  await submitPhone("08030000001");

  await advanceTime(14_000);
  expect(screen.getByRole("button", { name: "Continue" })).toBeBusy();
  await advanceTime(1000);

  expect(await screen.findByRole("button", { name: "Try again" })).toBeEnabled();
  expect(screen.getByLabelText("Phone number")).toHaveDisplayValue("0803 000 0001");
});

test("says that the code was not sent when the SMS gateway fails", async () => {
  const { api } = await openWelcome();
  api.on("POST /auth/otp", () => refuse("SMS_NOT_SENT", {}, 503));

  await submitPhone();

  expect(await screen.findByText("We couldn’t send your code. Try again.")).toBeOnTheScreen();
});

test("disables Continue for a locked number until the lock ends", async () => {
  const { api } = await openWelcome();
  api.on("POST /auth/otp", () => refuse("OTP_LOCKED", { lockedUntil: getTimestampAfter(45_000) }));

  await submitPhone();
  expect(await screen.findByRole("button", { name: /Try again in 00:4\d/ })).toBeDisabled();
  await advanceTime(47_000);

  expect(screen.getByRole("button", { name: "Continue" })).toBeEnabled();
});

test("shows the offline label", async () => {
  await openWelcome();

  await setOnline(false);

  expect(screen.getByText("You’re offline. Connect to continue.")).toBeOnTheScreen();
});

test.each([
  ["Terms of service", "https://kaadi.test/terms"],
  ["Privacy policy", "https://kaadi.test/privacy"],
])("%s opens %s", async (name, expectedUrl) => {
  const { device } = await openWelcome();

  await fireEvent.press(screen.getByRole("link", { name }));

  expect(device.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test("Try again restores the session after a secure storage error", async () => {
  const device = createFakeDevice();
  device.secureStorage.getItem.mockRejectedValueOnce(new Error("Keystore is busy"));
  await renderApp({ device });
  expect(screen.getByText("We couldn’t open your saved sign-in.")).toBeOnTheScreen();

  await pressButton("Try again");

  expect(await screen.findByLabelText("Home tab")).toBeOnTheScreen();
});

test("a user who was signed out by a freeze is told so", async () => {
  const api = createFakeApi();
  api.on("GET /home", () => refuse("UNAUTHENTICATED", { isFrozen: true }, 401));

  await renderApp({ api });

  expect(await screen.findByText(/^Your account was frozen/)).toBeOnTheScreen();
});
