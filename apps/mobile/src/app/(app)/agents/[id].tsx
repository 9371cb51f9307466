import { Stack, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { type AgentAction, AgentActionSheet } from "@/components/agents/agent-action-sheet";
import { AgentDetails, AgentDetailsSkeleton } from "@/components/agents/agent-details";
import { AgentLoader } from "@/components/agents/agent-loader";
import { StaleDataBanner } from "@/components/queries/query-state";
import { RequestBanner } from "@/components/requests/request-banner";
import { Screen } from "@/components/ui/screen";
import { useRefreshAgentQueries } from "@/lib/agents/queries";
import type { AgentDetail } from "@/lib/agents/types";

export default function AgentScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const refreshAgentQueries = useRefreshAgentQueries();
  // The sheet keeps its own copy of the agent, because a removal makes the query fail.
  const [sheet, setSheet] = useState<{ action: AgentAction; agent: AgentDetail }>();
  return (
    <>
      <Stack.Screen options={{ title: t("agents.detail.title") }} />
      <AgentLoader agentId={id} skeleton={<AgentDetailsSkeleton />}>
        {(agent, query) => (
          <Screen onRefresh={refreshAgentQueries}>
            <StaleDataBanner query={query} />
            <RequestBanner />
            <AgentDetails agent={agent} onAction={(action) => setSheet({ action, agent })} />
          </Screen>
        )}
      </AgentLoader>
      {sheet && <AgentActionSheet {...sheet} onClose={() => setSheet(undefined)} />}
    </>
  );
}
