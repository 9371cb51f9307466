import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { createStore, type StoreApi } from "zustand";

import { ApiError, isRefusal } from "@/lib/api/api-error";
import { getServerTime } from "@/lib/time/server-clock";

import type { Draft, OutboxMessage, SupportMessage } from "./types";

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface OutboxState {
  /** Oldest first. */
  messages: OutboxMessage[];
  /** The reference of the message whose last attempt failed and will be repeated. */
  retryReference: string | null;
}

interface OutboxOptions {
  storageKey: string;
  /** Whether the outbox's owner is the signed-in user, whose token every request carries. */
  isOwnerSignedIn: () => boolean;
  prepareRequest: (message: OutboxMessage) => Promise<() => Promise<SupportMessage>>;
  onSent: (message: SupportMessage) => void;
}

/** One user's unsent messages. They are sent one at a time, each with a fixed reference. */
export interface Outbox extends Omit<StoreApi<OutboxState>, "setState"> {
  enqueueMessage: (draft: Draft) => void;
  removeMessage: (reference: string) => void;
  sendMessages: () => Promise<void>;
  /** Sends now and at every reconnection. Returns the function that stops it. */
  startSending: () => () => void;
}

async function loadMessages(storageKey: string): Promise<OutboxMessage[]> {
  return JSON.parse((await AsyncStorage.getItem(storageKey)) ?? "[]");
}

function getRetryDelayMs(error: unknown, failureCount: number): number {
  const retryAfterSeconds = error instanceof ApiError && error.details.retryAfterSeconds;
  if (retryAfterSeconds) return retryAfterSeconds * 1000;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}

/** The outbox's state, with every change of its messages saved in order. */
function createPersistedStore({ storageKey, isOwnerSignedIn }: OutboxOptions) {
  const store = createStore<OutboxState>(() => ({ messages: [], retryReference: null }));
  const getMessages = () => store.getState().messages;
  let lastStorageOperation = loadMessages(storageKey)
    .then((savedMessages) => store.setState({ messages: [...savedMessages, ...getMessages()] }))
    .catch(console.warn);

  async function saveMessages(): Promise<void> {
    // A write after sign-out would recreate the value that sign-out deleted.
    if (isOwnerSignedIn()) await AsyncStorage.setItem(storageKey, JSON.stringify(getMessages()));
  }

  function updateMessages(update: (messages: OutboxMessage[]) => OutboxMessage[]): void {
    store.setState({ messages: update(getMessages()) });
    lastStorageOperation = lastStorageOperation.then(saveMessages).catch(console.warn);
  }

  return { ...store, updateMessages, waitForStorage: () => lastStorageOperation };
}

export function createOutbox(options: OutboxOptions): Outbox {
  const { isOwnerSignedIn, prepareRequest, onSent } = options;
  const { getState, getInitialState, subscribe, setState, updateMessages, waitForStorage } =
    createPersistedStore(options);
  let isSending = false;
  let failureCount = 0;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  function enqueueMessage(draft: Draft): void {
    const createdAt = new Date(getServerTime()).toISOString();
    updateMessages((messages) => [...messages, { ...draft, reference: randomUUID(), createdAt }]);
    void sendMessages();
  }

  function removeMessage(reference: string): void {
    updateMessages((messages) => messages.filter((message) => message.reference !== reference));
    void sendMessages();
  }

  /** Returns whether later messages may be sent. */
  function handleFailure(message: OutboxMessage, error: unknown): boolean {
    if (isRefusal(error) && error.code !== "RATE_LIMITED") {
      const refusedMessage = { ...message, refusalCode: error.code };
      updateMessages((messages) =>
        messages.map((item) => (item === message ? refusedMessage : item)),
      );
      return true;
    }
    setState({ retryReference: message.reference });
    retryTimeout = setTimeout(sendMessages, getRetryDelayMs(error, failureCount));
    failureCount += 1;
    return false;
  }

  /** Returns whether later messages may be sent. */
  async function sendOldestMessage(): Promise<boolean> {
    await waitForStorage();
    const message = getState().messages.find(({ refusalCode }) => !refusalCode);
    if (!message || !onlineManager.isOnline()) return false;
    try {
      const sendRequest = await prepareRequest(message);
      if (!isOwnerSignedIn()) return false;
      onSent(await sendRequest());
    } catch (error) {
      return handleFailure(message, error);
    }
    failureCount = 0;
    removeMessage(message.reference);
    return true;
  }

  async function sendMessages(): Promise<void> {
    if (isSending) return;
    isSending = true;
    clearTimeout(retryTimeout);
    setState({ retryReference: null });
    while (isSending) isSending = await sendOldestMessage();
  }

  function startSending(): () => void {
    void sendMessages();
    const unsubscribe = onlineManager.subscribe(() => void sendMessages());
    return () => {
      unsubscribe();
      clearTimeout(retryTimeout);
    };
  }

  return {
    getState,
    getInitialState,
    subscribe,
    enqueueMessage,
    removeMessage,
    sendMessages,
    startSending,
  };
}
