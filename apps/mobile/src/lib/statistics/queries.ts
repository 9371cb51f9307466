import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { apiClient, callApi } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { queryKeys } from "@/lib/queries/keys";
import type { DateRange } from "@/lib/time/date-range";
import type { TransactionSource } from "@/lib/transactions/filters";

export type Statistics = Schemas["StatisticsResponse"];

export function useStatistics(query: TransactionSource & DateRange): UseQueryResult<Statistics> {
  return useQuery({
    queryKey: queryKeys.statistics(query),
    queryFn: ({ signal }) => callApi(apiClient.GET("/stats", { params: { query }, signal })),
    // A hidden screen neither refetches nor redraws its charts until it regains focus.
    subscribed: useIsFocused(),
  });
}
