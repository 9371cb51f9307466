import {
  captureScreen,
  enterPin,
  expect,
  openApp,
  pressButton,
  signInSeededUser,
  suspendRequests,
  test,
} from "../helpers";
import { createGroup, scanBarcode } from "../helpers/agents";
import { fillField } from "../helpers/payments";
import { captureRequestStates } from "../helpers/request-states";
import { LONG_NAME, sellCard } from "../helpers/transactions";

test("an agent's debt", async ({ page }) => {
  await openApp(page, await signInSeededUser("agent"), "/debt");
  await expect(page.getByText(/^Owed/).first()).toBeVisible();
  await captureScreen(page, "debt-history");

  await openApp(page, (await createGroup()).agent, "/debt");
  await expect(page.getByText("No sales or payments yet")).toBeVisible();
  await captureScreen(page, "debt-empty");
});

test("a debt's history without data", async ({ page }) => {
  await captureRequestStates(page, {
    name: "debt",
    screenPath: "/debt",
    apiPath: "/debt/history",
    role: "agent",
  });
});

test("a group's debts", async ({ page }) => {
  await openApp(page, await signInSeededUser("super_agent"), "/debt?scope=agents");
  await expect(page.getByText(/^Owed/).first()).toBeVisible();
  await captureScreen(page, "debt-of-agents");

  await page.goto("/debt");
  await expect(page.getByText(/^Owed/).first()).toBeVisible();
  await captureScreen(page, "debt-to-operator");
});

test("selling up to the credit limit", async ({ page }) => {
  const { agent, addCards } = await createGroup({ creditLimitKobo: 2_500_000 });
  const cards = await addCards("allocated", 8, 500_000);
  for (const { serial } of cards.slice(0, 4)) await sellCard(agent, serial);
  await openApp(page, agent, "/record-sale");
  await scanBarcode(page, cards[4].serial);
  await pressButton(page, "Record sale");
  await captureScreen(page, "sale-pin");

  await enterPin(page, agent.transactionPin);
  await expect(page.getByRole("heading", { name: "Credit limit reached" })).toBeVisible();
  await captureScreen(page, "sale-at-limit");

  await pressButton(page, "Close");
  await captureScreen(page, "agent-home-at-limit");
});

test("recording and reversing a payment", async ({ page }) => {
  const { superAgent, agent, addCards } = await createGroup({ fullName: LONG_NAME });
  for (const { serial } of await addCards("allocated", 3, 500_000)) await sellCard(agent, serial);
  await openApp(page, superAgent, `/agents/${agent.id}`);
  await pressButton(page, "Record payment");
  await fillField(page, "Amount received", "10,000");
  await captureScreen(page, "remittance-form");

  await pressButton(page, "Continue");
  await captureScreen(page, "remittance-pin");

  const failRequests = await suspendRequests(page, "/superagent/remittances", { times: 1 });
  await enterPin(page, superAgent.transactionPin);
  await captureScreen(page, "remittance-submitting");

  failRequests();
  await expect(page.getByText("Checking your payment record")).toBeVisible();
  await captureScreen(page, "remittance-unknown");

  await pressButton(page, "Try again");
  await enterPin(page, superAgent.transactionPin);
  await expect(page.getByText("Payment recorded")).toBeVisible();
  await captureScreen(page, "remittance-success");

  await pressButton(page, "Done");
  await pressButton(page, /^Sales and payments/);
  await expect(page.getByText("Tap to reverse")).toBeVisible();
  await captureScreen(page, "debt-of-agent");

  await pressButton(page, /Tap to reverse/);
  await captureScreen(page, "remittance-reversal");
});

test("setting a credit limit", async ({ page }) => {
  const { superAgent, agent } = await createGroup();
  await openApp(page, superAgent, `/credit-limit?agentId=${agent.id}`);
  await pressButton(page, "₦50,000");
  await captureScreen(page, "credit-limit-form");

  await pressButton(page, "Continue");
  for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) await enterPin(page, "9071");
  await expect(page.getByRole("timer")).toBeVisible();
  await captureScreen(page, "credit-limit-locked");
});
