import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "@/components/queries/query-state";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { SkeletonRows } from "@/components/ui/skeleton";
import { useAgent } from "@/lib/agents/queries";
import type { AgentDetail } from "@/lib/agents/types";
import { isFinalRefusal } from "@/lib/api/api-error";

interface AgentLoaderProps {
  agentId: string | undefined;
  skeleton?: ReactNode;
  children(agent: AgentDetail, query: UseQueryResult<AgentDetail>): ReactNode;
}

/** Renders a screen about one agent, or the reason why that agent cannot be shown. */
export function AgentLoader({ agentId, skeleton, children }: AgentLoaderProps) {
  const { t } = useTranslation();
  const query = useAgent(agentId);

  // A refusal also hides the cached copy of an agent who has moved to another group.
  if (!agentId || isFinalRefusal(query.error)) {
    return (
      <Screen>
        <EmptyState
          icon="people"
          message={t("agents.detail.notFound")}
          action={{ label: t("common.notFound.action"), onPress: () => router.dismissTo("/") }}
        />
      </Screen>
    );
  }
  if (query.data) return children(query.data, query);
  return (
    <Screen>
      <QueryFallback
        query={query}
        errorTitle={t("agents.detail.loadFailed")}
        skeleton={skeleton ?? <SkeletonRows />}
      />
    </Screen>
  );
}
