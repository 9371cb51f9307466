import { type QueryClient, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { invalidateAgentQueries, useRefreshAgentQueries } from "@/lib/agents/queries";
import type { Movement, MovementKind, SerialRange, StockSelection } from "@/lib/agents/types";
import { hasErrorCode } from "@/lib/api/api-error";
import { apiClient, callApi } from "@/lib/api/client";
import { queryKeys } from "@/lib/queries/keys";
import type { RequestAttempt } from "@/lib/requests/request-store";
import type { RequestKind } from "@/lib/requests/tracker";
import { useTrackedRequest } from "@/lib/requests/use-tracked-request";
import { getErrorMessage } from "@/lib/text/error-messages";
import { i18n } from "@/lib/text/i18n";

import { describeMovement, formatCardsOfValue } from "./presentation";

const PATHS = {
  allocation: "/superagent/allocations",
  recall: "/superagent/recalls",
  loss: "/superagent/losses",
} as const;

/** A movement never changes, so its response and its live event need one refresh. */
function refreshAfterMovement(queryClient: QueryClient, { reference }: Movement): void {
  if (queryClient.getQueryData(queryKeys.lastMovementReference) === reference) return;
  queryClient.setQueryData(queryKeys.lastMovementReference, reference);
  void invalidateAgentQueries(queryClient);
}

export const movementRequestKind: RequestKind<Movement> = {
  name: "movement",
  liveEvent: "stock.moved",
  lookUp: (reference) =>
    callApi(apiClient.GET("/stock/movements", { params: { query: { reference } } })),
  storeResult: refreshAfterMovement,
  describeResult: (movement) => ({
    message: i18n.t("stock.movement.outcome", {
      title: describeMovement(movement, false).title,
      cards: formatCardsOfValue(movement.quantity, movement.denominationKobo),
    }),
    href: "/stock-movements",
  }),
};

export function getMovementErrorMessage(error: unknown, kind: MovementKind): string {
  if (hasErrorCode(error, "CARD_NOT_IN_STOCK")) return i18n.t(`stock.${kind}.serialNotInStock`);
  if (hasErrorCode(error, "RECIPIENT_FROZEN")) return i18n.t("agents.detail.frozen");
  if (hasErrorCode(error, "NOT_FOUND")) return i18n.t("agents.detail.notFound");
  if (hasErrorCode(error, "WALLET_FROZEN")) return i18n.t("agents.home.frozen");
  return getErrorMessage(error);
}

type MovementBody = StockSelection & RequestAttempt & { expectedSerialRanges: SerialRange[] };

function postMovement(kind: MovementKind, body: MovementBody, transactionPin: string) {
  if (kind === "loss") return apiClient.POST(PATHS.loss, { body: { ...body, transactionPin } });
  const { agentId } = body;
  if (!agentId) throw new Error(`agentId is required for kind "${kind}"`);
  return apiClient.POST(PATHS[kind], { body: { ...body, agentId } });
}

/**
 * Previews and confirms one movement. A reference belongs to one preview: a retry repeats both, and
 * STOCK_CHANGED replaces both.
 */
export function useMovement(kind: MovementKind, selection: StockSelection, onMoved: () => void) {
  const refreshAgentQueries = useRefreshAgentQueries();
  const [hasStockChanged, setHasStockChanged] = useState(false);
  const request = useTrackedRequest(movementRequestKind, {
    onAccepted: onMoved,
    onRefused: (error) => {
      void refreshAgentQueries();
      if (error.code !== "STOCK_CHANGED") return;
      setHasStockChanged(true);
      request.reset();
    },
  });
  const preview = useQuery({
    queryKey: queryKeys.lookup("movementPreview", { reference: request.reference }),
    queryFn: ({ signal }) =>
      callApi(apiClient.POST(`${PATHS[kind]}/preview`, { body: selection, signal })),
  });

  /** Only a loss takes `transactionPin`. */
  function confirmMovement(transactionPin = "") {
    if (!preview.data) return;
    const fields = { ...selection, expectedSerialRanges: preview.data.serialRanges };
    setHasStockChanged(false);
    void request.submit((attempt) =>
      callApi(postMovement(kind, { ...fields, ...attempt }, transactionPin)),
    );
  }

  return { preview, request, hasStockChanged, confirmMovement };
}

export type MovementAttempt = ReturnType<typeof useMovement>;
