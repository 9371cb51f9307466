import { useTranslation } from "react-i18next";

import { Button } from "./button";
import { EmptyState, type EmptyStateProps } from "./empty-state";
import { useAnnouncement } from "./use-announcement";

interface ErrorStateProps extends Partial<Pick<EmptyStateProps, "icon" | "tone">> {
  title?: string;
  message: string;
  isRetrying?: boolean;
  onRetry(): void;
}

export function ErrorState({
  icon = "error",
  tone = "danger",
  title,
  message,
  isRetrying,
  onRetry,
}: ErrorStateProps) {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState icon={icon} tone={tone} title={title} message={message}>
      <Button
        variant="pill"
        icon="refresh"
        label={t("common.tryAgain")}
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
