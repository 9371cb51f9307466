import { useWindowDimensions } from "react-native";

/** Whether the system font scale is too large for two columns of text on a phone. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.5;
}
