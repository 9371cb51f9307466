import { Pressable, type PressableProps, type ViewProps } from "react-native";

import { opacities } from "@/lib/ui/theme";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  style?: ViewProps["style"];
  onPress?(): void;
}

/** A button with the app's pressed and disabled appearance. */
export function Touchable({ style, disabled, onPress, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      // Android otherwise applies the opacity to the background and the label separately.
      needsOffscreenAlphaCompositing
      onPress={() => onPress?.()}
      {...pressableProps}
      style={({ pressed }) => [
        pressed && { opacity: opacities.pressed },
        disabled && { opacity: opacities.disabled },
        style,
      ]}
    />
  );
}
