import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";

/**
 * Returns a list's `onEndReached`. `fetchNextPage` and a refresh cancel each other, so a requested
 * page waits until the query is idle and stays requested until it has loaded.
 */
export function useNextPageRequest(
  query: UseInfiniteQueryResult<InfiniteData<unknown>>,
): () => void {
  const { data, hasNextPage, fetchStatus, isFetchNextPageError, fetchNextPage } = query;
  const pageCount = data?.pages.length ?? 0;
  const [pageCountAtRequest, setPageCountAtRequest] = useState<number | null>(null);
  const isRequested = pageCountAtRequest === pageCount;
  if (pageCountAtRequest !== null && !isRequested) setPageCountAtRequest(null);

  const shouldFetch = isRequested && hasNextPage && fetchStatus === "idle" && !isFetchNextPageError;
  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, pageCount, fetchNextPage]);

  return () => setPageCountAtRequest(pageCount);
}
