import { useInfiniteQuery } from "@tanstack/react-query";

import type { PinFields } from "@/lib/agents/management";
import { invalidateAgentQueries } from "@/lib/agents/queries";
import { apiClient, callApi } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { formatNaira } from "@/lib/formats/money";
import { queryKeys } from "@/lib/queries/keys";
import type { RequestKind } from "@/lib/requests/tracker";
import { i18n } from "@/lib/text/i18n";

export type Remittance = Schemas["RemittanceResponse"];

/** Empty for the user's own debt. */
export interface DebtFilters {
  scope?: "agents";
  agentId?: string;
}

export function useDebtHistory(filters: DebtFilters) {
  return useInfiniteQuery({
    queryKey: queryKeys.debtHistory(filters),
    queryFn: ({ pageParam, signal }) => {
      const params = { query: { ...filters, cursor: pageParam || undefined } };
      return callApi(apiClient.GET("/debt/history", { params, signal }));
    },
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
  });
}

export const remittanceRequestKind: RequestKind<Remittance> = {
  name: "remittance",
  liveEvent: "remittance.updated",
  lookUp: (reference) =>
    callApi(apiClient.GET("/superagent/remittances", { params: { query: { reference } } })),
  storeResult: (queryClient) => void invalidateAgentQueries(queryClient),
  describeResult: ({ agentId, agentName, amountKobo }) => ({
    message: i18n.t("debts.remittance.outcome", {
      name: agentName,
      amount: formatNaira(amountKobo),
    }),
    href: `/debt?agentId=${agentId}`,
  }),
};

export function recordRemittance(body: Schemas["RemittanceRequest"]): Promise<Remittance> {
  return callApi(apiClient.POST("/superagent/remittances", { body }));
}

export function reverseRemittance(id: string, body: PinFields): Promise<Remittance> {
  const params = { path: { id } };
  return callApi(apiClient.POST("/superagent/remittances/{id}/reversal", { params, body }));
}
