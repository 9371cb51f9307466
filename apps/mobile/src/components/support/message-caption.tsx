import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { ErrorText } from "@/components/ui/error-text";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { ApiError } from "@/lib/api/api-error";
import { getMessageKind } from "@/lib/support/outbox";
import { useSupportStores } from "@/lib/support/support-provider";
import type { OutboxStatus, ThreadItem } from "@/lib/support/thread-items";
import type { OutboxMessage } from "@/lib/support/types";
import { getErrorMessage } from "@/lib/text/error-messages";
import { formatTime } from "@/lib/time/dates";
import { MAX_FIXED_AREA_FONT_SCALE, spacing } from "@/lib/ui/theme";

export interface MessageCaptionProps {
  item: ThreadItem;
  onEdit: (message: OutboxMessage) => void;
}

/** The time of a stored message, or the state of an unsent one and what can be done about it. */
export function MessageCaption({ item, onEdit }: MessageCaptionProps) {
  const { t } = useTranslation();
  const time = formatTime(item.message.createdAt);
  switch (item.status) {
    case "received":
      return item.hasCaption && <CaptionLine text={`${t("support.staffName")} · ${time}`} />;
    case "sent":
      return item.hasCaption && <CaptionLine text={t("support.delivery.sent", { time })} />;
    default:
      return (
        <>
          {item.hasCaption && <DeliveryStatus status={item.status} message={item.message} />}
          {item.status !== "sending" && (
            <MessageActions status={item.status} message={item.message} onEdit={onEdit} />
          )}
        </>
      );
  }
}

interface UnsentMessageProps {
  status: OutboxStatus;
  message: OutboxMessage;
}

function DeliveryStatus({ status, message }: UnsentMessageProps) {
  const { t } = useTranslation();
  const { rateLimitDeadlines } = useStore(useSupportStores().outbox.deliveryStore);
  const kind = getMessageKind(message);
  const deadline = rateLimitDeadlines[kind];

  if (status === "refused") {
    const reason = getErrorMessage(message.refusalCode && new ApiError(message.refusalCode));
    return <ErrorText message={t("support.delivery.refused", { reason })} style={styles.error} />;
  }
  const text =
    status === "rateLimited"
      ? t(`support.delivery.rateLimited.${kind}`, { time: deadline ? formatTime(deadline) : "" })
      : t(`support.delivery.${status}`);
  return <CaptionLine hasClock text={text} />;
}

function MessageActions({
  status,
  message,
  onEdit,
}: UnsentMessageProps & Pick<MessageCaptionProps, "onEdit">) {
  const { t } = useTranslation();
  const { outbox } = useSupportStores();
  return (
    <View style={styles.actions}>
      <Button
        variant="pill"
        label={t("support.delivery.delete")}
        onPress={() => outbox.removeMessage(message.reference)}
      />
      {(status === "refused" || message.isCertainlyUnsent) && (
        <Button variant="pill" label={t("support.delivery.edit")} onPress={() => onEdit(message)} />
      )}
      {status === "retrying" && (
        <Button variant="pill" label={t("common.tryAgain")} onPress={outbox.sendMessages} />
      )}
    </View>
  );
}

function CaptionLine({ text, hasClock }: { text: string; hasClock?: boolean }) {
  return (
    <View style={styles.line}>
      {hasClock && <Icon name="clock" size={14} color="textSecondary" />}
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
        style={styles.lineText}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingTop: 6,
    paddingHorizontal: spacing.sm,
  },
  lineText: { flexShrink: 1 },
  error: { paddingTop: 6, paddingHorizontal: spacing.sm, textAlign: "right" },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
});
