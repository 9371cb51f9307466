import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, StyleSheet, View, type ViewProps } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { radii, sizes, spacing, useTheme } from "@/lib/ui/theme";

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({ width = "100%", height = 16, radius = radii.card }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.8);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}

/** Presents its skeletons to a screen reader as one loading indicator. */
export function SkeletonGroup(viewProps: ViewProps) {
  const { t } = useTranslation();
  return <View accessible role="progressbar" aria-label={t("common.loading")} {...viewProps} />;
}

/** Placeholders in the layout of `ListRow`. */
export function SkeletonRows({ count = 5 }: { count?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} />
          <View style={styles.text}>
            <Skeleton width="60%" height={14} />
            <Skeleton width="40%" height={10} />
          </View>
          <Skeleton width={72} height={14} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, height: sizes.row },
  text: { flex: 1, gap: spacing.sm },
});
