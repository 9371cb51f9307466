import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "./banner";
import { Button } from "./button";
import { Heading } from "./heading";
import { Sheet } from "./sheet";

interface ConfirmSheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isSubmitting?: boolean;
  error?: string;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  isDestructive = true,
  isSubmitting = false,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      accessibilityLabel={title}
      isDismissable={!isSubmitting}
      footer={
        <>
          <Button
            variant={isDestructive ? "danger" : "primary"}
            label={confirmLabel}
            isLoading={isSubmitting}
            onPress={onConfirm}
          />
          <Button
            variant="secondary"
            label={t("common.cancel")}
            disabled={isSubmitting}
            onPress={onClose}
          />
        </>
      }
    >
      <Heading title={title} description={message} align="center" />
      {children}
      {error ? <Banner tone="danger" message={error} /> : null}
    </Sheet>
  );
}
