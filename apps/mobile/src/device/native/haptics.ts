import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

import type { HapticKind } from "@/device/device-services";

const effects: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(kind: HapticKind): void {
  void effects[kind]();
}
