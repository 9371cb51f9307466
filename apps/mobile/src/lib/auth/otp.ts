import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { type SecureStorage, useDevice } from "@/device/device-services";
import { hasErrorCode } from "@/lib/api/api-error";
import { apiClient, callApi } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useSession } from "@/lib/session/session";

export const OTP_LENGTH = 6;
const DEVICE_KEY_NAME = "kaadi.deviceKey";

export type SignInCredentials = Omit<Schemas["VerifyRequest"], "phone" | "deviceKey">;

/** The key outlives every session. The server asks for no PIN on the phone that last sent it. */
async function getOrCreateDeviceKey(secureStorage: SecureStorage): Promise<string> {
  const storedKey = await secureStorage.getItem(DEVICE_KEY_NAME);
  if (storedKey) return storedKey;
  const deviceKey = randomUUID();
  await secureStorage.setItem(DEVICE_KEY_NAME, deviceKey);
  return deviceKey;
}

export function useRequestOtp() {
  return useMutation({
    mutationFn: (phone: string) => callApi(apiClient.POST("/auth/otp", { body: { phone } })),
  });
}

/** Returns the function that exchanges credentials for a session, or throws the refusal. */
export function useStartSession(phone: string): (credentials: SignInCredentials) => Promise<void> {
  const { secureStorage } = useDevice();
  const { signIn } = useSession();
  return async (credentials) => {
    // After a storage error, the user can still sign in with the PIN.
    const deviceKey = await getOrCreateDeviceKey(secureStorage).catch(() => undefined);
    const body = { ...credentials, phone, deviceKey };
    await signIn(await callApi(apiClient.POST("/auth/verify", { body })));
  };
}

/** The wrong code that starts a lock is answered with OTP_INVALID, later requests with OTP_LOCKED. */
export function getOtpLockDeadline(error: unknown): string | null | undefined {
  return hasErrorCode(error, "OTP_INVALID", "OTP_LOCKED") ? error.details.lockedUntil : null;
}

/** Returns the wait for another code, if `error` refuses one while the last is still valid. */
export function getResendDelaySeconds(error: unknown): number | null | undefined {
  const hasValidCode = hasErrorCode(error, "RATE_LIMITED") && error.details.codeExpiresInSeconds;
  return hasValidCode ? error.details.retryAfterSeconds : null;
}
