import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { SuperAgentCallButton } from "@/components/agents/contact";
import { QueryFallback } from "@/components/queries/query-state";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { SkeletonRows } from "@/components/ui/skeleton";
import { openSupport } from "@/lib/support/support-link";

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
      <QueryFallback query={query} errorTitle={t("stock.loadFailed")} skeleton={<SkeletonRows />} />
    </Screen>
  );
}
