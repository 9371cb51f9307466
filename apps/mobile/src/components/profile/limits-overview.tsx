import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AmountText } from "@/components/ui/amount-text";
import { Banner } from "@/components/ui/banner";
import { BrandCard } from "@/components/ui/brand-card";
import { DetailRows } from "@/components/ui/detail-rows";
import { SectionHeader } from "@/components/ui/section";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { Config } from "@/lib/api/types";
import { formatNaira } from "@/lib/formats/money";
import { listLimitSections } from "@/lib/profile/limit-sections";
import { useConfig } from "@/lib/queries/config";
import { usePinResetCapDeadline } from "@/lib/session/locks";
import { useCurrentUser } from "@/lib/session/session";
import { formatDateTime } from "@/lib/time/dates";
import { gradients, radii, spacing, useTheme } from "@/lib/ui/theme";

interface LimitsOverviewProps {
  config: Config;
  remainingKobo: number;
}

export function LimitsOverview({ config, remainingKobo }: LimitsOverviewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCapped = usePinResetCapDeadline() !== null;
  const limitKobo = isCapped ? config.pinResetCapKobo : config.dailyLimitKobo;
  const usage = {
    used: formatNaira(limitKobo - remainingKobo),
    limit: formatNaira(limitKobo),
  };

  return (
    <View style={styles.sections}>
      <BrandCard accessible>
        <Text variant="detail" color="onBrandSecondary">
          {t(isCapped ? "profile.limits.cap.remaining" : "profile.limits.remaining")}
        </Text>
        <AmountText amountKobo={remainingKobo} color="onBrand" />
        <View style={[styles.track, { backgroundColor: colors.scrim }]}>
          <View style={[styles.bar, { width: `${(100 * remainingKobo) / limitKobo}%` }]} />
        </View>
        <Text variant="caption" color="onBrandSecondary">
          {t(isCapped ? "profile.limits.cap.usage" : "profile.limits.usage", usage)}
        </Text>
      </BrandCard>
      <PinResetCapBanner />
      {listLimitSections(config).map(({ title, rows }) => (
        <View key={title}>
          <SectionHeader title={title} />
          <DetailRows rows={rows} />
        </View>
      ))}
    </View>
  );
}

export function PinResetCapBanner() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const deadline = usePinResetCapDeadline();
  const capKobo = useConfig().data?.pinResetCapKobo;
  if (!deadline || !capKobo) return null;
  const values = { amount: formatNaira(capKobo), time: formatDateTime(deadline) };
  const key = role === "agent" ? "agentNotice" : "notice";
  return <Banner tone="warning" icon="clock" message={t(`profile.limits.cap.${key}`, values)} />;
}

export function LimitsSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={160} />
      <Skeleton width="25%" height={20} />
      <Skeleton height={160} />
      <Skeleton width="45%" height={20} />
      <Skeleton height={124} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.sm },
  skeleton: { gap: spacing.lg },
  track: { marginVertical: spacing.md, overflow: "hidden", borderRadius: radii.capsule },
  bar: { height: 8, borderRadius: radii.capsule, backgroundImage: gradients.foil },
});
