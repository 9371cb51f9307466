import { Stack, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { AgentLoader } from "@/components/agents/agent-loader";
import { DebtHistory } from "@/components/debts/debt-history";
import { useAgentHome, useSuperAgentHome } from "@/lib/agents/queries";
import { getDebtLabel } from "@/lib/debts/presentation";
import { useCurrentUser } from "@/lib/session/session";

export default function DebtScreen() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t("debts.history.title") }} />
      <SelectedDebt />
    </>
  );
}

function SelectedDebt() {
  const { scope, agentId } = useLocalSearchParams<{ scope?: string; agentId?: string }>();
  if (useCurrentUser().role === "agent") return <DebtToSuperAgent />;
  if (agentId) return <GroupMemberDebt agentId={agentId} />;
  return scope === "agents" ? <GroupDebt /> : <DebtToOperator />;
}

function DebtToSuperAgent() {
  const query = useAgentHome();
  const debt = query.data?.debt;
  const creditorName = query.data?.superAgent.name;
  const summary = debt && { ...debt, label: getDebtLabel("self", debt.balanceKobo, creditorName) };
  return <DebtHistory summary={summary} summaryQuery={query} creditorName={creditorName} />;
}

function DebtToOperator() {
  const creditorName = useTranslation().t("common.appName");
  const query = useSuperAgentHome();
  const debt = query.data?.debt;
  const summary = debt && { ...debt, label: getDebtLabel("self", debt.balanceKobo, creditorName) };
  return <DebtHistory summary={summary} summaryQuery={query} creditorName={creditorName} />;
}

function GroupDebt() {
  const { t } = useTranslation();
  const query = useSuperAgentHome();
  const summary = query.data && {
    label: t("debts.groupTotal"),
    balanceKobo: query.data.agentsDebtKobo,
  };
  return <DebtHistory filters={{ scope: "agents" }} summary={summary} summaryQuery={query} />;
}

function GroupMemberDebt({ agentId }: { agentId: string }) {
  return (
    <AgentLoader agentId={agentId}>
      {({ name, debtKobo, creditLimitKobo }, query) => (
        <DebtHistory
          filters={{ agentId }}
          summary={{
            label: getDebtLabel("namedGroupMember", debtKobo, name),
            balanceKobo: debtKobo,
            creditLimitKobo,
          }}
          summaryQuery={query}
        />
      )}
    </AgentLoader>
  );
}
