import {
  captureScreen,
  createUser,
  expect,
  openApp,
  pressButton,
  runOperatorCommand,
  signInSeededUser,
  suspendRequests,
  test,
} from "../helpers";
import { createGroup } from "../helpers/agents";
import { createSale, LONG_NAME, sellCard } from "../helpers/transactions";

test("super agent Home and agent detail", async ({ page, context }) => {
  await openApp(page, await signInSeededUser("super_agent"));
  await expect(page.getByText("· Owes").first()).toBeVisible();
  await captureScreen(page, "group-home");

  await pressButton(page, /^Sort by/);
  await captureScreen(page, "group-sort");
  await page.getByRole("radio", { name: "Owes most" }).click();
  await page.getByRole("searchbox").fill("a");
  await expect(page.getByText("Ifeanyi Eze")).toBeHidden();
  await captureScreen(page, "group-search");

  await page.getByRole("searchbox").fill("Zzz");
  await expect(page.getByText("No agent matches")).toBeVisible();
  await captureScreen(page, "group-search-empty");
  await pressButton(page, "Show all agents");

  await context.setOffline(true);
  await expect(page.getByText("Offline — last updated")).toBeVisible();
  await captureScreen(page, "group-home-offline");
  await context.setOffline(false);

  await page.getByText("Ifeanyi Eze").click();
  await expect(page.getByRole("button", { name: "Recall cards" })).toBeEnabled();
  await captureScreen(page, "group-agent");
});

test("super agent without agents or cards", async ({ page }) => {
  await openApp(page, await createUser({ role: "super_agent", fullName: LONG_NAME }));
  await expect(page.getByText("You have no agents yet")).toBeVisible();
  await captureScreen(page, "group-home-empty");

  await pressButton(page, "Allocate cards, 0 left");
  await expect(page.getByText("You have no cards to allocate")).toBeVisible();
  await captureScreen(page, "allocate-empty");
});

test("super agent Home while loading and after a failure", async ({ page }) => {
  const failRequests = await suspendRequests(page, "/superagent/**");
  await openApp(page, await createUser({ role: "super_agent" }));
  await expect(page.getByText("Group sales today")).toBeVisible();
  await captureScreen(page, "group-home-loading");

  failRequests();
  await expect(page.getByText("We couldn’t load your agents")).toBeVisible();
  await captureScreen(page, "group-home-error");
});

test("frozen agent", async ({ page }) => {
  const superAgent = await createUser({ role: "super_agent" });
  const agent = await createUser({
    role: "agent",
    superAgentId: superAgent.id,
    fullName: LONG_NAME,
  });
  await runOperatorCommand("accounts", "freeze", agent.phone, "--reason=Phone stolen");
  await openApp(page, superAgent, `/agents/${agent.id}`);
  await expect(page.getByText("This agent’s account is frozen")).toBeVisible();
  await captureScreen(page, "group-agent-frozen");
});

test("a group near its credit limit, whose agent has no cards", async ({ page }) => {
  const superAgent = await createUser({ role: "super_agent", creditLimitKobo: 600_000 });
  await createSale(await createUser({ role: "agent", superAgentId: superAgent.id }), 500_000);
  await openApp(page, superAgent);
  await captureScreen(page, "group-home-near-limit", page.getByText("No stock"));
});

test("allocation form", async ({ page }) => {
  await openApp(page, await signInSeededUser("super_agent"), "/allocate");
  const firstAgent = page.getByRole("button", { name: "in stock" }).first();
  await expect(firstAgent).toBeVisible();
  await captureScreen(page, "allocate-agents");

  await firstAgent.click();
  await page.getByRole("radio").first().click();
  await pressButton(page, "50");
  await captureScreen(page, "allocate-form");

  await page.getByLabel("Number of cards").fill("9999");
  await pressButton(page, "Review serials");
  await captureScreen(page, "allocate-too-few-cards", page.getByText("Not enough cards"));

  await pressButton(page, "Scan the barcode");
  await captureScreen(page, "allocate-scanner");
});

test("allocation confirmation", async ({ page }) => {
  const { superAgent, agent, addCards } = await createGroup();
  await addCards("issued", 30);
  await addCards("allocated", 5);
  await addCards("issued", 100);
  await openApp(page, superAgent, `/allocate?agentId=${agent.id}`);
  await pressButton(page, "50");
  await pressButton(page, "Review serials");
  await expect(page.getByText("30 cards", { exact: true })).toBeVisible();
  await captureScreen(page, "allocate-review");

  const failRequests = await suspendRequests(page, "/superagent/allocations", { times: 1 });
  await pressButton(page, "Allocate 50 cards");
  await captureScreen(page, "allocate-submitting");

  failRequests();
  await expect(page.getByText("Checking your stock movement")).toBeVisible();
  await captureScreen(page, "allocate-unconfirmed");

  await pressButton(page, "Try again");
  await pressButton(page, "Allocate 50 cards");
  await expect(page.getByText("Allocated to Ifeanyi Eze")).toBeVisible();
  await captureScreen(page, "allocate-success");
});

test("recall", async ({ page }) => {
  const { superAgent, agent, addCards } = await createGroup();
  const cards = await addCards("allocated", 24);
  await openApp(page, superAgent, `/recall?agentId=${agent.id}`);
  await pressButton(page, "10");
  await captureScreen(page, "recall-form");

  await pressButton(page, "Review serials");
  await expect(page.getByRole("button", { name: "Recall 10 cards" })).toBeEnabled();
  await sellCard(agent, cards[1].serial);
  await pressButton(page, "Recall 10 cards");
  await expect(page.getByText("9 cards")).toBeVisible();
  await captureScreen(page, "recall-stock-changed");

  await pressButton(page, "Recall 10 cards");
  await expect(page.getByText("Recalled from Ifeanyi Eze")).toBeVisible();
  await captureScreen(page, "recall-success");
});

test("unallocated stock and its movements", async ({ page }) => {
  await openApp(page, await signInSeededUser("super_agent"), "/stock");
  await expect(page.getByText("Allocations, recalls and losses")).toBeVisible();
  await captureScreen(page, "group-stock");

  await pressButton(page, /^Stock movements/);
  const firstAllocation = page.getByRole("button", { name: /Allocated$/ }).first();
  await expect(firstAllocation).toBeVisible();
  await captureScreen(page, "group-stock-movements");

  await firstAllocation.click();
  await captureScreen(page, "group-stock-movement");
});
