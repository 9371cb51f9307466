import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";

import type { SupportMessage } from "@/lib/support/types";

import { failWithNetworkError } from "@test/helpers/fake-api";
import { advanceTime, emitLiveEvent, pressButton, renderApp } from "@test/helpers/render-app";
import { buildSupportMessage, createSupportApi } from "@test/helpers/support-thread";

const REPLY = buildSupportMessage({ fromStaff: true, body: "Cards arrive at noon." });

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
