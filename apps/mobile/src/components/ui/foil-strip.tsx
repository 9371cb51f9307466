import { StyleSheet, View, type ViewProps } from "react-native";

import type { IconName } from "@/lib/ui/icons";
import { gradients, MAX_CONTROL_FONT_SCALE, radii, spacing } from "@/lib/ui/theme";

import type { ButtonAction } from "./button";
import { Icon } from "./icon";
import { Logo } from "./logo";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** The silver panel of a card. Its content uses the colour `onFoil`. */
export function FoilStrip({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.strip, style]} />;
}

interface FoilButtonProps extends ButtonAction {
  /** Defaults to the logo. */
  icon?: IconName;
  detail?: string;
  disabled?: boolean;
}

export function FoilButton({ label, icon, detail, ...pressProps }: FoilButtonProps) {
  return (
    <Touchable aria-label={detail ? `${label}, ${detail}` : label} {...pressProps}>
      <FoilStrip>
        {icon ? <Icon name={icon} size={20} color="onFoil" /> : <Logo size={20} color="onFoil" />}
        <View style={styles.text}>
          <Text
            variant="detail"
            weight="semibold"
            color="onFoil"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {label}
          </Text>
          {detail ? (
            <Text
              variant="caption"
              weight="medium"
              color="onFoil"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {detail}
            </Text>
          ) : null}
        </View>
        <Icon name="chevronRight" size={20} color="onFoil" />
      </FoilStrip>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: radii.foil,
    backgroundImage: gradients.foil,
  },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
