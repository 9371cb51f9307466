import { buildOutboxMessage, buildSupportMessage } from "@test/helpers/support-thread";

import { buildThreadItems } from "./thread-items";

const EMPTY_OUTBOX = { messages: [], retryReference: null };

function buildItemsAtTimes(timestamps: string[]) {
  const messages = timestamps.map((createdAt) => buildSupportMessage({ createdAt })).reverse();
  return buildThreadItems(messages, EMPTY_OUTBOX, true);
}

test("each Lagos day starts with a heading", () => {
  const items = buildItemsAtTimes([
    "2027-01-07T10:00:00Z",
    "2027-01-07T22:59:00Z",
    "2027-01-07T23:00:00Z",
  ]);

  expect(items.map(({ dateHeading }) => dateHeading)).toEqual(["2027-01-07", null, "2027-01-08"]);
});

test("messages less than five minutes apart share a caption", () => {
  const items = buildItemsAtTimes([
    "2027-01-07T10:00:00Z",
    "2027-01-07T10:04:00Z",
    "2027-01-07T10:09:00Z",
  ]);

  expect(items.map(({ hasCaption }) => hasCaption)).toEqual([false, true, true]);
});

test("a queued message that the server already has is listed once, as sent", () => {
  const queuedMessage = buildOutboxMessage();
  const storedMessage = buildSupportMessage({ reference: queuedMessage.reference });

  const items = buildThreadItems(
    [storedMessage],
    { ...EMPTY_OUTBOX, messages: [queuedMessage] },
    true,
  );

  expect(items.map(({ status }) => status)).toEqual(["sent"]);
});

test("messages behind one that is being retried are waiting", () => {
  const messages = [
    buildOutboxMessage({ refusalCode: "IMAGE_INVALID" }),
    buildOutboxMessage(),
    buildOutboxMessage(),
  ];

  const items = buildThreadItems([], { messages, retryReference: messages[1].reference }, true);

  expect(items.map(({ status }) => status)).toEqual(["refused", "retrying", "waiting"]);
});
