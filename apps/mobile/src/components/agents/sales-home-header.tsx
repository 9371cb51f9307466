import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { FrozenBanner } from "@/components/home/frozen-banner";
import { HomeHeader } from "@/components/home/home-header";
import { FailureNotices } from "@/components/payments/failure-notices";
import { StaleDataBanner } from "@/components/queries/query-state";
import { RequestBanner } from "@/components/requests/request-banner";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { useIsFrozen } from "@/lib/agents/queries";

interface SalesHomeHeaderProps {
  caption: string;
  query: UseQueryResult<unknown>;
}

/** The top of an agent's or a super agent's Home: the user, and any warning. */
export function SalesHomeHeader({ caption, query }: SalesHomeHeaderProps) {
  const { t } = useTranslation();
  const isFrozen = useIsFrozen();
  return (
    <>
      <HomeHeader caption={caption} accessory={<StatisticsButton />} />
      <StaleDataBanner query={query} />
      {isFrozen && <FrozenBanner message={t("agents.home.frozen")} />}
      <RequestBanner />
      <FailureNotices />
    </>
  );
}

function StatisticsButton() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const action = {
    label: t("common.tabs.statistics"),
    onPress: () => router.navigate("/insights?scope=sales"),
  };
  return isLargeText ? (
    <IconButton icon="chart" {...action} />
  ) : (
    <Button variant="pill" icon="chart" {...action} />
  );
}
