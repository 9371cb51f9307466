import { Stack } from "expo-router";
import { useTranslation } from "react-i18next";

import { LimitsOverview, LimitsSkeleton } from "@/components/profile/limits-overview";
import { QueryFallback, StaleDataBanner } from "@/components/queries/query-state";
import { Screen } from "@/components/ui/screen";
import { useConfig } from "@/lib/queries/config";
import { useHome } from "@/lib/queries/home";

export default function LimitsScreen() {
  const { t } = useTranslation();
  const config = useConfig();
  const home = useHome();

  return (
    <Screen onRefresh={() => Promise.all([config.refetch(), home.refetch()])}>
      <Stack.Screen options={{ title: t("profile.limits.title") }} />
      {config.data && home.data ? (
        <>
          <StaleDataBanner query={home} />
          <LimitsOverview
            config={config.data}
            remainingKobo={home.data.wallet.remainingDailyLimitKobo}
          />
        </>
      ) : (
        <QueryFallback
          query={config.data ? home : config}
          errorTitle={t("profile.limits.loadFailed")}
          skeleton={<LimitsSkeleton />}
        />
      )}
    </Screen>
  );
}
