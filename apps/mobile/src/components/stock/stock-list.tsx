import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";

import { StaleDataBanner } from "@/components/queries/query-state";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { GroupedSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useRefreshControl } from "@/components/ui/use-refresh-control";
import { useRefreshAgentQueries } from "@/lib/agents/queries";
import type { SerialRange, StockItem } from "@/lib/agents/types";
import { formatNairaShort } from "@/lib/formats/money";
import { formatCardCount } from "@/lib/stock/presentation";
import { spacing } from "@/lib/ui/theme";

import { SerialRangeRow } from "./movement-summary";
import { EmptyStock, type StockHolder } from "./stock-placeholders";

interface StockListProps {
  holder: StockHolder;
  agentId?: string;
  items: StockItem[];
  query: UseQueryResult<unknown>;
}

/** The serial ranges of each denomination. */
export function StockList({ holder, agentId, items, query }: StockListProps) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(useRefreshAgentQueries());
  const canReportLoss = holder !== "agent" && items.length > 0;
  const header = (
    <View style={styles.header}>
      <StaleDataBanner query={query} />
      <GroupedSection>
        <ListRow
          icon="history"
          title={t("stock.movements.title")}
          subtitle={t("stock.movements.description")}
          hasChevron
          hasDivider={canReportLoss}
          onPress={() => router.navigate({ pathname: "/stock-movements", params: { agentId } })}
        />
        {canReportLoss && (
          <ListRow
            icon="warning"
            title={t("stock.loss.title")}
            hasChevron
            onPress={() => router.navigate({ pathname: "/report-lost", params: { agentId } })}
          />
        )}
      </GroupedSection>
    </View>
  );
  return (
    <Screen isScrollable={false}>
      <SectionList
        sections={items.map((item) => ({ ...item, data: item.serialRanges }))}
        keyExtractor={(range) => range.firstSerial}
        renderSectionHeader={({ section }) => <DenominationHeading item={section} />}
        renderItem={({ item: range, section }) => (
          <GroupedRange
            range={range}
            isFirst={range === section.data[0]}
            isLast={range === section.data.at(-1)}
          />
        )}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyStock holder={holder} />}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

function DenominationHeading({ item }: { item: StockItem }) {
  const { t } = useTranslation();
  return (
    <View accessible role="heading" style={styles.heading}>
      <Text variant="title" style={styles.denomination}>
        {formatNairaShort(item.denominationKobo)}
      </Text>
      {item.isLow && (
        <Text variant="label" color="warning">
          {t("stock.low")}
        </Text>
      )}
      <Text variant="row" weight="semibold">
        {formatCardCount(item.cardCount)}
      </Text>
    </View>
  );
}

interface GroupedRangeProps {
  range: SerialRange;
  isFirst: boolean;
  isLast: boolean;
}

/** A virtualized list has no view around a section, so each row draws its part of the card. */
function GroupedRange({ range, isFirst, isLast }: GroupedRangeProps) {
  return (
    <Card style={[styles.range, !isFirst && styles.squareTop, !isLast && styles.squareBottom]}>
      <SerialRangeRow range={range} hasDivider={!isLast} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.screen, paddingTop: spacing.sm },
  header: { gap: spacing.lg },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  denomination: { flexGrow: 1 },
  range: { paddingVertical: 0 },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
