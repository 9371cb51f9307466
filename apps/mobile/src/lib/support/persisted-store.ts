import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore, type StoreApi } from "zustand";
import { persist, type PersistStorage } from "zustand/middleware";

export interface PersistenceOptions {
  storageKey: string;
  /** Whether the store's owner is the signed-in user, whose token every request carries. */
  isOwnerSignedIn: () => boolean;
}

export interface PersistedStore<Value> extends StoreApi<{ value: Value }> {
  /** Resolves once the saved value is loaded. A change before then would overwrite that value. */
  restoration: Promise<void>;
}

/** Saves `value` without zustand's version envelope, which is the format of release 1.0.0. */
export function createPersistedStore<Value>(
  initialValue: Value,
  { storageKey, isOwnerSignedIn }: PersistenceOptions,
): PersistedStore<Value> {
  const storage: PersistStorage<{ value: Value }> = {
    async getItem(key) {
      const json = await AsyncStorage.getItem(key);
      return json ? { state: { value: JSON.parse(json) } } : null;
    },
    async setItem(key, { state }) {
      // A write after sign-out would recreate the value that sign-out deleted.
      if (!isOwnerSignedIn()) return;
      await AsyncStorage.setItem(key, JSON.stringify(state.value)).catch(console.warn);
    },
    removeItem: AsyncStorage.removeItem,
  };
  const store = createStore(
    persist(() => ({ value: initialValue }), { name: storageKey, storage, skipHydration: true }),
  );
  return { ...store, restoration: Promise.resolve(store.persist.rehydrate()) };
}
