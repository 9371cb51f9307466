import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

import type { HapticKind } from "@/device/device-services";

const effects: Record<HapticKind, () => Promise<void>> = {
  // On Android, selectionAsync vibrates for 50 ms instead of playing the system's key feedback.
  selection: () =>
    Platform.OS === "android"
      ? performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap)
      : selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(kind: HapticKind): void {
  void effects[kind]();
}
