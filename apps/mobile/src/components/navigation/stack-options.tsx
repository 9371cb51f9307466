import { type NativeStackNavigationOptions, router } from "expo-router";
import { Platform } from "react-native";

import { typography } from "@/lib/ui/theme";

import { HeaderButton } from "./header-button";
import { HeaderTitle } from "./header-title";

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
