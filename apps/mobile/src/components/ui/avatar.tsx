import { StyleSheet, View } from "react-native";

import type { IconName } from "@/lib/ui/icons";
import { getInitials, getMonogram } from "@/lib/ui/monogram";
import { type ColorName, radii, sizes, type Tone, tones, useTheme } from "@/lib/ui/theme";

import { Icon } from "./icon";
import { Text } from "./text";

interface AvatarProps {
  /** Shown as initials when there is no `icon`. */
  name?: string;
  icon?: IconName;
  /** `monogram` uses the colour and initials of the bank or biller `name`. */
  tone?: Tone | "raised" | "monogram";
  /** Replaces the colours of `tone`. */
  palette?: { foreground: ColorName; backgroundColor: string };
  size?: number;
}

const avatarTones = {
  ...tones,
  raised: { foreground: "text", background: "raised" },
  monogram: { foreground: "onBrand", background: "surface" },
} as const;

export function Avatar({
  name = "",
  icon,
  tone = "neutral",
  palette,
  size = sizes.touchTarget,
}: AvatarProps) {
  const { colors } = useTheme();
  const monogram = tone === "monogram" ? getMonogram(name) : undefined;
  const toneColors = avatarTones[tone];
  const { foreground, backgroundColor } = palette ?? {
    foreground: toneColors.foreground,
    backgroundColor: monogram?.color ?? colors[toneColors.background],
  };
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.48)} color={foreground} />
      ) : (
        <Text
          weight="semibold"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
        >
          {monogram?.initials ?? getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.capsule },
});
