import { t } from "../../i18n";

export const phoneZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** 0 is Monday. */
export const dayName = (index) => t(`notifications.quiet.days.${index}`);

const listDays = (indexes) => {
  const [first, last] = [indexes[0], indexes.at(-1)];
  const range = { first: dayName(first), last: dayName(last) };
  if (indexes.length === 2) return t("notifications.quiet.twoDays", range);
  if (indexes.length > 2 && last - first < indexes.length) {
    return t("notifications.quiet.dayRange", range);
  }
  return indexes.map(dayName).join(", ");
};

/** "Mon to Fri · all day on Sat and Sun". */
export const describeDays = (days) => {
  const daysOf = (mode) => days.flatMap((each, index) => (each === mode ? index : []));
  const [hours, allDay] = [daysOf("hours"), daysOf("allDay")];
  if (hours.length === days.length) return t("notifications.quiet.everyDay");
  const parts = [
    hours.length > 0 && listDays(hours),
    allDay.length > 0 && t("notifications.quiet.allDayOn", { days: listDays(allDay) }),
  ];
  return parts.filter(Boolean).join(" · ") || t("notifications.quiet.noDay");
};
