import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { SkeletonRows } from "@/components/ui/skeleton";
import { useStockMovements } from "@/lib/agents/queries";
import type { Movement } from "@/lib/agents/types";
import { formatCardsOfValue } from "@/lib/stock/presentation";
import { formatRelativeDateTime } from "@/lib/time/dates";
import { useClockValue } from "@/lib/time/use-clock-value";

import { MovementDetailSheet } from "./movement-detail-sheet";

/** Shows whether a movement was applied if the app was terminated before its response. */
export function LastMovementRow({ agentId }: { agentId: string }) {
  const { t } = useTranslation();
  const query = useStockMovements(agentId);

  // A cached page can predate the last movement, so its refresh must succeed first.
  if (query.isFetching) return <SkeletonRows count={1} />;
  const movement = query.data?.pages[0].items.at(0);
  if (query.isSuccess && movement) return <MovementButton movement={movement} />;

  const title = t(query.isSuccess ? "stock.form.noMovements" : "stock.movements.loadFailed");
  return <ListRow title={title} titleColor="textSecondary" />;
}

function MovementButton({ movement }: { movement: Movement }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const time = useClockValue(() => formatRelativeDateTime(movement.createdAt));
  const cards = formatCardsOfValue(movement.quantity, movement.denominationKobo);

  return (
    <>
      <ListRow
        title={t(`stock.${movement.kind}.last`, { cards })}
        subtitle={time}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MovementDetailSheet movement={movement} onClose={() => setIsOpen(false)} />}
    </>
  );
}
