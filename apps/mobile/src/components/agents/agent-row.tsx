import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import type { AgentSummary } from "@/lib/agents/types";
import { formatNaira } from "@/lib/formats/money";
import { formatAgentStock } from "@/lib/stock/presentation";

interface AgentRowProps {
  agent: AgentSummary;
  /** Marks an agent who received cards since the screen opened. */
  isSupplied?: boolean;
  disabled?: boolean;
  onPress(): void;
}

function getStatus({ agent, isSupplied }: AgentRowProps) {
  if (agent.isFrozen) return { labelKey: "agents.group.frozen", color: "danger" } as const;
  if (isSupplied) return { labelKey: "agents.group.supplied", color: "accent" } as const;
  if (agent.stock.isLow) return { labelKey: "stock.low", color: "warning" } as const;
  return undefined;
}

export function AgentRow(props: AgentRowProps) {
  const { agent, isSupplied, ...pressProps } = props;
  const { t } = useTranslation();
  const status = getStatus(props);

  return (
    <ListRow
      {...pressProps}
      title={agent.name}
      subtitle={formatAgentStock(agent)}
      leading={isSupplied ? <Avatar icon="check" tone="accent" /> : <Avatar name={agent.name} />}
      value={
        <>
          <Text variant="row" weight="semibold" isTabular>
            {formatNaira(agent.salesToday.amountKobo)}
          </Text>
          {status && (
            <Text variant="caption" weight="medium" color={status.color}>
              {t(status.labelKey)}
            </Text>
          )}
        </>
      }
      hasDivider
    />
  );
}
