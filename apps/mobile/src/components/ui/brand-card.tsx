import { StyleSheet, View, type ViewProps } from "react-native";

import { gradients, radii } from "@/lib/ui/theme";

import { Logo } from "./logo";

interface BrandCardProps extends ViewProps {
  hasWatermark?: boolean;
}

/** The green card. Its content uses the colours `onBrand` and `onBrandSecondary`. */
export function BrandCard({ hasWatermark = true, style, children, ...viewProps }: BrandCardProps) {
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {hasWatermark && (
        <View style={styles.watermark}>
          <Logo size={200} color="onBrand" />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 20,
    overflow: "hidden",
    borderRadius: radii.card,
    borderCurve: "continuous",
    backgroundImage: gradients.brand,
  },
  watermark: { position: "absolute", top: -23, right: -35, opacity: 0.09, pointerEvents: "none" },
});
