// Longer than the time that the camera takes to refocus on a card that has not moved.
const OUT_OF_VIEW_TIMEOUT_MS = 3000;

/**
 * Returns a predicate that accepts one frame each time a barcode enters the camera's view. A
 * barcode that enters while `isPaused` is accepted with its first frame after the pause.
 */
export function createScanFilter(): (barcode: string, isPaused: boolean) => boolean {
  const lastSeenTimes = new Map<string, number>();
  return (barcode, isPaused) => {
    const now = Date.now();
    const isInView = now - (lastSeenTimes.get(barcode) ?? -Infinity) < OUT_OF_VIEW_TIMEOUT_MS;
    if (isInView || !isPaused) lastSeenTimes.set(barcode, now);
    return !isInView && !isPaused;
  };
}
