import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { StatePicker } from "@/components/support/area-form";
import { Sheet } from "@/components/ui/sheet";

interface StateSheetProps extends ComponentProps<typeof StatePicker> {
  isOpen: boolean;
  onClose(): void;
}

export function StateSheet({ isOpen, value, onSelect, onClose }: StateSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t("support.area.statePlaceholder")} onClose={onClose}>
      <StatePicker
        value={value}
        onSelect={(stateName) => {
          onSelect(stateName);
          onClose();
        }}
      />
    </Sheet>
  );
}
