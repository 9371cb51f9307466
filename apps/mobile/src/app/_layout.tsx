import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import materialSymbols from "expo-symbols/androidWeights/regular";
import { useEffect } from "react";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { NavigationTheme } from "@/components/navigation/navigation-theme";
import { stackOptions } from "@/components/navigation/stack-options";
import { useIsUpdateRequired } from "@/lib/api/client";
import { QueryProvider } from "@/lib/queries/query-provider";
import { SessionProvider, useSession } from "@/lib/session/session";

export { CrashScreen as ErrorBoundary } from "@/components/navigation/crash-screen";

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  // An icon is blank until this font loads. iOS draws SF Symbols instead.
  ...(Platform.OS !== "ios" && { [materialSymbols.name]: materialSymbols.font }),
};

const ENTRY_ROUTES = {
  signedOut: "/welcome",
  needsProfile: "/set-up/name",
  signedIn: "/",
  needsUpdate: "/update",
} as const;

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <NavigationTheme>
          <SessionProvider>
            <RootNavigator />
          </SessionProvider>
        </NavigationTheme>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function RootNavigator() {
  const sessionStatus = useSession().status;
  const status = useIsUpdateRequired() ? "needsUpdate" : sessionStatus;
  const [hasFonts, fontError] = useFonts(FONTS);
  const isReady = status !== "loading" && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  const entryRoute = ENTRY_ROUTES[status];
  return (
    <QueryProvider>
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={status === "signedIn"} redirectTo={entryRoute}>
          <Stack.Screen name="(app)" options={{ headerShown: false }} />
        </Stack.Protected>
        <Stack.Protected guard={status === "signedOut"} redirectTo={entryRoute}>
          <Stack.Screen name="welcome" options={{ headerShown: false }} />
          <Stack.Screen name="verify" />
        </Stack.Protected>
        <Stack.Protected guard={status === "needsProfile"} redirectTo={entryRoute}>
          <Stack.Screen name="set-up/name" />
          <Stack.Screen name="set-up/pin" />
        </Stack.Protected>
        <Stack.Protected guard={status === "needsUpdate"} redirectTo={entryRoute}>
          <Stack.Screen name="update" options={{ headerShown: false }} />
        </Stack.Protected>
      </Stack>
    </QueryProvider>
  );
}
