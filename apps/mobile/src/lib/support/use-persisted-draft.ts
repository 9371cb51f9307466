import AsyncStorage from "@react-native-async-storage/async-storage";
import { type Dispatch, type SetStateAction, useEffect, useState } from "react";

import { useCurrentUser } from "@/lib/session/session";
import { getUserStorageKey } from "@/lib/session/user-storage";

import { EMPTY_DRAFT, isDraftEmpty, mergeDrafts } from "./draft";
import type { Draft } from "./types";

async function loadDraft(storageKey: string): Promise<Draft> {
  const json = await AsyncStorage.getItem(storageKey);
  return json ? JSON.parse(json) : EMPTY_DRAFT;
}

/** Saves each change, because Android can terminate the app while the photo picker is open. */
export function usePersistedDraft(): [Draft, Dispatch<SetStateAction<Draft>>] {
  const storageKey = getUserStorageKey(useCurrentUser().id, "supportDraft");
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    loadDraft(storageKey)
      .then((savedDraft) =>
        // A link fills the draft before the saved one has loaded.
        setDraft((current) =>
          isDraftEmpty(current) ? savedDraft : mergeDrafts(savedDraft, current),
        ),
      )
      .catch(console.warn)
      .finally(() => setIsRestored(true));
  }, [storageKey]);

  useEffect(() => {
    if (isRestored) AsyncStorage.setItem(storageKey, JSON.stringify(draft)).catch(console.warn);
  }, [isRestored, storageKey, draft]);

  return [draft, setDraft];
}
