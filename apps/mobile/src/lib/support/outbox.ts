import { onlineManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { createStore } from "zustand";

import { type ApiErrorCode, isRefusal } from "@/lib/api/api-error";
import { getServerTime } from "@/lib/time/server-clock";

import { createPersistedStore, type PersistenceOptions } from "./persisted-store";
import type { MessageContent, OutboxMessage, SupportMessage } from "./types";

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;
const TEMPORARY_REFUSALS: ApiErrorCode[] = ["RATE_LIMITED", "UNAUTHENTICATED", "UPDATE_REQUIRED"];

/** The server has a separate rate limit for each kind. */
type MessageKind = "text" | "photo";

export interface DeliveryState {
  /** The message whose request is in progress, or failed and will be repeated. */
  attempt: { reference: string; status: "sending" | "retrying" } | null;
  rateLimitDeadlines: Partial<Record<MessageKind, number>>;
}

interface OutboxOptions extends PersistenceOptions {
  prepareRequest: (message: OutboxMessage) => Promise<() => Promise<SupportMessage>>;
  onSent: (message: SupportMessage) => void;
}

export function getMessageKind({ photo }: MessageContent): MessageKind {
  return photo ? "photo" : "text";
}

/** One user's unsent messages, oldest first. Each is sent in turn, with a fixed reference. */
export function createOutbox({ prepareRequest, onSent, ...persistence }: OutboxOptions) {
  const messageStore = createPersistedStore<OutboxMessage[]>([], persistence);
  const deliveryStore = createStore<DeliveryState>(() => ({
    attempt: null,
    rateLimitDeadlines: {},
  }));
  const timeouts: Partial<Record<MessageKind | "retry", ReturnType<typeof setTimeout>>> = {};
  let isStarted = false;
  let isSending = false;
  let failureCount = 0;

  async function updateMessages(update: (messages: OutboxMessage[]) => OutboxMessage[]) {
    await messageStore.restoration;
    await messageStore.setState(({ value }) => ({ value: update(value) }));
  }

  function updateMessage(reference: string, changes: Partial<OutboxMessage>): Promise<void> {
    return updateMessages((messages) =>
      messages.map((item) => (item.reference === reference ? { ...item, ...changes } : item)),
    );
  }

  async function enqueueMessage(content: MessageContent): Promise<void> {
    const createdAt = new Date(getServerTime()).toISOString();
    const message = { ...content, reference: randomUUID(), createdAt, isCertainlyUnsent: true };
    await updateMessages((messages) => [...messages, message]);
    await sendMessages();
  }

  async function removeMessage(reference: string): Promise<void> {
    await updateMessages((messages) => messages.filter((item) => item.reference !== reference));
    await sendMessages();
  }

  function setRateLimitDeadline(kind: MessageKind, deadline: number | undefined): void {
    deliveryStore.setState(({ rateLimitDeadlines }) => ({
      rateLimitDeadlines: { ...rateLimitDeadlines, [kind]: deadline },
    }));
  }

  function pauseMessageKind(kind: MessageKind, durationMs: number): void {
    setRateLimitDeadline(kind, getServerTime() + durationMs);
    timeouts[kind] = setTimeout(() => {
      setRateLimitDeadline(kind, undefined);
      void sendMessages();
    }, durationMs);
  }

  function scheduleRetry(reference: string): void {
    deliveryStore.setState({ attempt: { reference, status: "retrying" } });
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    timeouts.retry = setTimeout(sendMessages, delayMs);
    failureCount += 1;
  }

  /** Returns whether later messages may be sent. `message` is as it was before the attempt. */
  async function handleFailure(message: OutboxMessage, error: unknown): Promise<boolean> {
    const { reference, isCertainlyUnsent } = message;
    if (isRefusal(error)) {
      const refusalCode = TEMPORARY_REFUSALS.includes(error.code) ? undefined : error.code;
      await updateMessage(reference, { refusalCode, isCertainlyUnsent });
      const { retryAfterSeconds } = error.details;
      if (retryAfterSeconds) pauseMessageKind(getMessageKind(message), retryAfterSeconds * 1000);
      if (refusalCode || retryAfterSeconds) return true;
    }
    scheduleRetry(reference);
    return false;
  }

  function findNextMessage(): OutboxMessage | undefined {
    const { rateLimitDeadlines } = deliveryStore.getState();
    const { value: messages } = messageStore.getState();
    return messages.find((item) => !item.refusalCode && !rateLimitDeadlines[getMessageKind(item)]);
  }

  /** Returns whether later messages may be sent. */
  async function sendNextMessage(): Promise<boolean> {
    await messageStore.restoration;
    deliveryStore.setState({ attempt: null });
    const message = findNextMessage();
    if (!isStarted || !message || !onlineManager.isOnline()) return false;
    const { reference } = message;
    deliveryStore.setState({ attempt: { reference, status: "sending" } });
    try {
      await updateMessage(reference, { isCertainlyUnsent: false });
      const sendRequest = await prepareRequest(message);
      if (!persistence.isOwnerSignedIn()) return false;
      onSent(await sendRequest());
    } catch (error) {
      return handleFailure(message, error);
    }
    failureCount = 0;
    await removeMessage(reference);
    return true;
  }

  async function sendMessages(): Promise<void> {
    if (isSending) return;
    isSending = true;
    clearTimeout(timeouts.retry);
    while (isSending) isSending = await sendNextMessage();
  }

  /** Sends now and at every reconnection. Returns the function that stops it. */
  function startSending(): () => void {
    isStarted = true;
    void sendMessages();
    const unsubscribe = onlineManager.subscribe(() => void sendMessages());
    return () => {
      // A later retry would overwrite the messages that the next session has saved.
      isStarted = false;
      unsubscribe();
      Object.values(timeouts).forEach((timeout) => clearTimeout(timeout));
    };
  }

  return { messageStore, deliveryStore, enqueueMessage, removeMessage, sendMessages, startSending };
}

export type Outbox = ReturnType<typeof createOutbox>;
