import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeApi, failWithNetworkError, refuse } from "@test/helpers/fake-api";
import { buildHome, buildTransaction } from "@test/helpers/fixtures";
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  setOnline,
} from "@test/helpers/render-app";

async function renderStatement() {
  const api = createFakeApi();
  api.home = buildHome({ recentTransactions: [buildTransaction()] });
  api.on("GET /statement", () => new Response("statement"));
  const app = await renderApp({ api, url: "/statement" });
  await fillField("From", "2026-11-01");
  await fillField("To", "2026-11-30");
  return app;
}

test("downloads the chosen dates and shares the file", async () => {
  const { api, device } = await renderStatement();

  await pressButton("Get statement");
  await pressButton("Save or share");

  expect(api.getRequests("GET /statement")).toMatchObject([
    { query: { startDate: "2026-11-01", endDate: "2026-11-30", format: "pdf" } },
  ]);
  expect(device.sharing.shareFile.mock.calls).toMatchObject([
    [{ uri: "file:///Kaadi-statement-2026-11-01-to-2026-11-30.pdf" }],
  ]);
});

test("a locked balance needs the fingerprint before a statement is shared", async () => {
  const { device, restart } = await renderStatement();
  await restart("/profile");
  await fireEvent(await screen.findByLabelText("Fingerprint or face unlock"), "valueChange", true);
  await restart("/statement");
  device.biometrics.authenticate.mockResolvedValue(false);
  await pressButton("Get statement");

  await pressButton("Save or share");
  await advanceTime(100);

  expect(device.sharing.shareFile).not.toHaveBeenCalled();
});

test("more than 366 days cannot be requested", async () => {
  await renderStatement();

  await fillField("From", "2025-11-29");

  expect(screen.getByText("Choose dates up to one year apart.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Get statement" })).toBeDisabled();
});

test("too many rows are refused with what to do", async () => {
  const { api } = await renderStatement();
  api.on("GET /statement", () => refuse("STATEMENT_TOO_LARGE"));

  await pressButton("Get statement");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Choose a shorter period/);
});

test("a failed download keeps the dates and can be tried again", async () => {
  const { api } = await renderStatement();
  api.on("GET /statement", failWithNetworkError);
  await pressButton("Get statement");
  await screen.findByRole("alert");
  api.on("GET /statement", () => new Response("statement"));

  await pressButton("Try again");

  expect(await screen.findByText(/^1–30 Nov/)).toBeOnTheScreen();
});

test("cannot be requested offline", async () => {
  await renderStatement();

  await setOnline(false);

  expect(screen.getByRole("button", { name: "Get statement" })).toBeDisabled();
});

test("a user without transactions is offered Fund wallet", async () => {
  await renderApp({ url: "/statement" });

  expect(await screen.findByRole("button", { name: "Fund wallet" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Get statement" })).toBeNull();
});
