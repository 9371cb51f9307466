import { useTranslation } from "react-i18next";

import { OfflineBanner } from "@/components/queries/offline-banner";
import { Banner } from "@/components/ui/banner";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { useIsOnline } from "@/lib/queries/connectivity";
import type { SupportMessagesQuery } from "@/lib/support/queries";

interface ThreadNoticeProps {
  query: SupportMessagesQuery;
  hasMessages: boolean;
  hasUnreadReplyAbove: boolean;
}

/** One banner at a time, so that the thread keeps its height on a small phone. */
export function ThreadNotice({ query, hasMessages, hasUnreadReplyAbove }: ThreadNoticeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  // Without content, the placeholder reports these states itself.
  const hasContent = hasMessages || query.data !== undefined;

  if (hasContent && !isOnline) return <OfflineBanner updatedAt={query.dataUpdatedAt} />;
  if (hasContent && query.isError && !query.isFetchNextPageError) {
    const action = { label: t("common.tryAgain"), onPress: query.refetch };
    return <Banner tone="warning" message={t("support.refreshFailed")} action={action} />;
  }
  if (hasUnreadReplyAbove) {
    return <Banner tone="accent" icon="arrowUp" message={t("support.unreadAbove")} />;
  }
  return isLargeText ? null : <SafetyNotice />;
}

/** Fixed above the thread, except with large text, when it scrolls with the content. */
export function SafetyNotice() {
  const { t } = useTranslation();
  return <Banner icon="lock" message={t("support.safetyNotice")} />;
}
