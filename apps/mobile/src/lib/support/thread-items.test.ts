import { buildOutboxMessage, buildSupportMessage } from "@test/helpers/support-thread";

import { buildThreadItems } from "./thread-items";

const IDLE_DELIVERY = { attempt: null, rateLimitDeadlines: {} };

function buildItemsAtTimes(timestamps: string[]) {
  const messages = timestamps.map((createdAt) => buildSupportMessage({ createdAt })).reverse();
  return buildThreadItems(messages, [], IDLE_DELIVERY, true);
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

  const items = buildThreadItems([storedMessage], [queuedMessage], IDLE_DELIVERY, true);

  expect(items.map(({ status }) => status)).toEqual(["sent"]);
});

test("messages behind one that is being retried are waiting", () => {
  const messages = [
    buildOutboxMessage({ refusalCode: "IMAGE_INVALID" }),
    buildOutboxMessage(),
    buildOutboxMessage(),
  ];
  const attempt = { reference: messages[1].reference, status: "retrying" } as const;

  const items = buildThreadItems([], messages, { ...IDLE_DELIVERY, attempt }, true);

  expect(items.map(({ status }) => status)).toEqual(["refused", "retrying", "waiting"]);
});
