import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "@/components/query-state";
import { Screen } from "@/components/ui/screen";
import { SkeletonRows } from "@/components/ui/skeleton";

export function StockFallback({ query }: { query: UseQueryResult<unknown> }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <QueryFallback
        query={query}
        errorTitle={t("agents.stock.loadFailed")}
        skeleton={<SkeletonRows />}
      />
    </Screen>
  );
}
