import { useState } from "react";
import { Card, Row, Section } from "../../../components/Card";
import { Sheet } from "../../../components/Sheet";
import { ToggleRow } from "../../../components/Toggle";
import { t } from "../../../i18n";
import { placeOf } from "../../../i18n/format";
import { describeDays, phoneZone } from "../quietWords";
import { QuietHoursForm } from "./QuietHoursForm";

export const QuietHoursSection = ({ settings: { quietHours }, change }) => {
  const [editing, setEditing] = useState(false);
  const { enabled, from, to, days, timezone } = quietHours;
  const here = phoneZone();
  const save = (changes) => {
    setEditing(false);
    change({ quietHours: { ...quietHours, ...changes, timezone: here } });
  };
  return (
    <Section title={t("notifications.quiet.title")}>
      <Card>
        <ToggleRow
          title={t("notifications.quiet.span", { from, to })}
          hint={describeDays(days)}
          value={enabled}
          onChange={(value) => save({ enabled: value })}
        />
        <Row
          title={t("notifications.quiet.edit")}
          hint={t("notifications.quiet.zone", { place: placeOf(enabled ? timezone : here) })}
          onPress={() => setEditing(true)}
        />
        {enabled && timezone !== here && (
          <Row
            tone="accentText"
            title={t("notifications.quiet.moveZone", { place: placeOf(here) })}
            end={null}
            onPress={() => save({})}
          />
        )}
      </Card>
      <Sheet
        open={editing}
        title={t("notifications.quiet.title")}
        onClose={() => setEditing(false)}
      >
        <QuietHoursForm initial={{ ...quietHours, enabled: true }} onSave={save} />
      </Sheet>
    </Section>
  );
};
