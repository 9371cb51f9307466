import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "@/components/ui/list-row";
import { GroupedSection } from "@/components/ui/section";
import { SheetMessage } from "@/components/ui/sheet-message";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { SerialRange, StockSelection } from "@/lib/agents/types";
import { formatNaira } from "@/lib/formats/money";
import { formatCardCount, formatCardsOfValue, formatSerialRange } from "@/lib/stock/presentation";

type MovementTotalProps = Pick<StockSelection, "quantity" | "denominationKobo">;

export function MovementTotal({ quantity, denominationKobo }: MovementTotalProps) {
  const { t } = useTranslation();
  return (
    <View accessible>
      <Text variant="largeTitle" align="center">
        {formatCardsOfValue(quantity, denominationKobo)}
      </Text>
      <SheetMessage>
        {t("stock.movement.faceValue", { amount: formatNaira(quantity * denominationKobo) })}
      </SheetMessage>
    </View>
  );
}

interface MovementRangesProps {
  title: string;
  /** Undefined while loading. */
  ranges: SerialRange[] | undefined;
}

export function MovementRanges({ title, ranges }: MovementRangesProps) {
  return (
    <GroupedSection title={title}>
      {!ranges && <SkeletonRows count={1} />}
      {ranges?.map((range) => (
        <SerialRangeRow
          key={range.firstSerial}
          range={range}
          hasDivider={range !== ranges.at(-1)}
        />
      ))}
    </GroupedSection>
  );
}

export function SerialRangeRow({ range, hasDivider }: { range: SerialRange; hasDivider: boolean }) {
  return (
    <ListRow
      title={formatSerialRange(range)}
      subtitle={formatCardCount(range.cardCount)}
      hasDivider={hasDivider}
    />
  );
}
