import { Tabs as JsTabs } from "expo-router/js-tabs";

import { Icon } from "@/components/ui/icon";
import type { TabsProps } from "@/device/device-services";
import { fonts, useTheme } from "@/lib/ui/theme";

export function Tabs({ tabs }: TabsProps) {
  const { colors } = useTheme();
  return (
    <JsTabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14, maxWidth: 80 },
        tabBarBadgeStyle: { backgroundColor: colors.danger, color: colors.background },
        tabBarStyle: { height: 60, paddingTop: 2 },
      }}
    >
      {tabs.map(({ routeName, label, icon, badge }) => (
        <JsTabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: label,
            tabBarAccessibilityLabel: badge ? `${badge} ${label}` : label,
            tabBarBadge: badge,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={26} color={focused ? "accent" : "textSecondary"} />
            ),
          }}
        />
      ))}
    </JsTabs>
  );
}
