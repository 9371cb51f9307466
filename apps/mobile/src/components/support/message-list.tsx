import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { useNextPageRequest } from "@/lib/queries/use-next-page-request";
import type { SupportMessagesQuery } from "@/lib/support/queries";
import type { ThreadItem } from "@/lib/support/thread-items";
import { formatRelativeDate, type LagosDate } from "@/lib/time/dates";
import { useClockValue } from "@/lib/time/use-clock-value";
import { spacing } from "@/lib/ui/theme";

import { MessageBubble } from "./message-bubble";
import { MessageCaption, type MessageCaptionProps } from "./message-caption";
import { SafetyNotice } from "./thread-notice";

// A row counts as in view if all of it is, or if it covers half of the list.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 50 };

interface MessageListProps extends Pick<MessageCaptionProps, "onEdit"> {
  /** Oldest first. */
  items: ThreadItem[];
  query: SupportMessagesQuery;
  onVisibleReferencesChange: (references: string[]) => void;
}

export function MessageList({ items, query, onEdit, onVisibleReferencesChange }: MessageListProps) {
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const requestOlderMessages = useNextPageRequest(query);
  const newestReference = items.at(-1)?.message.reference;
  const newestStoredId = query.data?.pages[0].items[0]?.id;

  // The list is inverted, so its newest row is at offset 0 whether or not it has been measured.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestReference, newestStoredId]);

  return (
    <FlatList
      ref={listRef}
      inverted
      testID="message-list"
      data={[...items].reverse()}
      keyExtractor={(item) => item.message.reference}
      renderItem={({ item }) => <MessageRow item={item} onEdit={onEdit} />}
      keyboardShouldPersistTaps="handled"
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) =>
        onVisibleReferencesChange(viewableItems.map(({ key }) => key))
      }
      onEndReached={requestOlderMessages}
      ListFooterComponent={<ThreadStart query={query} />}
    />
  );
}

function MessageRow({ item, onEdit }: MessageCaptionProps) {
  const alignItems = item.status === "received" ? "flex-start" : "flex-end";
  const paddingBottom = item.hasCaption ? spacing.md : spacing.xs;
  return (
    <View style={[styles.row, { alignItems, paddingBottom }]}>
      {item.dateHeading && <DateHeading date={item.dateHeading} />}
      <MessageBubble item={item} />
      <MessageCaption item={item} onEdit={onEdit} />
    </View>
  );
}

function DateHeading({ date }: { date: LagosDate }) {
  const label = useClockValue(() => formatRelativeDate(date));
  return (
    <Text role="heading" variant="caption" color="textSecondary" style={styles.date}>
      {label}
    </Text>
  );
}

function ThreadStart({ query }: { query: SupportMessagesQuery }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const retryAction = { label: t("common.tryAgain"), onPress: query.fetchNextPage };
  return (
    <View style={styles.start}>
      {isLargeText && <SafetyNotice />}
      {query.isFetchingNextPage && <Spinner color="textSecondary" />}
      {query.isFetchNextPageError && !query.isFetchingNextPage && (
        <Banner tone="warning" message={t("support.olderFailed")} action={retryAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.screen },
  date: { alignSelf: "center", paddingTop: spacing.sm, paddingBottom: spacing.md },
  start: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
