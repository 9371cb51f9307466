import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { useRefreshControl } from "@/components/ui/use-refresh-control";
import type { SupportMessagesQuery } from "@/lib/support/queries";
import type { ThreadItem } from "@/lib/support/thread-items";
import type { OutboxMessage } from "@/lib/support/types";
import { spacing, useTheme } from "@/lib/theme";

import { ContactDetails } from "./contact-details";
import { MessageRow } from "./message-row";

const ESTIMATED_ROW_HEIGHT = 96;

interface MessageListProps {
  ref: Ref<LegendListRef>;
  items: ThreadItem[];
  query: SupportMessagesQuery;
  onEdit: (message: OutboxMessage) => void;
}

export function MessageList({ ref, items, query, onEdit }: MessageListProps) {
  const refreshControl = useRefreshControl(query.refetch);

  function loadOlderMessages() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <LegendList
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
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onStartReached={loadOlderMessages}
      ListHeaderComponent={
        <View style={styles.header}>
          <ThreadStart query={query} />
        </View>
      }
      style={styles.list}
    />
  );
}

function ThreadStart({ query }: { query: SupportMessagesQuery }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t("common.loading")} color={colors.textSecondary} />;
  }
  if (query.isFetchNextPageError) {
    const action = { label: t("common.tryAgain"), onPress: query.fetchNextPage };
    return <Banner tone="warning" message={t("support.olderFailed")} action={action} />;
  }
  return <ContactDetails />;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
