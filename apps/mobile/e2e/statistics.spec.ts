import { createUser, expect, openApp, pressButton, setProviderMode, test } from "./helpers";
import {
  createAirtimePurchase,
  createSale,
  getTransactionRows,
  LONG_NAME,
} from "./helpers/transactions";

test("a type opens the transactions that make up its total @main", async ({ page }) => {
  const user = await createUser({ balanceKobo: 500_000 });
  await createAirtimePurchase(user, 20_000);
  await createAirtimePurchase(user, 50_000);
  await setProviderMode(user, "failed");
  await createAirtimePurchase(user, 10_000);
  await openApp(page, user, "/statistics");

  await pressButton(page, /^Airtime 2 transactions ₦700\.00/);

  await expect(getTransactionRows(page)).toHaveText([/−₦500\.00/, /−₦200\.00/]);
});

test("a custom range of a year has a bar for each month", async ({ page }) => {
  await openApp(page, await createUser({ balanceKobo: 500_000 }), "/statistics");

  await page.getByRole("tab", { name: "Custom" }).click();
  await pressButton(page, "Last 12 months");
  await pressButton(page, "Apply");

  await expect(page.getByRole("img", { name: /, ₦0\.00$/ })).toHaveCount(11);
  await expect(page.getByRole("img", { name: /, ₦5,000\.00$/ })).toHaveCount(1);
});

test("touching a bar shows its value", async ({ page }) => {
  await openApp(page, await createUser({ balanceKobo: 500_000 }), "/statistics");
  await expect(page.getByText(/ · ₦5,000\.00$/)).toBeVisible();

  await page
    .getByRole("img", { name: /, ₦0\.00$/ })
    .first()
    .tap();

  await expect(page.getByText(/ · ₦0\.00$/)).toBeVisible();
});

test("dragging across the bars moves the selection", async ({ page }) => {
  await openApp(page, await createUser({ balanceKobo: 500_000 }), "/statistics");

  for (const [start, end] of [
    ["Mon", "Sun"],
    ["Sat", "Tue"],
  ]) {
    const endBar = page.getByRole("img", { name: `${end}, ` });
    await page.getByRole("img", { name: `${start}, ` }).dragTo(endBar, { steps: 10 });
    await expect(page.getByText(new RegExp(`^${end}, .* · ₦`))).toBeVisible();
  }
});

test("the empty state becomes one bar and one slice after the first sale", async ({ page }) => {
  const agent = await createUser({ role: "agent" });
  await openApp(page, agent, "/insights?scope=sales");
  await expect(page.getByText("No cards were sold in this period.")).toBeVisible();

  await createSale(agent, 50_000);

  await expect(page.getByRole("img", { name: /^\w{3}, \d+ \w{3}, ₦500\.00$/ })).toHaveCount(1);
  await expect(page.getByRole("group").filter({ hasText: "₦500 cards" })).toHaveText(
    /1 sold.*₦500\.00.*100%/,
  );
});

test("a super agent opens one agent's sales from the group's statistics", async ({ page }) => {
  const superAgent = await createUser({ role: "super_agent" });
  const membership = { role: "agent", superAgentId: superAgent.id } as const;
  await createSale(await createUser({ ...membership, fullName: "Bola Ade" }), 100_000);
  await createSale(await createUser({ ...membership, balanceKobo: 900_000 }), 50_000);
  await openApp(page, superAgent, "/sales");
  await pressButton(page, "View statistics");

  await pressButton(page, "Ifeanyi Eze 1 sold ₦500.00 33%");

  await expect(page.getByRole("heading", { name: "Ifeanyi Eze" })).toBeVisible();
  await expect(getTransactionRows(page)).toHaveText([/Not used yet.*₦500\.00/]);
});

test("one agent's statistics show that agent's name", async ({ page }) => {
  const superAgent = await createUser({ role: "super_agent" });
  const membership = { role: "agent", superAgentId: superAgent.id } as const;
  await createSale(await createUser(membership), 100_000);
  await createSale(await createUser({ ...membership, fullName: LONG_NAME }), 50_000);
  await openApp(page, superAgent, "/insights?scope=sales");

  await pressButton(page, new RegExp(LONG_NAME));
  await pressButton(page, "View statistics");

  await expect(page.getByRole("group", { name: "Sales, ₦500.00" })).toBeVisible();
  await expect(page.getByRole("heading", { name: LONG_NAME })).toBeVisible();
});
