import type { QueryClient } from "@tanstack/react-query";
import type { Href } from "expo-router";

import { isRefusal } from "@/lib/api/api-error";
import { apiClient, callApi } from "@/lib/api/client";
import { getServerTime, isServerClockSynchronized } from "@/lib/time/server-clock";
import type { Tone } from "@/lib/ui/theme";

import {
  createRequestStore,
  isUnresolved,
  type RequestAttempt,
  type RequestKindName,
  type RequestResult,
  type RequestStore,
  restoreRequests,
  type TrackedRequest,
} from "./request-store";

const REQUEST_LIFETIME_MS = 120_000;
// A request that passed the server's expiry check at the last moment still has to commit.
const COMMIT_MARGIN_MS = 15_000;
/** The expiry of a request that the server can no longer apply. */
const PAST_EXPIRY = new Date(0).toISOString();

export interface ResultDescription {
  message: string;
  href: Href;
  /** Defaults to "accent". */
  tone?: Tone;
}

/** A kind of write that moves value. */
export interface RequestKind<Result extends RequestResult = RequestResult> {
  /** Saved on the phone, so it must not change. */
  name: RequestKindName;
  /** The live event whose payload is a `Result`. */
  liveEvent: string;
  lookUp(reference: string): Promise<{ items: Result[] }>;
  /** Updates the query cache. Receives every response, lookup result and live event of this kind. */
  storeResult(queryClient: QueryClient, result: Result): void;
  /** Describes a result that arrived after its screen was closed. */
  describeResult(result: Result): ResultDescription;
}

export interface Submission<Result> {
  reference: string;
  subject?: string;
  send(attempt: RequestAttempt): Promise<Result>;
  resultListener?(result: Result): void;
}

/** Returns the server time after which an empty lookup proves that `attempt` was not applied. */
export function getResolutionDeadline(attempt: RequestAttempt): number {
  return Date.parse(attempt.expiresAt) + COMMIT_MARGIN_MS;
}

export function findRequest(
  requests: TrackedRequest[],
  kind: RequestKindName,
  subject: string | undefined,
): TrackedRequest | undefined {
  return requests.find((request) => request.kind === kind && request.subject === subject);
}

async function calculateExpiry(previousExpiry: string): Promise<string> {
  // An expiry from a fast device clock would let a lost request block its kind until that time.
  if (!isServerClockSynchronized()) await callApi(apiClient.GET("/health"));
  // A clock correction between two attempts must not shorten the earlier one's deadline.
  const expiryTime = Math.max(getServerTime() + REQUEST_LIFETIME_MS, Date.parse(previousExpiry));
  return new Date(expiryTime).toISOString();
}

/**
 * Follows one user's writes from a saved reference to an outcome that the user has seen. A
 * response, a lookup or a live event resolves a request, whichever comes first.
 */
export class RequestTracker {
  readonly store: RequestStore;

  constructor(
    private readonly userId: string,
    private readonly queryClient: QueryClient,
    private readonly kinds: readonly RequestKind[],
  ) {
    this.store = createRequestStore(userId);
  }

  /** Must finish before any other method is called. */
  restoreRequests(): Promise<void> {
    return restoreRequests(this.store, this.userId);
  }

  getKind(name: RequestKindName): RequestKind {
    const kind = this.kinds.find((candidate) => candidate.name === name);
    if (!kind) throw new Error(`request kind "${name}" is not in REQUEST_KINDS`);
    return kind;
  }

  getRequest(reference: string): TrackedRequest | undefined {
    return this.store.getState().requests.find((request) => request.reference === reference);
  }

  /**
   * Saves the reference, then calls `send` once, and rejects with any failure. Does nothing while
   * a request with the same kind and subject is in flight, or is unresolved with another reference.
   */
  async submitRequest<Result extends RequestResult>(
    kind: RequestKind<Result>,
    { reference, subject, send, resultListener }: Submission<Result>,
  ): Promise<void> {
    const previous = findRequest(this.store.getState().requests, kind.name, subject);
    const isRetry = previous?.status === "unknown" && previous.reference === reference;
    if (previous && isUnresolved(previous) && !isRetry) return;

    const previousExpiry = isRetry ? previous.expiresAt : PAST_EXPIRY;
    this.updateRequests((requests) => [
      ...requests.filter((request) => request !== previous),
      {
        kind: kind.name,
        subject,
        reference,
        expiresAt: previousExpiry,
        status: "sending",
        resultListener,
      },
    ]);

    let attempt: RequestAttempt | undefined;
    try {
      attempt = await this.saveAttempt(reference, await calculateExpiry(previousExpiry));
      this.acceptResult(kind, await send(attempt), reference);
    } catch (error) {
      if (attempt && !isRefusal(error)) {
        this.updateUnresolved(reference, { status: "unknown" });
      } else if (isRetry) {
        // A refused retry proves nothing about the first request, which may still be in flight.
        this.updateUnresolved(reference, { status: "unknown", expiresAt: previousExpiry });
      } else {
        this.rejectRequest(reference);
      }
      throw error;
    }
  }

