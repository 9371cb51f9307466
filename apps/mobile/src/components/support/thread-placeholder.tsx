import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { QueryFallback } from "@/components/queries/query-state";
import { EmptyState } from "@/components/ui/empty-state";
import { GroupedSection } from "@/components/ui/section";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import type { SupportMessagesQuery } from "@/lib/support/queries";
import { spacing } from "@/lib/ui/theme";

import { TopicRows, type TopicRowsProps } from "./attachment-sheet";
import { ContactDetails } from "./contacts";
import { SafetyNotice } from "./thread-notice";

interface ThreadPlaceholderProps extends TopicRowsProps {
  query: SupportMessagesQuery;
  showsTopics: boolean;
}

/** Replaces the list while it has no message: loading, failed, offline or empty. */
export function ThreadPlaceholder(props: ThreadPlaceholderProps) {
  const isLargeText = useIsLargeText();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {isLargeText && <SafetyNotice />}
      <PlaceholderContent {...props} />
    </ScrollView>
  );
}

function PlaceholderContent({ query, showsTopics, onSelectTopic }: ThreadPlaceholderProps) {
  const { t } = useTranslation();
  if (query.data) {
    return (
      <>
        <EmptyState
          icon="chat"
          tone="accent"
          title={t("support.empty.title")}
          message={t("support.empty.message")}
        >
          <ContactDetails />
        </EmptyState>
        {showsTopics && (
          <GroupedSection>
            <TopicRows onSelectTopic={onSelectTopic} />
          </GroupedSection>
        )}
      </>
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="offline"
        tone="warning"
        title={t("support.offlineTitle")}
        message={t("support.offlineWithoutCache")}
      >
        <ContactDetails />
      </EmptyState>
    );
  }
  return (
    <QueryFallback
      query={query}
      errorTitle={t("support.loadFailed")}
      skeleton={<ThreadSkeleton />}
    />
  );
}

function ThreadSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <View style={styles.ownMessage}>
        <Skeleton width="68%" height={64} />
      </View>
      <Skeleton width="76%" height={86} />
      <View style={styles.ownMessage}>
        <Skeleton width="48%" height={42} />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
  skeleton: { flexGrow: 1, justifyContent: "flex-end", gap: spacing.md },
  ownMessage: { alignItems: "flex-end" },
});
