import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

/**
 * Returns a list's `onEndReached`. `fetchNextPage` and a refresh cancel each other, so a requested
 * page waits for an idle query and for `isEnabled`, and stays requested until it has loaded.
 */
export function useNextPageRequest(
  query: UseInfiniteQueryResult<InfiniteData<unknown>>,
  isEnabled = true,
): () => void {
  const { data, hasNextPage, fetchStatus, isFetchNextPageError, fetchNextPage } = query;
  const pageCount = data?.pages.length ?? 0;
  const [pageCountAtRequest, setPageCountAtRequest] = useState<number | null>(null);
  const isRequested = pageCountAtRequest === pageCount;
  if (pageCountAtRequest !== null && !isRequested) setPageCountAtRequest(null);

  const canFetch = isEnabled && hasNextPage && fetchStatus === "idle" && !isFetchNextPageError;
  // A list that has no size while its screen is hidden reports its end after every page.
  const shouldFetch = useIsFocused() && isRequested && canFetch;
  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, pageCount, fetchNextPage]);

  return () => setPageCountAtRequest(pageCount);
}
