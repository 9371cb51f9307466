import { authenticateAsync, isEnrolledAsync } from "expo-local-authentication";

import type { Biometrics } from "@/device/device-services";

export const biometrics: Biometrics = {
  isAvailable: isEnrolledAsync,
  async authenticate(promptMessage) {
    const result = await authenticateAsync({ promptMessage });
    // Both errors mean that the phone has no screen lock, and removing one requires its passcode.
    return result.success || result.error === "not_enrolled" || result.error === "passcode_not_set";
  },
};
