import { Stack, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { AgentLoader } from "@/components/agents/agent-loader";
import { StockList } from "@/components/stock/stock-list";
import { StockFallback } from "@/components/stock/stock-placeholders";
import { useCurrentUser } from "@/lib/session/session";
import { useOwnStock } from "@/lib/stock/queries";

export default function StockScreen() {
  const { t } = useTranslation();
  const { agentId } = useLocalSearchParams<{ agentId?: string }>();
  const isAgent = useCurrentUser().role === "agent";
  const title = isAgent || agentId ? t("stock.title") : t("stock.unallocated");
  return (
    <>
      <Stack.Screen options={{ title }} />
      {agentId ? (
        <AgentLoader agentId={agentId}>
          {(agent, query) => (
            <StockList
              holder="groupMember"
              agentId={agentId}
              items={agent.stockItems}
              query={query}
            />
          )}
        </AgentLoader>
      ) : (
        <OwnStock isAgent={isAgent} />
      )}
    </>
  );
}

function OwnStock({ isAgent }: { isAgent: boolean }) {
  const query = useOwnStock();
  if (!query.data) return <StockFallback query={query} />;
  const holder = isAgent ? "agent" : "superAgent";
  return <StockList holder={holder} items={query.data.items} query={query} />;
}
