import { useEffect } from "react";
import { useWindowDimensions } from "react-native";
import { usePanGesture } from "react-native-gesture-handler";
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const OPEN_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const CLOSE_TIMING = { duration: 180, easing: Easing.in(Easing.quad) };
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

interface SheetMotionOptions {
  isOpen: boolean;
  isDismissable: boolean;
  onClose: () => void;
  onBack?: () => void;
}

/** Slides a sheet in, follows a drag, and slides it out before calling `onClose`. */
export function useSheetMotion({ isOpen, isDismissable, onClose, onBack }: SheetMotionOptions) {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);

  // Also runs when `isDismissable` changes, which cancels a dismissal that is still animating.
  useEffect(() => {
    if (isOpen) offset.set(withTiming(0, OPEN_TIMING));
  }, [offset, isOpen, isDismissable]);

  function dismiss() {
    if (!isDismissable) return;
    if (onBack) {
      offset.set(withTiming(0, OPEN_TIMING));
      onBack();
      return;
    }
    offset.set(
      withTiming(height, CLOSE_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose);
      }),
    );
  }

  const dragGesture = usePanGesture({
    enabled: isDismissable,
    runOnJS: true,
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => offset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) dismiss();
      else offset.set(withTiming(0, OPEN_TIMING));
    },
  });

  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));

  return { dismiss, dragGesture, panelStyle, scrimStyle };
}
