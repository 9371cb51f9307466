import { useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { useDevice } from "@/device/device-services";

import { Avatar } from "./avatar";

/** Springs in with a haptic on mount. Reanimated skips the spring under reduced motion. */
export function SuccessMark({ size = 64 }: { size?: number }) {
  const { playHaptic } = useDevice();
  const scale = useSharedValue(0.3);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 450, dampingRatio: 0.55 }));
  }, [scale]);

  useEffect(() => {
    playHaptic("success");
  }, [playHaptic]);

  return (
    <Animated.View style={[{ alignSelf: "center" }, scaleStyle]}>
      <Avatar icon="check" tone="accent" size={size} />
    </Animated.View>
  );
}
