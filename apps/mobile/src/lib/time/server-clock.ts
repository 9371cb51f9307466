import AsyncStorage from "@react-native-async-storage/async-storage";

const STORAGE_KEY = "kaadi.serverClockOffset";
// A smaller difference comes from latency and from the `Date` header's whole seconds.
const TOLERANCE_MS = 5000;

let serverOffsetMs = 0;
let savedOffsetMs = 0;
let synchronizedTimeOrigin: number | undefined;

/** Constant unless the device clock is set or the device sleeps. */
function getTimeOrigin(): number {
  return Date.now() - performance.now();
}

/** Records the difference between a response's `Date` header and the device clock. */
export function synchronizeServerClock(dateHeader: string | null): void {
  const serverTimeMs = Date.parse(dateHeader ?? "");
  if (Number.isNaN(serverTimeMs)) return;
  serverOffsetMs = serverTimeMs - Date.now();
  synchronizedTimeOrigin = getTimeOrigin();

  if (Math.abs(serverOffsetMs - savedOffsetMs) < TOLERANCE_MS) return;
  savedOffsetMs = serverOffsetMs;
  AsyncStorage.setItem(STORAGE_KEY, String(serverOffsetMs)).catch(console.warn);
}

/** Applies the previous launch's offset until the first response arrives. */
export async function restoreServerClock(): Promise<void> {
  savedOffsetMs = Number(await AsyncStorage.getItem(STORAGE_KEY));
  if (synchronizedTimeOrigin === undefined) serverOffsetMs = savedOffsetMs;
}

/** True if a response has arrived in this launch and the device clock has not jumped since. */
export function isServerClockSynchronized(): boolean {
  if (synchronizedTimeOrigin === undefined) return false;
  return Math.abs(getTimeOrigin() - synchronizedTimeOrigin) < TOLERANCE_MS;
}

/** Returns an estimate of the server's time in epoch milliseconds. */
export function getServerTime(): number {
  return Date.now() + serverOffsetMs;
}
