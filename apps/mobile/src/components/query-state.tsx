import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfflineBanner } from "@/components/offline-banner";
import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { SkeletonRows } from "@/components/ui/skeleton";
import { useIsOnline } from "@/lib/connectivity";
import { formatLastUpdate } from "@/lib/dates";
import { getErrorMessage } from "@/lib/error-messages";

interface QueryFallbackProps {
  query: UseQueryResult<unknown>;
  errorTitle: string;
  skeleton: ReactNode;
}

/** Replaces the content of a query that has no data: offline, failed or loading. */
export function QueryFallback({ query, errorTitle, skeleton }: QueryFallbackProps) {
  const { t } = useTranslation();
  if (query.isPaused) return <EmptyState icon="offline" message={t("queryState.offline")} />;
  if (!query.error) return skeleton;
  return (
    <ErrorState title={errorTitle} message={getErrorMessage(query.error)} onRetry={query.refetch} />
  );
}

/** Shows the age of cached data while offline or after a failed refresh. */
export function StaleDataBanner({ query }: { query: UseQueryResult<unknown> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineBanner updatedAt={query.dataUpdatedAt} />;
  if (!query.isRefetchError) return null;
  return (
    <Banner
      tone="warning"
      message={t("home.refreshFailed", { time: formatLastUpdate(query.dataUpdatedAt) })}
      action={{ label: t("common.tryAgain"), onPress: query.refetch }}
    />
  );
}

/** The footer of an infinite list. */
export function NextPageStatus({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  if (query.isPaused) return <Banner icon="offline" message={t("queryState.moreWhenOnline")} />;
  if (!query.isFetchNextPageError || query.isFetching) return <SkeletonRows count={2} />;
  return (
    <Banner
      tone="danger"
      message={t("queryState.loadMoreFailed")}
      action={{ label: t("common.tryAgain"), onPress: query.fetchNextPage }}
    />
  );
}
