import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StackScreen } from "@/components/navigation/stack-screen";
import { QueryFallback, StaleDataBanner } from "@/components/queries/query-state";
import { AgentHeading } from "@/components/transactions/agent-heading";
import { DateRangeSheet } from "@/components/transactions/date-range-sheet";
import { Chip, ChipRow } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { TabScreen } from "@/components/ui/tab-screen";
import { useInputLimits } from "@/lib/queries/config";
import { useIsOnline } from "@/lib/queries/connectivity";
import { type Statistics, useStatistics } from "@/lib/statistics/queries";
import {
  type DateRange,
  formatDateRange,
  getMonthRange,
  getWeekRange,
  limitEndDate,
} from "@/lib/time/date-range";
import { getToday } from "@/lib/time/dates";
import { useClockValue } from "@/lib/time/use-clock-value";
import type { HistoryParameters, TransactionSource } from "@/lib/transactions/filters";
import { spacing } from "@/lib/ui/theme";

import { type Flow, SalesReport, WalletReport } from "./reports";

const PERIODS = ["week", "month", "custom"] as const;
const PERIOD_RANGE_GETTERS = { week: getWeekRange, month: getMonthRange };

interface StatisticsScreenProps {
  source: TransactionSource;
  /** The name of `source.agentId`. */
  agentName?: string;
  isTab?: boolean;
}

export function StatisticsScreen({ source, agentName, isTab }: StatisticsScreenProps) {
  const { t } = useTranslation();
  const { maxStatisticsDayCount } = useInputLimits();
  const isOnline = useIsOnline();
  const today = useClockValue(getToday);
  const [period, setPeriod] = useState<"week" | "month" | DateRange>("week");
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const [selectedFlow, setSelectedFlow] = useState<Flow>();
  const isCustom = typeof period === "object";
  const range = isCustom ? period : PERIOD_RANGE_GETTERS[period](today);
  const rangeLabel = formatDateRange(range);
  const query = useStatistics({ ...source, ...range });
  const Frame = isTab ? TabScreen : StackScreen;

  const chooseDates = () => setIsChoosingDates(true);
  const openHistory = (filter: HistoryParameters) =>
    router.navigate({
      pathname: "/history",
      params: { ...source, ...limitEndDate(range, today), ...filter },
    });

  function renderReport(statistics: Statistics) {
    const props = { statistics, range, onOpenHistory: openHistory };
    return source.scope === "sales" ? (
      <SalesReport key={rangeLabel} {...props} />
    ) : (
      <WalletReport
        key={rangeLabel}
        {...props}
        selectedFlow={selectedFlow}
        onSelectFlow={setSelectedFlow}
      />
    );
  }

  return (
    <Frame
      title={t(`statistics.titles.${source.scope}`)}
      onRefresh={async () => isOnline && query.refetch()}
      contentStyle={styles.sections}
    >
      {agentName ? <AgentHeading name={agentName} /> : null}
      <SegmentedControl
        options={PERIODS.map((value) => ({ value, label: t(`statistics.periods.${value}`) }))}
        value={isCustom ? "custom" : period}
        onChange={(value) => (value === "custom" ? chooseDates() : setPeriod(value))}
      />
      {isCustom && (
        <ChipRow>
          <Chip
            icon="calendar"
            trailingIcon="chevronDown"
            label={rangeLabel}
            accessibilityLabel={t("statistics.changeDates", { range: rangeLabel })}
            onPress={chooseDates}
          />
        </ChipRow>
      )}
      {query.data ? (
        <StaleDataBanner query={query} />
      ) : (
        <QueryFallback
          query={query}
          errorTitle={t("statistics.loadFailed")}
          skeleton={<ReportSkeleton />}
        />
      )}
      {query.data?.count === 0 && (
        <EmptyState
          icon="chart"
          message={t(`statistics.empty.${source.scope}`)}
          action={{ label: t("statistics.chooseDates"), onPress: chooseDates }}
        />
      )}
      {query.data && query.data.count > 0 && renderReport(query.data)}
      {isChoosingDates && (
        <DateRangeSheet
          initialRange={range}
          maxDayCount={maxStatisticsDayCount}
          onApply={setPeriod}
          onClose={() => setIsChoosingDates(false)}
        />
      )}
    </Frame>
  );
}

function ReportSkeleton() {
  return (
    <SkeletonGroup style={styles.sections}>
      <View style={styles.tiles}>
        <Skeleton width="49%" height={70} />
        <Skeleton width="49%" height={70} />
      </View>
      <Skeleton height={252} />
      <Skeleton height={240} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
  tiles: { flexDirection: "row", justifyContent: "space-between" },
});
