import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { SkeletonRows } from "@/components/ui/skeleton";
import { hasErrorCode } from "@/lib/api/api-error";
import { useIsOnline } from "@/lib/queries/connectivity";
import { getErrorMessage } from "@/lib/text/error-messages";
import { formatLastUpdate } from "@/lib/time/dates";

import { OfflineBanner } from "./offline-banner";

// A banner for a faster refresh would only make the screen jump.
const SLOW_REFRESH_DELAY_MS = 3000;

interface QueryFallbackProps {
  query: UseQueryResult<unknown>;
  errorTitle: string;
  skeleton: ReactNode;
}

/** Replaces the content of a query that has no data: offline, failed or loading. */
export function QueryFallback({ query, errorTitle, skeleton }: QueryFallbackProps) {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <EmptyState
        icon="offline"
        tone="warning"
        title={t("queries.offlineTitle")}
        message={t("queries.offline")}
      />
    );
  }
  if (!query.error) return skeleton;
  const message = hasErrorCode(query.error, "NETWORK_FAILED")
    ? t("queries.checkNetwork")
    : getErrorMessage(query.error);
  return <ErrorState title={errorTitle} message={message} onRetry={query.refetch} />;
}

interface StaleDataBannerProps {
  query: UseQueryResult<unknown>;
  /** How long a refresh of stale data runs before it is reported. */
  refreshDelayMs?: number;
}

/** Says that cached data may be outdated: offline, during a slow refresh or after a failed one. */
export function StaleDataBanner({
  query,
  refreshDelayMs = SLOW_REFRESH_DELAY_MS,
}: StaleDataBannerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { dataUpdatedAt, isRefetching, isStale } = query;
  if (!isOnline) return <OfflineBanner updatedAt={dataUpdatedAt} />;
  if (query.isRefetchError) {
    const message = dataUpdatedAt
      ? t("queries.refreshFailed", { time: formatLastUpdate(dataUpdatedAt) })
      : t("queries.refreshFailedUndated");
    const action = { label: t("common.tryAgain"), onPress: query.refetch };
    return <Banner tone="warning" message={message} action={action} />;
  }
  return isRefetching && isStale ? <RefreshBanner delayMs={refreshDelayMs} /> : null;
}

function RefreshBanner({ delayMs }: { delayMs: number }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), delayMs);
    return () => clearTimeout(timeout);
  }, [delayMs]);
  return isVisible ? <Banner icon="clock" message={t("queries.refreshing")} /> : null;
}

/** The footer of an infinite list. */
export function NextPageStatus({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  if (query.isPaused) return <Banner icon="offline" message={t("queries.moreWhenOnline")} />;
  if (!query.isFetchNextPageError || query.isFetching) return <SkeletonRows count={2} />;
  return (
    <Banner
      tone="danger"
      message={t("queries.loadMoreFailed")}
      action={{ label: t("common.tryAgain"), onPress: query.fetchNextPage }}
    />
  );
}
