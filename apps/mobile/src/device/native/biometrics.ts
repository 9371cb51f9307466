import { authenticateAsync, isEnrolledAsync } from "expo-local-authentication";

import type { Biometrics } from "@/device/device-services";

export const biometrics: Biometrics = {
  isAvailable: isEnrolledAsync,
  async authenticate(promptMessage) {
    const result = await authenticateAsync({ promptMessage });
    return result.success;
  },
};
