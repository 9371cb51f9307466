let serverOffsetMs = 0;

/** Records the difference between a response's `Date` header and the device clock. */
export function synchronizeServerClock(dateHeader: string | null): void {
  const serverTimeMs = Date.parse(dateHeader ?? "");
  if (!Number.isNaN(serverTimeMs)) serverOffsetMs = serverTimeMs - Date.now();
}

/** Returns the server's time in epoch milliseconds, or the device's before the first response. */
export function getServerTime(): number {
  return Date.now() + serverOffsetMs;
}
