import { View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { REPORT_FIGURES } from "#core/reports";
import { Text } from "../../../components/Text";
import { t } from "../../../i18n";
import { useColors } from "../../../theme";
import { LINES } from "../lines";

const Swatch = ({ tone, dashes }) => (
  <Svg width={32} height={6} aria-hidden>
    <Line
      x2={32}
      y1={3}
      y2={3}
      stroke={useColors()[tone]}
      strokeWidth={3}
      strokeDasharray={dashes}
    />
  </Svg>
);

/** The totals, which are also the chart's legend. */
export const Totals = ({ totals }) => (
  <View className="flex-row flex-wrap gap-2">
    {REPORT_FIGURES.map((name) => {
      const [figure, total] = [t(`reports.figures.${name}`), totals[name].toLocaleString()];
      return (
        <View
          key={name}
          accessible
          role="group"
          aria-label={t("reports.total", { figure, total })}
          className="min-w-[88px] grow gap-1 rounded-card border border-border bg-surface p-3"
        >
          <Text variant="small" weight="semibold" tone="muted">
            {figure}
          </Text>
          <Text variant="title" role={undefined}>
            {total}
          </Text>
          <Swatch {...LINES[name]} />
        </View>
      );
    })}
  </View>
);
