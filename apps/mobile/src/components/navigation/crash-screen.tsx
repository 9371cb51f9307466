import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorState } from "@/components/ui/error-state";
import { useTheme } from "@/lib/ui/theme";

/** Replaces the root layout after a render error, so none of that layout's providers exist here. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <ErrorState
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        onRetry={() => void retry()}
      />
    </View>
  );
}
