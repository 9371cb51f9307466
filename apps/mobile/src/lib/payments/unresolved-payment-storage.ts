import AsyncStorage from "@react-native-async-storage/async-storage";

import { appConfig } from "@/lib/api/app-config";

/** What identifies a request on the server. It contains no PIN, amount or recipient. */
export interface PaymentAttempt {
  reference: string;
  /** The server refuses the request after this time. */
  expiresAt: string;
}

// Not a `getUserStorageKey` key: the outcome must still be resolved after signing in again.
function getStorageKey(userId: string): string {
  return `kaadi.unresolvedPayment|${appConfig.apiUrl}|${userId}`;
}

export async function loadUnresolvedPayment(userId: string): Promise<PaymentAttempt | null> {
  return JSON.parse((await AsyncStorage.getItem(getStorageKey(userId))) ?? "null");
}

export function saveUnresolvedPayment(userId: string, attempt: PaymentAttempt): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(attempt));
}

export function deleteUnresolvedPayment(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}
