import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AgentDebtCard } from "@/components/debts/debt-cards";
import { QueryFallback } from "@/components/queries/query-state";
import { SalesBlockCard, useSalesBlock } from "@/components/sales/sales-block";
import { SalesCard } from "@/components/sales/sales-card";
import { StockSection } from "@/components/stock/stock-section";
import { TransactionRow } from "@/components/transactions/transaction-row";
import { EmptyState } from "@/components/ui/empty-state";
import { FoilButton } from "@/components/ui/foil-strip";
import { ListRow } from "@/components/ui/list-row";
import { GroupedSection, SectionHeader } from "@/components/ui/section";
import { Skeleton, SkeletonRows } from "@/components/ui/skeleton";
import { TabScreen } from "@/components/ui/tab-screen";
import { useAgentHome, useCanSubmit, useRefreshAgentQueries } from "@/lib/agents/queries";
import type { Schemas, Transaction } from "@/lib/api/types";
import { queryKeys } from "@/lib/queries/keys";
import { useRefreshOnFocus } from "@/lib/queries/use-refresh-on-focus";
import { spacing } from "@/lib/ui/theme";

import { SalesHomeHeader } from "./sales-home-header";

export function AgentHome() {
  const { t } = useTranslation();
  const query = useAgentHome();
  const block = useSalesBlock();
  const canSubmit = useCanSubmit();
  const refreshAgentQueries = useRefreshAgentQueries();
  useRefreshOnFocus(queryKeys.agentOverviews);

  return (
    <TabScreen onRefresh={refreshAgentQueries}>
      <SalesHomeHeader caption={t("agents.home.agent")} query={query} />
      {block && <SalesBlockCard block={block} />}
      <SalesCard seller="agent" sales={query.data?.salesToday} isLoading={query.isLoading}>
        <FoilButton
          icon="scan"
          label={t("sales.title")}
          disabled={!canSubmit || block !== undefined}
          onPress={() => router.navigate("/record-sale")}
        />
      </SalesCard>
      {query.data ? (
        <HomeSections home={query.data} />
      ) : (
        <QueryFallback
          query={query}
          errorTitle={t("agents.home.loadFailed")}
          skeleton={<HomeSections />}
        />
      )}
    </TabScreen>
  );
}

function HomeSections({ home }: { home?: Schemas["AgentHomeResponse"] }) {
  const { t } = useTranslation();
  return (
    <>
      <StockSection
        levels={home?.stockLevels}
        emptyMessage={t("stock.empty.agent")}
        onOpen={() => router.navigate("/stock")}
      />
      {home ? (
        <AgentDebtCard debt={home.debt} creditorName={home.superAgent.name} />
      ) : (
        <Skeleton height={92} />
      )}
      <View style={styles.recentSales}>
        <SectionHeader
          title={t("agents.home.recentSales")}
          action={{ label: t("common.seeAll"), onPress: () => router.navigate("/sales") }}
        />
        {home ? <RecentSales sales={home.recentSales} /> : <SkeletonRows count={3} />}
      </View>
      <GroupedSection>
        <ListRow
          icon="shop"
          title={t("outlets.shop.title")}
          subtitle={t("outlets.shop.description")}
          hasChevron
          onPress={() => router.navigate("/shop")}
        />
      </GroupedSection>
    </>
  );
}

function RecentSales({ sales }: { sales: Transaction[] }) {
  const { t } = useTranslation();
  if (sales.length === 0) return <EmptyState icon="card" message={t("agents.home.noSales")} />;
  return sales.map((sale) => (
    <TransactionRow key={sale.id} transaction={sale} showsDate hasDivider={sale !== sales.at(-1)} />
  ));
}

const styles = StyleSheet.create({
  recentSales: { marginTop: -spacing.md },
});
