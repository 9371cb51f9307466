import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { Bar, CartesianChart } from "victory-native";

import { Text } from "@/components/ui/text";
import { formatNaira } from "@/lib/formats/money";
import { formatCompactNaira, getAxisMaximum } from "@/lib/statistics/figures";
import type { VolumeBar } from "@/lib/statistics/volume";
import { type ColorName, spacing, useTheme } from "@/lib/ui/theme";

const PLOT_HEIGHT = 128;
const MIN_HEIGHT_RATIO = 2 / PLOT_HEIGHT;
const MAX_BAR_WIDTH = 40;
const BAR_WIDTH_RATIO = 0.74;
const BAR_CORNERS = { topLeft: 7, topRight: 7, bottomLeft: 7, bottomRight: 7 };
const HIDDEN_AXIS = { lineWidth: 0, labelOffset: 0, tickCount: 0 };
const LABEL_HEIGHT = 16;
const LABEL_WIDTH = 64;

interface BarChartProps {
  bars: VolumeBar[];
  color: ColorName;
  selectedIndex: number;
  onSelect(index: number): void;
}

/** The labels and columns are native views, because a screen reader cannot read a canvas. */
export function BarChart({ bars, color, selectedIndex, onSelect }: BarChartProps) {
  const [plotWidth, setPlotWidth] = useState(0);
  const columnWidth = plotWidth / bars.length;
  const maxKobo = getAxisMaximum(Math.max(...bars.map(({ amountKobo }) => amountKobo)));
  const selectBarAt = ({ x }: { x: number }) =>
    onSelect(Math.min(Math.max(Math.floor(x / columnWidth), 0), bars.length - 1));
  // A month's bars are narrower than a finger, so a sideways drag also moves the selection.
  const selectionGesture = usePanGesture({
    enabled: plotWidth > 0,
    runOnJS: true,
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onBegin: selectBarAt,
    onUpdate: selectBarAt,
    testID: "bar-selection",
  });

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.amountAxis}>
        {[maxKobo, maxKobo / 2, 0].map((amountKobo) => (
          <AxisLabel key={amountKobo} text={formatCompactNaira(amountKobo)} />
        ))}
      </View>
      <View
        testID="bar-plot"
        style={styles.fill}
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
      >
        <BarCanvas
          bars={bars}
          color={color}
          selectedIndex={selectedIndex}
          maxKobo={maxKobo}
          columnWidth={columnWidth}
        />
        <GestureDetector gesture={selectionGesture} touchAction="pan-y">
          <View collapsable={false} style={styles.columns}>
            {bars.map(({ label, axisLabel, amountKobo }) => (
              <View
                key={label}
                accessible
                role="img"
                aria-label={`${label}, ${formatNaira(amountKobo)}`}
                style={styles.column}
              >
                {axisLabel && (
                  <View style={styles.dateLabel}>
                    <AxisLabel text={axisLabel} />
                  </View>
                )}
              </View>
            ))}
          </View>
        </GestureDetector>
      </View>
    </View>
  );
}

interface BarCanvasProps extends Omit<BarChartProps, "onSelect"> {
  maxKobo: number;
  columnWidth: number;
}

function BarCanvas({ bars, color, selectedIndex, maxKobo, columnWidth }: BarCanvasProps) {
  const { colors } = useTheme();
  const data = bars.map(({ amountKobo }, index) => ({
    index,
    heightRatio: Math.max(amountKobo / maxKobo, MIN_HEIGHT_RATIO),
  }));
  return (
    <View aria-hidden style={styles.canvas}>
      <CartesianChart
        data={data}
        xKey="index"
        yKeys={["heightRatio"]}
        domain={{ x: [-0.5, bars.length - 0.5], y: [0, 1] }}
        xAxis={HIDDEN_AXIS}
        yAxis={[HIDDEN_AXIS]}
        frame={{ lineWidth: 0 }}
      >
        {({ points, chartBounds }) =>
          points.heightRatio.map((point, index) => (
            <Bar
              key={index}
              points={[point]}
              chartBounds={chartBounds}
              barWidth={Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH)}
              roundedCorners={BAR_CORNERS}
              color={bars[index].amountKobo === 0 ? colors.textSecondary : colors[color]}
              opacity={index === selectedIndex ? 1 : 0.36}
            />
          ))
        }
      </CartesianChart>
    </View>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={1.15}
      style={styles.axisLabel}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: spacing.sm },
  fill: { flex: 1 },
  amountAxis: {
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
    justifyContent: "space-between",
  },
  canvas: { position: "absolute", width: "100%", height: PLOT_HEIGHT, pointerEvents: "none" },
  columns: { flexDirection: "row", height: PLOT_HEIGHT + spacing.sm + LABEL_HEIGHT },
  column: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  dateLabel: { width: LABEL_WIDTH, alignItems: "center", pointerEvents: "none" },
  axisLabel: { fontSize: 11, lineHeight: LABEL_HEIGHT },
});
