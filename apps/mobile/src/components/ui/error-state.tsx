import { useTranslation } from "react-i18next";

import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { useAnnouncement } from "./use-announcement";

interface ErrorStateProps {
  title?: string;
  message: string;
  isRetrying?: boolean;
  onRetry(): void;
}

export function ErrorState({ title, message, isRetrying, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState icon="error" tone="danger" title={title} message={message}>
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
