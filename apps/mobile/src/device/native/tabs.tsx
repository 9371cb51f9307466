import { NativeTabs } from "expo-router/native-tabs";
import { Platform, useWindowDimensions } from "react-native";

import type { TabsProps } from "@/device/device-services";
import { icons } from "@/lib/ui/icons";
import { fonts, useTheme } from "@/lib/ui/theme";

const LABEL_FONT_SIZE = 11;

/** Android's bottom navigation throws above five tabs. A route without a trigger is not shown. */
export function Tabs({ tabs }: TabsProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  // Android multiplies the label size by the font scale, which truncates the labels of five tabs.
  const fontSize = Platform.OS === "android" ? LABEL_FONT_SIZE / fontScale : LABEL_FONT_SIZE;
  return (
    <NativeTabs
      backgroundColor={colors.background}
      tintColor={colors.accent}
      iconColor={{ default: colors.textSecondary, selected: colors.accent }}
      indicatorColor={colors.accentSurface}
      rippleColor={colors.accentSurface}
      badgeBackgroundColor={colors.danger}
      badgeTextColor={colors.background}
      labelVisibilityMode="labeled"
      labelStyle={{
        default: { fontFamily: fonts.medium, fontSize, color: colors.textSecondary },
        selected: { fontFamily: fonts.medium, fontSize, color: colors.accent },
      }}
    >
      {tabs.map(({ routeName, label, icon, badge }) => (
        <NativeTabs.Trigger key={routeName} name={routeName}>
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={icons[icon].ios} md={icons[icon].android} />
          <NativeTabs.Trigger.Badge hidden={!badge}>{badge}</NativeTabs.Trigger.Badge>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
