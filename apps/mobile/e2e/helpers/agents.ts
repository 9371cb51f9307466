import { expect, type Page } from "@playwright/test";

import { pressButton } from "./app";
import { createCards, createUser } from "./dev-routes";

export async function createGroup() {
  const superAgent = await createUser({ role: "super_agent" });
  const agent = await createUser({ role: "agent", superAgentId: superAgent.id });

  function addCards(status: "issued" | "allocated" | "sold", quantity: number, valueKobo = 50_000) {
    return createCards({
      valueKobo,
      quantity,
      status,
      superAgentId: superAgent.id,
      agentId: agent.id,
    });
  }

  return { superAgent, agent, addCards };
}

export async function scanBarcode(page: Page, barcode: string): Promise<void> {
  await page.getByLabel("Simulated barcode").fill(barcode);
  await page.getByLabel("Simulated barcode").press("Enter");
}

/** Starts and ends on the agent's Home. */
export async function recordSale(page: Page, serial: string): Promise<void> {
  await pressButton(page, "Record sale");
  await scanBarcode(page, serial);
  await pressButton(page, "Record sale");
  await expect(page.getByText("card sold")).toBeVisible();
  await pressButton(page, "Close");
  // The router's pending history traversal would abort the test's next navigation.
  await page.waitForURL("/");
}
