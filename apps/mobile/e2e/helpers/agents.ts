import { expect, type Page } from "@playwright/test";

import type { Outlet } from "@/lib/outlets/requests";

import { createApiClient } from "./api";
import { pressButton } from "./app";
import { createCards, createUser, type TestUser } from "./dev-routes";

export async function createGroup(
  agentOptions: { fullName?: string; creditLimitKobo?: number } = {},
) {
  const superAgent = await createUser({ role: "super_agent" });
  const agent = await createUser({ ...agentOptions, role: "agent", superAgentId: superAgent.id });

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

export async function inviteCustomer(superAgent: TestUser, { phone }: TestUser): Promise<void> {
  const body = { reference: crypto.randomUUID(), transactionPin: superAgent.transactionPin, phone };
  await createApiClient(superAgent).POST("/superagent/invitations", { body });
}

export async function saveOutlet(agent: TestUser, outlet: Outlet): Promise<void> {
  const body = { ...outlet, reference: crypto.randomUUID() };
  await createApiClient(agent).PUT("/agent/outlet", { body });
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
