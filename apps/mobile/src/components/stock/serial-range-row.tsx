import { ListRow } from "@/components/ui/list-row";
import type { SerialRange } from "@/lib/agents/types";
import { formatCardCount, formatSerialRange } from "@/lib/stock/presentation";

export function SerialRangeRow({ range, hasDivider }: { range: SerialRange; hasDivider: boolean }) {
  return (
    <ListRow
      title={formatSerialRange(range)}
      subtitle={formatCardCount(range.cardCount)}
      hasDivider={hasDivider}
    />
  );
}
