import { screen } from "@testing-library/react-native";

import { createFakeApi, refuse } from "@test/helpers/fake-api";
import { createFakeDevice } from "@test/helpers/fake-device";
import { fillField, pressButton, renderApp } from "@test/helpers/render-app";

import { acceptSignIn, submitPhone } from "@test/helpers/sign-in-steps";

test.each([
  ["customer", ["Home", "Transactions", "Statistics", "Support", "Profile"]],
  ["agent", ["Home", "Sales", "Wallet", "Support", "Profile"]],
  ["super_agent", ["Home", "Sales", "Wallet", "Support", "Profile"]],
] as const)("role %s has the tabs %j", async (role, expectedLabels) => {
  await renderApp({ role });

  const tabs = await screen.findAllByLabelText(/ tab$/);

  expect(tabs).toHaveLength(5);
  tabs.forEach((tab, index) => expect(tab).toHaveAccessibleName(`${expectedLabels[index]} tab`));
});

test("the Support tab shows the unread count", async () => {
  const api = createFakeApi();
  api.home.unreadSupportCount = 2;

  await renderApp({ api });

  expect(await screen.findByLabelText("Support tab")).toHaveTextContent(/2/);
});

test.each(["/", "/set-up/name"])("a signed-out user who opens %s gets Welcome", async (url) => {
  const { getPathname } = await renderApp({ role: null, url });

  expect(getPathname()).toBe("/welcome");
});

test.each(["/welcome", "/set-up/name"])("a signed-in user who opens %s gets Home", async (url) => {
  const { getPathname } = await renderApp({ url });

  expect(getPathname()).toBe("/");
});

test("signing in after a revoked session starts at Home", async () => {
  const api = createFakeApi();
  api.on("GET /home", () => refuse("UNAUTHENTICATED", {}, 401));
  const { getPathname } = await renderApp({ api, url: "/fund" });
  await screen.findByLabelText("Phone number");
  api.on("GET /home", () => api.home);
  acceptSignIn(api);

  await submitPhone();
  await fillField("SMS code", "482913");
  await screen.findByLabelText("Home tab");

  expect(getPathname()).toBe("/");
});

test.each([
  ["empty", () => Promise.resolve(null)],
  ["unreadable", () => Promise.reject(new Error("Could not decrypt the value"))],
])("a launch with an %s secure store shows sign-in and no cached data", async (_state, getItem) => {
  const { device, restart } = await renderApp();
  await screen.findByText("₦24,350.00");
  device.secureStorage.getItem.mockImplementation(getItem);

  await restart();

  expect(await screen.findByLabelText("Phone number")).toBeOnTheScreen();
  expect(screen.queryByText("₦24,350.00", { includeHiddenElements: true })).toBeNull();
});

test("an unknown link offers Home", async () => {
  await renderApp({ url: "/unknown" });

  await pressButton("Go to Home");

  expect(await screen.findByLabelText("Home tab")).toBeOnTheScreen();
});

test("Try again recovers from a render error", async () => {
  jest.spyOn(console, "error").mockImplementation(jest.fn());
  const device = createFakeDevice();
  const Tabs = jest.fn(device.Tabs).mockImplementation(() => {
    throw new Error("Render failed");
  });
  await renderApp({ device: { ...device, Tabs } });
  expect(await screen.findByText("Something went wrong")).toBeOnTheScreen();
  Tabs.mockImplementation(device.Tabs);

  await pressButton("Try again");

  expect(await screen.findByLabelText("Home tab")).toBeOnTheScreen();
});
