import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { QueryFallback } from "@/components/queries/query-state";
import { EmptyState } from "@/components/ui/empty-state";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import type { Plan } from "@/lib/purchases/plans";
import { spacing } from "@/lib/ui/theme";

const TILE_HEIGHT = 91;

interface PlansFallbackProps {
  query: UseQueryResult<Plan[]>;
  sellerName: string;
}

/** Replaces the plans of a network or biller that are loading, unreachable or empty. */
export function PlansFallback({ query, sellerName }: PlansFallbackProps) {
  const { t } = useTranslation();
  if (query.data) {
    return (
      <EmptyState
        icon="stock"
        message={t("purchases.plans.empty", { name: sellerName })}
        action={{ label: t("common.tryAgain"), onPress: query.refetch }}
      />
    );
  }
  const skeleton = (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="60%" height={14} />
      {Array.from({ length: 4 }, (_, index) => (
        <View key={index} style={styles.tile}>
          <Skeleton height={TILE_HEIGHT} />
        </View>
      ))}
    </SkeletonGroup>
  );
  return (
    <QueryFallback query={query} errorTitle={t("purchases.plans.loadFailed")} skeleton={skeleton} />
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: "45%" },
});
