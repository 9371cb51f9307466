import { type QueryKey, useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";

/** Refetches the stale queries under `queryKey` when the calling screen regains focus. */
export function useRefreshOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const refetchStaleQueries = useEffectEvent(() =>
    queryClient.refetchQueries({ queryKey, type: "active", stale: true }, { cancelRefetch: false }),
  );

  useEffect(() => {
    if (isFocused) void refetchStaleQueries();
  }, [isFocused]);
}