  /** Caches `result`, and resolves the request with its reference if there is one. */
  acceptResult(kind: RequestKind, result: RequestResult, reference = result.reference): void {
    const request = this.getRequest(reference);
    if (request?.resultListener) {
      request.resultListener(result);
      this.removeRequest(reference);
    } else {
      this.updateRequest(reference, { status: "accepted", result });
    }
    kind.storeResult(this.queryClient, result);
  }

  /** Looks up every request whose outcome is unknown. Never sends one again. */
  async checkOutcomes(): Promise<void> {
    const requests = this.store.getState().requests.filter(({ status }) => status === "unknown");
    await Promise.all(requests.map((request) => this.checkOutcome(request)));
  }

  setResultListener(reference: string, resultListener: TrackedRequest["resultListener"]): void {
    this.updateRequest(reference, { resultListener });
  }

  /** Forgets a resolved request. Until then, every launch reports its outcome again. */
  acknowledgeOutcome(reference: string): void {
    const request = this.getRequest(reference);
    if (request && !isUnresolved(request)) this.removeRequest(reference);
  }

  private async checkOutcome({ kind: kindName, reference }: TrackedRequest): Promise<void> {
    const kind = this.getKind(kindName);
    const startedAt = performance.now();
    const page = await kind.lookUp(reference).catch(() => undefined);
    if (page?.items[0]) return this.acceptResult(kind, page.items[0], reference);

    // Read again, because a retry during the lookup extends the expiry.
    const request = this.getRequest(reference);
    if (request?.status !== "unknown") return;
    // A slow response can arrive after the deadline with a result that was read before it.
    const serverTimeAtStart = getServerTime() - (performance.now() - startedAt);
    const isNotSent = page !== undefined && serverTimeAtStart > getResolutionDeadline(request);
    this.updateRequest(reference, {
      status: isNotSent ? "notSent" : "unknown",
      hasLookupFailed: !page,
    });
  }

  /** Rejects if the storage write fails, so that no request is sent without a saved reference. */
  private async saveAttempt(reference: string, expiresAt: string): Promise<RequestAttempt> {
    await this.store.setState(({ requests }) => ({
      requests: mergeChanges(requests, reference, { expiresAt }),
    }));
    return { reference, expiresAt };
  }

  /** A screen that still shows the request reports its error; otherwise the banner must. */
  private rejectRequest(reference: string): void {
    if (this.getRequest(reference)?.resultListener) this.removeRequest(reference);
    else this.updateRequest(reference, { status: "notSent", expiresAt: PAST_EXPIRY });
  }

  private updateUnresolved(reference: string, changes: Partial<TrackedRequest>): void {
    const request = this.getRequest(reference);
    if (request && isUnresolved(request)) this.updateRequest(reference, changes);
  }

  private updateRequest(reference: string, changes: Partial<TrackedRequest>): void {
    if (!this.getRequest(reference)) return;
    this.updateRequests((requests) => mergeChanges(requests, reference, changes));
  }

  private removeRequest(reference: string): void {
    this.updateRequests((requests) =>
      requests.filter((request) => request.reference !== reference),
    );
  }

  /** If the storage write fails, the next launch resolves the same references again. */
  private updateRequests(update: (requests: TrackedRequest[]) => TrackedRequest[]): void {
    const write = this.store.setState(({ requests }) => ({ requests: update(requests) }));
    Promise.resolve(write).catch(console.warn);
  }
}

function mergeChanges(
  requests: TrackedRequest[],
  reference: string,
  changes: Partial<TrackedRequest>,
): TrackedRequest[] {
  return requests.map((request) =>
    request.reference === reference ? { ...request, ...changes } : request,
  );
}
