import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { describeSubject } from "@/lib/support/draft";
import type { ThreadItem } from "@/lib/support/thread-items";
import type { MessageSubject } from "@/lib/support/types";
import {
  type ColorName,
  MAX_FIXED_AREA_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
} from "@/lib/ui/theme";

import { MessagePhoto } from "./message-photo";

function getBubbleColors(status: ThreadItem["status"]): Record<"fill" | "content", ColorName> {
  if (status === "received") return { fill: "surface", content: "text" };
  if (status === "refused") return { fill: "dangerSurface", content: "text" };
  return { fill: status === "sent" ? "text" : "textSecondary", content: "background" };
}

export function MessageBubble({ item: { status, message } }: { item: ThreadItem }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fill, content } = getBubbleColors(status);
  const isReply = status === "received";

  return (
    <View style={[styles.bubble, { backgroundColor: colors[fill] }]}>
      <MessagePhoto message={message} />
      {(message.body !== "" || describeSubject(message)) && (
        <View style={styles.content}>
          <SubjectLabel subject={message} color={content} />
          {message.body !== "" && (
            <Text
              selectable
              variant="row"
              weight="regular"
              color={content}
              aria-label={isReply ? `${t("support.staffName")}: ${message.body}` : undefined}
            >
              {message.body}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

function SubjectLabel({ subject, color }: { subject: MessageSubject; color: ColorName }) {
  const description = describeSubject(subject);
  if (!description) return null;

  const label = (
    <View style={styles.subject}>
      <Icon name={description.icon} size={18} color={color} />
      <Text
        variant="caption"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
        style={styles.subjectText}
      >
        {description.label}
        {description.detail ? `\n${description.detail}` : null}
      </Text>
      {subject.transaction && <Icon name="chevronRight" size={16} color={color} />}
    </View>
  );
  if (!subject.transaction) return label;
  const params = { id: subject.transaction.id };
  return (
    <Touchable
      onPress={() => router.push({ pathname: "/transaction/[id]", params })}
      style={styles.subjectButton}
    >
      {label}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: "84%", borderRadius: radii.card, borderCurve: "continuous" },
  content: { gap: spacing.xs, paddingHorizontal: 14, paddingVertical: 10 },
  subject: { flexDirection: "row", alignItems: "center", gap: spacing.sm, opacity: 0.88 },
  subjectText: { flexShrink: 1 },
  subjectButton: { minHeight: sizes.touchTarget, justifyContent: "center" },
});
