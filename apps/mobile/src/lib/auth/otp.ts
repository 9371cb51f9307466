import { useMutation } from "@tanstack/react-query";

import { hasErrorCode } from "@/lib/api/api-error";
import { apiClient, callApi } from "@/lib/api/client";
import { useSession } from "@/lib/session/session";

export const OTP_LENGTH = 6;

export function useRequestOtp() {
  return useMutation({
    mutationFn: (phone: string) => callApi(apiClient.POST("/auth/otp", { body: { phone } })),
  });
}

export function useVerifyOtp(phone: string) {
  const { signIn } = useSession();
  return useMutation({
    mutationFn: (otpCode: string) =>
      callApi(apiClient.POST("/auth/verify", { body: { phone, otpCode } })),
    onSuccess: (credentials) => signIn(credentials),
  });
}

/** The wrong code that starts a lock is answered with OTP_INVALID, later requests with OTP_LOCKED. */
export function getOtpLockDeadline(error: unknown): string | null | undefined {
  return hasErrorCode(error, "OTP_INVALID", "OTP_LOCKED") ? error.details.lockedUntil : null;
}
