import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SkeletonRows } from "@/components/ui/skeleton";
import { useRefreshControl } from "@/components/ui/use-refresh-control";
import { VirtualList } from "@/components/ui/virtual-list";
import { useNextPageRequest } from "@/lib/queries/use-next-page-request";
import { sizes, spacing } from "@/lib/ui/theme";

import { NextPageStatus, QueryFallback } from "./query-state";

interface PagedListProps<Item> {
  testID: string;
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  header: ReactNode;
  emptyState: ReactNode;
  skeleton?: ReactNode;
  errorTitle: string;
  onRefresh(): Promise<unknown>;
  /** Reorders the loaded items. Equal items keep the order of the server. */
  compareItems?(first: Item, second: Item): number;
  renderRow(item: Item): ReactElement;
}

/** A virtualized list whose header scrolls with it and stays mounted in every state. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { testID, query, header, emptyState, skeleton, errorTitle, compareItems, renderRow } =
    props;
  const pageItems = query.data?.pages.flatMap((page) => page.items) ?? [];
  // An item whose position changes between two requests is in both pages.
  const items = [...new Map(pageItems.map((item) => [item.id, item])).values()];
  const refreshControl = useRefreshControl(props.onRefresh);
  const requestNextPage = useNextPageRequest(query);
  const fallback = (
    <QueryFallback query={query} errorTitle={errorTitle} skeleton={skeleton ?? <SkeletonRows />} />
  );
  return (
    <VirtualList
      testID={testID}
      data={compareItems ? [...items].sort(compareItems) : items}
      renderItem={({ item }) => <View style={styles.padded}>{renderRow(item)}</View>}
      // LegendList renders a mounted row again only if its item or extraData changes.
      extraData={renderRow}
      keyExtractor={(item) => item.id}
      estimatedItemSize={sizes.row}
      recycleItems
      onEndReached={requestNextPage}
      ListHeaderComponent={<View style={[styles.padded, styles.header]}>{header}</View>}
      ListEmptyComponent={
        <View style={[styles.padded, !query.isLoading && styles.notice]}>
          {query.data ? emptyState : fallback}
        </View>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      ListFooterComponentStyle={styles.footer}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.screen },
  header: { gap: spacing.lg, paddingTop: spacing.sm },
  notice: { paddingTop: spacing.lg },
  footer: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
