import AsyncStorage from "@react-native-async-storage/async-storage";

import { appConfig } from "@/lib/api/app-config";

const USER_KEY_PREFIX = "kaadi.user|";
// The server has no copy of these values.
const UNSENT_TEXT_KEY_PATTERN = /\|(supportOutbox|supportDraft)$/;

/** Returns an AsyncStorage key for one user on one server. Its value is deleted at sign-out. */
export function getUserStorageKey(userId: string, name: string): string {
  return `${USER_KEY_PREFIX}${appConfig.apiUrl}|${userId}|${name}`;
}

async function removeItems(matchesKey: (key: string) => boolean): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(keys.filter(matchesKey).map((key) => AsyncStorage.removeItem(key)));
}

export function clearUserStorage(userId: string): Promise<void> {
  return removeItems((key) => key.startsWith(getUserStorageKey(userId, "")));
}

/** Deletes every user's values except unsent text, which waits for its author's next sign-in. */
export function clearCachedData(): Promise<void> {
  return removeItems(
    (key) => key.startsWith(USER_KEY_PREFIX) && !UNSENT_TEXT_KEY_PATTERN.test(key),
  );
}
