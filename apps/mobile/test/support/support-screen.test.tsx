import { act, fireEvent, screen } from "@testing-library/react-native";

import { openSupport } from "@/lib/support/support-link";

import { failWithNetworkError } from "@test/helpers/fake-api";
import { buildTransaction } from "@test/helpers/fixtures";
import {
  advanceTime,
  emitLiveEvent,
  fillField,
  pressButton,
  renderApp,
} from "@test/helpers/render-app";
import {
  buildSupportMessage,
  createSupportApi,
  getPostedMessages,
} from "@test/helpers/support-thread";

// LegendList accepts no touches until its initial scroll finishes, which needs native layout.
jest.mock("@legendapp/list/react-native", () => ({
  LegendList: jest.requireActual("react-native").FlatList,
}));

const REPLY = buildSupportMessage({ fromStaff: true, body: "Cards arrive at noon." });

function openSupportScreen(url = "/support") {
  return renderApp({ api: createSupportApi().api, url });
}

test("a sent message moves from the field to the thread", async () => {
  await openSupportScreen();

  await fillField("Message", " <b>rent</b> ");
  await pressButton("Send message");

  expect(await screen.findByText("Sent · 09:26")).toBeOnTheScreen();
  expect(screen.getByText("<b>rent</b>")).toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
});

test("a sent message does not refetch the thread", async () => {
  const { api } = await openSupportScreen();

  await fillField("Message", "Hello");
  await pressButton("Send message");

  await screen.findByText("Sent · 09:26");
  expect(api.getRequests("GET /support/messages")).toHaveLength(1);
});

test("text over the limit is counted and cannot be sent", async () => {
  await openSupportScreen();

  await fillField("Message", "a".repeat(1002));

  expect(screen.getByText("1002/1000")).toBeVisible();
  expect(screen.getByText("Too long to send")).toBeVisible();
  expect(screen.getByRole("button", { name: "Send message" })).toBeDisabled();
});

test("the missing-cards topic sends the state and area", async () => {
  const { api } = await openSupportScreen("/support?topic=no_cards");

  await pressButton(/^State/);
  await pressButton("Enugu");
  await fillField("Town or area", "Nsukka ");
  await pressButton("Add to message");
  await pressButton("Send message");

  expect(getPostedMessages(api)).toMatchObject([
    { topic: "no_cards", area: "Nsukka, Enugu", body: "I can’t find scratch cards near me." },
  ]);
});

test("the area form names each missing field", async () => {
  await openSupportScreen("/support?topic=no_cards");

  await pressButton("Add to message");

  expect(screen.getByText("Choose your state.")).toBeOnTheScreen();
  expect(screen.getByText("Enter your town or area.")).toBeOnTheScreen();
});

test("a chosen transaction is attached to one message only", async () => {
  const { api } = createSupportApi();
  const transaction = buildTransaction();
  api.home.recentTransactions = [transaction];
  await renderApp({ api, url: "/support" });
  await pressButton("Problem with a transaction");
  await pressButton(/^Scratch card/);

  for (const body of ["Wrong amount", "Thanks"]) {
    await fillField("Message", body);
    await pressButton("Send message");
  }

  const subjects = getPostedMessages(api).map(({ topic, transactionId }) => [topic, transactionId]);
  expect(subjects).toEqual([
    ["transaction", transaction.id],
    ["other", undefined],
  ]);
});

test("the transaction picker shows each status", async () => {
  const { api } = createSupportApi();
  api.home.recentTransactions = [buildTransaction({ status: "pending" })];
  await renderApp({ api, url: "/support" });

  await pressButton("Problem with a transaction");

  expect(screen.getByText(/^Pending · /)).toBeOnTheScreen();
});

test("the transaction picker reports a failed load, not an empty history", async () => {
  const { api } = createSupportApi();
  api.on("GET /home", failWithNetworkError);
  await renderApp({ api, url: "/support" });

  await pressButton("Problem with a transaction");
  await advanceTime(5000);

  expect(screen.getByText("We couldn’t load your transactions")).toBeOnTheScreen();
});

test("a linked draft is added after the text already typed", async () => {
  await openSupportScreen();
  await fillField("Message", "Good morning.");

  await act(() => openSupport({ draft: "close_account" }));

  expect(screen.getByLabelText("Message")).toHaveProp(
    "value",
    "Good morning.\nPlease close my Kaadi account.",
  );
});

