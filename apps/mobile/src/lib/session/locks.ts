import { useCountdown } from "@/lib/time/countdown";

import { useCurrentUser } from "./session";

/** Returns the seconds until the lock ends, or 0 if it is not active. */
export function useLock(kind: "pin" | "cardEntry"): number {
  const user = useCurrentUser();
  return useCountdown(kind === "pin" ? user.pinLockedUntil : user.cardEntryLockedUntil);
}
