import { type LagosDate, toLagosDate } from "@/lib/time/dates";

import { type DeliveryState, getMessageKind } from "./outbox";
import type { OutboxMessage, SupportMessage } from "./types";

const GROUP_INTERVAL_MS = 5 * 60_000;

export type OutboxStatus =
  "sending" | "offline" | "retrying" | "waiting" | "rateLimited" | "refused";

type ThreadEntry =
  | { status: "received" | "sent"; message: SupportMessage }
  | { status: OutboxStatus; message: OutboxMessage };

export type ThreadItem = ThreadEntry & {
  /** Set on the first message of each day. */
  dateHeading: LagosDate | null;
  /** Consecutive messages with one status share the caption under the last of them. */
  hasCaption: boolean;
};

function getOutboxStatus(
  message: OutboxMessage,
  { attempt, rateLimitDeadlines }: DeliveryState,
  isOnline: boolean,
): OutboxStatus {
  if (message.refusalCode) return "refused";
  if (!isOnline) return "offline";
  if (rateLimitDeadlines[getMessageKind(message)]) return "rateLimited";
  return attempt?.reference === message.reference ? attempt.status : "waiting";
}

function getEntryDate(entry: ThreadEntry | undefined): LagosDate | null {
  return entry ? toLagosDate(entry.message.createdAt) : null;
}

function isGroupedWithNext(entry: ThreadEntry, nextEntry: ThreadEntry | undefined): boolean {
  if (entry.status === "refused" || entry.status !== nextEntry?.status) return false;
  const intervalMs = Date.parse(nextEntry.message.createdAt) - Date.parse(entry.message.createdAt);
  return intervalMs < GROUP_INTERVAL_MS && getEntryDate(entry) === getEntryDate(nextEntry);
}

/** Returns the rows of the thread, oldest first. `storedMessages` is newest first. */
export function buildThreadItems(
  storedMessages: SupportMessage[],
  outboxMessages: OutboxMessage[],
  delivery: DeliveryState,
  isOnline: boolean,
): ThreadItem[] {
  // A message whose response was lost is in both lists until its retry succeeds.
  const storedReferences = new Set(storedMessages.map(({ reference }) => reference));
  const entries = [
    ...storedMessages
      .map((message): ThreadEntry => ({ message, status: message.fromStaff ? "received" : "sent" }))
      .reverse(),
    ...outboxMessages
      .filter(({ reference }) => !storedReferences.has(reference))
      .map((message) => ({ message, status: getOutboxStatus(message, delivery, isOnline) })),
  ];
  return entries.map((entry, index) => {
    const date = getEntryDate(entry);
    return {
      ...entry,
      dateHeading: date === getEntryDate(entries[index - 1]) ? null : date,
      hasCaption: !isGroupedWithNext(entry, entries[index + 1]),
    };
  });
}
