import { captureScreen, createUser, openApp, pressButton, test } from "../helpers";
import { suspendRequests } from "../helpers/network";
import { LONG_NAME } from "../helpers/transactions";

test("Statement: form, result and invalid dates", async ({ page }) => {
  const user = await createUser({ fullName: LONG_NAME, balanceKobo: 2_435_000 });
  await openApp(page, user, "/transactions");
  await page.getByText("Scratch card", { exact: true }).last().waitFor();
  await captureScreen(page, "statement-entry");

  await pressButton(page, "Get a statement");
  await captureScreen(page, "statement-form");

  await pressButton(page, "Get statement");
  await page.getByText("Your statement is ready").waitFor();
  await captureScreen(page, "statement-ready");

  await pressButton(page, "Get another statement");
  await page.getByLabel("From").fill("2020-01-01");
  await captureScreen(page, "statement-invalid-dates");
});

test("Statement: submitting, failed and offline", async ({ page, context }) => {
  const failRequests = await suspendRequests(page, "/statement*");
  await openApp(page, await createUser({ balanceKobo: 2_435_000 }), "/statement");
  await pressButton(page, "Get statement");
  await captureScreen(page, "statement-submitting");

  failRequests();
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "statement-error");

  await pressButton(page, "Last month");
  await context.setOffline(true);
  await captureScreen(page, "statement-offline");
});

test("Statement: empty", async ({ page }) => {
  await openApp(page, await createUser(), "/statement");
  await page.getByRole("button", { name: "Fund wallet" }).last().waitFor();
  await captureScreen(page, "statement-empty");
});
