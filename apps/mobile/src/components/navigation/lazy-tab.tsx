import { useIsFocused } from "expo-router";
import { type PropsWithChildren, useState } from "react";

/** Mounts a tab's content on its first focus. Native tabs otherwise all mount and fetch at launch. */
export function LazyTab({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused ? children : null;
}
