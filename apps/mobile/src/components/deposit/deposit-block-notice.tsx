import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import type { DepositBlock } from "@/lib/deposit/use-deposit-limits";
import { openSupport } from "@/lib/support/support-link";
import { formatCountdown } from "@/lib/time/countdown";

const ACTION_HANDLERS: Record<DepositBlock["kind"], () => void> = {
  frozen: () => openSupport({}),
  pin: () => router.push("/forgot-pin"),
  cardEntry: () => openSupport({}),
  dailyLimit: () => router.push("/limits"),
};

/** Replaces the form's fields while no deposit can succeed. */
export function DepositBlockNotice({ block }: { block: DepositBlock }) {
  const { t } = useTranslation();
  const title = t(`deposit.blocks.${block.kind}.title`);
  useAnnouncement(title);
  return (
    <EmptyState
      icon={block.kind === "dailyLimit" ? "limits" : "lock"}
      tone="warning"
      title={title}
      message={"message" in block ? block.message : t(`deposit.blocks.${block.kind}.message`)}
    >
      {"remainingSeconds" in block && (
        <Text role="timer" variant="amount" align="center" isTabular>
          {formatCountdown(block.remainingSeconds)}
        </Text>
      )}
      <Button
        variant="link"
        label={t(`deposit.blocks.${block.kind}.action`)}
        onPress={ACTION_HANDLERS[block.kind]}
      />
    </EmptyState>
  );
}
