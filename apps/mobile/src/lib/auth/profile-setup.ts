import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { apiClient, callApi } from "@/lib/api/client";
import { useSession } from "@/lib/session/session";

export function useCreateProfile(fullName: string) {
  const { updateUser } = useSession();
  const [reference] = useState(() => randomUUID());
  return useMutation({
    mutationFn: (transactionPin: string) =>
      callApi(apiClient.PUT("/me/profile", { body: { reference, fullName, transactionPin } })),
    onSuccess: (user) => updateUser(user),
  });
}

/** Reads a profile that the server saved although its response never arrived. */
export function useReloadProfile() {
  const { updateUser } = useSession();
  return useMutation({
    mutationFn: () => callApi(apiClient.GET("/me")),
    onSuccess: (user) => updateUser(user),
  });
}
