import { readFile } from "node:fs/promises";
import path from "node:path";

import {
  API_URL,
  createUser,
  dropNextResponse,
  expect,
  openApp,
  pressButton,
  runOperatorCommand,
  test,
  type TestUser,
} from "./helpers";
import { signInWithPin } from "./helpers/sign-in";
import {
  attachPhoto,
  createSupportMessage,
  fillArea,
  getMessageField,
  readMessageBodies,
  sendMessage,
  sendStaffReply,
} from "./helpers/support-thread";

test("a missing-cards message reaches the operator with its area", async ({ page }) => {
  const customer = await createUser();
  await openApp(page, customer);

  await pressButton(page, "Can’t find scratch cards?");
  await pressButton(page, "None near you? Tell support");
  await fillArea(page, "Enugu", "Nsukka");
  await pressButton(page, "Add to message");
  await sendMessage(page, "No agent has cards today.");

  await expect(page.getByText(/^Sent · /)).toBeVisible();
  expect(await runOperatorCommand("support", "show", customer.phone)).toContain(
    "User (Can't find scratch cards)\nArea: Nsukka, Enugu\n> No agent has cards today.",
  );
});

test("the worker emails a message to the support address as text", async ({ page }) => {
  const serverLogPath = path.join(test.info().project.outputDir, "server.log");
  await openApp(page, await createUser(), "/support");

  await sendMessage(page, "<b>rent</b> =1+1 100%");

  await expect.poll(() => readFile(serverLogPath, "utf8")).toContain("> <b>rent</b> =1+1 100%");
});

test("the server accepts a message that the counter shows as 1,000 characters", async ({
  page,
}) => {
  const customer = await createUser();
  const body = "ọ̀₦🙏".normalize("NFC").repeat(250);
  await openApp(page, customer, "/support");
  await getMessageField(page).fill(body.normalize("NFD"));
  await expect(page.getByText("1000/1000")).toBeVisible();

  await pressButton(page, "Send message");

  await expect.poll(() => readMessageBodies(customer)).toEqual([body]);
});

test("a reply appears live in the open thread @main", async ({ page }) => {
  const customer = await createUser();
  await openApp(page, customer, "/support");
  await expect(page.getByText("How can we help?")).toBeVisible();

  await sendStaffReply(customer, "Cards arrive at noon.");

  await expect(page.getByText("Cards arrive at noon.")).toBeVisible();
});

test("a reply marks the Support tab until the thread is opened", async ({ page }) => {
  const customer = await createUser();
  await openApp(page, customer);
  const unreadMark = page.getByRole("tab", { name: "Support" }).getByText("1");

  await sendStaffReply(customer, "Cards arrive at noon.");
  await expect(unreadMark).toBeVisible();
  await page.getByRole("tab", { name: "Support" }).click();

  await expect(unreadMark).toBeHidden();
});

test("a message whose response is lost is stored and shown once", async ({ page }) => {
  const customer = await createUser();
  await openApp(page, customer, "/support");
  await expect(page.getByText("How can we help?")).toBeVisible();
  await dropNextResponse(page, "/support/messages");

  await sendMessage(page, "First");
  await sendMessage(page, "Second");

  await expect.poll(() => readMessageBodies(customer)).toEqual(["First", "Second"]);
  await expect(page.getByText("First")).toHaveCount(1);
});

test("a queued message is neither shown to nor sent as the next user", async ({ page }) => {
  const [firstUser, secondUser] = [await createUser(), await createUser()];
  await page.route(`${API_URL}/support/messages`, (route) => route.abort());
  await openApp(page, firstUser, "/support");
  await sendMessage(page, "Private question");
  await page.getByRole("tab", { name: "Profile" }).click();
  await pressButton(page, "Sign out");
  await expect(page.getByText(/1 message to support hasn’t been sent/)).toBeVisible();
  await pressButton(page, "Yes, sign out");
  await page.unrouteAll();

  await signInWithPin(page, secondUser);
  await page.getByRole("tab", { name: "Support" }).click();

  await expect(page.getByText("How can we help?")).toBeVisible();
  expect(await runOperatorCommand("support", "list")).not.toContain("Private question");
});

test("a photo is sent and shown again after a restart", async ({ page }) => {
  await openApp(page, await createUser(), "/support");
  await attachPhoto(page);
  await pressButton(page, "Send message");
  await expect(page.getByText(/^Sent · /)).toBeVisible();

  await page.reload();
  await pressButton(page, "View photo");

  await expect(page.getByAltText("Attached photo")).toHaveJSProperty("naturalWidth", 1024);
});

test("Report a problem attaches the transaction to the message", async ({ page }) => {
  const customer = await createUser({ balanceKobo: 100_000 });
  await openApp(page, customer);
  await pressButton(page, /^Scratch card/);

  await pressButton(page, "Report a problem");
  await sendMessage(page, "I paid for ₦2,000.");

  await expect(page.getByText(/^Sent · /)).toBeVisible();
  expect(await runOperatorCommand("support", "show", customer.phone)).toMatch(
    /Transaction: KD-\w{4}-\w{4} \(card_fund\)/,
  );
});

test.describe("in a thread of two pages", () => {
  let customer: TestUser;

  test.beforeEach(async ({ page }) => {
    customer = await createUser();
    for (let index = 1; index <= 18; index++) {
      await createSupportMessage(customer, `Question ${index}.\nSecond line.\nThird line.`);
    }
    await page.route(`${API_URL}/support/messages`, (route) =>
      route.continue({ url: `${API_URL}/support/messages?limit=14` }),
    );
    await openApp(page, customer, "/support");
    await expect(page.getByText("Question 18.")).toBeInViewport();
    await page.getByText("Question 18.").hover();
  });

  test("scrolling up loads the earlier messages", async ({ page }) => {
    await expect(async () => {
      await page.mouse.wheel(0, -1000);
      await expect(page.getByText("Question 1.")).toBeInViewport({ timeout: 500 });
    }).toPass();
  });

  test("each new reply is scrolled into view", async ({ page }) => {
    await page.mouse.wheel(0, -500);

    for (const body of ["First reply.", "Second reply.\nWith\nfour\nlines.", "Third reply."]) {
      await sendStaffReply(customer, body);
      await expect(page.getByText(body)).toBeInViewport({ ratio: 0.99 });
    }
  });

  test("sending returns to the end", async ({ page }) => {
    await page.mouse.wheel(0, -500);
    await expect(page.getByText("Question 18.")).not.toBeInViewport();

    await sendMessage(page, "Latest");

    await expect(page.getByText("Latest")).toBeInViewport({ ratio: 1 });
  });
});
