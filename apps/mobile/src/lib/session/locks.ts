import { useCountdown, useIsBefore } from "@/lib/time/countdown";

import { useCurrentUser } from "./session";

/** Returns the seconds until the lock ends, or 0 if it is not active. */
export function useLock(kind: "pin" | "cardEntry"): number {
  const user = useCurrentUser();
  return useCountdown(kind === "pin" ? user.pinLockedUntil : user.cardEntryLockedUntil);
}

/** Returns the time at which the lower limit after a PIN reset ends, or null if it is not active. */
export function usePinResetCapDeadline(): string | null {
  const { cappedUntil } = useCurrentUser();
  return useIsBefore(cappedUntil) ? cappedUntil : null;
}
