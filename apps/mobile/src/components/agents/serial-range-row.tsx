import { ListRow } from "@/components/ui/list-row";
import { formatCardCount, formatSerialRange } from "@/lib/agents/stock";
import type { SerialRange } from "@/lib/agents/types";

export function SerialRangeRow({ range, hasDivider }: { range: SerialRange; hasDivider: boolean }) {
  return (
    <ListRow
      title={formatSerialRange(range)}
      subtitle={formatCardCount(range.cardCount)}
      hasDivider={hasDivider}
    />
  );
}
