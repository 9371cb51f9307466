import { Stack, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { AgentDetails, AgentDetailsSkeleton } from "@/components/agents/agent-details";
import { AgentLoader } from "@/components/agents/agent-loader";
import { StaleDataBanner } from "@/components/queries/query-state";
import { Screen } from "@/components/ui/screen";
import { useRefreshStock } from "@/lib/agents/queries";

export default function AgentScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const refreshStock = useRefreshStock();
  return (
    <>
      <Stack.Screen options={{ title: t("agents.detail.title") }} />
      <AgentLoader agentId={id} skeleton={<AgentDetailsSkeleton />}>
        {(agent, query) => (
          <Screen onRefresh={refreshStock}>
            <StaleDataBanner query={query} />
            <AgentDetails agent={agent} />
          </Screen>
        )}
      </AgentLoader>
    </>
  );
}
