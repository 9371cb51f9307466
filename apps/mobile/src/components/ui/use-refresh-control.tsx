import { useState } from "react";
import { RefreshControl } from "react-native";

import { useIsOnline } from "@/lib/queries/connectivity";
import { useTheme } from "@/lib/ui/theme";

/** Returns a `refreshControl` that spins only for a pull, not for a background refetch. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  // A refetch is paused while offline, so its promise stays pending.
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );
}
