import { useState } from "react";
import type { ScrollViewProps } from "react-native";

/** Reports whether the content of a scroll view exceeds it by more than `bottomPadding`. */
export function useScrollOverflow(bottomPadding: number) {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const measurementProps: Pick<ScrollViewProps, "onLayout" | "onContentSizeChange"> = {
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onContentSizeChange: (_, height) => setContentHeight(height),
  };
  return { hasOverflow: contentHeight - bottomPadding > viewportHeight, measurementProps };
}
