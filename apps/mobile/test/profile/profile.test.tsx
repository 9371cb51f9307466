import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeApi } from "@test/helpers/fake-api";
import { createFakeDevice } from "@test/helpers/fake-device";
import { buildUser, buildWallet } from "@test/helpers/fixtures";
import { fillField, pressButton, renderApp, setOnline } from "@test/helpers/render-app";

const BIOMETRIC_LABEL = "Fingerprint or face unlock";

test("Profile shows the name, phone number and role", async () => {
  await renderApp({ url: "/profile", role: "super_agent" });

  expect(await screen.findByText("Amaka Obi")).toBeVisible();
  expect(screen.getByText("0803 000 0001")).toBeVisible();
  expect(screen.getByText("Super agent")).toBeVisible();
});

test("the limits screen shows how much of today’s limit is used", async () => {
  const api = createFakeApi();
  api.home.wallet = buildWallet({ remainingDailyLimitKobo: 37_250_000 });
  await renderApp({ api, url: "/profile" });

  await pressButton(/₦372,500.00 left today/);

  expect(
    await screen.findByText("₦127,500.00 of ₦500,000.00 used. Resets at midnight."),
  ).toBeVisible();
});

test("after a PIN reset, the limits screen shows the cap and its end", async () => {
  const api = createFakeApi();
  api.home.user = buildUser({ cappedUntil: "2099-01-09T08:26:00Z" });
  api.home.wallet = buildWallet({ remainingDailyLimitKobo: 1_500_000 });

  await renderApp({ api, url: "/limits" });

  expect(await screen.findByText("₦5,000.00 of ₦20,000.00 used.")).toBeVisible();
  expect(screen.getByText(/up to ₦20,000.00 until 9 Jan 2099, 09:26/)).toBeVisible();
});

test.each([
  ["Up to ₦5,000.00", /₦10\.00$/],
  ["Up to ₦50,000.00", /₦25\.00$/],
  ["Above ₦50,000.00", /₦50\.00$/],
])("the fee tier %s shows the server’s fee", async (label, expectedFee) => {
  await renderApp({ url: "/limits" });

  expect((await screen.findByText(label)).parent).toHaveTextContent(expectedFee);
});

test.each([true, false])(
  "after a biometric prompt that returns %s, the switch matches",
  async (isAuthenticated) => {
    const { device } = await renderApp({ url: "/profile" });
    device.biometrics.authenticate.mockResolvedValue(isAuthenticated);

    await fireEvent(await screen.findByLabelText(BIOMETRIC_LABEL), "valueChange", true);

    expect(screen.getByLabelText(BIOMETRIC_LABEL)).toHaveProp("on", isAuthenticated);
  },
);

test("without an enrolled fingerprint or face, an explanation replaces the switch", async () => {
  const device = createFakeDevice();
  device.biometrics.isAvailable.mockResolvedValue(false);

  await renderApp({ device, url: "/profile" });

  expect(await screen.findByText("Set one up in your phone’s settings first")).toBeVisible();
  expect(screen.queryByLabelText(BIOMETRIC_LABEL)).toBeNull();
});

test.each([
  ["Yes, sign out", "/welcome"],
  ["Cancel", "/profile"],
])("answering the sign-out question with %s leads to %s", async (answer, expectedPathname) => {
  const app = await renderApp({ url: "/profile" });

  await pressButton("Sign out");
  await pressButton(answer);

  expect(app.getPathname()).toBe(expectedPathname);
});

test("signing out deletes the saved receipts and statements", async () => {
  const { device } = await renderApp({ url: "/profile" });
  await pressButton("Sign out");
  expect(device.sharing.deleteFiles).not.toHaveBeenCalled();

  await pressButton("Yes, sign out");

  expect(device.sharing.deleteFiles).toHaveBeenCalledTimes(1);
});

test("signing out warns about an unsent message", async () => {
  await renderApp({ url: "/support" });
  await setOnline(false);
  await fillField("Message", "Hello");
  await pressButton("Send message");
  await fireEvent.press(screen.getByLabelText("Profile tab"));

  await pressButton("Sign out");

  expect(screen.getByText(/^1 message to support hasn’t been sent/)).toBeOnTheScreen();
});

test("Profile links to the privacy policy", async () => {
  const { device } = await renderApp({ url: "/profile" });

  await fireEvent.press(await screen.findByRole("link", { name: "Privacy policy" }));

  expect(device.openUrl).toHaveBeenCalledWith("https://kaadi.test/privacy");
});

test("a session stored by 1.0.0 still works", async () => {
  const device = createFakeDevice();
  const user = { ...buildUser(), cappedUntil: undefined, nameChangeAvailableAt: undefined };
  const session = JSON.stringify({ accessToken: "old-token", user });
  await device.secureStorage.setItem("kaadi.session.https___api.kaadi.test", session);

  const { api } = await renderApp({ device, role: null, url: "/limits" });

  expect(await screen.findByText("Left of today’s limit")).toBeVisible();
  expect(api.getRequests("GET /home")[0].headers.get("Authorization")).toBe("Bearer old-token");
});
