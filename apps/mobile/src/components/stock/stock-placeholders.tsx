import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { SuperAgentCallButton } from "@/components/agents/contact";
import { QueryFallback } from "@/components/queries/query-state";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { openSupport } from "@/lib/support/support-link";
import { sizes, spacing } from "@/lib/ui/theme";

/** `groupMember` is an agent as seen by their super agent. */
export type StockHolder = "agent" | "superAgent" | "groupMember";

export function EmptyStock({ holder }: { holder: StockHolder }) {
  const { t } = useTranslation();
  const supportAction = {
    label: t("agents.contactSupport"),
    onPress: () => openSupport({}),
  };
  return (
    <EmptyState
      icon="stock"
      message={t(`stock.empty.${holder}`)}
      action={holder === "superAgent" ? supportAction : undefined}
    >
      {holder === "agent" && <SuperAgentCallButton />}
    </EmptyState>
  );
}

export function StockFallback({ query }: { query: UseQueryResult<unknown> }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <QueryFallback
        query={query}
        errorTitle={t("stock.loadFailed")}
        skeleton={<StockSkeleton />}
      />
    </Screen>
  );
}

function StockSkeleton() {
  return (
    <SkeletonGroup style={{ gap: spacing.lg }}>
      <Skeleton height={sizes.row} />
      <Skeleton width="25%" height={28} />
      <Skeleton height={2 * sizes.row} />
      <Skeleton width="25%" height={28} />
      <Skeleton height={sizes.row} />
    </SkeletonGroup>
  );
}
