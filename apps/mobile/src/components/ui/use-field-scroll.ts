import { useRef } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { spacing } from "@/lib/ui/theme";

/** Scrolls a `Screen` to a field. Each measured view must be a direct child of its content. */
export function useFieldScroll<FieldName extends string>() {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsRef = useRef<Partial<Record<FieldName, number>>>({});

  function storeFieldOffset(fieldName: FieldName, { nativeEvent }: LayoutChangeEvent): void {
    offsetsRef.current[fieldName] = nativeEvent.layout.y - spacing.sm;
  }

  function scrollToField(fieldName: FieldName): void {
    scrollViewRef.current?.scrollTo({ y: offsetsRef.current[fieldName] });
  }

  return { scrollViewRef, storeFieldOffset, scrollToField };
}
