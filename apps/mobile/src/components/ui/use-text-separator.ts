import { useIsLargeText } from "./use-is-large-text";

/** Separates the two parts of a caption, which need a line each at large font scales. */
export function useTextSeparator(): string {
  return useIsLargeText() ? "\n" : " · ";
}
