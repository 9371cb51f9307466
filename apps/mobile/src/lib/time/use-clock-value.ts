import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, 60_000);
  const unsubscribeFromFocus = focusManager.subscribe(onChange);
  return () => {
    clearInterval(interval);
    unsubscribeFromFocus();
  };
}

/**
 * Returns a value that depends on the current time, such as "Today", and keeps it current. React
 * Compiler would otherwise memoize the first result for as long as the screen stays mounted.
 */
export function useClockValue<Value extends string | boolean>(getValue: () => Value): Value {
  return useSyncExternalStore(subscribeToClock, getValue);
}
