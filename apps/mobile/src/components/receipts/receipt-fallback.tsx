import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { QueryFallback } from "@/components/queries/query-state";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { hasErrorCode } from "@/lib/api/api-error";
import { radii, spacing } from "@/lib/ui/theme";

export function ReceiptFallback({ query }: { query: UseQueryResult<unknown> }) {
  const { t } = useTranslation();
  return (
    <Screen>
      {hasErrorCode(query.error, "NOT_FOUND", "VALIDATION_FAILED") ? (
        <EmptyState
          icon="search"
          message={t("receipts.notFound")}
          action={{ label: t("common.notFound.action"), onPress: () => router.dismissTo("/") }}
        />
      ) : (
        <QueryFallback
          query={query}
          errorTitle={t("receipts.loadFailed")}
          skeleton={<ReceiptSkeleton />}
        />
      )}
    </Screen>
  );
}

function ReceiptSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={64} height={64} radius={radii.capsule} />
      <Skeleton width={200} height={42} />
      <Skeleton width={150} height={14} />
      <Skeleton height={68} />
      <Skeleton height={232} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: "center", gap: spacing.lg },
});
