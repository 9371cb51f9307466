import { useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { Keyboard } from "react-native";

import { type ApiError, hasErrorCode, isRefusal } from "@/lib/api/api-error";
import type { Transaction } from "@/lib/api/types";
import { queryKeys } from "@/lib/queries/keys";

import { usePaymentStore } from "./payment-provider";
import { getPaymentStep, type PaymentStep } from "./payment-step";
import { getResolutionDeadline } from "./payment-store";
import type { PaymentAttempt } from "./unresolved-payment-storage";

export interface PaymentRequest extends PaymentAttempt {
  /** Empty for a payment that is confirmed without a PIN. */
  transactionPin: string;
}

interface PaymentOptions {
  /** Undefined while the form is incomplete. */
  send: ((request: PaymentRequest) => Promise<Transaction>) | undefined;
  /** The form's values. While they are unchanged, `open` resumes their unresolved payment. */
  formValues?: object;
  /** Called when the server has refused the payment and no money has moved. */
  onRefused?: (error: ApiError) => void;
}

export interface Payment {
  isOpen: boolean;
  step: PaymentStep;
  /** Why the last request failed, or null. */
  error: unknown;
  /** The server time by which an unknown outcome will be known. */
  resolutionDeadline: number | null;
  open: () => void;
  close: () => void;
  confirm: (transactionPin?: string) => Promise<void>;
  /** Returns to the confirm step with the same reference. */
  retry: () => void;
}

/** Connects a form to `ConfirmationSheet`. An accepted payment replaces the form with its receipt. */
export function usePayment({ send, formValues, onRefused }: PaymentOptions): Payment {
  const queryClient = useQueryClient();
  const { store, state } = usePaymentStore();
  const [reference, setReference] = useState(randomUUID);
  const [confirmedValuesKey, setConfirmedValuesKey] = useState<string>();
  const [isOpen, setIsOpen] = useState(false);
  const [isRetrying, setIsRetrying] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const step = getPaymentStep({ state, reference, isRetrying, error });

  function open(): void {
    // An edited form is another payment, to which the earlier request's outcome does not apply.
    const valuesKey = formValues && JSON.stringify(formValues);
    const isUnchanged = valuesKey !== undefined && valuesKey === confirmedValuesKey;
    const isUnfinished = state.status !== "accepted" && state.attempt?.reference === reference;
    if (!isUnchanged || !isUnfinished) setReference(randomUUID());
    setConfirmedValuesKey(valuesKey);
    Keyboard.dismiss();
    setError(null);
    setIsRetrying(false);
    setIsOpen(true);
  }

  function close(): void {
    if (store.getState().status === "sending") return;
    if (step === "notSent" || step === "previousNotSent") store.acknowledgeNotSent();
    setIsOpen(false);
  }

  function retry(): void {
    store.acknowledgeNotSent();
    setError(null);
    setIsRetrying(true);
  }

  function handleFailure(failure: unknown): void {
    setError(failure);
    setIsRetrying(hasErrorCode(failure, "PIN_INVALID"));
    if (!isRefusal(failure) || store.getState().status === "unknown") return;
    if (hasErrorCode(failure, "INSUFFICIENT_BALANCE", "DAILY_LIMIT_EXCEEDED", "WALLET_FROZEN")) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.home });
    }
    onRefused?.(failure);
  }

  async function confirm(transactionPin = ""): Promise<void> {
    if (!send) return;
    setError(null);
    setIsRetrying(false);
    await store
      .submit(reference, (attempt) => send({ ...attempt, transactionPin }))
      .catch(handleFailure);
  }

  return {
    isOpen: isOpen && step !== "accepted",
    step,
    error,
    resolutionDeadline: state.status === "unknown" ? getResolutionDeadline(state.attempt) : null,
    open,
    close,
    confirm,
    retry,
  };
}
