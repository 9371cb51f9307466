import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { SuccessMark } from "@/components/ui/success-mark";
import { Text, type TextVariant } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useDevice } from "@/device/device-services";
import { groupDigits } from "@/lib/formats/digits";
import { formatNaira, formatNairaShort } from "@/lib/formats/money";
import type { SaleStep } from "@/lib/sales/use-card-sale";
import { sizes, spacing, useTheme, type ColorName } from "@/lib/ui/theme";

/** The selected card, and whether it can be sold. */
export function SaleStatus({ step }: { step: SaleStep }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (step.name === "idle") {
    return (
      <StatusCard
        leading={<Avatar icon="scan" tone="raised" />}
        title={t("sales.idleTitle")}
        detail={t("sales.idleDetail")}
      />
    );
  }

  const serial = groupDigits(step.serial);
  const detail = t("sales.serial", { serial });
  switch (step.name) {
    case "checking":
    case "offline":
      return (
        <StatusCard
          leading={<ActivityIndicator aria-hidden color={colors.text} style={styles.spinner} />}
          title={t(`sales.${step.name}`)}
          detail={detail}
        />
      );
    case "checkFailed":
    case "refused":
      return <FailureCard message={step.message} detail={detail} />;
    case "sold":
      return (
        <StatusCard
          leading={<SuccessMark size={sizes.touchTarget} />}
          title={t("sales.sold", { amount: formatNairaShort(step.valueKobo) })}
          titleVariant="title"
          titleColor="accent"
          detail={detail}
        />
      );
    default:
      return (
        <StatusCard
          leading={<Avatar icon="card" tone="accent" />}
          title={formatNaira(step.valueKobo)}
          titleVariant="title"
          detail={step.name === "unconfirmed" ? detail : t("sales.serialInStock", { serial })}
        />
      );
  }
}

function FailureCard({ message, detail }: { message: string; detail: string }) {
  const { playHaptic } = useDevice();
  useEffect(() => {
    playHaptic("error");
  }, [playHaptic]);
  return (
    <StatusCard
      leading={<Avatar icon="error" tone="danger" />}
      title={message}
      titleVariant="row"
      titleColor="danger"
      detail={detail}
    />
  );
}

interface StatusCardProps {
  leading: ReactNode;
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  detail: string;
}

function StatusCard({
  leading,
  title,
  titleVariant = "headline",
  titleColor,
  detail,
}: StatusCardProps) {
  useAnnouncement(title);
  return (
    <Card accessible style={styles.card}>
      {leading}
      <View style={styles.text}>
        <Text variant={titleVariant} color={titleColor}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: 78 },
  text: { flex: 1 },
  spinner: { width: sizes.touchTarget },
});
