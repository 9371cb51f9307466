import { readFile } from "node:fs/promises";

import { groupDigits } from "@/lib/formats/digits";

import {
  createUser,
  dropNextResponse,
  expect,
  openApp,
  pressButton,
  runOperatorCommand,
  test,
} from "./helpers";
import { createGroup, recordSale, scanBarcode } from "./helpers/agents";
import { submitCardPin } from "./helpers/cards";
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

test("a sale whose response was lost counts once after Try again", async ({ page }) => {
  const { agent, addCards } = await createGroup();
  const [card] = await addCards("allocated", 2);
  await openApp(page, agent, "/record-sale");
  await scanBarcode(page, card.serial);
  await dropNextResponse(page, "/agent/sales");
  await pressButton(page, "Record sale");

  await pressButton(page, "Try again");

  await expect(page.getByText("₦500 card sold")).toBeVisible();
  await pressButton(page, "Close");
  await expect(page.getByTestId("sales-today")).toHaveText("₦500.00");
});

test("agents supplied in a row get consecutive ranges, and see them at once", async ({
  page,
  secondPage,
}) => {
  const { superAgent, agent, addCards } = await createGroup();
  await createUser({ role: "agent", superAgentId: superAgent.id, fullName: "Bisi Afolabi" });
  const cards = await addCards("issued", 25);
  await openApp(secondPage, agent, "/stock");
  await openApp(page, superAgent);

  await pressButton(page, "Allocate cards, 25 left");
  await pressButton(page, /^Bisi Afolabi/);
  await pressButton(page, "10");
  await pressButton(page, "Review serials");
  await expect(page.getByText(formatRange(cards[0], cards[9]))).toBeVisible();
  await pressButton(page, "Allocate 10 cards");
  await pressButton(page, "Next agent");
  await pressButton(page, /^Ifeanyi Eze/);
  await pressButton(page, "Review serials");
  await pressButton(page, "Allocate 10 cards");
  await pressButton(page, "Done");

  await expect(page.getByRole("button", { name: "Allocate cards, 5 left" })).toBeVisible();
  await expect(secondPage.getByText(formatRange(cards[10], cards[19]))).toBeVisible();
});

test("an allocation whose response was lost moves its cards once after Try again", async ({
  page,
}) => {
  const { superAgent, agent, addCards } = await createGroup();
  await addCards("issued", 25);
  await openApp(page, superAgent, `/agents/${agent.id}`);
  await pressButton(page, "Allocate cards");
  await pressButton(page, "10");
  await pressButton(page, "Review serials");
  await dropNextResponse(page, "/superagent/allocations");
  await pressButton(page, "Allocate 10 cards");

  await pressButton(page, "Try again");
  await pressButton(page, "Done");

  await expect(page.getByRole("button", { name: "₦500, 10 cards" })).toBeVisible();
});

test("a recall from a scanned card appears in the agent's stock movements", async ({
  page,
  secondPage,
}) => {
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
  await expect(page.getByRole("button", { name: "₦500, 6, Low stock" })).toBeVisible();

  await openApp(secondPage, agent, "/stock");
  await pressButton(secondPage, /^Stock movements/);
  await pressButton(secondPage, /^Hauwa Yusuf.*4 × ₦500, Recalled$/);
  await expect(secondPage.getByText(formatRange(cards[6], cards[9]))).toBeVisible();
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
    await submitCardPin(page, cardPin);
    await pressButton(page, "Deposit ₦2,000.00");
    await expect(page.getByText("Deposited to Chinedu Etim")).toBeVisible();
  });
});
