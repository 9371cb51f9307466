import { useTranslation } from "react-i18next";

import { OfflineBanner } from "@/components/offline-banner";
import { Banner } from "@/components/ui/banner";
import { useIsOnline } from "@/lib/connectivity";
import type { SupportMessagesQuery } from "@/lib/support/queries";

interface ThreadNoticeProps {
  query: SupportMessagesQuery;
  hasMessages: boolean;
}

/** One banner at a time, so that the thread keeps its height on a small phone. */
export function ThreadNotice({ query, hasMessages }: ThreadNoticeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // Without content, the placeholder reports these states itself.
  const hasContent = hasMessages || query.data !== undefined;

  if (hasContent && !isOnline) return <OfflineBanner updatedAt={query.dataUpdatedAt} />;
  if (hasContent && query.isError && !query.isFetchNextPageError) {
    const action = { label: t("common.tryAgain"), onPress: query.refetch };
    return <Banner tone="warning" message={t("support.refreshFailed")} action={action} />;
  }
  return <Banner icon="lock" message={t("support.safetyNotice")} />;
}
