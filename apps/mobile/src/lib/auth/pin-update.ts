import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { hasErrorCode, isRefusal } from "@/lib/api/api-error";
import { getErrorMessage } from "@/lib/text/error-messages";

const DIGIT_RUNS = ["01234567890", "09876543210"];

/** A credential is the current PIN or a reset code. */
interface PinUpdateRequests {
  checkCredential(credential: string): Promise<unknown>;
  savePin(request: { reference: string; credential: string; newPin: string }): Promise<unknown>;
}

type PinUpdateStep = "credential" | "newPin" | "unknownOutcome" | "success";

/** Applies the server's rules, so that a refused PIN need not be typed twice first. */
export function validateNewPin(
  newPin: string,
  currentPin?: string,
): "PIN_TOO_SIMPLE" | "PIN_UNCHANGED" | undefined {
  const isTrivial = new Set(newPin).size === 1 || DIGIT_RUNS.some((run) => run.includes(newPin));
  if (isTrivial) return "PIN_TOO_SIMPLE";
  return newPin === currentPin ? "PIN_UNCHANGED" : undefined;
}

function getStepAfterFailedSave(error: unknown): PinUpdateStep {
  if (hasErrorCode(error, "PIN_TOO_SIMPLE", "PIN_UNCHANGED")) return "newPin";
  return isRefusal(error) ? "credential" : "unknownOutcome";
}

/** Checks a credential, then takes a new PIN and saves it with that credential. */
export function usePinUpdate({ checkCredential, savePin }: PinUpdateRequests) {
  const [step, setStep] = useState<PinUpdateStep>("credential");
  const check = useMutation({ mutationFn: checkCredential, onSuccess: () => setStep("newPin") });
  const save = useMutation({
    mutationFn: savePin,
    onSuccess: () => setStep("success"),
    onError: (error) => setStep(getStepAfterFailedSave(error)),
  });
  const credential = check.variables ?? "";
  const error = check.error ?? save.error;
  // Other screens report these, and they must leave no message behind once they are resolved.
  const hasMessage = error && !hasErrorCode(error, "PIN_LOCKED", "OTP_INVALID", "OTP_LOCKED");

  function submitCredential(enteredCredential: string): void {
    save.reset();
    check.mutate(enteredCredential);
  }

  return {
    step,
    credential,
    errorMessage: hasMessage ? getErrorMessage(error) : undefined,
    isSubmitting: check.isPending || save.isPending,
    isSaving: save.isPending,
    canRepeatCheck: check.isError && !isRefusal(check.error),
    submitCredential,
    submitNewPin: (newPin: string) => save.mutate({ reference: randomUUID(), credential, newPin }),
    /** Repeats the last request with its reference, which also reveals whether it was applied. */
    repeatSave: () => save.variables && save.mutate(save.variables),
  };
}

export type PinUpdate = ReturnType<typeof usePinUpdate>;
