import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { hasErrorCode, isRefusal } from "@/lib/api/api-error";
import { apiClient, callApi } from "@/lib/api/client";
import type { User } from "@/lib/api/types";
import { type PinUpdate, usePinUpdate } from "@/lib/auth/pin-update";
import { queryKeys } from "@/lib/queries/keys";
import { useCurrentUser, useSession } from "@/lib/session/session";

/** Also refreshes Home: a response in flight has the old user, and a reset lowers the limit. */
function useStoreUser(): (user: User) => void {
  const queryClient = useQueryClient();
  const { updateUser } = useSession();
  return (user) => {
    updateUser(user);
    void queryClient.invalidateQueries({ queryKey: queryKeys.home });
  };
}

export function usePinChange(): PinUpdate {
  const storeUser = useStoreUser();
  return usePinUpdate({
    checkCredential: (transactionPin) =>
      callApi(apiClient.POST("/me/pin-check", { body: { transactionPin } })),
    savePin: ({ credential: currentPin, ...fields }) =>
      callApi(apiClient.PUT("/me/pin", { body: { ...fields, currentPin } })).then(storeUser),
  });
}

export function usePinReset(): PinUpdate {
  const storeUser = useStoreUser();
  return usePinUpdate({
    checkCredential: (resetCode) =>
      callApi(apiClient.POST("/me/reset-code-check", { body: { resetCode } })),
    savePin: ({ credential: resetCode, ...fields }) =>
      callApi(apiClient.POST("/me/pin-reset", { body: { ...fields, resetCode } })).then(storeUser),
  });
}

function isPinRefusal(error: unknown): boolean {
  return hasErrorCode(error, "PIN_INVALID", "PIN_LOCKED");
}

/** The state of a `PinSheet`, which stays open only for a refusal of the PIN. */
function usePinConfirmation(sendRequest: (transactionPin: string) => Promise<unknown>) {
  const [isOpen, setIsOpen] = useState(false);
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: sendRequest,
    onSettled: (_result, failure) => setIsOpen(isPinRefusal(failure)),
  });

  function open(): void {
    reset();
    setIsOpen(true);
  }

  return {
    isOpen,
    isSubmitting: isPending,
    error,
    /** The error that closed the sheet. */
    failure: isPinRefusal(error) ? null : error,
    open,
    close: () => setIsOpen(false),
    reset,
    submitPin: (transactionPin: string) => mutate(transactionPin),
  };
}

export type PinConfirmation = ReturnType<typeof usePinConfirmation>;

/** A repeat after a lost response is safe, because the server accepts an unchanged name. */
export function useNameChange(fullName: string): PinConfirmation {
  const storeUser = useStoreUser();
  return usePinConfirmation((transactionPin) => {
    const body = { reference: randomUUID(), transactionPin, fullName };
    return callApi(apiClient.PATCH("/me", { body })).then(storeUser);
  });
}

export function useAccountClosure() {
  const { setClosureExpected, setClosureInFlight, finishClosure, signOutReasonStore } =
    useSession();
  const userId = useCurrentUser().id;
  const preview = useQuery({
    queryKey: queryKeys.accountClosure,
    queryFn: async ({ signal }) => {
      const closure = await callApi(apiClient.GET("/me/closure", { signal }));
      setClosureExpected(false);
      return closure;
    },
    gcTime: 0,
  });

  /** Rethrows `error`, unless another request has already shown that the closure succeeded. */
  function handleFailure(error: unknown): void {
    if (signOutReasonStore.getState() === "closing") {
      if (!isRefusal(error)) return;
      signOutReasonStore.setState("tokenRejected");
    }
    if (!isRefusal(error)) setClosureExpected(true);
    // Returns the new blocker, or rejects the token if the account was closed after all.
    if (!isPinRefusal(error)) void preview.refetch();
    throw error;
  }

  const confirmation = usePinConfirmation(async (transactionPin) => {
    const forfeitedKobo = preview.data?.balanceKobo || undefined;
    const body = { reference: randomUUID(), transactionPin, forfeitedKobo };
    setClosureInFlight(true);
    await callApi(apiClient.POST("/me/closure", { body }))
      .finally(() => setClosureInFlight(false))
      .catch(handleFailure);
    await finishClosure(userId);
  });

  return { preview, confirmation };
}
