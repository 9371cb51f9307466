import { isRefusal } from "@/lib/api/api-error";
import { apiClient, callApi } from "@/lib/api/client";
import type { Transaction } from "@/lib/api/types";
import { getServerTime } from "@/lib/server-clock";
import { createStore, type Store } from "@/lib/store";

import {
  deleteUnresolvedPayment,
  loadUnresolvedPayment,
  saveUnresolvedPayment,
  type PaymentAttempt,
} from "./unresolved-payment-storage";

const REQUEST_LIFETIME_MS = 120_000;
// A request that passed the server's expiry check at the last moment still has to commit.
const COMMIT_MARGIN_MS = 15_000;

export type PaymentState =
  | { status: "restoring" | "idle" | "sending"; attempt?: undefined }
  | { status: "unknown" | "accepted" | "notSent"; attempt: PaymentAttempt };

type SendRequest = (attempt: PaymentAttempt) => Promise<Transaction>;

/** Tracks one user's payment from the saved reference to a known outcome, one payment at a time. */
export interface PaymentStore extends Store<PaymentState> {
  /** Loads the payment that an earlier launch left unresolved. */
  restore: () => Promise<void>;
  /**
   * Saves `reference`, then calls `send` once. Rejects if this request was refused or not saved.
   * Does nothing while a request is in flight or another reference is unresolved.
   */
  submit: (reference: string, send: SendRequest) => Promise<void>;
  /** Reads the unresolved payment by its reference. Never sends it again. */
  checkOutcome: () => Promise<void>;
  acknowledgeNotSent: () => void;
}

/** Returns the server time after which an empty lookup proves that `attempt` was not applied. */
export function getResolutionDeadline(attempt: PaymentAttempt): number {
  return Date.parse(attempt.expiresAt) + COMMIT_MARGIN_MS;
}

function createAttempt(reference: string, previousAttempt?: PaymentAttempt): PaymentAttempt {
  // A clock correction between two attempts must not shorten the earlier one's deadline.
  const expiryTime = Math.max(
    getServerTime() + REQUEST_LIFETIME_MS,
    previousAttempt ? Date.parse(previousAttempt.expiresAt) : 0,
  );
  return { reference, expiresAt: new Date(expiryTime).toISOString() };
}

async function lookUpOutcome(
  attempt: PaymentAttempt,
): Promise<{ transaction: Transaction | undefined; isExpired: boolean }> {
  const startedAt = performance.now();
  const query = { reference: attempt.reference };
  const { items } = await callApi(apiClient.GET("/transactions", { params: { query } }));
  // A slow response can arrive after the deadline with a result that was read before it.
  const serverTimeAtStart = getServerTime() - (performance.now() - startedAt);
  return { transaction: items[0], isExpired: serverTimeAtStart > getResolutionDeadline(attempt) };
}

export function createPaymentStore(
  userId: string,
  onAccepted: (transaction: Transaction) => void,
): PaymentStore {
  const { getState, setState, subscribe } = createStore<PaymentState>({ status: "restoring" });

  function finishPayment(state: PaymentState, transaction?: Transaction): void {
    setState(state);
    if (transaction) onAccepted(transaction);
    // If the deletion fails, the next launch resolves the same reference again.
    deleteUnresolvedPayment(userId).catch(console.warn);
  }

  async function restore(): Promise<void> {
    const attempt = await loadUnresolvedPayment(userId).catch(console.warn);
    setState(attempt ? { status: "unknown", attempt } : { status: "idle" });
  }

  async function submit(reference: string, send: SendRequest): Promise<void> {
    const previousState = getState();
    const isRetry = previousState.status === "unknown";
    if (previousState.status === "restoring" || previousState.status === "sending") return;
    if (isRetry && previousState.attempt.reference !== reference) return;

    setState({ status: "sending" });
    const attempt = createAttempt(reference, isRetry ? previousState.attempt : undefined);
    await saveUnresolvedPayment(userId, attempt).catch((error: unknown) => {
      setState(previousState);
      throw error;
    });

    await send(attempt).then(
      (transaction) => finishPayment({ status: "accepted", attempt }, transaction),
      (error: unknown) => {
        if (!isRefusal(error)) return setState({ status: "unknown", attempt });
        // A refused retry proves nothing about the first request, which may still be in flight.
        if (isRetry) setState(previousState);
        else finishPayment({ status: "idle" });
        throw error;
      },
    );
  }

  async function checkOutcome(): Promise<void> {
    const state = getState();
    if (state.status !== "unknown") return;
    const { transaction, isExpired } = await lookUpOutcome(state.attempt);
    // A retry that started during the lookup has a later deadline.
    if (getState() !== state) return;
    if (transaction) finishPayment({ status: "accepted", attempt: state.attempt }, transaction);
    else if (isExpired) finishPayment({ status: "notSent", attempt: state.attempt });
  }

  function acknowledgeNotSent(): void {
    if (getState().status === "notSent") setState({ status: "idle" });
  }

  return { getState, subscribe, restore, submit, checkOutcome, acknowledgeNotSent };
}
