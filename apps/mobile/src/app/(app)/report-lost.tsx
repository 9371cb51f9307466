import { Stack, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { AgentLoader } from "@/components/agents/agent-loader";
import { MovementScreen } from "@/components/stock/movement-screen";
import { StockFallback } from "@/components/stock/stock-placeholders";
import type { AgentDetail } from "@/lib/agents/types";
import { useMovementForm } from "@/lib/stock/movement-form";
import { useOwnStock } from "@/lib/stock/queries";

export default function ReportLostScreen() {
  const { t } = useTranslation();
  const { agentId } = useLocalSearchParams<{ agentId?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t("stock.loss.title") }} />
      {agentId ? (
        <AgentLoader agentId={agentId}>{(agent) => <AgentLossForm agent={agent} />}</AgentLoader>
      ) : (
        <OwnLossForm />
      )}
    </>
  );
}

function AgentLossForm({ agent }: { agent: AgentDetail }) {
  const form = useMovementForm("loss", agent.stockItems);
  return <MovementScreen agent={agent} form={form} />;
}

function OwnLossForm() {
  const stock = useOwnStock();
  const form = useMovementForm("loss", stock.data?.items);
  return stock.data ? <MovementScreen form={form} /> : <StockFallback query={stock} />;
}
