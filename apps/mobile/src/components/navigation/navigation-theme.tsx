import { ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type PropsWithChildren, useEffect } from "react";

import { fonts, useTheme } from "@/lib/ui/theme";

// Each font file has its own weight; a heavier fontWeight would embolden it a second time.
const navigationFonts = {
  regular: { fontFamily: fonts.regular, fontWeight: "normal" },
  medium: { fontFamily: fonts.medium, fontWeight: "normal" },
  bold: { fontFamily: fonts.semibold, fontWeight: "normal" },
  heavy: { fontFamily: fonts.semibold, fontWeight: "normal" },
} as const;

/** Applies the theme to the navigators, the status bar and the window behind them. */
export function NavigationTheme({ children }: PropsWithChildren) {
  const { colors, isDark } = useTheme();

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  const navigationColors = {
    primary: colors.text,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
    notification: colors.danger,
  };
  return (
    <ThemeProvider value={{ dark: isDark, colors: navigationColors, fonts: navigationFonts }}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}
