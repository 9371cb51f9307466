import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";

import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";

/** Replaces the root layout after a render error, so none of that layout's providers exist here. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen isScrollable={false} edges={["top", "bottom"]}>
      <ErrorState
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        onRetry={() => void retry()}
      />
    </Screen>
  );
}
