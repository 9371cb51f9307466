import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { GroupDebtTiles } from "@/components/debts/debt-cards";
import { SalesCard } from "@/components/sales/sales-card";
import { Banner } from "@/components/ui/banner";
import { FoilButton } from "@/components/ui/foil-strip";
import { ListRow } from "@/components/ui/list-row";
import { OptionSheet } from "@/components/ui/option-sheet";
import { SearchBar } from "@/components/ui/search-bar";
import { GroupedSection, SectionHeader } from "@/components/ui/section";
import { Skeleton } from "@/components/ui/skeleton";
import { TabScreen } from "@/components/ui/tab-screen";
import {
  type AgentSearch,
  useAgentSearch,
  useCanSubmit,
  useRefreshAgentQueries,
  useSuperAgentHome,
} from "@/lib/agents/queries";
import type { AgentSort, AgentSummary } from "@/lib/agents/types";
import { formatAgentDebt } from "@/lib/debts/presentation";
import { formatNaira, formatNairaShort } from "@/lib/formats/money";
import { queryKeys } from "@/lib/queries/keys";
import { useRefreshOnFocus } from "@/lib/queries/use-refresh-on-focus";
import { countCards, formatCardCount, formatStockTotal } from "@/lib/stock/presentation";
import { sizes, spacing } from "@/lib/ui/theme";

import { AgentList, AgentRow } from "./agent-list";
import { SalesHomeHeader } from "./sales-home-header";

const SORTS = ["sales", "debt"] as const;

type HomeQuery = ReturnType<typeof useSuperAgentHome>;

export function SuperAgentHome() {
  const { t } = useTranslation();
  const query = useSuperAgentHome();
  const search = useAgentSearch();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isSearching = isKeyboardVisible || search.text !== "";
  useRefreshOnFocus(queryKeys.agentOverviews);

  const header = (
    <>
      <SalesHomeHeader caption={t("agents.home.superAgent")} query={query} />
      {/* Without the summary, the search field and its results fit above the keyboard. */}
      {!isSearching && <GroupSummary query={query} />}
      <ListControls search={search} agentCount={query.data?.agentCount} />
    </>
  );
  return (
    <TabScreen isScrollable={false}>
      <AgentList
        search={search}
        header={header}
        renderRow={(agent) => <GroupMemberRow agent={agent} sort={search.sort} />}
      />
    </TabScreen>
  );
}

function GroupSummary({ query }: { query: HomeQuery }) {
  const { t } = useTranslation();
  const canSubmit = useCanSubmit();
  const home = query.data;
  return (
    <View style={styles.summary}>
      <SalesCard seller="group" sales={home?.salesToday} isLoading={query.isLoading}>
        <FoilButton
          icon="stock"
          label={t("stock.allocation.title")}
          detail={home && t("stock.cardsLeft", { quantity: countCards(home.stockLevels) })}
          disabled={!canSubmit}
          onPress={() => router.navigate("/allocate")}
        />
      </SalesCard>
      <DebtsAndStock query={query} />
    </View>
  );
}

function DebtsAndStock({ query }: { query: HomeQuery }) {
  const { t } = useTranslation();
  const refreshAgentQueries = useRefreshAgentQueries();
  if (query.isLoading) {
    return (
      <>
        <Skeleton height={sizes.row} />
        <Skeleton height={sizes.row} />
      </>
    );
  }
  if (query.isLoadingError) {
    const action = { label: t("common.tryAgain"), onPress: refreshAgentQueries };
    return <Banner tone="danger" message={t("agents.home.loadFailed")} action={action} />;
  }
  if (!query.data) return null;
  const { agentsDebtKobo, debt, stockLevels } = query.data;
  return (
    <>
      <GroupDebtTiles agentsDebtKobo={agentsDebtKobo} debt={debt} />
      <GroupedSection>
        <ListRow
          title={t("stock.unallocated")}
          subtitle={formatStockTotal(stockLevels)}
          hasChevron
          onPress={() => router.navigate("/stock")}
        />
      </GroupedSection>
    </>
  );
}

function ListControls({ search, agentCount }: { search: AgentSearch; agentCount?: number }) {
  const { t } = useTranslation();
  const [isSortOpen, setIsSortOpen] = useState(false);
  return (
    <View style={styles.controls}>
      <SectionHeader
        title={t("agents.group.title")}
        action={{ label: t("invitations.title"), onPress: () => router.navigate("/add-agent") }}
      />
      {agentCount !== 0 && (
        <SearchBar
          value={search.text}
          placeholder={
            agentCount
              ? t("agents.group.searchCount", { count: agentCount })
              : t("agents.group.search")
          }
          onChangeText={search.setText}
          menu={{
            label: t("agents.group.sortBy"),
            value: t(`agents.group.sorts.${search.sort}`),
            onPress: () => setIsSortOpen(true),
          }}
        />
      )}
      <OptionSheet
        isOpen={isSortOpen}
        title={t("agents.group.sortBy")}
        options={SORTS.map((value) => ({ value, label: t(`agents.group.sorts.${value}`) }))}
        value={search.sort}
        onSelect={search.setSort}
        onClose={() => setIsSortOpen(false)}
      />
    </View>
  );
}

/** Shows the amount that the list is sorted by as the row's value. */
function GroupMemberRow({ agent, sort }: { agent: AgentSummary; sort: AgentSort }) {
  const { t } = useTranslation();
  const salesKobo = agent.salesToday.amountKobo;
  const detail =
    sort === "sales"
      ? formatAgentDebt(agent.debtKobo)
      : t("agents.group.salesToday", { amount: formatNairaShort(salesKobo) });
  return (
    <AgentRow
      agent={agent}
      subtitle={`${formatCardCount(agent.stock.cardCount)} · ${detail}`}
      value={formatNaira(sort === "sales" ? salesKobo : agent.debtKobo)}
      onPress={() => router.navigate(`/agents/${agent.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  controls: { marginTop: -spacing.md, marginBottom: spacing.xs },
});
