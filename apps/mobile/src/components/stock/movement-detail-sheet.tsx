import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import type { Movement } from "@/lib/agents/types";
import { useCurrentUser } from "@/lib/session/session";
import { describeMovement } from "@/lib/stock/presentation";
import { formatDateTime } from "@/lib/time/dates";

import { MovementRanges, MovementTotal } from "./movement-summary";

export function MovementDetailSheet({
  movement,
  onClose,
}: {
  movement: Movement;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { title } = describeMovement(movement, useCurrentUser().id);
  return (
    <Sheet
      isOpen
      title={title}
      footer={<Button variant="secondary" label={t("common.done")} onPress={onClose} />}
      onClose={onClose}
    >
      <MovementTotal {...movement} />
      <MovementRanges title={formatDateTime(movement.createdAt)} ranges={movement.serialRanges} />
    </Sheet>
  );
}
