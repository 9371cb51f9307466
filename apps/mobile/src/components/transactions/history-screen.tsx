import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StackScreen } from "@/components/navigation/stack-screen";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { SearchField } from "@/components/ui/search-field";
import { TabScreen } from "@/components/ui/tab-screen";
import { normalizeLine } from "@/lib/formats/text";
import { useCurrentUser } from "@/lib/session/session";
import { useDebouncedValue } from "@/lib/time/use-debounced-value";
import type { TransactionFilters, TransactionSource } from "@/lib/transactions/filters";
import { spacing } from "@/lib/ui/theme";

import { AgentHeading } from "./agent-heading";
import { FilterBar } from "./filter-bar";
import { TransactionList } from "./transaction-list";

interface HistoryScreenProps {
  source: TransactionSource;
  /** The name of `source.agentId`. */
  agentName?: string;
  initialFilters?: TransactionFilters;
  isTab?: boolean;
}

export function HistoryScreen({
  source,
  agentName,
  initialFilters = {},
  isTab,
}: HistoryScreenProps) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const [filters, setFilters] = useState(initialFilters);
  // Null while the search field is hidden.
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDebouncedValue(normalizeLine(searchText ?? "") || undefined);
  const parameters = { ...source, ...filters, search };
  const isFiltered = [search, ...Object.values(filters)].some(Boolean);
  const isGroupSales = role === "super_agent" && source.scope === "sales" && !source.agentId;
  const Frame = isTab ? TabScreen : StackScreen;

  function clearFilters() {
    setFilters({});
    setSearchText(null);
  }

  const actions = (
    <>
      {/* Only a customer has a Statistics tab. */}
      {role !== "customer" && (
        <IconButton
          icon="chart"
          label={t("transactions.viewStatistics")}
          onPress={() =>
            router.navigate({ pathname: "/insights", params: { ...source, agentName } })
          }
        />
      )}
      {source.scope === "wallet" && (
        <IconButton
          icon="document"
          label={t("statements.open")}
          onPress={() => router.navigate("/statement")}
        />
      )}
      <IconButton
        icon={searchText === null ? "search" : "close"}
        label={t(searchText === null ? "transactions.search" : "transactions.closeSearch")}
        onPress={() => setSearchText(searchText === null ? "" : null)}
      />
    </>
  );
  const emptyState = isFiltered ? (
    <EmptyState
      icon="search"
      message={t("transactions.noMatches")}
      action={{ label: t("transactions.filters.clear"), onPress: clearFilters }}
    />
  ) : (
    <EmptyHistory scope={source.scope} />
  );

  return (
    <Frame title={t(`transactions.titles.${source.scope}`)} actions={actions} isScrollable={false}>
      <View style={styles.controls}>
        {agentName ? <AgentHeading name={agentName} /> : null}
        {searchText !== null && (
          <SearchField
            autoFocus
            value={searchText}
            placeholder={t(
              `transactions.searchHints.${isGroupSales ? "groupSales" : source.scope}`,
            )}
            onChangeText={setSearchText}
          />
        )}
        <FilterBar scope={source.scope} filters={filters} onChange={setFilters} />
      </View>
      {/* The key resets the scroll position when the results change. */}
      <TransactionList
        key={JSON.stringify(parameters)}
        parameters={parameters}
        showsAgent={isGroupSales}
        emptyState={emptyState}
      />
    </Frame>
  );
}

function EmptyHistory({ scope }: TransactionSource) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  if (scope === "wallet") {
    const action = { label: t("home.actions.fund"), onPress: () => router.navigate("/fund") };
    return <EmptyState icon="card" message={t("home.empty")} action={action} />;
  }
  const action =
    role === "super_agent"
      ? { label: t("transactions.allocateCards"), onPress: () => router.navigate("/allocate") }
      : { label: t("transactions.recordSale"), onPress: () => router.navigate("/record-sale") };
  return <EmptyState icon="card" message={t("transactions.noSales")} action={action} />;
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
