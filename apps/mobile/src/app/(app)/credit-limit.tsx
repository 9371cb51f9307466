import { Stack, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { AgentLoader } from "@/components/agents/agent-loader";
import { PinActionSheet } from "@/components/agents/pin-action-sheet";
import {
  AgentAmountForm,
  type AmountConfirmationProps,
} from "@/components/debts/agent-amount-form";
import { AmountText } from "@/components/ui/amount-text";
import { updateAgent } from "@/lib/agents/management";
import { formatNairaShort } from "@/lib/formats/money";

const PRESETS = [0, 5_000_000, 10_000_000, 20_000_000, 50_000_000].map((amountKobo) => ({
  label: formatNairaShort(amountKobo),
  amountKobo,
}));

export default function CreditLimitScreen() {
  const { t } = useTranslation();
  const { agentId } = useLocalSearchParams<{ agentId?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t("debts.limit.title") }} />
      <AgentLoader agentId={agentId}>
        {(agent) => (
          <AgentAmountForm
            agent={agent}
            label={t("debts.limit.label")}
            hint={t("debts.limit.hint")}
            initialKobo={agent.creditLimitKobo}
            allowsZero
            presets={PRESETS}
            Confirmation={CreditLimitSheet}
          />
        )}
      </AgentLoader>
    </>
  );
}

function CreditLimitSheet({ agent, amountKobo, ...sheetProps }: AmountConfirmationProps) {
  const { t } = useTranslation();
  return (
    <PinActionSheet
      {...sheetProps}
      texts={t("debts.limit.sheet", { returnObjects: true })}
      contact={agent}
      sendRequest={(fields) => updateAgent(agent.id, { ...fields, creditLimitKobo: amountKobo })}
    >
      <AmountText amountKobo={amountKobo} align="center" />
    </PinActionSheet>
  );
}
