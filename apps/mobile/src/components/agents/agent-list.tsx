import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PagedList } from "@/components/queries/paged-list";
import { EmptyState } from "@/components/ui/empty-state";
import type { AgentSummary } from "@/lib/agents/types";
import type { AgentSearch } from "@/lib/agents/use-agent-search";
import { openSupport } from "@/lib/support/support-link";

interface AgentListProps {
  search: AgentSearch;
  header: ReactNode;
  compareItems?(first: AgentSummary, second: AgentSummary): number;
  renderRow(agent: AgentSummary): ReactElement;
}

export function AgentList({ search, ...listProps }: AgentListProps) {
  const { t } = useTranslation();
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
      action={{ label: t("agents.contactSupport"), onPress: () => openSupport({}) }}
    />
  );
  return (
    <PagedList
      {...listProps}
      testID="agent-list"
      query={search.query}
      emptyState={emptyState}
      errorTitle={t("agents.group.loadFailed")}
    />
  );
}