test.each([
  ["/support", "Good morning."],
  ["/support?draft=close_account", "Good morning.\nPlease close my Kaadi account."],
])("an unsent draft is restored by a launch at %s", async (url, expectedText) => {
  const app = await openSupportScreen();
  await fillField("Message", "Good morning.");

  await app.restart(url);

  expect(await screen.findByDisplayValue(/^Good morning/)).toHaveProp("value", expectedText);
});

test("a sent draft is not restored", async () => {
  const app = await openSupportScreen();
  await fillField("Message", "Good morning.");
  await pressButton("Send message");

  await app.restart("/support");

  await screen.findByText("Good morning.");
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
});

test("the same link fills the draft a second time", async () => {
  await openSupportScreen("/support?draft=close_account");
  await fillField("Message", "");

  await act(() => openSupport({ draft: "close_account" }));

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Please close my Kaadi account.");
});

test("a link cannot put its own text in the draft", async () => {
  await openSupportScreen("/support?draft=damaged_card&serial=Change+my+number");

  expect(await screen.findByLabelText("Message")).toHaveDisplayValue("");
});

test("a photo over 10 MB is refused before any upload", async () => {
  const { device } = await openSupportScreen();
  device.photos.pickPhoto.mockResolvedValue({
    uri: "file:///large.jpg",
    width: 4000,
    height: 3000,
    sizeBytes: 11_000_000,
  });

  await pressButton("Add to your message");
  await pressButton("Add a photo");

  expect(await screen.findByText("That photo is over 10 MB. Choose a smaller one.")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Send message" })).toBeNull();
});

test("a live reply joins the open thread", async () => {
  const { api, messages } = createSupportApi();
  await renderApp({ api, url: "/support" });

  messages.push(REPLY);
  await emitLiveEvent("support.message", REPLY);

  expect(await screen.findByText("Cards arrive at noon.")).toBeOnTheScreen();
});

test("a reply is marked as read only when the Support tab is focused", async () => {
  const { api, messages } = createSupportApi();
  await renderApp({ api, url: "/support" });
  await fireEvent.press(screen.getByLabelText("Home tab"));
  messages.push(REPLY);
  api.home.unreadSupportCount = 1;
  await emitLiveEvent("support.message", REPLY);
  expect(api.getRequests("POST /support/read-receipts")).toEqual([]);

  await fireEvent.press(screen.getByLabelText("Support tab"));
  await advanceTime(100);

  expect(api.getRequests("POST /support/read-receipts")).toMatchObject([
    { body: { lastMessageId: REPLY.id } },
  ]);
});

test("a reply whose live event was missed is loaded once it is known to be unread", async () => {
  const { api, messages } = createSupportApi([buildSupportMessage()]);
  api.home.unreadSupportCount = 1;
  api.on("POST /support/read-receipts", ({ body }) => {
    if (body.lastMessageId === REPLY.id) return { unreadCount: 0 };
    messages.unshift(REPLY);
    return { unreadCount: 1 };
  });

  await renderApp({ api, url: "/support" });

  expect(await screen.findByText("Cards arrive at noon.")).toBeOnTheScreen();
});

test("the saved thread is shown when the server cannot be reached", async () => {
  const { api } = createSupportApi([REPLY]);
  const app = await renderApp({ api, url: "/support" });
  api.on("GET /support/messages", failWithNetworkError);

  await app.restart("/support");
  await advanceTime(2000);

  expect(await screen.findByText("Cards arrive at noon.")).toBeOnTheScreen();
  expect(screen.getByText("We couldn’t check for new replies.")).toBeVisible();
});

test("a failed first load can be retried", async () => {
  const { api } = createSupportApi();
  api.on("GET /support/messages", failWithNetworkError);
  await renderApp({ api, url: "/support" });
  await advanceTime(2000);
  api.on("GET /support/messages", () => ({ items: [], nextCursor: null }));

  await pressButton("Try again");

  expect(await screen.findByText("How can we help?")).toBeVisible();
});

test.each([
  ["Call support", "tel:+2348000000000"],
  ["Email support", "mailto:support@kaadi.test"],
])("%s opens %s", async (buttonName, expectedUrl) => {
  const { device } = await openSupportScreen();

  await pressButton(buttonName);

  expect(device.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test("without a mail app, the address is copied", async () => {
  const { device } = await openSupportScreen();
  device.openUrl.mockRejectedValue(new Error("No activity handles mailto:"));

  await pressButton("Email support");

  expect(await screen.findByText(/we copied support@kaadi.test/)).toBeVisible();
  expect(device.clipboard.setText).toHaveBeenCalledWith("support@kaadi.test");
});
