import { Stack } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ShopForm } from "@/components/outlets/shop-form";
import { QueryFallback } from "@/components/queries/query-state";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useOwnOutlet } from "@/lib/outlets/requests";
import { sizes, spacing } from "@/lib/ui/theme";

const FIELD_COUNT = 4;

export default function ShopScreen() {
  const { t } = useTranslation();
  const query = useOwnOutlet();
  const skeleton = (
    <SkeletonGroup style={{ gap: spacing.lg }}>
      <Skeleton height={74} />
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <View key={index} style={{ gap: spacing.sm }}>
          <Skeleton width="25%" height={18} />
          <Skeleton height={sizes.control} />
        </View>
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
