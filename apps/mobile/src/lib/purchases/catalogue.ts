import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { apiClient, callApi } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import type { Network } from "@/lib/formats/networks";
import { queryKeys } from "@/lib/queries/keys";

import type { Plan } from "./plans";

export type BillCategory = Schemas["BillCategory"];
export type Biller = Schemas["BillerResponse"];

export const BILL_CATEGORIES = ["electricity", "tv", "internet"] as const;

// The server refuses a stale price with PRICE_CHANGED, so an old copy is safe to show.
const STALE_TIME_MS = 600_000;

export function getBiller(recipient: Schemas["BillerCounterparty"]): Biller {
  return { code: recipient.billerCode, name: recipient.billerName, category: recipient.category };
}

function selectItems<Item>({ items }: { items: Item[] }): Item[] {
  return items;
}

export function useDataPlans(network: Network | undefined): UseQueryResult<Plan[]> {
  return useQuery({
    queryKey: [...queryKeys.plans, { network }],
    queryFn: network
      ? ({ signal }) =>
          callApi(apiClient.GET("/data/plans", { params: { query: { network } }, signal }))
      : skipToken,
    select: selectItems,
    staleTime: STALE_TIME_MS,
  });
}

export function useBillers(category: BillCategory): UseQueryResult<Biller[]> {
  return useQuery({
    queryKey: queryKeys.billers(category),
    queryFn: ({ signal }) =>
      callApi(apiClient.GET("/billers", { params: { query: { category } }, signal })),
    select: selectItems,
    staleTime: STALE_TIME_MS,
  });
}

export function useBillerPlans(code: string): UseQueryResult<Plan[]> {
  return useQuery({
    queryKey: [...queryKeys.plans, { billerCode: code }],
    queryFn: ({ signal }) =>
      callApi(apiClient.GET("/billers/{code}/plans", { params: { path: { code } }, signal })),
    select: selectItems,
    staleTime: STALE_TIME_MS,
  });
}
