import { createContext, use } from "react";
import { type TextStyle, useColorScheme } from "react-native";

/** The card and its foil look the same in both colour schemes. */
const brandColors = {
  onBrand: "#FFFFFF",
  onBrandSecondary: "#B9DCCB",
  onFoil: "#10231B",
};

const lightColors = {
  ...brandColors,
  background: "#FBFAF8",
  surface: "#F1F0EC",
  raised: "#FBFAF8",
  text: "#161816",
  textSecondary: "#62655F",
  border: "#E0DFD9",
  accent: "#0A6B4A",
  accentSurface: "#E0F1E8",
  warning: "#8A5300",
  warningSurface: "#FCEFD6",
  danger: "#B3301B",
  dangerSurface: "#FBE6E1",
  scrim: "rgba(0, 0, 0, 0.48)",
};

type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...brandColors,
  background: "#0B0C0B",
  surface: "#1B1D1B",
  raised: "#323532",
  text: "#F3F1EC",
  textSecondary: "#9DA09A",
  border: "#2A2D2A",
  accent: "#5FD6A2",
  accentSurface: "#12291F",
  warning: "#F2B95C",
  warningSurface: "#2E2310",
  danger: "#FF8A73",
  dangerSurface: "#331813",
  scrim: "rgba(0, 0, 0, 0.7)",
};

export const tones = {
  neutral: { foreground: "text", background: "surface" },
  accent: { foreground: "accent", background: "accentSurface" },
  warning: { foreground: "warning", background: "warningSurface" },
  danger: { foreground: "danger", background: "dangerSurface" },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const gradients = {
  brand: "linear-gradient(135deg, #0D5A40, #06291E)",
  gold: "linear-gradient(135deg, #F0C56C, #D79A2B)",
  scrollEdge: "linear-gradient(rgba(0, 0, 0, 0), rgba(0, 0, 0, 0.12))",
  foil: "linear-gradient(105deg, #CDD2D0, #F6F7F5 28%, #C4CAC8 52%, #EEF0ED 76%, #C9CECC)",
};

/** Each has a contrast of at least 4.5 with white text. */
export const monogramColors = {
  green: "#0B7A4B",
  blue: "#1F5FBF",
  navy: "#27457F",
  ochre: "#9A5B00",
  purple: "#6E3FB5",
  orange: "#C94A08",
  red: "#C2202B",
  teal: "#0B6E7D",
  magenta: "#A3306B",
  slate: "#566175",
};

/** The colours by which people know the mobile networks. */
export const networkColors = {
  mtn: "#F5C518",
  airtel: "#C62828",
  glo: "#2E7D32",
  "9mobile": "#0B5C55",
};

const secondaryChartColors = ["#3B7DD8", "#D79A2B", "#8B62C9", "#D9644A", "#2BA3B0", "#C75B93"];

export const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
};

export const typography = {
  amount: { fontFamily: fonts.semibold, fontSize: 44, lineHeight: 50, letterSpacing: -1.2 },
  largeTitle: { fontFamily: fonts.semibold, fontSize: 32, lineHeight: 38, letterSpacing: -0.9 },
  title: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  headline: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  row: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  detail: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
} satisfies Record<string, TextStyle>;

export const MAX_FONT_SCALE = 2;
/** Keeps a field and the button under it visible above the keyboard on a small phone. */
export const MAX_CONTROL_FONT_SCALE = 1.6;
/** For text in an area that cannot scroll or grow, such as a footer or a drawn card. */
export const MAX_FIXED_AREA_FONT_SCALE = 1.4;
/** For text with the least room, such as in a header or beside a keypad or the scanner. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 16 };
export const radii = { foil: 14, banner: 16, card: 22, sheet: 32, capsule: 999 };
export const sizes = { touchTarget: 44, control: 56, row: 64 };
export const opacities = { pressed: 0.6, disabled: 0.38 };

const themes = {
  light: { isDark: false, colors: lightColors, chartColors: ["#0A6B4A", ...secondaryChartColors] },
  dark: { isDark: true, colors: darkColors, chartColors: ["#5FD6A2", ...secondaryChartColors] },
};

export type Theme = typeof themes.light;

/** Overrides the system colour scheme for a subtree, such as the camera screen. */
export const ColorSchemeContext = createContext<keyof typeof themes | null>(null);

export function useTheme(): Theme {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  return themes[use(ColorSchemeContext) ?? systemScheme];
}
