import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { apiClient, callApi } from "@/lib/api/client";
import { queryKeys } from "@/lib/queries/keys";

/** Reads how much of the failed deposit `id` can be sent without a fee; 0 once it has been. */
export function useFreeResend(id: string | undefined): UseQueryResult<number> {
  return useQuery({
    queryKey: [...queryKeys.freeResends, id],
    queryFn: id
      ? ({ signal }) =>
          callApi(apiClient.GET("/deposits/{id}/resend", { params: { path: { id } }, signal }))
      : skipToken,
    select: ({ amountKobo }) => amountKobo,
    // A resend or its reversal changes the answer, so each form reads it again.
    gcTime: 0,
  });
}
