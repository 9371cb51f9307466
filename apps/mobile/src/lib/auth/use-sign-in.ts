import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { hasErrorCode } from "@/lib/api/api-error";
import { extractDigits } from "@/lib/formats/digits";
import { getErrorMessage } from "@/lib/text/error-messages";
import { i18n } from "@/lib/text/i18n";
import { useCountdown } from "@/lib/time/countdown";
import { getServerTime } from "@/lib/time/server-clock";

import {
  getOtpLockDeadline,
  getResendDelaySeconds,
  OTP_LENGTH,
  useRequestOtp,
  useStartSession,
} from "./otp";
import { usePinUpdate } from "./pin-update";

const RESEND_DELAY_SECONDS = 30;

/** A new account and a known phone need only the first step. */
type SignInStep = "code" | "pin" | "pinLocked";

type CodeNotice = "resent" | "sendLimit" | "used" | "expired";

function getDeadline(delaySeconds: number): number {
  return getServerTime() + delaySeconds * 1000;
}

function getSignUpDeadline(pauseSeconds: number | null | undefined): number | null {
  return pauseSeconds ? getDeadline(pauseSeconds) : null;
}

export interface CodeLimits {
  /** Set if no code was sent because the number has had too many. */
  sendLimitSeconds?: number;
  /** Set while the server sends codes only to registered numbers. */
  signUpPauseSeconds?: number;
}

/** The steps after the phone number. A complete code is submitted as soon as it is entered. */
export function useSignIn(phone: string, codeLimits: CodeLimits) {
  const { sendLimitSeconds } = codeLimits;
  const [signUpDeadline, setSignUpDeadline] = useState(() =>
    getSignUpDeadline(codeLimits.signUpPauseSeconds),
  );
  const [step, setStep] = useState<SignInStep>("code");
  const [isResettingPin, setIsResettingPin] = useState(false);
  const [otpCode, setOtpCode] = useState("");
  const [isTooLong, setIsTooLong] = useState(false);
  const [notice, setNotice] = useState<CodeNotice | null>(sendLimitSeconds ? "sendLimit" : null);
  const [resendDeadline, setResendDeadline] = useState(() =>
    getDeadline(sendLimitSeconds ?? RESEND_DELAY_SECONDS),
  );
  const resend = useRequestOtp();

  function showNotice(newNotice: CodeNotice | null, resendDelaySeconds: number): void {
    setNotice(newNotice);
    setResendDeadline(getDeadline(resendDelaySeconds));
  }

  function handleRefusal(refusal: unknown): void {
    if (hasErrorCode(refusal, "RESET_CODE_REQUIRED")) setStep("pinLocked");
    if (hasErrorCode(refusal, "PIN_REQUIRED") && step === "code") setStep("pin");
    if (hasErrorCode(refusal, "OTP_INVALID", "OTP_LOCKED")) {
      if (step !== "code") showNotice("expired", 0);
      if (refusal.details.isCodeUsed) showNotice("used", 0);
      setOtpCode("");
      setStep("code");
    }
  }

  const verification = useMutation({ mutationFn: useStartSession(phone), onError: handleRefusal });
  const error = verification.error ?? resend.error;
  const lockDeadline = getOtpLockDeadline(error);
  const needsNewCode = notice === "used" || notice === "expired";

  const pinReset = usePinUpdate({
    checkCredential: (resetCode) =>
      verification.mutateAsync({ otpCode, resetCode }).catch((refusal) => {
        // A correct reset code is answered with a request for the new PIN.
        if (!hasErrorCode(refusal, "PIN_REQUIRED")) throw refusal;
      }),
    savePin: ({ credential, newPin }) =>
      verification.mutateAsync({ otpCode, resetCode: credential, newPin }),
  });

  function changeCode(text: string): void {
    if (verification.isPending) return;
    const digits = extractDigits(text, OTP_LENGTH);
    setIsTooLong(digits.length > OTP_LENGTH);
    if (digits.length > OTP_LENGTH) return;
    setOtpCode(digits);
    setNotice(null);
    resend.reset();
    if (digits.length === OTP_LENGTH) verification.mutate({ otpCode: digits });
    else verification.reset();
  }

  function resendCode(): void {
    changeCode("");
    resend.mutate(phone, {
      onSuccess: ({ signUpPauseSeconds }) => {
        setSignUpDeadline(getSignUpDeadline(signUpPauseSeconds));
        showNotice(signUpPauseSeconds ? null : "resent", RESEND_DELAY_SECONDS);
      },
      onError: (refusal) => {
        const delaySeconds = getResendDelaySeconds(refusal);
        if (delaySeconds) showNotice("sendLimit", delaySeconds);
      },
    });
  }

  function getMessage(): string | undefined {
    if (isTooLong) return i18n.t("auth.verify.codeTooLong");
    // The server discards the code when it locks the number.
    if (lockDeadline) return i18n.t("auth.verify.newCodeRequired");
    if (!error || notice || hasErrorCode(error, "PIN_REQUIRED")) return undefined;
    return getErrorMessage(error);
  }

  function cancelPinReset(): void {
    verification.reset();
    setIsResettingPin(false);
  }

  return {
    step: isResettingPin && step !== "code" ? ("pinReset" as const) : step,
    otpCode,
    notice,
    needsNewCode,
    errorMessage: getMessage(),
    lockSeconds: useCountdown(lockDeadline),
    resendSeconds: useCountdown(resendDeadline),
    wasSignUpPaused: signUpDeadline !== null,
    signUpPauseSeconds: useCountdown(signUpDeadline),
    isVerifying: verification.isPending,
    isResending: resend.isPending,
    canRetry: verification.isError && otpCode.length === OTP_LENGTH,
    pinReset,
    changeCode,
    resendCode,
    retryCode: () => changeCode(otpCode),
    submitPin: (transactionPin: string) => verification.mutate({ otpCode, transactionPin }),
    startPinReset: () => setIsResettingPin(true),
    cancelPinReset,
  };
}

export type SignIn = ReturnType<typeof useSignIn>;
