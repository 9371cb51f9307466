import { useTranslation } from "react-i18next";

import { InvitationCards } from "@/components/invitations/received-invitations";
import { FailureNotices } from "@/components/payments/failure-notices";
import { QueryFallback, StaleDataBanner } from "@/components/queries/query-state";
import { RequestBanner } from "@/components/requests/request-banner";
import { SkeletonRows } from "@/components/ui/skeleton";
import { TabScreen } from "@/components/ui/tab-screen";
import { useIsOnline } from "@/lib/queries/connectivity";
import { useHome } from "@/lib/queries/home";
import { queryKeys } from "@/lib/queries/keys";
import { useRefreshOnFocus } from "@/lib/queries/use-refresh-on-focus";
import { getDayPeriod } from "@/lib/time/dates";
import { getServerTime } from "@/lib/time/server-clock";
import { useClockValue } from "@/lib/time/use-clock-value";

import { ActionTiles } from "./action-tiles";
import { BalanceCard } from "./balance-card";
import { FrozenBanner } from "./frozen-banner";
import { HomeHeader } from "./home-header";
import { RecentTransactions } from "./recent-transactions";

export function CustomerHome() {
  const { t } = useTranslation();
  const query = useHome();
  const isOnline = useIsOnline();
  const dayPeriod = useClockValue(() => getDayPeriod(getServerTime()));
  useRefreshOnFocus(queryKeys.home);

  const isLoading = query.isPending && !query.isPaused;
  const isNewUser = query.data?.recentTransactions.length === 0;
  const isFrozen = query.data?.wallet.status === "frozen";
  const areActionsDisabled = !isOnline || isFrozen;

  return (
    <TabScreen onRefresh={query.refetch}>
      <HomeHeader caption={t(`home.greetings.${isNewUser ? "newUser" : dayPeriod}`)} />
      <StaleDataBanner query={query} />
      {isFrozen && <FrozenBanner message={t("home.frozen")} />}
      <RequestBanner />
      <BalanceCard
        balanceKobo={query.data?.wallet.balanceKobo}
        isLoading={isLoading}
        isFundingDisabled={areActionsDisabled}
      />
      <FailureNotices />
      <InvitationCards />
      {/* Without the tiles, an error and its retry button fit on a small screen. */}
      {!query.isLoadingError && <ActionTiles disabled={areActionsDisabled} />}
      {query.data ? (
        <RecentTransactions transactions={query.data.recentTransactions} />
      ) : (
        <QueryFallback
          query={query}
          errorTitle={t("home.loadFailed")}
          skeleton={<SkeletonRows count={4} />}
        />
      )}
    </TabScreen>
  );
}
