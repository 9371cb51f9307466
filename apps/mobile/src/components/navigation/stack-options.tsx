import { type ColorValue, Platform, useWindowDimensions } from "react-native";
import { type NativeStackNavigationOptions, router } from "expo-router";

import { Text } from "@/components/ui/text";
import { MAX_COMPACT_FONT_SCALE, sizes, spacing, typography } from "@/lib/ui/theme";

import { HeaderButton } from "./header-button";

const BUTTON_INSET = spacing.screen + sizes.touchTarget + spacing.sm;

interface HeaderTitleProps {
  children: string;
  tintColor?: ColorValue;
}

/** Android does not limit a centred title's width, so a long one would cover the buttons. */
function HeaderTitle({ children, tintColor }: HeaderTitleProps) {
  const { width } = useWindowDimensions();
  if (children === "") return null;
  return (
    <Text
      role="heading"
      variant="headline"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={{ color: tintColor, maxWidth: width - 2 * BUTTON_INSET }}
    >
      {children}
    </Text>
  );
}

function renderBackButton({ canGoBack }: { canGoBack?: boolean }) {
  return canGoBack ? <HeaderButton action="back" onPress={() => router.back()} /> : null;
}

export const stackOptions: NativeStackNavigationOptions = {
  title: "",
  headerTransparent: false,
  headerShadowVisible: false,
  headerTitleAlign: "center",
  headerTitleStyle: {
    fontFamily: typography.headline.fontFamily,
    fontSize: typography.headline.fontSize,
  },
  headerTitle: Platform.OS === "ios" ? undefined : (props) => <HeaderTitle {...props} />,
  headerBackButtonDisplayMode: "minimal",
  // The system back button on iOS is already a round chevron.
  headerLeft: Platform.OS === "ios" ? undefined : renderBackButton,
};
