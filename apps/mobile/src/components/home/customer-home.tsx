import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { OfflineBanner } from "@/components/offline-banner";
import { LastPaymentBanner } from "@/components/payments/last-payment-banner";
import { Banner } from "@/components/ui/banner";
import { TabScreen } from "@/components/ui/tab-screen";
import { useIsOnline } from "@/lib/connectivity";
import { formatLastUpdate, getDayPeriod } from "@/lib/dates";
import { useHome } from "@/lib/queries/home";
import { queryKeys } from "@/lib/queries/keys";
import { useRefreshOnFocus } from "@/lib/queries/use-refresh-on-focus";
import { getServerTime } from "@/lib/server-clock";
import { useClockValue } from "@/lib/use-clock-value";

import { ActionTiles } from "./action-tiles";
import { BalanceCard } from "./balance-card";
import { HomeHeader } from "./home-header";
import { RecentTransactions } from "./recent-transactions";

export function CustomerHome() {
  const { t } = useTranslation();
  const query = useHome();
  const isOnline = useIsOnline();
  const dayPeriod = useClockValue(() => getDayPeriod(getServerTime()));
  useRefreshOnFocus(queryKeys.home);

  const isNewUser = query.data?.recentTransactions.length === 0;
  const isFrozen = query.data?.wallet.status === "frozen";
  const areActionsDisabled = !isOnline || isFrozen;

  return (
    // A refetch while offline stays paused, which would leave the spinner on screen.
    <TabScreen onRefresh={async () => isOnline && query.refetch()}>
      <HomeHeader caption={t(`home.greetings.${isNewUser ? "newUser" : dayPeriod}`)} />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      {isOnline && query.isRefetchError && (
        <Banner
          tone="warning"
          message={t("home.refreshFailed", { time: formatLastUpdate(query.dataUpdatedAt) })}
          action={{ label: t("common.tryAgain"), onPress: query.refetch }}
        />
      )}
      {isFrozen && (
        <Banner
          tone="danger"
          icon="lock"
          message={t("home.frozen")}
          action={{ label: t("home.getHelp"), onPress: () => router.navigate("/support") }}
        />
      )}
      <LastPaymentBanner />
      <BalanceCard
        balanceKobo={query.data?.wallet.balanceKobo}
        isLoading={query.isPending && !query.isPaused}
        isFundingDisabled={areActionsDisabled}
      />
      <ActionTiles disabled={areActionsDisabled} />
      <RecentTransactions query={query} />
    </TabScreen>
  );
}
