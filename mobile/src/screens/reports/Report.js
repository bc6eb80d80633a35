import { REPORT_SPANS } from "#core/reports";
import { ChipChoice } from "../../components/Chip";
import { QueryState } from "../../components/QueryState";
import { ScrollBody } from "../../components/Screen";
import { Text } from "../../components/Text";
import { t } from "../../i18n";
import { placeOf } from "../../i18n/format";
import { DayTable } from "./components/DayTable";
import { Totals } from "./components/Totals";
import { TrafficChart } from "./components/TrafficChart";
import { useReport } from "./hooks/useReport";

/** The body of the Reports tab. */
export const Report = () => {
  const { days, setDays, query } = useReport();
  return (
    <ScrollBody>
      <ChipChoice
        label={t("reports.period")}
        options={REPORT_SPANS.map((value) => ({
          value,
          label: t("reports.days", { days: value }),
        }))}
        value={days}
        onChange={setDays}
      />
      <QueryState query={query}>
        {({ items, totals, timezone }) => (
          <>
            <Totals totals={totals} />
            <TrafficChart key={days} items={items} />
            <Text variant="small" tone="muted" className="px-1">
              {totals.sent + totals.received === 0
                ? t("reports.quiet")
                : t("reports.zone", { zone: placeOf(timezone) })}
            </Text>
            <DayTable items={items} />
          </>
        )}
      </QueryState>
    </ScrollBody>
  );
};
