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
import { acceptSignIn, submitPhone } from "@test/helpers/sign-in-steps";
import {
  buildOutboxMessage,
  createSupportApi,
  getPostedMessages,
} from "@test/helpers/support-thread";

async function sendMessage(body: string) {
  await fillField("Message", body);
  await pressButton("Send message");
  await advanceTime(0);
}

async function attachPhoto() {
  await pressButton("Add to your message");
  await pressButton("Add a photo");
  await screen.findByLabelText("Remove photo");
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
  await attachPhoto();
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

test("a message queued when the session expires is sent after the next sign-in", async () => {
  const { api, messages, storeMessage } = createSupportApi();
  acceptSignIn(api);
  api.on("POST /support/messages", () => refuse("UNAUTHENTICATED", {}, 401));
  await renderApp({ api, url: "/support" });
  await sendMessage("Hello");
  api.on("POST /support/messages", storeMessage);

  await submitPhone();
  await fillField("SMS code", "482913");
  await advanceTime(100);

  expect(messages).toMatchObject([{ body: "Hello" }]);
});

test("the outbox of an ended session does not retry during the next one", async () => {
  const { api, storeMessage } = createSupportApi();
  const { promise: timeout, resolve: reachTimeout } = Promise.withResolvers<void>();
  acceptSignIn(api);
  api.on("POST /support/messages", () => timeout.then(failWithNetworkError));
  await renderApp({ api, url: "/support" });
  await sendMessage("Hello");
  await signOut();
  api.on("POST /support/messages", storeMessage);
  await submitPhone();
  await fillField("SMS code", "482913");
  await advanceTime(100);

  reachTimeout();
  await advanceTime(6000);

  expect(getPostedMessages(api)).toHaveLength(1);
});

test("a draft and a queued message saved by 1.0.0 are recovered", async () => {
  const { api, messages } = createSupportApi();
  const keyPrefix = `kaadi.user|https://api.kaadi.test|${api.home.user.id}`;
  const draft = { topic: "other", area: null, transaction: null, body: "Unfinished", photo: null };
  const queuedMessage = buildOutboxMessage({ body: "Queued" });
  await AsyncStorage.setItem(`${keyPrefix}|supportDraft`, JSON.stringify(draft));
  await AsyncStorage.setItem(`${keyPrefix}|supportOutbox`, JSON.stringify([queuedMessage]));

  await renderApp({ api, url: "/support" });

  expect(await screen.findByDisplayValue("Unfinished")).toBeOnTheScreen();
  expect(messages).toMatchObject([{ body: "Queued", reference: queuedMessage.reference }]);
});

test("a message that the server may have stored cannot be edited", async () => {
  const { api } = createSupportApi();
  api.on("POST /support/messages", failWithNetworkError);
  await renderApp({ api, url: "/support" });

  await sendMessage("Hello");

  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();
});

test("the current draft returns after an edited message is sent", async () => {
  await renderApp({ api: createSupportApi().api, url: "/support" });
  await setOnline(false);
  await sendMessage("Frist");
  await fillField("Message", "Unfinished");

  await pressButton("Edit");
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Frist");
  await sendMessage("First");

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Unfinished");
});

test("a deleted message is not sent on reconnect", async () => {
  const { api } = await renderApp({ api: createSupportApi().api, url: "/support" });
  await setOnline(false);
  await sendMessage("Hello");

  await pressButton("Delete");
  await setOnline(true);
  await advanceTime(0);

  expect(getPostedMessages(api)).toEqual([]);
});

test("a rate-limited photo says so and does not delay later text", async () => {
  const { api, messages } = createSupportApi();
  api.on("POST /support/photo-messages", () =>
    refuse("RATE_LIMITED", { retryAfterSeconds: 3600 }, 429),
  );
  await renderApp({ api, url: "/support" });
  await attachPhoto();
  await sendMessage("My card");

  await sendMessage("Please call me");

  expect(messages).toMatchObject([{ body: "Please call me" }]);
  expect(screen.getByText(/^Too many photos for now. Sends at \d\d:\d\d/)).toBeOnTheScreen();
});
