import { readFile } from "node:fs/promises";

import { groupDigits } from "@/lib/formats/digits";

import {
  createUser,
  createApiClient,
  enterPin,
  expect,
  openApp,
  pressButton,
  runOperatorCommand,
  test,
} from "./helpers";
import { createGroup, recordSale, scanBarcode } from "./helpers/agents";
import { confirmDeposit, fillCardPin } from "./helpers/cards";
import { sellCard } from "./helpers/transactions";

function formatRange(firstCard: { serial: string }, lastCard: { serial: string }): string {
  return `${groupDigits(firstCard.serial)} – ${groupDigits(lastCard.serial)}`;
}

test("acceptance check 10: a sale leaves 9 of 10 cards and ₦500 in today's sales", async ({
  page,
}) => {
  const { agent, addCards } = await createGroup();
  const [card] = await addCards("allocated", 10);
  await openApp(page, agent);
  await expect(page.getByRole("button", { name: "₦500, 10 cards" })).toBeVisible();

  await recordSale(page, card.serial);

  await expect(page.getByRole("button", { name: "₦500, 9, Low stock" })).toBeVisible();
  await expect(page.getByTestId("sales-today")).toHaveText("₦500.00");
});

test("acceptance check 11: only the agent's own super agent sees the sale", async ({
  page,
  secondPage,
}) => {
  const { superAgent, agent, addCards } = await createGroup();
  const [{ serial }] = await addCards("allocated", 1);
  await sellCard(agent, serial);

  await openApp(page, superAgent);
  await pressButton(page, /^Ifeanyi Eze/);
  await pressButton(page, "Transactions");
  await expect(page.getByRole("button", { name: groupDigits(serial) })).toContainText("₦500.00");

  const otherSuperAgent = await createUser({ role: "super_agent" });
  await openApp(secondPage, otherSuperAgent, `/history?scope=sales&agentId=${agent.id}`);
  await expect(secondPage.getByText("We couldn’t find that.")).toBeVisible();
  await expect(secondPage.getByText(groupDigits(serial))).toHaveCount(0);
});

test("agents supplied in a row get consecutive ranges", async ({ page }) => {
  const { superAgent, addCards } = await createGroup();
  await createUser({ role: "agent", superAgentId: superAgent.id, fullName: "Bisi Afolabi" });
  const cards = await addCards("issued", 25);
  await openApp(page, superAgent, "/allocate");
  await pressButton(page, /^Bisi Afolabi.*in stock/);
  await pressButton(page, "10");
  await pressButton(page, "Review serials");
  await pressButton(page, "Allocate 10 cards");

  await pressButton(page, "Next agent");
  await pressButton(page, /^Ifeanyi Eze/);
  await pressButton(page, "Review serials");
  await pressButton(page, "Allocate 10 cards");

  const sheet = page.getByRole("dialog", { name: "Allocated to Ifeanyi Eze" });
  await expect(sheet).toContainText(formatRange(cards[10], cards[19]));
});

test("an agent sees an allocation at once", async ({ page }) => {
  const { superAgent, agent, addCards } = await createGroup();
  const cards = await addCards("issued", 10);
  await openApp(page, agent, "/stock");
  await page.getByRole("button", { name: /^Stock movements/ }).waitFor();

  await createApiClient(superAgent).POST("/superagent/allocations", {
    body: {
      reference: crypto.randomUUID(),
      agentId: agent.id,
      denominationKobo: 50_000,
      quantity: 10,
    },
  });

  await expect(page.getByText(formatRange(cards[0], cards[9]))).toBeVisible();
});

test("a recall starts from the scanned card", async ({ page }) => {
  const { superAgent, agent, addCards } = await createGroup();
  const cards = await addCards("allocated", 10);
  await openApp(page, superAgent, `/agents/${agent.id}`);

  await pressButton(page, "Recall cards");
  await page.getByLabel("Number of cards").fill("4");
  await pressButton(page, "Scan the barcode");
  await scanBarcode(page, cards[6].serial);
  await pressButton(page, "Review serials");
  await pressButton(page, "Recall 4 cards");
  await pressButton(page, "Done");

  await pressButton(page, /^Card stock/);
  await expect(page.getByText(formatRange(cards[0], cards[5]))).toBeVisible();
});

test("cards reported as lost appear in the agent's stock movements", async ({
  page,
  secondPage,
}) => {
  const { superAgent, agent, addCards } = await createGroup();
  const cards = await addCards("allocated", 4);
  await openApp(secondPage, agent, "/stock-movements");
  await openApp(page, superAgent, `/agents/${agent.id}`);

  await pressButton(page, "Report lost cards");
  await pressButton(page, "All 4");
  await pressButton(page, "Review serials");
  await pressButton(page, "Report 4 cards lost");
  await enterPin(page, superAgent.transactionPin);

  await pressButton(secondPage, /^Hauwa Yusuf.*4 × ₦500, Lost$/);
  await expect(secondPage.getByText(formatRange(cards[0], cards[3]))).toBeVisible();
});

test("a card goes from the issue command through allocation and sale to a deposit", async ({
  page,
}, testInfo) => {
  test.slow();
  const { superAgent, agent } = await createGroup();
  const printFilePath = testInfo.outputPath("cards.csv");
  await runOperatorCommand(
    "cards",
    "issue",
    `--super-agent=${superAgent.phone}`,
    "--denomination=2000",
    "--quantity=3",
    `--output=${printFilePath}`,
  );
  const [, firstCardLine] = (await readFile(printFilePath, "utf8")).split("\n");
  const [serial, cardPin] = firstCardLine.split(",");

  await test.step("the super agent allocates the batch", async () => {
    await openApp(page, superAgent);
    await pressButton(page, "Allocate cards, 3 left");
    await pressButton(page, /^Ifeanyi Eze/);
    await pressButton(page, "All 3");
    await pressButton(page, "Review serials");
    await pressButton(page, "Allocate 3 cards");
    await expect(page.getByText("Allocated to Ifeanyi Eze")).toBeVisible();
  });

  await test.step("the agent sells the card", async () => {
    await openApp(page, agent);
    await recordSale(page, serial);
  });

  await test.step("the customer deposits it", async () => {
    await openApp(page, await createUser(), "/deposit?bankCode=058&accountNumber=0123456789");
    await fillCardPin(page, cardPin);
    await confirmDeposit(page);
    await expect(page.getByText("Deposited to Chinedu Etim")).toBeVisible();
  });
});
