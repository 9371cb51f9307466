import { Stack, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { AgentLoader } from "@/components/agents/agent-loader";
import { AgentAmountForm } from "@/components/debts/agent-amount-form";
import { RemittanceSheet } from "@/components/debts/remittance-sheets";
import type { AgentDetail } from "@/lib/agents/types";
import { formatNairaShort } from "@/lib/formats/money";

export default function RecordPaymentScreen() {
  const { t } = useTranslation();
  const { agentId } = useLocalSearchParams<{ agentId?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t("debts.remittance.title") }} />
      <AgentLoader agentId={agentId}>{(agent) => <RemittanceForm agent={agent} />}</AgentLoader>
    </>
  );
}

function RemittanceForm({ agent }: { agent: AgentDetail }) {
  const { t } = useTranslation();
  const wholeDebt = {
    label: t("debts.remittance.fullAmount", { amount: formatNairaShort(agent.debtKobo) }),
    amountKobo: agent.debtKobo,
  };
  return (
    <AgentAmountForm
      agent={agent}
      label={t("debts.remittance.label")}
      hint={t("debts.remittance.hint")}
      presets={agent.debtKobo > 0 ? [wholeDebt] : []}
      Confirmation={RemittanceSheet}
    />
  );
}
