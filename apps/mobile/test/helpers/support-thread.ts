import { randomUUID } from "node:crypto";

import type { OutboxMessage, SupportMessage } from "@/lib/support/types";

import { createFakeApi, type FakeApi, type RecordedRequest } from "./fake-api";

export function buildOutboxMessage(overrides: Partial<OutboxMessage> = {}): OutboxMessage {
  return {
    reference: randomUUID(),
    topic: "other",
    body: "Hello",
    area: null,
    transaction: null,
    photo: null,
    createdAt: "2027-01-08T08:26:00Z",
    ...overrides,
  };
}

export function buildSupportMessage(overrides: Partial<SupportMessage> = {}): SupportMessage {
  return {
    ...buildOutboxMessage(),
    id: randomUUID(),
    transaction: null,
    fromStaff: false,
    ...overrides,
  };
}

/** A fake API that stores each posted message in `messages`, which is newest first. */
export function createSupportApi(messages: SupportMessage[] = []) {
  function storeMessage({ body }: RecordedRequest): SupportMessage {
    messages.unshift(buildSupportMessage(body));
    return messages[0];
  }

  const api = createFakeApi();
  api.on("GET /support/messages", () => ({ items: messages, nextCursor: null }));
  api.on("POST /support/messages", storeMessage);
  api.on("POST /support/read-receipts", () => ({ unreadCount: 0 }));
  return { api, messages, storeMessage };
}

export function getPostedMessages(api: FakeApi): RecordedRequest["body"][] {
  return api.getRequests("POST /support/messages").map(({ body }) => body);
}
