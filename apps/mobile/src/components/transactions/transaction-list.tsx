import { type UseInfiniteQueryResult, useQueryClient } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { NextPageStatus, QueryFallback, StaleDataBanner } from "@/components/queries/query-state";
import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { Skeleton, SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useRefreshControl } from "@/components/ui/use-refresh-control";
import { VirtualList } from "@/components/ui/virtual-list";
import { hasErrorCode } from "@/lib/api/api-error";
import { useNextPageRequest } from "@/lib/queries/use-next-page-request";
import { formatRelativeDate, type LagosDate } from "@/lib/time/dates";
import { useClockValue } from "@/lib/time/use-clock-value";
import { searchCachedTransactions } from "@/lib/transactions/cached-search";
import {
  groupByDay,
  type HistoryItem,
  type TransactionListParameters,
  useTransactionList,
} from "@/lib/transactions/history";
import { sizes, spacing } from "@/lib/ui/theme";

import { TransactionRow } from "./transaction-row";

// On slow 3G a page takes about as long to load as two screens take to scroll.
const PREFETCH_SCREEN_COUNT = 2;

interface TransactionListProps {
  parameters: TransactionListParameters;
  showsAgent: boolean;
  emptyState: ReactElement;
}

export function TransactionList({ parameters, showsAgent, emptyState }: TransactionListProps) {
  const [hasScrolled, setHasScrolled] = useState(false);
  const { query, reload } = useTransactionList(parameters);
  // On a tall screen the first page ends within the prefetch distance, and most visits need no more.
  const requestNextPage = useNextPageRequest(query, hasScrolled);
  const refreshControl = useRefreshControl(reload);
  const pages = query.data?.pages;
  const queryClient = useQueryClient();
  const isUnreachable = query.isPaused || hasErrorCode(query.error, "NETWORK_FAILED");
  const cachedMatches =
    !pages && isUnreachable ? searchCachedTransactions(queryClient, parameters) : [];
  const items = groupByDay(pages?.flatMap((page) => page.items) ?? cachedMatches);

  return (
    <View testID="transaction-results" style={styles.results}>
      <View style={styles.padded}>
        {pages && <StaleDataBanner query={query} />}
        {cachedMatches.length > 0 && <CachedMatchesBanner query={query} />}
      </View>
      {items.length === 0 ? (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.padded, styles.placeholder]}
        >
          {pages ? emptyState : <ListFallback query={query} />}
        </ScrollView>
      ) : (
        <VirtualList
          testID="transaction-list"
          data={items}
          renderItem={({ item }) => <HistoryRow item={item} showsAgent={showsAgent} />}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.kind}
          estimatedItemSize={sizes.row}
          recycleItems
          onScroll={() => setHasScrolled(true)}
          onEndReached={requestNextPage}
          onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
          ListFooterComponent={<NextPageStatus query={query} />}
          ListFooterComponentStyle={styles.padded}
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        />
      )}
    </View>
  );
}

function HistoryRow({ item, showsAgent }: { item: HistoryItem; showsAgent: boolean }) {
  return (
    <View style={styles.padded}>
      {item.kind === "day" ? (
        <DayHeading date={item.date} />
      ) : (
        <TransactionRow
          transaction={item.transaction}
          showsAgent={showsAgent}
          hasDivider={!item.isLastOfDay}
        />
      )}
    </View>
  );
}

function DayHeading({ date }: { date: LagosDate }) {
  const label = useClockValue(() => formatRelativeDate(date));
  return (
    <Text role="heading" variant="label" color="textSecondary" style={styles.dayHeading}>
      {label}
    </Text>
  );
}

function CachedMatchesBanner({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  const retryAction = { label: t("common.tryAgain"), onPress: query.refetch };
  return (
    <Banner
      tone="warning"
      icon="offline"
      message={t("transactions.cachedOnly")}
      action={query.isPaused ? undefined : retryAction}
    />
  );
}

function ListFallback({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  if (hasErrorCode(query.error, "VALIDATION_FAILED")) {
    return <EmptyState icon="search" message={t("transactions.invalidSearch")} />;
  }
  const skeleton = (
    <>
      <View style={styles.dayHeading}>
        <Skeleton width={72} height={18} />
      </View>
      <SkeletonRows count={6} />
    </>
  );
  return (
    <QueryFallback query={query} errorTitle={t("transactions.loadFailed")} skeleton={skeleton} />
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  padded: { paddingHorizontal: spacing.screen },
  placeholder: { flexGrow: 1 },
  content: { paddingBottom: spacing.lg },
  dayHeading: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
