import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./button";
import { Heading } from "./heading";
import { Sheet } from "./sheet";

interface ConfirmSheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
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
      footer={
        <>
          <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
          <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
        </>
      }
    >
      <Heading title={title} description={message} align="center" />
      {children}
    </Sheet>
  );
}
