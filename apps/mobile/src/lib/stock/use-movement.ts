import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { invalidateStockQueries } from "@/lib/agents/queries";
import type { MovementKind, SerialRange, StockSelection } from "@/lib/agents/types";
import { hasErrorCode, isRefusal } from "@/lib/api/api-error";
import { apiClient, callApi } from "@/lib/api/client";
import { queryKeys } from "@/lib/queries/keys";

const PATHS = { allocation: "/superagent/allocations", recall: "/superagent/recalls" } as const;

/**
 * Previews and confirms one allocation or recall. A reference belongs to one preview: a retry
 * repeats both, and STOCK_CHANGED replaces both.
 */
export function useMovement(kind: MovementKind, selection: StockSelection, onMoved: () => void) {
  const queryClient = useQueryClient();
  const [reference, setReference] = useState(randomUUID);

  const preview = useQuery({
    queryKey: queryKeys.lookup("movementPreview", { reference }),
    queryFn: ({ signal }) =>
      callApi(apiClient.POST(`${PATHS[kind]}/preview`, { body: selection, signal })),
  });

  const mutation = useMutation({
    mutationFn: (expectedSerialRanges: SerialRange[]) => {
      const body = { ...selection, reference, expectedSerialRanges };
      return callApi(apiClient.POST(PATHS[kind], { body }));
    },
    onSuccess: onMoved,
    onError: (error) => {
      if (hasErrorCode(error, "STOCK_CHANGED")) setReference(randomUUID());
    },
    onSettled: () => void invalidateStockQueries(queryClient),
  });

  const error = preview.error ?? mutation.error;
  return {
    preview,
    mutation,
    /** The request got no definite answer, so the cards may have moved. */
    isUnconfirmed: mutation.isError && !isRefusal(mutation.error),
    isSelectionRefused: isRefusal(error) && error.code !== "STOCK_CHANGED",
  };
}

export type MovementAttempt = ReturnType<typeof useMovement>;
