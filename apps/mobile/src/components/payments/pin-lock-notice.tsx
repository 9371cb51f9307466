import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { formatCountdown } from "@/lib/time/countdown";

import { SheetNotice } from "./sheet-notice";

interface PinLockNoticeProps {
  remainingSeconds: number;
  onForgotPin: () => void;
}

export function PinLockNotice({ remainingSeconds, onForgotPin }: PinLockNoticeProps) {
  const { t } = useTranslation();
  return (
    <SheetNotice
      icon="lock"
      tone="danger"
      title={t("payments.lock.title")}
      message={t("payments.lock.message")}
    >
      <Text role="timer" variant="amount" align="center" isTabular>
        {formatCountdown(remainingSeconds)}
      </Text>
      <Button variant="link" label={t("payments.forgotPin")} onPress={onForgotPin} />
    </SheetNotice>
  );
}
