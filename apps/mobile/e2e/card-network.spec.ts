import {
  createCards,
  createUser,
  enterPin,
  expect,
  openApp,
  pressButton,
  runOperatorCommand,
  test,
} from "./helpers";
import { createGroup, inviteCustomer, recordSale, scanBarcode } from "./helpers/agents";
import { fillField } from "./helpers/payments";
import { sellCard } from "./helpers/transactions";

test("an invited agent sells up to the limit, pays and sells again @main", async ({
  page: groupPage,
  secondPage: agentPage,
}) => {
  test.slow();
  const superAgent = await createUser({ role: "super_agent" });
  const invitee = await createUser({ fullName: "Chioma Obi" });
  const cards = await createCards({
    valueKobo: 50_000,
    quantity: 3,
    status: "issued",
    superAgentId: superAgent.id,
  });
  await openApp(groupPage, superAgent);

  await test.step("the super agent invites the customer", async () => {
    await pressButton(groupPage, "Add agent");
    await fillField(groupPage, "Phone number", invitee.phone);
    await expect(groupPage.getByText("Chioma Obi")).toBeVisible();
    await pressButton(groupPage, "Send invitation");
    await enterPin(groupPage, superAgent.transactionPin);
    await pressButton(groupPage, "Done");
    await pressButton(groupPage, "Back");
  });

  await test.step("the customer accepts on Home", async () => {
    await openApp(agentPage, invitee);
    await pressButton(agentPage, /^Hauwa Yusuf invited you/);
    await pressButton(agentPage, "Accept");
    await enterPin(agentPage, invitee.transactionPin);
    await pressButton(agentPage, "Done");
  });

  await test.step("the super agent allocates three cards", async () => {
    await pressButton(groupPage, /^Chioma Obi/);
    await pressButton(groupPage, "Allocate cards");
    await pressButton(groupPage, "All 3");
    await pressButton(groupPage, "Review serials");
    await pressButton(groupPage, "Allocate 3 cards");
    await pressButton(groupPage, "Done");
  });

  await test.step("the super agent sets a limit of ₦1,000", async () => {
    await pressButton(groupPage, /^Credit limit/);
    await fillField(groupPage, "The most this agent can owe you", "1,000");
    await pressButton(groupPage, "Continue");
    await enterPin(groupPage, superAgent.transactionPin);
    await pressButton(groupPage, "Done");
  });

  await test.step("two sales reach the limit", async () => {
    await recordSale(agentPage, cards[0].serial);
    await recordSale(agentPage, cards[1].serial);
    await expect(agentPage.getByText("Credit limit reached")).toBeVisible();
    await expect(groupPage.getByTestId("agent-debt")).toHaveText("₦1,000.00");
  });

  await test.step("the super agent records a payment", async () => {
    await pressButton(groupPage, "Record payment");
    await pressButton(groupPage, "Everything owed · ₦1,000");
    await pressButton(groupPage, "Continue");
    await enterPin(groupPage, superAgent.transactionPin);
    await pressButton(groupPage, "Done");
  });

  await test.step("the agent sells again", async () => {
    await recordSale(agentPage, cards[2].serial);
    await pressButton(agentPage, /^You owe Hauwa Yusuf/);
    await expect(agentPage.getByTestId("debt-balance")).toHaveText("₦500.00");
  });
});

test("an invitation appears on an open Home", async ({ page }) => {
  const customer = await createUser();
  // A Socket.IO packet that starts with "40" confirms the connection.
  const connection = page
    .waitForEvent("websocket")
    .then((socket) =>
      socket.waitForEvent("framereceived", ({ payload }) => String(payload).startsWith("40")),
    );
  await Promise.all([connection, openApp(page, customer)]);
  await page.getByText("No transactions yet").waitFor();

  await inviteCustomer(await createUser({ role: "super_agent" }), customer);

  await expect(page.getByText("Hauwa Yusuf invited you")).toBeVisible();
});

test("the sale that passes ₦20,000 takes the PIN and continues", async ({ page }) => {
  const { agent, addCards } = await createGroup();
  const [lastCard, ...earlierCards] = await addCards("allocated", 5, 500_000);
  for (const { serial } of earlierCards) await sellCard(agent, serial);
  await openApp(page, agent, "/record-sale");
  await scanBarcode(page, lastCard.serial);
  await pressButton(page, "Record sale");

  await enterPin(page, agent.transactionPin);

  await expect(page.getByText("₦5,000 card sold")).toBeVisible();
});

test("a card that is scanned after its sale shows when it was sold", async ({ page }) => {
  const { agent, addCards } = await createGroup();
  const [{ serial }] = await addCards("allocated", 2);
  await sellCard(agent, serial);
  await openApp(page, agent, "/record-sale");

  await scanBarcode(page, serial);

  await expect(page.getByText(/^You sold this card at \d\d:\d\d/)).toBeVisible();
});

test("the void of a sold card reaches the super agent's open Home", async ({ page }) => {
  const { superAgent, agent, addCards } = await createGroup();
  const [{ serial }] = await addCards("allocated", 1);
  await sellCard(agent, serial);
  await openApp(page, superAgent);
  await expect(page.getByTestId("sales-today")).toHaveText("₦500.00");

  await runOperatorCommand("cards", "void", serial, "--allow-sold", "--reason", "Stolen");

  await expect(page.getByTestId("sales-today")).toHaveText("₦0.00");
});

test("a pause stops an open scanner", async ({ page, secondPage }) => {
  const { superAgent, agent } = await createGroup();
  await openApp(secondPage, agent, "/record-sale");
  await openApp(page, superAgent, `/agents/${agent.id}`);

  await pressButton(page, "Pause selling");
  await enterPin(page, superAgent.transactionPin);

  await expect(secondPage.getByRole("heading", { name: "Your selling is paused" })).toBeVisible();
});

test("a customer finds the shop that an agent listed @main", async ({ page, secondPage }) => {
  const { agent, addCards } = await createGroup();
  await addCards("allocated", 1);
  await openApp(page, agent, "/shop");
  await page.getByRole("switch").click();
  await fillField(page, "Shop name", "Corner Kiosk");
  await pressButton(page, /^State/);
  await pressButton(page, "Yobe");
  await fillField(page, "Town", "Potiskum");
  await fillField(page, "Address", "Beside the motor park");
  await pressButton(page, "Save");
  await pressButton(page, "Done");

  await openApp(secondPage, await createUser());
  await pressButton(secondPage, "Can’t find scratch cards?");
  await pressButton(secondPage, "Yobe");

  await expect(secondPage.getByText("Beside the motor park, Potiskum")).toBeVisible();
});
