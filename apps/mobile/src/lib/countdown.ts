import { useSyncExternalStore } from "react";

import { getServerTime } from "./server-clock";

/** An ISO timestamp or epoch milliseconds, on the server's clock. */
type Deadline = string | number | null | undefined;

function getRemainingSeconds(deadline: Deadline): number {
  if (!deadline) return 0;
  return Math.max(0, Math.ceil((new Date(deadline).getTime() - getServerTime()) / 1000));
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

/** Formats 1799 as "29:59". */
export function formatCountdown(totalSeconds: number): string {
  return [Math.floor(totalSeconds / 60), totalSeconds % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}
