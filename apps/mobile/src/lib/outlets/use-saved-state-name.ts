import AsyncStorage from "@react-native-async-storage/async-storage";
import { useState } from "react";
import { createStore, useStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { useCurrentUser } from "@/lib/session/session";
import { getUserStorageKey } from "@/lib/session/user-storage";

import type { StateName } from "./requests";

function createSearchStore(userId: string) {
  return createStore<{ stateName?: StateName }>()(
    persist(() => ({}), {
      name: getUserStorageKey(userId, "outletSearch"),
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
}

/** The state in which the user looks for cards, remembered between visits. */
export function useSavedStateName() {
  const userId = useCurrentUser().id;
  const [store] = useState(() => createSearchStore(userId));
  const setStateName = (stateName: StateName) => void store.setState({ stateName });
  return [useStore(store).stateName, setStateName] as const;
}
