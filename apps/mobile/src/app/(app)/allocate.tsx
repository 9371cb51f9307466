import { router, Stack, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AgentPicker } from "@/components/agents/agent-picker";
import { MovementScreen } from "@/components/stock/movement-screen";
import { EmptyStock, StockFallback } from "@/components/stock/stock-placeholders";
import { Screen } from "@/components/ui/screen";
import { useAgent } from "@/lib/agents/queries";
import type { AgentSummary } from "@/lib/agents/types";
import { useMovementForm } from "@/lib/stock/movement-form";
import { useOwnStock } from "@/lib/stock/queries";

export default function AllocateScreen() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t("stock.allocation.title") }} />
      <AllocationSteps />
    </>
  );
}

/** The form's state is held above both steps, so it carries over from one agent to the next. */
function AllocationSteps() {
  const { agentId } = useLocalSearchParams<{ agentId?: string }>();
  const [pickedAgent, setPickedAgent] = useState<AgentSummary>();
  const [suppliedAgentIds, setSuppliedAgentIds] = useState<string[]>([]);
  const stock = useOwnStock();
  const form = useMovementForm("allocation", stock.data?.items);
  const agent = useAgent(pickedAgent?.id ?? agentId).data ?? pickedAgent;

  function clearAgent() {
    setPickedAgent(undefined);
    router.setParams({ agentId: undefined });
  }

  const canPickWithoutStock = stock.isLoading && !agentId && !pickedAgent;
  if (!stock.data && !canPickWithoutStock) return <StockFallback query={stock} />;
  if (agent) {
    const markSupplied = () => setSuppliedAgentIds((agentIds) => [...agentIds, agent.id]);
    return (
      <MovementScreen agent={agent} form={form} onMoved={markSupplied} onChangeAgent={clearAgent} />
    );
  }
  if (stock.data?.items.length === 0) {
    return (
      <Screen>
        <EmptyStock holder="superAgent" />
      </Screen>
    );
  }
  return <AgentPicker suppliedAgentIds={suppliedAgentIds} onSelect={setPickedAgent} />;
}
