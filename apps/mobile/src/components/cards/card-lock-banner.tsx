import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useLock } from "@/lib/session/locks";
import { formatCountdown } from "@/lib/time/countdown";

/** Counts down the card entry lock. Renders nothing while card entry is allowed. */
export function CardLockBanner() {
  const { t } = useTranslation();
  const lockSeconds = useLock("cardEntry");
  useAnnouncement(lockSeconds > 0 ? t("errors.codes.CARD_ENTRY_LOCKED") : undefined);
  if (lockSeconds === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="lock"
      message={t("cards.entryLocked", { time: formatCountdown(lockSeconds) })}
    />
  );
}
