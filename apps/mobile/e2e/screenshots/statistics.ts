import type { Page } from "@playwright/test";

import {
  captureScreen,
  createUser,
  openApp,
  pressButton,
  signInSeededUser,
  test,
} from "../helpers";
import { captureRequestStates } from "../helpers/request-states";
import { createSale, getTransactionRows, LONG_NAME } from "../helpers/transactions";

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole("heading", { name }).evaluate((heading) => heading.scrollIntoView());
}

test("Statistics: wallet", async ({ page, context }) => {
  await openApp(page, await signInSeededUser("customer"), "/statistics");
  await page.getByText("Money out by day").waitFor();
  await captureScreen(page, "statistics-week");

  await page.getByRole("tab", { name: "This month" }).click();
  await page.getByText("Money out by day").waitFor();
  await captureScreen(page, "statistics-month");

  await scrollToHeading(page, "Money out by type");
  await captureScreen(page, "statistics-by-type");

  await page.getByRole("radio", { name: "Money in" }).click();
  await captureScreen(page, "statistics-money-in");

  await page.getByRole("tab", { name: "Custom" }).click();
  await page.getByLabel("From").fill("2020-01-01");
  await captureScreen(page, "statistics-range-too-long");

  await pressButton(page, "Last 12 months");
  await pressButton(page, "Apply");
  await page.getByText("Money in by month").waitFor();
  await context.setOffline(true);
  await captureScreen(page, "statistics-year-offline");
});

test("Statistics: no transactions, then one", async ({ page }) => {
  await openApp(page, await createUser(), "/statistics");
  await page.getByText("No money moved").waitFor();
  await captureScreen(page, "statistics-empty");

  await openApp(page, await createUser({ balanceKobo: 999_999_999 }), "/statistics");
  await page.getByText("Money in by day").waitFor();
  await captureScreen(page, "statistics-one-transaction");

  await page.getByRole("radio", { name: "Money out" }).click();
  await captureScreen(page, "statistics-no-money-out");
});

test("Statistics: group sales", async ({ page }) => {
  await openApp(page, await signInSeededUser("super_agent"), "/insights?scope=sales");
  await page.getByText("Sales by day").waitFor();
  await captureScreen(page, "statistics-sales");

  await scrollToHeading(page, "By card value");
  await captureScreen(page, "statistics-sales-by-agent");
});

test("Statistics: one agent with a long name", async ({ page }) => {
  const superAgent = await createUser({ role: "super_agent" });
  const membership = { role: "agent", superAgentId: superAgent.id } as const;
  await createSale(await createUser({ ...membership, fullName: LONG_NAME }), 500_000);
  await openApp(page, superAgent, "/insights?scope=sales");
  await pressButton(page, new RegExp(LONG_NAME));
  await getTransactionRows(page).waitFor();
  await captureScreen(page, "transactions-one-agent");

  await pressButton(page, "View statistics");
  await page.getByRole("heading", { name: "Sales by day" }).waitFor();
  await captureScreen(page, "statistics-one-agent");
});

test("Statistics: without data", async ({ page }) => {
  await captureRequestStates(page, {
    name: "statistics",
    screenPath: "/statistics",
    apiPath: "/stats",
  });
});
