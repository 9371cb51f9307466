import { createStore, type StoreApi } from "zustand";

import { isRefusal } from "@/lib/api/api-error";
import { apiClient, callApi } from "@/lib/api/client";
import type { Transaction } from "@/lib/api/types";
import { getServerTime, isServerClockSynchronized } from "@/lib/time/server-clock";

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
  | { status: "inactive" | "idle" | "sending"; attempt?: undefined }
  | { status: "unknown" | "accepted" | "notSent"; attempt: PaymentAttempt };

type SendRequest = (attempt: PaymentAttempt) => Promise<Transaction>;

/** Tracks one user's payment from the saved reference to a known outcome, one payment at a time. */
export interface PaymentStore extends Pick<StoreApi<PaymentState>, "getState" | "subscribe"> {
  /** Loads the payment that an earlier launch left unresolved. */
  restore: () => Promise<void>;
  /** Ignores responses that arrive after sign-out, so that the next sign-in reports the outcome. */
  deactivate: () => void;
  /**
   * Saves `reference`, then calls `send` once. Rejects if this request was refused or never sent.
   * Does nothing while a request is in flight or another reference is unresolved.
   */
  submit: (reference: string, send: SendRequest) => Promise<void>;
  /** Reads the unresolved payment by its reference. Never sends it again. */
  checkOutcome: () => Promise<void>;
  /** Until this is called, every launch reports the unsent payment again. */
  acknowledgeNotSent: () => void;
}

/** Returns the server time after which an empty lookup proves that `attempt` was not applied. */
export function getResolutionDeadline(attempt: PaymentAttempt): number {
  return Date.parse(attempt.expiresAt) + COMMIT_MARGIN_MS;
}

/** Gives `reference` an expiry on the server's clock, and saves both. */
async function startAttempt(
  userId: string,
  reference: string,
  previousAttempt: PaymentAttempt | undefined,
): Promise<PaymentAttempt> {
  // An expiry from a fast device clock would let a lost request block payments until that time.
  if (!isServerClockSynchronized()) await callApi(apiClient.GET("/health"));
  // A clock correction between two attempts must not shorten the earlier one's deadline.
  const expiryTime = Math.max(
    getServerTime() + REQUEST_LIFETIME_MS,
    previousAttempt ? Date.parse(previousAttempt.expiresAt) : 0,
  );
  const attempt = { reference, expiresAt: new Date(expiryTime).toISOString() };
  await saveUnresolvedPayment(userId, attempt);
  return attempt;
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
  const store = createStore<PaymentState>(() => ({ status: "inactive" }));
  const { getState, subscribe } = store;
  const setState = (state: PaymentState) => store.setState(state, true);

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

  function deactivate(): void {
    setState({ status: "inactive" });
  }

  async function submit(reference: string, send: SendRequest): Promise<void> {
    const previousState = getState();
    const previousAttempt = previousState.status === "unknown" ? previousState.attempt : undefined;
    if (previousState.status === "inactive" || previousState.status === "sending") return;
    if (previousAttempt && previousAttempt.reference !== reference) return;

    setState({ status: "sending" });
    const attempt = await startAttempt(userId, reference, previousAttempt).catch(
      (error: unknown) => {
        setState(previousState);
        throw error;
      },
    );
    if (getState().status === "inactive") return;

    await send(attempt).then(
      (transaction) => {
        if (getState().status === "inactive") return;
        finishPayment({ status: "accepted", attempt }, transaction);
      },
      (error: unknown) => {
        if (!isRefusal(error)) return setState({ status: "unknown", attempt });
        // A refused retry proves nothing about the first request, which may still be in flight.
        if (previousAttempt) setState(previousState);
        else finishPayment({ status: "idle" });
        throw error;
      },
    );
  }

  async function checkOutcome(): Promise<void> {
    const state = getState();
    if (state.status !== "unknown") return;
    const { transaction, isExpired } = await lookUpOutcome(state.attempt);
    // A retry or a sign-out during the lookup makes its result obsolete.
    if (getState() !== state) return;
    if (transaction) finishPayment({ status: "accepted", attempt: state.attempt }, transaction);
    else if (isExpired) setState({ status: "notSent", attempt: state.attempt });
  }

  function acknowledgeNotSent(): void {
    if (getState().status === "notSent") finishPayment({ status: "idle" });
  }

  return { getState, subscribe, restore, deactivate, submit, checkOutcome, acknowledgeNotSent };
}
