import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useTextSeparator } from "@/components/ui/use-text-separator";
import { formatNaira } from "@/lib/formats/money";
import type { Statistics } from "@/lib/statistics/queries";
import { buildVolumeBars, getInterval } from "@/lib/statistics/volume";
import type { DateRange } from "@/lib/time/date-range";
import { type ColorName, spacing } from "@/lib/ui/theme";

import { BarChart } from "./bar-chart";

interface VolumeCardProps {
  /** What the bars measure, such as "Sales". */
  subject: string;
  color: ColorName;
  range: DateRange;
  dayTotals: Statistics["byDay"];
}

export function VolumeCard({ subject, color, range, dayTotals }: VolumeCardProps) {
  const { t } = useTranslation();
  const separator = useTextSeparator();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const bars = buildVolumeBars(range, dayTotals);
  const amounts = bars.map(({ amountKobo }) => amountKobo);
  const selectedIndex = touchedIndex ?? amounts.lastIndexOf(Math.max(...amounts));
  const { label, amountKobo } = bars[selectedIndex];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="headline">
          {t(`statistics.volume.${getInterval(range)}`, { subject })}
        </Text>
        <Text variant="detail" color="textSecondary">
          {[label, formatNaira(amountKobo)].join(separator)}
        </Text>
      </View>
      <BarChart
        bars={bars}
        color={color}
        selectedIndex={selectedIndex}
        onSelect={setTouchedIndex}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
  header: { gap: 2 },
});
