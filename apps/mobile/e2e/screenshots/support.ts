import {
  API_URL,
  captureScreen,
  createUser,
  expect,
  openApp,
  pressButton,
  refuseRequests,
  test,
} from "../helpers";
import {
  attachPhoto,
  createSupportMessage,
  DAMAGED_PHOTO,
  fillArea,
  getMessageField,
  pickPhoto,
  sendMessage,
  sendStaffReply,
} from "../helpers/support-thread";

const MESSAGES_URL = `${API_URL}/support/messages`;

test("first message", async ({ page }) => {
  await openApp(page, await createUser(), "/support");
  await expect(page.getByText("How can we help?")).toBeVisible();
  await captureScreen(page, "support-empty");

  await pressButton(page, "Can’t find scratch cards");
  await pressButton(page, "None near you? Tell support");
  await pressButton(page, "Add to message");
  await captureScreen(page, "support-area-errors");

  await pressButton(page, /^State/);
  await captureScreen(page, "support-states");

  await pressButton(page, "Abia");
  await fillArea(page, "Enugu", "Nsukka");
  await pressButton(page, "Add to message");
  await captureScreen(page, "support-draft-area");
});

test("conversation", async ({ page, context }) => {
  const customer = await createUser();
  await createSupportMessage(customer, "No agent near the main market has cards today.", {
    topic: "no_cards",
    area: "Nsukka, Enugu",
  });
  await sendStaffReply(
    customer,
    "Sorry about that. The kiosk by the post office gets new cards at noon.",
  );
  await openApp(page, customer, "/support");
  await expect(page.getByText(/^Kaadi Support · /)).toBeVisible();
  await captureScreen(page, "support-thread");

  await page.route(MESSAGES_URL, (route) => route.abort());
  await page.reload();
  await expect(page.getByText("We couldn’t check for new replies.")).toBeVisible();
  await captureScreen(page, "support-refresh-error");

  await getMessageField(page).fill("The kiosk was closed when I got there. ".repeat(26));
  await captureScreen(page, "support-too-long");

  await context.setOffline(true);
  await sendMessage(page, "Thank you, I’ll go there.");
  await expect(page.getByText("Sends when you’re back online")).toBeVisible();
  await captureScreen(page, "support-offline");
});

test("attachments", async ({ page }) => {
  await openApp(page, await createUser({ balanceKobo: 100_000 }), "/support");
  await pressButton(page, "Add to your message");
  await captureScreen(page, "support-attachment-menu");

  await page.getByRole("dialog").getByText("Problem with a transaction").click();
  await captureScreen(page, "support-transactions");

  await pressButton(page, /^Scratch card/);
  await captureScreen(page, "support-report-prompt");

  await attachPhoto(page);
  await getMessageField(page).fill("I paid the agent ₦2,000 for this card.");
  await captureScreen(page, "support-draft-photo");

  await pressButton(page, "Send message");
  await expect(page.getByText(/^Sent · /)).toBeVisible();
  await captureScreen(page, "support-photo-sent");

  await pressButton(page, "View photo");
  await captureScreen(page, "support-photo-viewer");
});

test("unsent messages", async ({ page }) => {
  await openApp(page, await createUser(), "/support");
  await pickPhoto(page, DAMAGED_PHOTO);
  await expect(page.getByText(/^We couldn’t open that photo/)).toBeVisible();
  await captureScreen(page, "support-photo-unreadable");

  await refuseRequests(page, "/support/photo-messages", { code: "IMAGE_INVALID" });
  await attachPhoto(page);
  await sendMessage(page, "Here is the card.");
  await expect(page.getByText(/^Not sent\./)).toBeVisible();
  await captureScreen(page, "support-refused");

  await getMessageField(page).fill("One more thing");
  await pressButton(page, "Edit");
  await captureScreen(page, "support-saved-draft");

  await refuseRequests(page, "/support/photo-messages", {
    code: "RATE_LIMITED",
    retryAfterSeconds: 600,
  });
  await pressButton(page, "Send message");
  await expect(page.getByText(/^Too many photos/)).toBeVisible();
  await captureScreen(page, "support-rate-limited");

  await pressButton(page, "Delete");
  await page.route(MESSAGES_URL, (route) => route.abort());
  await sendMessage(page, "My transfer hasn’t arrived.");
  await expect(page.getByText(/^Not sent yet/)).toBeVisible();
  await captureScreen(page, "support-retrying");

  await page.route(MESSAGES_URL, () => undefined);
  await sendMessage(page, "Please check it.");
  await expect(page.getByText("Sending…")).toBeVisible();
  await captureScreen(page, "support-sending");
});

test("without saved messages", async ({ page, context }) => {
  await page.route(MESSAGES_URL, () => undefined);
  await openApp(page, await createUser(), "/support");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "support-loading");

  await page.route(MESSAGES_URL, (route) => route.abort());
  await page.reload();
  await expect(page.getByText("We couldn’t load your messages")).toBeVisible();
  await captureScreen(page, "support-error");

  await context.setOffline(true);
  await pressButton(page, "Try again");
  await expect(page.getByText("You’re offline")).toBeVisible();
  await captureScreen(page, "support-offline-empty");
});
