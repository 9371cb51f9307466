import {
  captureScreen,
  createUser,
  enterPin,
  expect,
  openApp,
  pressButton,
  suspendRequests,
  test,
} from "../helpers";
import { createGroup, inviteCustomer } from "../helpers/agents";
import { fillField } from "../helpers/payments";
import { captureRequestStates } from "../helpers/request-states";
import { LONG_NAME } from "../helpers/transactions";

test("pausing and removing an agent", async ({ page }) => {
  const { superAgent, agent, addCards } = await createGroup({ fullName: LONG_NAME });
  await addCards("allocated", 12);
  await openApp(page, superAgent, `/agents/${agent.id}`);
  await pressButton(page, "Pause selling");
  await captureScreen(page, "pause-pin");

  const failRequests = await suspendRequests(page, `/superagent/agents/${agent.id}`, { times: 1 });
  await enterPin(page, superAgent.transactionPin);
  failRequests();
  await expect(page.getByText("We couldn’t confirm this")).toBeVisible();
  await captureScreen(page, "pause-unconfirmed");

  await enterPin(page, superAgent.transactionPin);
  await pressButton(page, "Done");
  await captureScreen(page, "group-agent-paused", page.getByText(LONG_NAME).last());

  await pressButton(page, "Remove agent");
  await captureScreen(page, "removal-blocked");

  await openApp(page, agent);
  await expect(page.getByText("Your selling is paused")).toBeVisible();
  await captureScreen(page, "agent-home-paused");
});

test("reporting lost cards", async ({ page }) => {
  const { superAgent, agent, addCards } = await createGroup();
  await addCards("allocated", 24);
  await openApp(page, superAgent, `/report-lost?agentId=${agent.id}`);
  await pressButton(page, "10");
  await captureScreen(page, "loss-form");

  await pressButton(page, "Review serials");
  await expect(page.getByRole("button", { name: "Report 10 cards lost" })).toBeEnabled();
  await captureScreen(page, "loss-review");

  await pressButton(page, "Report 10 cards lost");
  await enterPin(page, superAgent.transactionPin);
  await expect(page.getByText("Lost cards cancelled")).toBeVisible();
  await captureScreen(page, "loss-success");
});

test("sending an invitation", async ({ page }) => {
  const superAgent = await createUser({ role: "super_agent" });
  await openApp(page, superAgent, "/add-agent");
  await expect(page.getByText("No invitations are waiting")).toBeVisible();
  await captureScreen(page, "invite-empty");

  await inviteCustomer(superAgent, await createUser({ fullName: LONG_NAME }));
  await fillField(page, "Phone number", (await createUser({ fullName: "Chioma Obi" })).phone);
  await expect(page.getByText("Chioma Obi")).toBeVisible();
  await captureScreen(page, "invite-form");

  await pressButton(page, "Send invitation");
  await enterPin(page, superAgent.transactionPin);
  await expect(page.getByText("Invitation sent")).toBeVisible();
  await captureScreen(page, "invite-success");

  await page.reload();
  await pressButton(page, /^Chioma Obi.*Withdraw/);
  await captureScreen(page, "invite-withdrawal");
});

test("sent invitations without data", async ({ page }) => {
  await captureRequestStates(page, {
    name: "invite",
    screenPath: "/add-agent",
    apiPath: "/superagent/invitations",
    role: "super_agent",
  });
});

test("answering an invitation", async ({ page }) => {
  const customer = await createUser({ balanceKobo: 250_000 });
  await inviteCustomer(await createUser({ role: "super_agent" }), customer);
  await openApp(page, customer);
  await expect(page.getByText("invited you")).toBeVisible();
  await captureScreen(page, "invitation-home");

  await pressButton(page, /invited you/);
  await captureScreen(page, "invitation-terms");

  await pressButton(page, "Accept");
  await enterPin(page, customer.transactionPin);
  await expect(page.getByText("You’re now an agent")).toBeVisible();
  await captureScreen(page, "invitation-accepted");
});
