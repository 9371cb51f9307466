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
import type { CardSale, SaleStep } from "@/lib/sales/use-card-sale";
import { formatCardCount } from "@/lib/stock/presentation";
import {
  type ColorName,
  MAX_COMPACT_FONT_SCALE,
  sizes,
  spacing,
  typography,
  useTheme,
} from "@/lib/ui/theme";

const GUIDANCE_PROPS = {
  variant: "detail",
  align: "center",
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
} as const;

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
    case "earlier":
    case "offline":
      return (
        <StatusCard
          leading={<ActivityIndicator aria-hidden color={colors.text} style={styles.spinner} />}
          title={t(`sales.${step.name}`)}
          detail={detail}
        />
      );
    case "failed":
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
          detail={step.name === "unknown" ? detail : t("sales.serialInStock", { serial })}
        />
      );
  }
}

interface SaleGuidanceProps extends Pick<CardSale, "step" | "sales"> {
  isBlocked: boolean;
}

/** What the agent does next, and the total so far, for a customer who buys several cards. */
export function SaleGuidance({ step, sales, isBlocked }: SaleGuidanceProps) {
  const { t } = useTranslation();
  const totalKobo = sales.reduce((total, { amountKobo }) => total + amountKobo, 0);
  const hasEarlierSales = sales.length > (step.name === "sold" ? 1 : 0);
  return (
    <View style={styles.guidance}>
      {!isBlocked && (
        <Text color="textSecondary" {...GUIDANCE_PROPS}>
          {(step.name === "ready" || step.name === "submitting") && t("sales.collectCash")}
          {step.name === "sold" && t("sales.nextCard")}
        </Text>
      )}
      {hasEarlierSales && (
        <Text weight="medium" {...GUIDANCE_PROPS}>
          {t("sales.total", {
            cardCount: formatCardCount(sales.length),
            amount: formatNaira(totalKobo),
          })}
        </Text>
      )}
    </View>
  );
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
        <Text
          variant={titleVariant}
          color={titleColor}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {detail}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: 78 },
  text: { flex: 1 },
  // Two lines are reserved, so that the camera above keeps its size from one step to the next.
  guidance: { minHeight: 2 * typography.detail.lineHeight },
  spinner: { width: sizes.touchTarget },
});
