import { captureScreen, createUser, expect, openApp, pressButton, test } from "../helpers";
import { createGroup, saveOutlet } from "../helpers/agents";
import { captureRequestStates } from "../helpers/request-states";
import { LONG_NAME } from "../helpers/transactions";

test("finding cards", async ({ page }) => {
  await openApp(page, await createUser(), "/find-cards");
  await expect(page.getByText("Which state are you in?")).toBeVisible();
  await captureScreen(page, "find-cards-states");

  await pressButton(page, "Enugu");
  await expect(page.getByText("agents have cards")).toBeVisible();
  await captureScreen(page, "find-cards");

  await page.getByRole("searchbox").fill("Awgu");
  await expect(page.getByText("No agent with cards matches")).toBeVisible();
  await captureScreen(page, "find-cards-empty");

  await pressButton(page, "Show all of Enugu");
  await pressButton(page, /Enugu$/);
  await pressButton(page, "Yobe");
  await expect(page.getByText("No listed agent in Yobe")).toBeVisible();
  await captureScreen(page, "find-cards-no-agents");
});

test("finding cards without data", async ({ page }) => {
  await captureRequestStates(page, {
    name: "find-cards",
    screenPath: "/find-cards",
    apiPath: "/outlets",
    startRequest: () => pressButton(page, "Enugu"),
  });
});

test("an agent's shop", async ({ page }) => {
  await openApp(page, (await createGroup()).agent, "/shop");
  await pressButton(page, "Save");
  await captureScreen(page, "shop-errors");

  const { agent } = await createGroup();
  await saveOutlet(agent, {
    name: LONG_NAME,
    state: "Oyo",
    town: "Ibadan",
    address: "Bodija Market, second gate",
    isListed: true,
  });
  await openApp(page, agent, "/shop");
  await expect(page.getByRole("switch")).toBeChecked();
  await captureScreen(page, "shop-form");

  await pressButton(page, "Save");
  await expect(page.getByText("Shop saved")).toBeVisible();
  await captureScreen(page, "shop-saved");
});

test("leaving a shop with unsaved changes", async ({ page }) => {
  await openApp(page, (await createGroup()).agent);
  await pressButton(page, /^My shop/);
  await page.getByLabel("Shop name").fill("Eze Stores");
  await pressButton(page, "Back");
  await expect(page.getByText("Leave without saving?")).toBeVisible();
  await captureScreen(page, "shop-discard");
});

test("an agent's shop without data", async ({ page }) => {
  await captureRequestStates(page, {
    name: "shop",
    screenPath: "/shop",
    apiPath: "/agent/outlet",
    role: "agent",
  });
});
