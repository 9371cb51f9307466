import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Pie, PolarChart } from "victory-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { formatCompactNaira } from "@/lib/statistics/figures";
import { radii, spacing } from "@/lib/ui/theme";

import { TotalRow } from "./totals";

const PIE_SIZE = 148;

interface Slice {
  label: string;
  countLabel: string;
  amountKobo: number;
  color: string;
  onPress?(): void;
}

interface BreakdownCardProps {
  title: string;
  slices: Slice[];
  totalKobo: number;
}

export function BreakdownCard({ title, slices, totalKobo }: BreakdownCardProps) {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <PieChart slices={slices} totalKobo={totalKobo} />
      {slices.map(({ color, ...slice }, index) => (
        <TotalRow
          key={slice.label}
          {...slice}
          totalKobo={totalKobo}
          leading={<View style={[styles.swatch, { backgroundColor: color }]} />}
          hasDivider={index < slices.length - 1}
        />
      ))}
    </Card>
  );
}

/** Hidden from screen readers, which get the same figures from the rows. */
function PieChart({ slices, totalKobo }: Omit<BreakdownCardProps, "title">) {
  const { t } = useTranslation();
  const data = slices.map(({ label, amountKobo, color }) => ({ label, amountKobo, color }));
  return (
    <View aria-hidden style={styles.pie}>
      <PolarChart data={data} labelKey="label" valueKey="amountKobo" colorKey="color">
        <Pie.Chart innerRadius="68%" startAngle={-90} />
      </PolarChart>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {t("statistics.total")}
        </Text>
        <Text variant="headline" maxFontSizeMultiplier={1.2}>
          {formatCompactNaira(totalKobo)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  pie: {
    alignSelf: "center",
    width: PIE_SIZE,
    height: PIE_SIZE,
    marginVertical: spacing.sm,
    pointerEvents: "none",
  },
  center: { alignItems: "center", justifyContent: "center" },
  swatch: { width: 10, height: 10, borderRadius: radii.capsule },
});
