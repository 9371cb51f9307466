import { Stack } from "expo-router";
import { useTranslation } from "react-i18next";

import { ShopForm } from "@/components/outlets/shop-form";
import { QueryFallback } from "@/components/queries/query-state";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useOwnOutlet } from "@/lib/outlets/requests";
import { sizes, spacing } from "@/lib/ui/theme";

const CONTROL_COUNT = 5;

export default function ShopScreen() {
  const { t } = useTranslation();
  const query = useOwnOutlet();
  const skeleton = (
    <SkeletonGroup style={{ gap: spacing.xxl }}>
      {Array.from({ length: CONTROL_COUNT }, (_, index) => (
        <Skeleton key={index} height={sizes.row} />
      ))}
    </SkeletonGroup>
  );
  return (
    <>
      <Stack.Screen options={{ title: t("outlets.shop.title") }} />
      {query.data ? (
        <ShopForm savedOutlet={query.data.outlet} />
      ) : (
        <Screen>
          <QueryFallback
            query={query}
            errorTitle={t("outlets.shop.loadFailed")}
            skeleton={skeleton}
          />
        </Screen>
      )}
    </>
  );
}
