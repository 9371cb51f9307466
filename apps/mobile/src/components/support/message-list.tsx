import type { LegendListRef } from "@legendapp/list/react-native";
import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Spinner } from "@/components/ui/spinner";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { useRefreshControl } from "@/components/ui/use-refresh-control";
import { VirtualList } from "@/components/ui/virtual-list";
import type { SupportMessagesQuery } from "@/lib/support/queries";
import type { ThreadItem } from "@/lib/support/thread-items";
import type { OutboxMessage } from "@/lib/support/types";
import { spacing } from "@/lib/ui/theme";

import { ContactDetails } from "./contact-details";
import { MessageRow } from "./message-row";
import { SafetyNotice } from "./thread-notice";

const ESTIMATED_ROW_HEIGHT = 96;

interface MessageListProps {
  ref: Ref<LegendListRef>;
  items: ThreadItem[];
  query: SupportMessagesQuery;
  onEdit: (message: OutboxMessage) => void;
}

export function MessageList({ ref, items, query, onEdit }: MessageListProps) {
  const refreshControl = useRefreshControl(query.refetch);
  const isLargeText = useIsLargeText();

  function loadOlderMessages() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <VirtualList
      ref={ref}
      data={items}
      keyExtractor={(item) => item.message.reference}
      renderItem={({ item }) => <MessageRow item={item} onEdit={onEdit} />}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems={false}
      alignItemsAtEnd
      initialScrollAtEnd
      maintainScrollAtEnd
      maintainVisibleContentPosition
      refreshControl={refreshControl}
      onStartReached={loadOlderMessages}
      ListHeaderComponent={
        <View style={styles.header}>
          {isLargeText && <SafetyNotice />}
          <ThreadStart query={query} />
        </View>
      }
      style={styles.list}
    />
  );
}

function ThreadStart({ query }: { query: SupportMessagesQuery }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <Spinner color="textSecondary" />;
  if (query.isFetchNextPageError) {
    const action = { label: t("common.tryAgain"), onPress: query.fetchNextPage };
    return <Banner tone="warning" message={t("support.olderFailed")} action={action} />;
  }
  return <ContactDetails />;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
