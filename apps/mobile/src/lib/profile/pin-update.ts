import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { hasErrorCode, isRefusal } from "@/lib/api/api-error";
import { apiClient, callApi } from "@/lib/api/client";
import type { User } from "@/lib/api/types";
import { useSession } from "@/lib/session/session";
import { getErrorMessage } from "@/lib/text/error-messages";

interface PinUpdateRequest {
  reference: string;
  /** The current PIN or a reset code. */
  credential: string;
  newPin: string;
}

export interface PinUpdate {
  step: "credential" | "newPin" | "unknownOutcome" | "success";
  /** Why the server refused the last credential. */
  refusalMessage: string | undefined;
  isSubmitting: boolean;
  setCredential: (credential: string) => void;
  submitNewPin: (newPin: string) => void;
  /** Repeats the last request with its reference, which also reveals whether it was applied. */
  retryRequest: () => void;
}

export function changePin({ credential, ...fields }: PinUpdateRequest): Promise<User> {
  return callApi(apiClient.PUT("/me/pin", { body: { ...fields, currentPin: credential } }));
}

export function resetPin({ credential, ...fields }: PinUpdateRequest): Promise<User> {
  return callApi(apiClient.POST("/me/pin-reset", { body: { ...fields, resetCode: credential } }));
}

/** Collects a credential and a new PIN, which the server checks in one request. */
export function usePinUpdate(sendRequest: typeof changePin): PinUpdate {
  const { updateUser } = useSession();
  const [step, setStep] = useState<PinUpdate["step"]>("credential");
  const [credential, setCredential] = useState("");
  const { mutate, variables, error, isPending } = useMutation({
    mutationFn: sendRequest,
    onSuccess: (user) => {
      updateUser(user);
      setStep("success");
    },
    onError: (failure) => setStep(isRefusal(failure) ? "credential" : "unknownOutcome"),
  });
  // A lock has its own countdown, and must leave no message behind when it ends.
  const hasRefusalMessage = !hasErrorCode(error, "PIN_LOCKED") && isRefusal(error);

  return {
    step,
    refusalMessage: hasRefusalMessage ? getErrorMessage(error) : undefined,
    isSubmitting: isPending,
    setCredential: (enteredCredential) => {
      setCredential(enteredCredential);
      setStep("newPin");
    },
    submitNewPin: (newPin) => mutate({ reference: randomUUID(), credential, newPin }),
    retryRequest: () => variables && mutate(variables),
  };
}
