import { useEffect, useState } from "react";

import { normalizeLine } from "@/lib/formats/text";

/** Returns `value` once it has stayed unchanged for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs = 350): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeout);
  }, [value, delayMs]);
  return debouncedValue;
}

/** A search field's text, and the term to request once typing has paused. */
export function useSearchText() {
  const [text, setText] = useState("");
  const debouncedText = useDebouncedValue(normalizeLine(text));
  // Clearing the field restores the whole list without the delay.
  return { text, setText, term: text === "" ? "" : debouncedText };
}
