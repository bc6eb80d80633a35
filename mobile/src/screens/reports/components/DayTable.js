import { View } from "react-native";
import { REPORT_FIGURES } from "#core/reports";
import { Card, Section } from "../../../components/Card";
import { Text } from "../../../components/Text";
import { t } from "../../../i18n";
import { formatReportDay } from "../lines";

const COLUMNS = ["flex-[1.7]", "flex-1 text-right", "flex-1 text-right", "flex-[1.5] text-right"];

const Line = ({ cells, heading }) => (
  <View role="row" className="flex-row items-center gap-1 px-4 py-2.5">
    {cells.map((cell, column) => (
      <Text
        key={column}
        role={heading ? "columnheader" : "cell"}
        variant="small"
        tone={heading ? "muted" : "text"}
        weight={heading ? "semibold" : "regular"}
        className={COLUMNS[column]}
      >
        {cell}
      </Text>
    ))}
  </View>
);

/** The chart's figures in words, newest first. */
export const DayTable = ({ items }) => (
  <Section title={t("reports.byDay")}>
    <View role="table" aria-label={t("reports.byDay")}>
      <Card>
        <Line
          heading
          cells={[t("reports.day"), ...REPORT_FIGURES.map((name) => t(`reports.figures.${name}`))]}
        />
        {[...items].reverse().map((line) => (
          <Line
            key={line.day}
            cells={[
              formatReportDay(line.day, "EEE d MMM"),
              ...REPORT_FIGURES.map((name) => line[name].toLocaleString()),
            ]}
          />
        ))}
      </Card>
    </View>
  </Section>
);
