import { createContext, type ReactNode, use, useEffect, useState } from "react";
import { useStore } from "zustand";

import { useDevice } from "@/device/device-services";
import type { User } from "@/lib/api/types";

import { createSessionStore, type Session, type SessionStore } from "./session-store";

export type SessionStatus = "loading" | "signedOut" | "needsProfile" | "signedIn";

const SessionContext = createContext<SessionStore | null>(null);

export function SessionProvider({ children }: { children: ReactNode }) {
  const { secureStorage, photos, sharing } = useDevice();
  const [store] = useState(() => createSessionStore(secureStorage, photos));
  const isSignedOut = useStore(store, (session) => session === null);

  useEffect(() => {
    void store.restore();
  }, [store]);

  useEffect(() => {
    if (isSignedOut) sharing.deleteFiles().catch(console.warn);
  }, [isSignedOut, sharing]);

  return <SessionContext value={store}>{children}</SessionContext>;
}

function getSessionStatus(session: Session | null | undefined): SessionStatus {
  if (session === undefined) return "loading";
  if (session === null) return "signedOut";
  return session.user.isProfileComplete ? "signedIn" : "needsProfile";
}

export function useSession(): SessionStore & { session: Session | null; status: SessionStatus } {
  const store = use(SessionContext);
  if (!store) throw new Error("useSession must be called inside SessionProvider");
  const session = useStore(store);
  return { ...store, session: session ?? null, status: getSessionStatus(session) };
}

export function useCurrentUser(): User {
  const { session } = useSession();
  if (!session) throw new Error("useCurrentUser must be called in a route that requires a session");
  return session.user;
}
