import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand";

import type { Photos, SecureStorage } from "@/device/device-services";
import type { ApiError } from "@/lib/api/api-error";
import { appConfig } from "@/lib/api/app-config";
import { apiClient, setApiSession } from "@/lib/api/client";
import type { User } from "@/lib/api/types";

import { clearCachedData, clearUserStorage } from "./user-storage";

// SecureStore keys may contain only letters, digits, ".", "-" and "_".
export const SESSION_KEY = `kaadi.session.${appConfig.apiUrl.replace(/[^\w.-]/g, "_")}`;

interface BalancePrivacy {
  isBalanceHidden?: boolean;
  isBiometricUnlockEnabled?: boolean;
}

export interface Session extends BalancePrivacy {
  accessToken: string;
  /** Stored with the token so that the role and the lock deadlines are known offline at launch. */
  user: User;
}

type Credentials = Pick<Session, "accessToken" | "user">;

/**
 * `closing`: the token was rejected while a closure request was in flight.
 * `unreadable`: secure storage failed, and may still hold the session.
 */
export type SignOutReason = "tokenRejected" | "frozen" | "closing" | "closed" | "unreadable";

/** The state is undefined until `restore` finishes, and null when signed out. */
export interface SessionStore extends Omit<StoreApi<Session | null | undefined>, "setState"> {
  restore: () => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  signOut: () => Promise<void>;
  /** Why there is no session, unless the user signed out or never signed in. */
  signOutReasonStore: StoreApi<SignOutReason | null>;
  /** While a closure's outcome is unknown, a rejected token means that it succeeded. */
  setClosureExpected: (isExpected: boolean) => void;
  setClosureInFlight: (isInFlight: boolean) => void;
  finishClosure: (userId: string) => Promise<void>;
  updateUser: (user: User) => void;
  updateBalancePrivacy: (changes: BalancePrivacy) => void;
}

// Outlives the session, or else signing out and in with an SMS code would reveal the balance.
function getBiometricUnlockKey(userId: string): string {
  return `kaadi.biometricUnlock.${userId}`;
}

async function readSession(secureStorage: SecureStorage): Promise<Session | null> {
  const isNewInstallation = await secureStorage.registerInstallation();
  if (isNewInstallation) return null;
  const session: Session | null = JSON.parse((await secureStorage.getItem(SESSION_KEY)) ?? "null");
  return session?.isBiometricUnlockEnabled ? { ...session, isBalanceHidden: true } : session;
}

function writeSession(secureStorage: SecureStorage, session: Session | null): Promise<unknown> {
  if (!session) return Promise.all([secureStorage.removeItem(SESSION_KEY), clearCachedData()]);
  const unlockKey = getBiometricUnlockKey(session.user.id);
  return Promise.all([
    secureStorage.setItem(SESSION_KEY, JSON.stringify(session)),
    session.isBiometricUnlockEnabled
      ? secureStorage.setItem(unlockKey, "true")
      : secureStorage.removeItem(unlockKey),
  ]);
}

export function createSessionStore(secureStorage: SecureStorage, photos: Photos): SessionStore {
  const { getState, getInitialState, setState, subscribe } = createStore<
    Session | null | undefined
  >(() => undefined);
  const signOutReasonStore = createStore<SignOutReason | null>(() => null);
  let lastWrite: Promise<unknown> = Promise.resolve();
  let isClosureExpected = false;
  let isClosureInFlight = false;

  async function setSession(session: Session | null): Promise<void> {
    if (!session || session.accessToken !== getState()?.accessToken) {
      setApiSession(session && { accessToken: session.accessToken, onRefusal: handleRefusal });
      isClosureExpected = false;
    }
    if (session) signOutReasonStore.setState(null);
    setState(session, true);
    // Writes are chained so that a slow update cannot recreate a deleted session.
    lastWrite = lastWrite.then(() => writeSession(secureStorage, session)).catch(console.warn);
    await lastWrite;
  }

  function updateSession(changes: Partial<Session>): void {
    const session = getState();
    if (!session) return;
    const updatedSession = replaceEqualDeep(session, { ...session, ...changes });
    if (updatedSession !== session) void setSession(updatedSession);
  }

  function updateUser(user: User): void {
    if (user.id === getState()?.user.id) updateSession({ user });
  }

  function handleRefusal({ code, details: { lockedUntil = null, isFrozen } }: ApiError): void {
    const user = getState()?.user;
    if (!user) return;
    if (code === "UNAUTHENTICATED" && isClosureExpected && !isFrozen) {
      void finishClosure(user.id);
    } else if (code === "UNAUTHENTICATED") {
      const reason = isClosureInFlight ? "closing" : "tokenRejected";
      signOutReasonStore.setState(isFrozen ? "frozen" : reason);
      void setSession(null);
    }
    if (code === "PIN_LOCKED") updateUser({ ...user, pinLockedUntil: lockedUntil });
    if (code === "CARD_ENTRY_LOCKED") updateUser({ ...user, cardEntryLockedUntil: lockedUntil });
  }

  function restore(): Promise<void> {
    return readSession(secureStorage).then(setSession, () => {
      signOutReasonStore.setState("unreadable");
      setState(null, true);
    });
  }

  async function signIn({ accessToken, user }: Credentials): Promise<void> {
    const unlockKey = getBiometricUnlockKey(user.id);
    const isEnabled = Boolean(await secureStorage.getItem(unlockKey).catch(() => null));
    const privacy = { isBiometricUnlockEnabled: isEnabled, isBalanceHidden: isEnabled };
    await setSession({ accessToken, user, ...privacy });
  }

  // Not called when a token is rejected, because an unsent message keeps its photo.
  async function deleteUserData(userId: string): Promise<void> {
    await Promise.all([clearUserStorage(userId), photos.deletePhotos().catch(console.warn)]);
  }

  async function signOut(): Promise<void> {
    const userId = getState()?.user.id;
    // Not awaited, so that signing out works offline. The next sign-in also revokes the token.
    apiClient.POST("/auth/sign-out").catch(() => undefined);
    await setSession(null);
    if (userId) await deleteUserData(userId);
  }

  async function finishClosure(userId: string): Promise<void> {
    signOutReasonStore.setState("closed");
    await setSession(null);
    await deleteUserData(userId);
  }

  return {
    getState,
    getInitialState,
    subscribe,
    restore,
    signIn,
    signOut,
    signOutReasonStore,
    setClosureExpected: (isExpected) => {
      isClosureExpected = isExpected;
    },
    setClosureInFlight: (isInFlight) => {
      isClosureInFlight = isInFlight;
    },
    finishClosure,
    updateUser,
    updateBalancePrivacy: updateSession,
  };
}
