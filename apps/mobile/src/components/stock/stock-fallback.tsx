import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "@/components/queries/query-state";
import { Screen } from "@/components/ui/screen";
import { SkeletonRows } from "@/components/ui/skeleton";

export function StockFallback({ query }: { query: UseQueryResult<unknown> }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <QueryFallback query={query} errorTitle={t("stock.loadFailed")} skeleton={<SkeletonRows />} />
    </Screen>
  );
}
