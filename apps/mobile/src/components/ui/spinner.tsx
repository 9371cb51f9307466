import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { type ColorName, useTheme } from "@/lib/ui/theme";

/** A labelled ActivityIndicator. The native component ignores aria-label. */
export function Spinner({ color = "text" }: { color?: ColorName }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator accessible accessibilityLabel={t("common.loading")} color={colors[color]} />
  );
}
