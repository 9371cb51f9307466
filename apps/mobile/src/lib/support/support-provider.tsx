import { useQueryClient } from "@tanstack/react-query";
import { createContext, type PropsWithChildren, use, useEffect, useState } from "react";
import { useStore } from "zustand";

import { type Photos, useDevice } from "@/device/device-services";
import { useCurrentUser, useSession } from "@/lib/session/session";
import { getUserStorageKey } from "@/lib/session/user-storage";

import { EMPTY_DRAFT } from "./draft";
import { createOutbox, type Outbox } from "./outbox";
import { createPersistedStore, type PersistedStore } from "./persisted-store";
import { prepareMessageRequest, storeSupportMessage } from "./queries";
import { openSupport } from "./support-link";
import type { Draft, OutboxMessage } from "./types";

interface SupportStores {
  outbox: Outbox;
  draftStore: PersistedStore<Draft>;
}

const SupportContext = createContext<SupportStores | null>(null);

/** Android can terminate the app while the photo picker is open, and then restarts it at Home. */
async function attachPendingPhoto(photos: Photos, draftStore: PersistedStore<Draft>) {
  const photo = await photos.getPendingPhoto();
  if (!photo) return;
  await draftStore.restoration;
  draftStore.setState(({ value }) => ({ value: { ...value, photo } }));
  openSupport({});
}

/** Holds the outbox above every signed-in screen, so that it sends wherever the user is. */
export function SupportProvider({ children }: PropsWithChildren) {
  const queryClient = useQueryClient();
  const { photos } = useDevice();
  const { getState } = useSession();
  const userId = useCurrentUser().id;
  const [stores] = useState<SupportStores>(() => {
    const isOwnerSignedIn = () => getState()?.user.id === userId;
    return {
      outbox: createOutbox({
        storageKey: getUserStorageKey(userId, "supportOutbox"),
        isOwnerSignedIn,
        prepareRequest: (message) => prepareMessageRequest(message, photos),
        onSent: (message) => storeSupportMessage(queryClient, message),
      }),
      draftStore: createPersistedStore(EMPTY_DRAFT, {
        storageKey: getUserStorageKey(userId, "supportDraft"),
        isOwnerSignedIn,
      }),
    };
  });

  useEffect(() => stores.outbox.startSending(), [stores]);
  useEffect(() => {
    attachPendingPhoto(photos, stores.draftStore).catch(console.warn);
  }, [photos, stores]);

  return <SupportContext value={stores}>{children}</SupportContext>;
}

export function useSupportStores(): SupportStores {
  const stores = use(SupportContext);
  if (!stores) throw new Error("useSupportStores must be called inside SupportProvider");
  return stores;
}

export function useOutboxMessages(): OutboxMessage[] {
  return useStore(useSupportStores().outbox.messageStore).value;
}
