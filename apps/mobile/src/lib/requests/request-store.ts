import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { appConfig } from "@/lib/api/app-config";
import type { requests as requestTexts } from "@/locales/en/requests";

export type RequestKindName = keyof typeof requestTexts.kinds;

/** The fields that identify a request on the server. */
export interface RequestAttempt {
  reference: string;
  /** The server refuses the request after this time. */
  expiresAt: string;
}

export interface RequestResult {
  reference: string;
}

/** The part of a request that survives a restart. It contains no PIN, amount or recipient. */
interface SavedRequest extends RequestAttempt {
  kind: RequestKindName;
  /** Requests of one kind block each other only if their subjects are equal. */
  subject?: string;
}

/** A request whose outcome is unknown, or is known and has not been seen by the user. */
export interface TrackedRequest extends SavedRequest {
  status: "sending" | "unknown" | "accepted" | "notSent";
  /** Set when `status` is "accepted". */
  result?: RequestResult;
  hasLookupFailed?: boolean;
  /** Set while a screen shows this request. It receives the result in place of the banner. */
  resultListener?(result: RequestResult): void;
}

interface RequestState {
  requests: TrackedRequest[];
}

export function isUnresolved({ status }: TrackedRequest): boolean {
  return status === "sending" || status === "unknown";
}

// Not a `getUserStorageKey` key: an outcome must still be reported after signing in again.
function getStorageKey(name: string, userId: string): string {
  return `kaadi.${name}|${appConfig.apiUrl}|${userId}`;
}

export function createRequestStore(userId: string) {
  return createStore<RequestState>()(
    persist((): RequestState => ({ requests: [] }), {
      name: getStorageKey("requests", userId),
      storage: createJSONStorage(() => AsyncStorage),
      // Every request is saved as unknown, so that the next launch reads its current outcome.
      partialize: ({ requests }): RequestState => ({
        requests: requests.map(({ kind, subject, reference, expiresAt }) => ({
          kind,
          subject,
          reference,
          expiresAt,
          status: "unknown",
        })),
      }),
      skipHydration: true,
    }),
  );
}

export type RequestStore = ReturnType<typeof createRequestStore>;

/** Loads the saved requests, and moves a payment that release 1.0.0 saved into the store. */
export async function restoreRequests(store: RequestStore, userId: string): Promise<void> {
  await store.persist.rehydrate();

  const legacyKey = getStorageKey("unresolvedPayment", userId);
  const attempt: RequestAttempt | null = JSON.parse(
    (await AsyncStorage.getItem(legacyKey)) ?? "null",
  );
  if (!attempt) return;
  await store.setState(({ requests }) => ({
    requests: [...requests, { ...attempt, kind: "payment", status: "unknown" }],
  }));
  await AsyncStorage.removeItem(legacyKey);
}
