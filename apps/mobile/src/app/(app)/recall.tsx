import { Stack, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { AgentLoader } from "@/components/agents/agent-loader";
import { MovementScreen } from "@/components/stock/movement-screen";
import type { AgentDetail } from "@/lib/agents/types";
import { useMovementForm } from "@/lib/stock/movement-form";

export default function RecallScreen() {
  const { t } = useTranslation();
  const { agentId } = useLocalSearchParams<{ agentId?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t("stock.recall.title") }} />
      <AgentLoader agentId={agentId}>{(agent) => <RecallForm agent={agent} />}</AgentLoader>
    </>
  );
}

function RecallForm({ agent }: { agent: AgentDetail }) {
  const form = useMovementForm("recall", agent.stockItems);
  return <MovementScreen agent={agent} form={form} />;
}
