import { skipToken, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { getSaleErrorMessage } from "@/lib/agents/error-messages";
import { isRefusal } from "@/lib/api/api-error";
import { apiClient, callApi } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { parseSerial } from "@/lib/formats/card-numbers";
import { storeTransaction } from "@/lib/queries/cache-updates";
import { queryKeys } from "@/lib/queries/keys";

type SaleRequest = Schemas["SaleRequest"];
export type SellableCard = Schemas["SellableCardResponse"];

export type SaleStep =
  | { name: "idle" }
  | { name: "checking" | "offline"; serial: string }
  | { name: "checkFailed" | "refused"; serial: string; message: string }
  /** `unconfirmed`: the request got no definite answer, so the card may be sold. */
  | ({ name: "ready" | "submitting" | "unconfirmed" | "sold" } & SellableCard);

const STEP_BY_MUTATION_STATUS = {
  idle: "ready",
  pending: "submitting",
  error: "unconfirmed",
  success: "sold",
} as const;

function useCardCheck(request: SaleRequest | undefined) {
  return useQuery({
    // The key includes the reference, so each selection is checked once and never again after
    // its own sale.
    queryKey: queryKeys.lookup("sellableCard", { ...request }),
    queryFn: request
      ? ({ signal }) => {
          const params = { path: { serial: request.serial } };
          return callApi(apiClient.GET("/agent/cards/{serial}", { params, signal }));
        }
      : skipToken,
  });
}

function useSaleMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: SaleRequest) => callApi(apiClient.POST("/agent/sales", { body })),
    onSuccess: (sale) => storeTransaction(queryClient, sale),
  });
}

function getSaleStep(
  serial: string | undefined,
  check: ReturnType<typeof useCardCheck>,
  mutation: ReturnType<typeof useSaleMutation>,
): SaleStep {
  if (serial === undefined) return { name: "idle" };
  const refusal = [check.error, mutation.error].find(isRefusal);
  if (refusal) return { name: "refused", serial, message: getSaleErrorMessage(refusal) };
  if (check.error) {
    return { name: "checkFailed", serial, message: getSaleErrorMessage(check.error) };
  }
  if (!check.data) return { name: check.isPaused ? "offline" : "checking", serial };
  return { name: STEP_BY_MUTATION_STATUS[mutation.status], ...check.data };
}

/** Sells one card after another. A card keeps its reference for as long as it stays selected. */
export function useCardSale() {
  const [request, setRequest] = useState<SaleRequest>();
  const [serialText, setSerialText] = useState("");
  const [soldCards, setSoldCards] = useState<SellableCard[]>([]);
  const check = useCardCheck(request);
  const mutation = useSaleMutation();
  const step = getSaleStep(request?.serial, check, mutation);
  const isSelectionLocked = step.name === "submitting" || step.name === "unconfirmed";

  function selectSerial(serial: string | undefined) {
    mutation.reset();
    setRequest(serial === undefined ? undefined : { serial, reference: randomUUID() });
  }

  function scanSerial(serial: string) {
    if (serial === request?.serial && step.name !== "refused") return;
    setSerialText("");
    selectSerial(serial);
  }

  function typeSerial(text: string) {
    if (isSelectionLocked) return;
    setSerialText(text);
    selectSerial(parseSerial(text).value);
  }

  function submitSale() {
    if (!request) return;
    mutation.mutate(request, {
      onSuccess: ({ amountKobo }) => {
        setSoldCards([...soldCards, { serial: request.serial, valueKobo: amountKobo }]);
        setSerialText("");
      },
    });
  }

  return {
    step,
    serialText,
    soldCards,
    isSelectionLocked,
    scanSerial,
    typeSerial,
    clearSelection: () => typeSerial(""),
    submitSale,
    retryCheck: check.refetch,
  };
}

export type CardSale = ReturnType<typeof useCardSale>;
