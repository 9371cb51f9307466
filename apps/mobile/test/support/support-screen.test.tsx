import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { openSupport } from "@/lib/support/support-link";
import type { SupportMessage } from "@/lib/support/types";

import { failWithNetworkError } from "@test/helpers/fake-api";
import { createFakeDevice } from "@test/helpers/fake-device";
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

test("dismissing the state list returns to the area form", async () => {
  await openSupportScreen("/support?topic=no_cards");
  await fillField("Town or area", "Nsukka");
  await pressButton(/^State/);

  await pressButton("Close");

  expect(screen.getByLabelText("Town or area")).toHaveDisplayValue("Nsukka");
});

test("a link fills in the area form", async () => {
  await openSupportScreen("/support?topic=no_cards&state=Enugu&town=Nsukka");

  await pressButton("Add to message");

  expect(screen.getByText("Nsukka, Enugu")).toBeOnTheScreen();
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

test("a reported transaction comes with a prompt", async () => {
  await openSupportScreen("/support?transactionId=first");

  expect(
    await screen.findByText("Tell us what went wrong with this transaction."),
  ).toBeOnTheScreen();
});

test("a second report leaves the first one's text with its own transaction", async () => {
  const { api } = await openSupportScreen("/support?transactionId=first");
  await fillField("Message", "Not paid");

  await act(() => openSupport({ transactionId: "second" }));
  await screen.findByText("Your other draft is saved.");
  await fillField("Message", "Paid twice");
  await pressButton("Send message");
  await pressButton("Send message");
  await advanceTime(0);

  expect(getPostedMessages(api)).toMatchObject([
    { body: "Paid twice", transactionId: "second" },
    { body: "Not paid", transactionId: "first" },
  ]);
});

test("an unsent draft is restored after a restart", async () => {
  const app = await openSupportScreen();
  await fillField("Message", "Good morning.");

  await app.restart("/support");

  expect(await screen.findByDisplayValue("Good morning.")).toBeOnTheScreen();
});

test("a launch by a link keeps the unsent draft", async () => {
  const app = await openSupportScreen();
  await fillField("Message", "Good morning.");
  await app.restart("/support?draft=close_account");

  await pressButton("Open it");

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Good morning.");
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

test("a photo that cannot be opened is reported", async () => {
  const { device } = await openSupportScreen();
  device.photos.pickPhoto.mockRejectedValue(new Error("Loading bitmap failed"));

  await pressButton("Add to your message");
  await pressButton("Add a photo");

  expect(await screen.findByText("We couldn’t open that photo. Try another.")).toBeVisible();
});

test("a photo picked after Android terminated the app opens in the draft", async () => {
  const device = createFakeDevice();
  device.photos.getPendingPhoto.mockResolvedValueOnce({
    uri: "file:///a.jpg",
    width: 8,
    height: 6,
  });

  await renderApp({ api: createSupportApi().api, device });

  expect(await screen.findByLabelText("Remove photo")).toBeOnTheScreen();
});

test("reaching the oldest message does not cancel a refresh that brings a reply", async () => {
  const { api } = createSupportApi();
  const question = buildSupportMessage({ body: "Where is my money?" });
  const reply = buildSupportMessage({ body: "It is back in your wallet", fromStaff: true });
  const { promise: refreshResponse, resolve: respond } = Promise.withResolvers<unknown>();
  api.on("GET /support/messages", () => ({ items: [question], nextCursor: "older" }));
  await renderApp({ api, url: "/support" });
  await screen.findByText("Where is my money?");
  api.on("GET /support/messages", ({ query }) =>
    query.cursor ? { items: [], nextCursor: null } : refreshResponse,
  );
  await emitLiveEvent("connect", undefined);
  await advanceTime(100);

  await fireEvent(screen.getByTestId("message-list"), "endReached");
  respond({ items: [reply, question], nextCursor: "older" });

  expect(await screen.findByText("It is back in your wallet")).toBeOnTheScreen();
});

test("a live reply joins the open thread", async () => {
  const { api, messages } = createSupportApi();
  await renderApp({ api, url: "/support" });

  messages.push(REPLY);
  await emitLiveEvent("support.message", REPLY);

  expect(await screen.findByText("Cards arrive at noon.")).toBeOnTheScreen();
});

describe("with two unread replies", () => {
  const LATER_REPLY = buildSupportMessage({ fromStaff: true, body: "They have arrived." });

  async function openThread() {
    const { api } = createSupportApi([LATER_REPLY, REPLY]);
    api.home.unreadSupportCount = 2;
    await renderApp({ api, url: "/support" });
    const list = await screen.findByTestId("message-list");

    async function showRows(...messages: SupportMessage[]) {
      const viewableItems = messages.map(({ reference }) => ({ key: reference }));
      await fireEvent(list, "viewableItemsChanged", { viewableItems });
      await advanceTime(100);
    }

    const listReadIds = () =>
      api.getRequests("POST /support/read-receipts").map(({ body }) => body.lastMessageId);
    return { showRows, listReadIds };
  }

  afterEach(() => act(() => focusManager.setFocused(undefined)));

  test("only the reply in view is marked as read", async () => {
    const { showRows, listReadIds } = await openThread();

    await showRows(REPLY);

    expect(listReadIds()).toEqual([REPLY.id]);
  });

  test("a reply above the view stays unread and is pointed out", async () => {
    const { showRows, listReadIds } = await openThread();

    await showRows(LATER_REPLY);

    expect(listReadIds()).toEqual([]);
    expect(screen.getByText("Scroll up for more new replies.")).toBeOnTheScreen();
  });

  test("they are marked as read only when the Support tab is focused", async () => {
    const { showRows, listReadIds } = await openThread();
    await fireEvent.press(screen.getByLabelText("Home tab"));
    await showRows(REPLY, LATER_REPLY);
    expect(listReadIds()).toEqual([]);

    await fireEvent.press(screen.getByLabelText("Support tab"));
    await advanceTime(100);

    expect(listReadIds()).toEqual([LATER_REPLY.id]);
  });

  test("they stay unread while the app is in the background", async () => {
    const { showRows, listReadIds } = await openThread();
    await act(() => focusManager.setFocused(false));

    await showRows(REPLY, LATER_REPLY);

    expect(listReadIds()).toEqual([]);
  });
});

test("a reply whose live event was missed is loaded when the tab with its badge opens", async () => {
  const { api, messages } = createSupportApi();
  api.home.unreadSupportCount = 1;
  await renderApp({ api, url: "/support" });
  await fireEvent.press(screen.getByLabelText("Home tab"));
  messages.push(REPLY);

  await fireEvent.press(screen.getByLabelText("Support tab"));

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
