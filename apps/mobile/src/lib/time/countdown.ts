import { useSyncExternalStore } from "react";

import { getServerTime } from "./server-clock";

/** An ISO timestamp or epoch milliseconds, on the server's clock. */
type Deadline = string | number | null | undefined;

function getRemainingSeconds(deadline: Deadline): number {
  if (!deadline) return 0;
  // The server clock comes from a header in whole seconds, so both times are truncated alike.
  const deadlineSeconds = Math.floor(new Date(deadline).getTime() / 1000);
  return Math.max(0, deadlineSeconds - Math.floor(getServerTime() / 1000));
}

function subscribeToTicks(onTick: () => void): () => void {
  const interval = setInterval(onTick, 250);
  return () => clearInterval(interval);
}

function skipSubscription(): () => void {
  return () => undefined;
}

/** Returns the whole seconds until `deadline`, updated live; 0 once it has passed or if absent. */
export function useCountdown(deadline: Deadline): number {
  return useSyncExternalStore(deadline ? subscribeToTicks : skipSubscription, () =>
    getRemainingSeconds(deadline),
  );
}

/** Returns whether `deadline` is in the future. It causes a render only when that changes. */
export function useIsBefore(deadline: Deadline): boolean {
  return useSyncExternalStore(
    deadline ? subscribeToTicks : skipSubscription,
    () => getRemainingSeconds(deadline) > 0,
  );
}

/** Formats 1799 as "29:59". */
export function formatCountdown(totalSeconds: number): string {
  return [Math.floor(totalSeconds / 60), totalSeconds % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}
