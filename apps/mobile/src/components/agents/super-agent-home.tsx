import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { SalesCard } from "@/components/sales/sales-card";
import { Banner } from "@/components/ui/banner";
import { FoilButton } from "@/components/ui/foil-strip";
import { ListRow } from "@/components/ui/list-row";
import { SearchField } from "@/components/ui/search-field";
import { GroupedSection, SectionHeader } from "@/components/ui/section";
import { Skeleton } from "@/components/ui/skeleton";
import { TabScreen } from "@/components/ui/tab-screen";
import { useCanChangeStock } from "@/lib/agents/availability";
import { useRefreshStock, useSuperAgentHome } from "@/lib/agents/queries";
import { useAgentSearch } from "@/lib/agents/use-agent-search";
import { queryKeys } from "@/lib/queries/keys";
import { useRefreshOnFocus } from "@/lib/queries/use-refresh-on-focus";
import { countCards, formatStockTotal } from "@/lib/stock/presentation";
import { getToday } from "@/lib/time/dates";
import { sizes, spacing } from "@/lib/ui/theme";

import { AgentList } from "./agent-list";
import { AgentRow } from "./agent-row";
import { SalesHomeHeader } from "./sales-home-header";

type HomeQuery = ReturnType<typeof useSuperAgentHome>;

function openSalesToday() {
  const today = getToday();
  router.navigate(`/history?scope=sales&startDate=${today}&endDate=${today}`);
}

export function SuperAgentHome() {
  const { t } = useTranslation();
  const query = useSuperAgentHome();
  const search = useAgentSearch();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isSearching = isKeyboardVisible || search.text !== "";
  const count = query.data?.agentCount;
  useRefreshOnFocus(queryKeys.agentOverviews);

  const header = (
    <>
      <SalesHomeHeader caption={t("agents.home.superAgent")} query={query} />
      {/* Without the summary, the search field and its results fit above the keyboard. */}
      {!isSearching && <GroupSummary query={query} />}
      <View style={styles.search}>
        <SearchField
          value={search.text}
          placeholder={count ? t("agents.group.searchCount", { count }) : t("agents.group.search")}
          onChangeText={search.setText}
        />
        <SectionHeader
          title={t("agents.group.title")}
          action={{ label: t("agents.group.salesToday"), onPress: openSalesToday }}
        />
      </View>
    </>
  );
  return (
    <TabScreen isScrollable={false}>
      <AgentList
        search={search}
        header={header}
        renderRow={(agent) => (
          <AgentRow agent={agent} onPress={() => router.navigate(`/agents/${agent.id}`)} />
        )}
      />
    </TabScreen>
  );
}

function GroupSummary({ query }: { query: HomeQuery }) {
  const { t } = useTranslation();
  const canChangeStock = useCanChangeStock();
  const home = query.data;
  return (
    <View style={styles.summary}>
      <SalesCard seller="group" sales={home?.salesToday} isLoading={query.isLoading}>
        <FoilButton
          icon="stock"
          label={t("stock.allocation.title")}
          detail={home && t("stock.cardsLeft", { quantity: countCards(home.stockLevels) })}
          disabled={!canChangeStock}
          onPress={() => router.navigate("/allocate")}
        />
      </SalesCard>
      <UnallocatedStock query={query} />
    </View>
  );
}

function UnallocatedStock({ query }: { query: HomeQuery }) {
  const { t } = useTranslation();
  const refreshStock = useRefreshStock();
  if (query.isLoading) return <Skeleton height={sizes.row} />;
  if (query.isLoadingError) {
    const action = { label: t("common.tryAgain"), onPress: refreshStock };
    return <Banner tone="danger" message={t("agents.home.loadFailed")} action={action} />;
  }
  if (!query.data) return null;
  return (
    <GroupedSection>
      <ListRow
        title={t("stock.unallocated")}
        subtitle={formatStockTotal(query.data.stockLevels)}
        hasChevron
        onPress={() => router.navigate("/stock")}
      />
    </GroupedSection>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  search: { gap: spacing.xs },
});
