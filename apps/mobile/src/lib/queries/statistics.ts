import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { apiClient, callApi } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import type { DateRange } from "@/lib/date-range";
import type { TransactionSource } from "@/lib/transactions/filters";

import { queryKeys } from "./keys";
import { useRefreshOnFocus } from "./use-refresh-on-focus";

export const MAX_STATISTICS_DAY_COUNT = 366;

export type Statistics = Schemas["StatisticsResponse"];

export function useStatistics(query: TransactionSource & DateRange): UseQueryResult<Statistics> {
  const queryKey = queryKeys.statistics(query);
  useRefreshOnFocus(queryKey);
  return useQuery({
    queryKey,
    queryFn: ({ signal }) => callApi(apiClient.GET("/stats", { params: { query }, signal })),
  });
}
