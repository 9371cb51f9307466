import AsyncStorage from "@react-native-async-storage/async-storage";

import { appConfig } from "@/lib/api/app-config";

const USER_KEY_PREFIX = "kaadi.user|";

/** Returns an AsyncStorage key for one user on one server. Its value is deleted at sign-out. */
export function getUserStorageKey(userId: string, name: string): string {
  return `${USER_KEY_PREFIX}${appConfig.apiUrl}|${userId}|${name}`;
}

export async function clearUserStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const userKeys = keys.filter((key) => key.startsWith(USER_KEY_PREFIX));
  await Promise.all(userKeys.map((key) => AsyncStorage.removeItem(key)));
}
