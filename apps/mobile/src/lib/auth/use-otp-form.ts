import { useState } from "react";

import { isRefusal } from "@/lib/api/api-error";
import { extractDigits } from "@/lib/formats/digits";
import { getErrorMessage } from "@/lib/text/error-messages";
import { i18n } from "@/lib/text/i18n";
import { useCountdown } from "@/lib/time/countdown";
import { getServerTime } from "@/lib/time/server-clock";

import { getOtpLockDeadline, OTP_LENGTH, useRequestOtp, useVerifyOtp } from "./otp";

const RESEND_DELAY_MS = 30_000;

function getResendDeadline(): number {
  return getServerTime() + RESEND_DELAY_MS;
}

/** The state of the SMS code screen. A complete code is submitted as soon as it is entered. */
export function useOtpForm(phone: string) {
  const [otpCode, setOtpCode] = useState("");
  const [isTooLong, setIsTooLong] = useState(false);
  const [resendDeadline, setResendDeadline] = useState(getResendDeadline);
  const verification = useVerifyOtp(phone);
  const resend = useRequestOtp();
  const error = verification.error ?? resend.error;
  const lockDeadline = getOtpLockDeadline(error);
  const lockSeconds = useCountdown(lockDeadline);
  const resendSeconds = useCountdown(resendDeadline);

  function submitCode(code: string) {
    resend.reset();
    verification.mutate(code, {
      // After a network failure the code may still be right, so it is kept for "Try again".
      onError: (cause) => isRefusal(cause) && setOtpCode(""),
    });
  }

  function changeCode(text: string) {
    if (verification.isPending) return;
    const digits = extractDigits(text, OTP_LENGTH);
    setIsTooLong(digits.length > OTP_LENGTH);
    if (digits.length > OTP_LENGTH) return;
    setOtpCode(digits);
    if (digits.length === OTP_LENGTH) submitCode(digits);
    else verification.reset();
  }

  function resendCode() {
    changeCode("");
    resend.mutate(phone, { onSuccess: () => setResendDeadline(getResendDeadline()) });
  }

  function getFieldError(): string | undefined {
    if (isTooLong) return i18n.t("auth.verify.codeTooLong");
    // The server discards the code when it locks the number.
    if (lockDeadline) return i18n.t("auth.verify.newCodeRequired");
    return error ? getErrorMessage(error) : undefined;
  }

  return {
    otpCode,
    errorMessage: getFieldError(),
    lockSeconds,
    resendSeconds,
    isVerifying: verification.isPending,
    isResending: resend.isPending,
    hasResent: resend.isSuccess,
    canRetry: verification.isError && otpCode.length === OTP_LENGTH,
    changeCode,
    resendCode,
    retryCode: () => submitCode(otpCode),
  };
}
