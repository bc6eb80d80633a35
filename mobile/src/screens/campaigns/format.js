import { format } from "date-fns/format";
import { t } from "../../i18n";
import { formatInZone, placeOf } from "../../i18n/format";

const DATE_AND_TIME = "EEE d MMM, HH:mm";

export const formatMoney = (minorUnits, currency) => {
  const money = new Intl.NumberFormat(undefined, { style: "currency", currency });
  return money.format(minorUnits / 10 ** money.resolvedOptions().maximumFractionDigits);
};

/** The time on the phone's clock, or null if the business's clock shows the same. */
export const phoneTimeIfOther = (time, timeZone) => {
  const here = format(time, DATE_AND_TIME);
  return here === formatInZone(time, timeZone, DATE_AND_TIME) ? null : here;
};

/** The business's time, with its place named for someone who is elsewhere. */
export const formatBusinessTime = (instant, timeZone) => {
  const time = formatInZone(instant, timeZone, DATE_AND_TIME);
  return phoneTimeIfOther(instant, timeZone)
    ? t("campaigns.inZone", { time, place: placeOf(timeZone) })
    : time;
};
