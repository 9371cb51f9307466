import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CallButton } from "@/components/agents/contact";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { formatUnbrokenPhone } from "@/lib/agents/presentation";
import { useAgentHome } from "@/lib/agents/queries";
import type { Contact } from "@/lib/agents/types";
import { useLock } from "@/lib/session/locks";
import { formatCountdown } from "@/lib/time/countdown";
import type { IconName } from "@/lib/ui/icons";
import { spacing, useTheme } from "@/lib/ui/theme";

const BLOCK_ICONS = {
  suspended: "pause",
  group_frozen: "pause",
  credit_limit: "limits",
  group_credit_limit: "limits",
  pin_reset_cap: "limits",
} as const;

interface SalesBlock {
  icon: IconName;
  title: string;
  message: string;
  /** Whom to call. Undefined for a PIN lock. */
  contact?: Contact;
}

/** Returns why the agent cannot sell any card now, or undefined if a sale is possible. */
export function useSalesBlock(): SalesBlock | undefined {
  const { t } = useTranslation();
  const home = useAgentHome().data;
  const lockSeconds = useLock("pin");

  if (home?.salesBlock) {
    const { salesBlock, superAgent } = home;
    const values = { name: superAgent.name, phone: formatUnbrokenPhone(superAgent.phone) };
    return {
      icon: BLOCK_ICONS[salesBlock],
      title: t(`sales.blocks.${salesBlock}.title`),
      message: t(`sales.blocks.${salesBlock}.message`, values),
      contact: superAgent,
    };
  }
  if (lockSeconds === 0) return undefined;
  return {
    icon: "lock",
    title: t("requests.pin.lockTitle"),
    message: t("sales.blocks.pinLock", { time: formatCountdown(lockSeconds) }),
  };
}

export function SalesBlockCard({ block }: { block: SalesBlock }) {
  const backgroundColor = useTheme().colors.warningSurface;
  return (
    <Card style={[styles.card, { backgroundColor }]}>
      <View accessible style={styles.text}>
        <Text variant="row" weight="semibold" color="warning">
          {block.title}
        </Text>
        <Text variant="caption" color="warning">
          {block.message}
        </Text>
      </View>
      {block.contact && <CallButton contact={block.contact} variant="raised" />}
    </Card>
  );
}

/** Replaces the scanner. */
export function SalesBlockNotice({ block: { icon, title, message } }: { block: SalesBlock }) {
  useAnnouncement(title);
  return <EmptyState icon={icon} tone="warning" title={title} message={message} />;
}

export function SalesBlockAction({ block: { contact } }: { block: SalesBlock }) {
  const { t } = useTranslation();
  if (contact) return <CallButton contact={contact} variant="primary" />;
  return (
    <Button
      variant="secondary"
      label={t("requests.pin.forgot")}
      onPress={() => router.replace("/forgot-pin")}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
