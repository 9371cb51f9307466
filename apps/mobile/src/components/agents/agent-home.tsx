import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { QueryFallback } from "@/components/queries/query-state";
import { SalesCard } from "@/components/sales/sales-card";
import { StockSection } from "@/components/stock/stock-section";
import { TransactionRow } from "@/components/transactions/transaction-row";
import { EmptyState } from "@/components/ui/empty-state";
import { FoilButton } from "@/components/ui/foil-strip";
import { SectionHeader } from "@/components/ui/section";
import { SkeletonRows } from "@/components/ui/skeleton";
import { TabScreen } from "@/components/ui/tab-screen";
import { useCanChangeStock } from "@/lib/agents/availability";
import { useAgentHome, useRefreshStock } from "@/lib/agents/queries";
import type { Schemas, Transaction } from "@/lib/api/types";
import { queryKeys } from "@/lib/queries/keys";
import { useRefreshOnFocus } from "@/lib/queries/use-refresh-on-focus";
import { spacing } from "@/lib/ui/theme";

import { SalesHomeHeader } from "./sales-home-header";

export function AgentHome() {
  const { t } = useTranslation();
  const query = useAgentHome();
  const canChangeStock = useCanChangeStock();
  const refreshStock = useRefreshStock();
  useRefreshOnFocus(queryKeys.agentOverviews);

  return (
    <TabScreen onRefresh={refreshStock}>
      <SalesHomeHeader caption={t("agents.home.agent")} query={query} />
      <SalesCard seller="agent" sales={query.data?.salesToday} isLoading={query.isLoading}>
        <FoilButton
          icon="scan"
          label={t("sales.title")}
          disabled={!canChangeStock}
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
      <View style={styles.recentSales}>
        <SectionHeader
          title={t("agents.home.recentSales")}
          action={{ label: t("common.seeAll"), onPress: () => router.navigate("/sales") }}
        />
        {home ? <RecentSales sales={home.recentSales} /> : <SkeletonRows count={3} />}
      </View>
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
