import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";

import {
  failWithNetworkError,
  failWithServerError,
  neverRespond,
  refuse,
} from "@test/helpers/fake-api";
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  setOnline,
} from "@test/helpers/render-app";
import { createSupportApi, getPostedMessages } from "@test/helpers/support-thread";

// LegendList accepts no touches until its initial scroll finishes, which needs native layout.
jest.mock("@legendapp/list/react-native", () => ({
  LegendList: jest.requireActual("react-native").FlatList,
}));

async function sendMessage(body: string) {
  await fillField("Message", body);
  await pressButton("Send message");
  await advanceTime(0);
}

async function signOut() {
  await fireEvent.press(screen.getByLabelText("Profile tab"));
  await pressButton("Sign out");
  await pressButton("Yes, sign out");
}

test("messages written offline are sent in order on reconnect, from another tab", async () => {
  const { api } = createSupportApi();
  await renderApp({ api, url: "/support" });
  await setOnline(false);
  await sendMessage("First");
  await sendMessage("Second");
  await fireEvent.press(screen.getByLabelText("Home tab"));
  expect(getPostedMessages(api)).toEqual([]);

  await setOnline(true);
  await advanceTime(0);

  expect(getPostedMessages(api)).toMatchObject([{ body: "First" }, { body: "Second" }]);
});

test("a send interrupted by a restart is repeated with the same reference", async () => {
  const { api } = createSupportApi();
  api.on("POST /support/messages", neverRespond);
  const app = await renderApp({ api, url: "/support" });
  await sendMessage("Hello");

  await app.restart();

  const [firstAttempt, ...laterAttempts] = getPostedMessages(api);
  expect(laterAttempts).toEqual([firstAttempt]);
});

test("a sent message is not sent again after a restart", async () => {
  const { api } = createSupportApi();
  const app = await renderApp({ api, url: "/support" });
  await sendMessage("Hello");

  await app.restart();

  expect(getPostedMessages(api)).toHaveLength(1);
});

test.each([
  ["network error", failWithNetworkError],
  ["server error", failWithServerError],
])("after a %s, later messages wait for the automatic retry", async (_name, failRequest) => {
  const { api, messages, storeMessage } = createSupportApi();
  api.on("POST /support/messages", failRequest);
  await renderApp({ api, url: "/support" });
  await sendMessage("First");
  await sendMessage("Second");
  expect(getPostedMessages(api)).toMatchObject([{ body: "First" }, { body: "First" }]);

  api.on("POST /support/messages", storeMessage);
  await advanceTime(10_000);

  expect(messages).toMatchObject([{ body: "Second" }, { body: "First" }]);
});

test("a rate-limited message is retried when the limit ends", async () => {
  const { api } = createSupportApi();
  api.on("POST /support/messages", () => refuse("RATE_LIMITED", { retryAfterSeconds: 40 }, 429));
  await renderApp({ api, url: "/support" });
  await sendMessage("Hello");

  await advanceTime(39_000);
  expect(getPostedMessages(api)).toHaveLength(1);
  await advanceTime(1000);
  expect(getPostedMessages(api)).toHaveLength(2);
});

test("a refused message is not repeated and does not block the next one", async () => {
  const { api } = createSupportApi();
  api.on("POST /support/messages", () => refuse("NOT_FOUND"));
  await renderApp({ api, url: "/support" });

  await sendMessage("First");
  await sendMessage("Second");

  expect(getPostedMessages(api)).toMatchObject([{ body: "First" }, { body: "Second" }]);
});

test("a message whose photo the system deleted keeps its text for editing", async () => {
  const { device } = await renderApp({ api: createSupportApi().api, url: "/support" });
  device.photos.readPhoto.mockResolvedValue(null);
  await pressButton("Add to your message");
  await pressButton("Add a photo");
  await sendMessage("My card is torn");

  await pressButton("Edit");

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("My card is torn");
});

test("a response that arrives after sign-out sends and saves nothing more", async () => {
  const { api, storeMessage } = createSupportApi();
  api.on("POST /support/messages", async (request) => {
    await new Promise((resolve) => setTimeout(resolve, 5000));
    return storeMessage(request);
  });
  await renderApp({ api, url: "/support" });
  await sendMessage("First");
  await sendMessage("Second");

  await signOut();
  await advanceTime(10_000);

  expect(getPostedMessages(api)).toMatchObject([{ body: "First" }]);
  expect((await AsyncStorage.getAllKeys()).join()).not.toMatch(/supportOutbox|supportDraft/);
});
