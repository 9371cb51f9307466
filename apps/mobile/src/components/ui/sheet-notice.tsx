import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/lib/ui/icons";
import { MAX_FIXED_AREA_FONT_SCALE, spacing, type Tone } from "@/lib/ui/theme";

import { Avatar } from "./avatar";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";
import { useIsLargeText } from "./use-is-large-text";

interface SheetNoticeProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** What a screen reader says when the notice appears. Defaults to `title`. */
  announcement?: string;
}

/** A status that takes the keypad's position in the confirmation sheet. */
export function SheetNotice({
  icon,
  tone,
  title,
  message,
  announcement = title,
  children,
}: SheetNoticeProps) {
  const isLargeText = useIsLargeText();
  useAnnouncement(announcement);

  return (
    <View style={styles.notice}>
      {!isLargeText && <Avatar icon={icon} tone={tone} size={48} />}
      <View style={styles.text}>
        <Text
          role="heading"
          variant="headline"
          align="center"
          maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
        >
          {title}
        </Text>
        <Text
          variant="detail"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
        >
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: "center", gap: spacing.sm, padding: spacing.sm },
  text: { gap: spacing.xs },
});
