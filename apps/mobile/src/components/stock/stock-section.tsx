import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { SectionHeader } from "@/components/ui/section";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import type { StockLevel } from "@/lib/agents/types";
import { formatNairaShort } from "@/lib/formats/money";
import { radii, spacing, useTheme } from "@/lib/ui/theme";

const TILE_HEIGHT = 88;

interface StockSectionProps {
  /** Undefined while loading. */
  levels: readonly StockLevel[] | undefined;
  emptyMessage: string;
  onOpen(): void;
}

export function StockSection({ levels, emptyMessage, onOpen }: StockSectionProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t("stock.title")}
        action={{ label: t("stock.seeSerials"), onPress: onOpen }}
      />
      {!levels && <Skeleton height={TILE_HEIGHT} />}
      {levels?.length === 0 && <Banner icon="stock" message={emptyMessage} />}
      <View style={styles.grid}>
        {levels?.map((level) => (
          <StockTile
            key={level.denominationKobo}
            level={level}
            tileCount={levels.length}
            onPress={onOpen}
          />
        ))}
      </View>
    </View>
  );
}

interface StockTileProps {
  level: StockLevel;
  tileCount: number;
  onPress(): void;
}

function StockTile({ level, tileCount, onPress }: StockTileProps) {
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors.surface;
  // In three columns, a fourth tile would be alone in its row.
  const isWide = useIsLargeText() || tileCount <= 2 || tileCount === 4;
  const { cardCount, isLow } = level;
  const denomination = formatNairaShort(level.denominationKobo);
  const quantity = t("stock.quantity", { quantity: cardCount });
  const warning = cardCount === 0 ? t("stock.soldOut") : t("stock.low");
  const caption = isLow ? warning : t("stock.unit", { count: cardCount });
  return (
    <Touchable
      aria-label={`${denomination}, ${quantity}${isLow ? "," : ""} ${caption}`}
      onPress={onPress}
      style={[styles.tile, { flexBasis: isWide ? "45%" : "30%", backgroundColor }]}
    >
      <Text variant="caption" weight="medium" color="textSecondary">
        {denomination}
      </Text>
      <View style={isWide && styles.inlineCount}>
        <Text variant="title">{quantity}</Text>
        <Text
          variant="caption"
          weight={isLow ? "medium" : "regular"}
          color={isLow ? "warning" : "textSecondary"}
        >
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.md },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  inlineCount: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
  },
  tile: {
    flexGrow: 1,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderCurve: "continuous",
  },
});
