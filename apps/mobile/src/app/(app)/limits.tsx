import { Stack } from "expo-router";
import { useTranslation } from "react-i18next";

import { OfflineBanner } from "@/components/offline-banner";
import { LimitsOverview, LimitsSkeleton } from "@/components/profile/limits-overview";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { useIsOnline } from "@/lib/connectivity";
import { getErrorMessage } from "@/lib/error-messages";
import { useConfig } from "@/lib/queries/config";
import { useHome } from "@/lib/queries/home";

export default function LimitsScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const config = useConfig();
  const home = useHome();
  const error = config.error ?? home.error;
  const refetchLimits = () => Promise.all([config.refetch(), home.refetch()]);

  function renderContent() {
    if (config.data && home.data) {
      const remainingKobo = home.data.wallet.remainingDailyLimitKobo;
      return <LimitsOverview config={config.data} remainingKobo={remainingKobo} />;
    }
    if (!isOnline) return <EmptyState icon="offline" message={t("profile.limits.offline")} />;
    if (!error) return <LimitsSkeleton />;
    return (
      <ErrorState
        title={t("profile.limits.loadFailed")}
        message={getErrorMessage(error)}
        onRetry={refetchLimits}
      />
    );
  }

  return (
    <Screen onRefresh={refetchLimits}>
      <Stack.Screen options={{ title: t("profile.limits.title") }} />
      <OfflineBanner updatedAt={home.dataUpdatedAt} />
      {renderContent()}
    </Screen>
  );
}
