import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/queries/paged-list";
import { Avatar } from "@/components/ui/avatar";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { type AgentStatus, getAgentStatus } from "@/lib/agents/presentation";
import { type AgentSearch, useRefreshAgentQueries } from "@/lib/agents/queries";
import type { AgentSummary } from "@/lib/agents/types";

interface AgentListProps {
  search: AgentSearch;
  header: ReactNode;
  compareItems?(first: AgentSummary, second: AgentSummary): number;
  renderRow(agent: AgentSummary): ReactElement;
}

export function AgentList({ search, ...listProps }: AgentListProps) {
  const { t } = useTranslation();
  const refreshAgentQueries = useRefreshAgentQueries();
  const emptyState = search.term ? (
    <EmptyState
      icon="search"
      message={t("agents.group.noMatch", { search: search.term })}
      action={{ label: t("agents.group.showAll"), onPress: () => search.setText("") }}
    />
  ) : (
    <EmptyState
      icon="people"
      message={t("agents.group.empty")}
      action={{ label: t("agents.group.addFirst"), onPress: () => router.navigate("/add-agent") }}
    />
  );
  return (
    <PagedList
      {...listProps}
      testID="agent-list"
      query={search.query}
      emptyState={emptyState}
      errorTitle={t("agents.group.loadFailed")}
      onRefresh={refreshAgentQueries}
    />
  );
}

interface AgentRowProps {
  agent: AgentSummary;
  subtitle: string;
  value: string;
  /** Marks an agent who received cards since the screen opened. */
  isSupplied?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function AgentRow({ agent, value, isSupplied, ...rowProps }: AgentRowProps) {
  const { t } = useTranslation();
  const status: AgentStatus | undefined = isSupplied
    ? { label: t("agents.statuses.supplied"), color: "accent" }
    : getAgentStatus(agent);

  return (
    <ListRow
      {...rowProps}
      title={agent.name}
      leading={isSupplied ? <Avatar icon="check" tone="accent" /> : <Avatar name={agent.name} />}
      value={
        <>
          <Text variant="row" weight="semibold" isTabular>
            {value}
          </Text>
          {status && (
            <Text variant="caption" weight="medium" color={status.color}>
              {status.label}
            </Text>
          )}
        </>
      }
      wrapsText
      hasDivider
    />
  );
}
