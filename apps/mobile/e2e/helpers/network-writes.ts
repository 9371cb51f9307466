import type { Page } from "@playwright/test";

import type { MovementKind } from "@/lib/agents/types";

import { createGroup, scanBarcode } from "./agents";
import { createApiClient, readBody } from "./api";
import { enterPin, pressButton } from "./app";
import type { TestUser } from "./dev-routes";
import { fillField } from "./payments";
import type { ValueWrite, WriteForm } from "./value-writes";

const AMOUNT_KOBO = 50_000;

async function readDebtKobo(agent: TestUser): Promise<number> {
  return (await readBody(createApiClient(agent).GET("/debt"))).balanceKobo;
}

async function createSaleForm(): Promise<WriteForm> {
  const { agent, addCards } = await createGroup();
  const [{ serial }] = await addCards("allocated", 1, AMOUNT_KOBO);
  return {
    user: agent,
    screenPath: "/record-sale",
    fillForm: (page) => scanBarcode(page, serial),
    confirm: (page) => pressButton(page, "Record sale"),
    countWrites: async () => (await readDebtKobo(agent)) / AMOUNT_KOBO,
  };
}

async function createRemittanceForm(): Promise<WriteForm> {
  const { superAgent, agent } = await createGroup();
  return {
    user: superAgent,
    screenPath: `/record-payment?agentId=${agent.id}`,
    fillForm: async (page) => {
      await fillField(page, "Amount received", "500");
      await pressButton(page, "Continue");
    },
    confirm: (page) => enterPin(page, superAgent.transactionPin),
    countWrites: async () => Math.abs(await readDebtKobo(agent)) / AMOUNT_KOBO,
  };
}

async function createMovementForm(
  kind: MovementKind,
  screenPath: string,
  confirm: (page: Page, superAgent: TestUser) => Promise<void>,
): Promise<WriteForm> {
  const { superAgent, agent, addCards } = await createGroup();
  await addCards(kind === "allocation" ? "issued" : "allocated", 40);
  return {
    user: superAgent,
    screenPath: `${screenPath}?agentId=${agent.id}`,
    fillForm: async (page) => {
      await pressButton(page, "10");
      await pressButton(page, "Review serials");
    },
    confirm: (page) => confirm(page, superAgent),
    countWrites: async () => {
      const { items } = await readBody(createApiClient(superAgent).GET("/stock/movements"));
      return items.filter((movement) => movement.kind === kind).length;
    },
  };
}

/** The card network's writes that move value. */
export const NETWORK_WRITES: ValueWrite[] = [
  {
    name: "sale",
    apiPath: "/agent/sales",
    successText: "₦500 card sold",
    earlierText: /^You sold the ₦500 card/,
    createForm: createSaleForm,
  },
  {
    name: "allocation",
    apiPath: "/superagent/allocations",
    successText: "Allocated to Ifeanyi Eze",
    earlierText: /^Allocated to Ifeanyi Eze earlier: 10 × ₦500/,
    createForm: () =>
      createMovementForm("allocation", "/allocate", (page) =>
        pressButton(page, "Allocate 10 cards"),
      ),
  },
  {
    name: "recall",
    apiPath: "/superagent/recalls",
    successText: "Recalled from Ifeanyi Eze",
    earlierText: /^Recalled from Ifeanyi Eze earlier: 10 × ₦500/,
    createForm: () =>
      createMovementForm("recall", "/recall", (page) => pressButton(page, "Recall 10 cards")),
  },
  {
    name: "loss",
    apiPath: "/superagent/losses",
    successText: "Lost cards cancelled",
    earlierText: /^Lost cards cancelled earlier: 10 × ₦500/,
    createForm: () =>
      createMovementForm("loss", "/report-lost", async (page, { transactionPin }) => {
        await pressButton(page, "Report 10 cards lost");
        await enterPin(page, transactionPin);
      }),
  },
  {
    name: "remittance",
    apiPath: "/superagent/remittances",
    successText: "Payment recorded",
    earlierText: /^₦500.00 from Ifeanyi Eze was recorded/,
    createForm: createRemittanceForm,
  },
];
