import { useQueryClient } from "@tanstack/react-query";
import { createContext, type PropsWithChildren, use, useEffect, useState } from "react";
import { useStore } from "zustand";

import { useDevice } from "@/device/device-services";
import { useCurrentUser, useSession } from "@/lib/session/session";
import { getUserStorageKey } from "@/lib/session/user-storage";

import { storeSupportMessage } from "./message-cache";
import { createOutbox, type Outbox, type OutboxState } from "./outbox";
import { prepareMessageRequest } from "./send-message";

const OutboxContext = createContext<Outbox | null>(null);

/** Holds the outbox above every signed-in screen, so that it sends wherever the user is. */
export function OutboxProvider({ children }: PropsWithChildren) {
  const queryClient = useQueryClient();
  const { photos } = useDevice();
  const { getState } = useSession();
  const userId = useCurrentUser().id;
  const [outbox] = useState(() =>
    createOutbox({
      storageKey: getUserStorageKey(userId, "supportOutbox"),
      isOwnerSignedIn: () => getState()?.user.id === userId,
      prepareRequest: (message) => prepareMessageRequest(message, photos),
      onSent: (message) => storeSupportMessage(queryClient, message),
    }),
  );

  useEffect(() => outbox.startSending(), [outbox]);

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

export function useOutbox(): { outbox: Outbox; state: OutboxState } {
  const outbox = use(OutboxContext);
  if (!outbox) throw new Error("useOutbox must be called inside OutboxProvider");
  return { outbox, state: useStore(outbox) };
}
