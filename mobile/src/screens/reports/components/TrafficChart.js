import { useState } from "react";
import { View } from "react-native";
import { LineChart } from "react-native-gifted-charts/dist/LineChart";
import { REPORT_FIGURES } from "#core/reports";
import { Text } from "../../../components/Text";
import { t } from "../../../i18n";
import { useColors } from "../../../theme";
import { formatReportDay, LINES } from "../lines";

const HEIGHT = 180;
const SECTIONS = 4;
const AXIS_WIDTH = 44;
const EDGE = 6;

/** A whole, round step with which the axis reaches `highest`. */
const stepFor = (highest) => {
  const least = Math.max(1, highest / SECTIONS);
  const unit = 10 ** Math.floor(Math.log10(least));
  return Math.ceil(least / unit) * unit;
};

const axisLabel = (text) => (text >= 10_000 ? `${text / 1000}k` : text);

const Lines = ({ items, width }) => {
  const colors = useColors();
  const step = stepFor(Math.max(...items.flatMap((day) => REPORT_FIGURES.map((f) => day[f]))));
  return (
    <LineChart
      dataSet={REPORT_FIGURES.map((figure) => ({
        data: items.map((day) => ({ value: day[figure] })),
        color: colors[LINES[figure].tone],
        strokeDashArray: LINES[figure].dashes,
      }))}
      height={HEIGHT}
      width={width}
      spacing={(width - 2 * EDGE) / (items.length - 1)}
      initialSpacing={EDGE}
      endSpacing={0}
      thickness={2.5}
      maxValue={step * SECTIONS}
      noOfSections={SECTIONS}
      formatYLabel={axisLabel}
      showFractionalValues={false}
      yAxisLabelWidth={AXIS_WIDTH}
      yAxisThickness={0}
      yAxisTextStyle={{ color: colors.muted, fontSize: 12 }}
      xAxisColor={colors.border}
      xAxisLabelsHeight={0}
      rulesColor={colors.border}
      rulesType="solid"
      hideDataPoints
      disableScroll
    />
  );
};

export const TrafficChart = ({ items }) => {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={t("reports.chart")}
      className="overflow-hidden rounded-card border border-border bg-surface py-3 pr-4"
    >
      <View
        style={{ minHeight: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {/* The chart keeps its first measurements, so a new size draws a new one. */}
        {width > 0 && <Lines key={width} items={items} width={width - AXIS_WIDTH} />}
      </View>
      <View className="flex-row justify-between" style={{ marginLeft: AXIS_WIDTH }}>
        {[items[0], items.at(-1)].map(({ day }) => (
          <Text key={day} variant="caption" tone="muted">
            {formatReportDay(day, "d MMM")}
          </Text>
        ))}
      </View>
    </View>
  );
};
