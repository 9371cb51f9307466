import { useTranslation } from "react-i18next";

import { StackScreen } from "@/components/navigation/stack-screen";
import { PinSheet } from "@/components/profile/pin-sheet";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { QueryFallback } from "@/components/queries/query-state";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Heading } from "@/components/ui/heading";
import { ListRow } from "@/components/ui/list-row";
import { GroupedSection } from "@/components/ui/section";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { isRefusal } from "@/lib/api/api-error";
import { formatNaira } from "@/lib/formats/money";
import { type PinConfirmation, useAccountClosure } from "@/lib/profile/account-changes";
import { useIsOnline } from "@/lib/queries/connectivity";
import { useBalanceVisibility } from "@/lib/session/balance-privacy";
import { openSupport } from "@/lib/support/support-link";
import { getErrorMessage } from "@/lib/text/error-messages";
import { formatDateTime } from "@/lib/time/dates";
import { spacing } from "@/lib/ui/theme";

const CONSEQUENCES = [
  { name: "erased", icon: "delete" },
  { name: "kept", icon: "bill" },
  { name: "number", icon: "airtime" },
] as const;

export default function CloseAccountScreen() {
  const { t } = useTranslation();
  const { preview, confirmation } = useAccountClosure();
  const title = t("profile.closure.title");

  if (!preview.data) {
    return (
      <StackScreen title={title}>
        <QueryFallback
          query={preview}
          errorTitle={t("profile.closure.loadFailed")}
          skeleton={<ClosureSkeleton />}
        />
      </StackScreen>
    );
  }
  const { blocker, availableAt, balanceKobo } = preview.data;
  if (!blocker) return <ClosureForm forfeitedKobo={balanceKobo} confirmation={confirmation} />;

  const time = availableAt ? formatDateTime(availableAt) : "";
  return (
    <StackScreen
      title={title}
      onRefresh={preview.refetch}
      footer={
        <Button
          variant="secondary"
          label={t("profile.messageSupport")}
          onPress={() => openSupport({ draft: "close_account" })}
        />
      }
    >
      <OfflineBanner />
      <EmptyState
        icon={availableAt ? "clock" : "lock"}
        tone="warning"
        title={t("profile.closure.blockedTitle")}
        message={t(`profile.closure.blockers.${blocker}`, { time })}
      />
    </StackScreen>
  );
}

function ClosureForm({
  forfeitedKobo,
  confirmation,
}: {
  forfeitedKobo: number;
  confirmation: PinConfirmation;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isHidden, toggleVisibility } = useBalanceVisibility();
  const { failure } = confirmation;
  const unknownMessage = failure && !isRefusal(failure) ? t("profile.closure.unknown") : undefined;
  useAnnouncement(unknownMessage);
  const amount = formatNaira(forfeitedKobo);
  const forfeitVariant = isHidden ? "withHiddenForfeit" : "withForfeit";
  const variant = forfeitedKobo > 0 ? forfeitVariant : "withoutForfeit";
  const revealAction = { label: t("home.showBalance"), onPress: toggleVisibility };

  return (
    <StackScreen
      title={t("profile.closure.title")}
      footer={
        <Button
          variant="danger"
          label={t(`profile.closure.${variant}.action`, { amount })}
          disabled={!isOnline}
          onPress={confirmation.open}
        />
      }
    >
      <OfflineBanner />
      {isRefusal(failure) && <Banner tone="danger" message={getErrorMessage(failure)} />}
      {unknownMessage && <Banner tone="warning" icon="clock" message={unknownMessage} />}
      <Heading
        title={t("profile.closure.heading")}
        description={t("profile.closure.description")}
      />
      {forfeitedKobo > 0 && (
        <Banner
          tone="warning"
          message={t(`profile.closure.${forfeitVariant}.notice`, { amount })}
          action={isHidden ? revealAction : undefined}
        />
      )}
      <GroupedSection>
        {CONSEQUENCES.map(({ name, icon }, index) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`profile.closure.${name}.title`)}
            subtitle={t(`profile.closure.${name}.detail`)}
            hasDivider={index < CONSEQUENCES.length - 1}
          />
        ))}
      </GroupedSection>
      <PinSheet
        title={t("profile.closure.confirmation")}
        description={t(`profile.closure.${variant}.warning`, { amount })}
        confirmation={confirmation}
      />
    </StackScreen>
  );
}

function ClosureSkeleton() {
  return (
    <SkeletonGroup style={{ gap: spacing.lg }}>
      <Skeleton width="60%" height={28} />
      <Skeleton height={20} />
      <Skeleton height={216} />
    </SkeletonGroup>
  );
}
