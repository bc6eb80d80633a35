import { daysUpTo, reportOf } from "#core/reports";
import { dayIn } from "#core/zones";
import { sumDailyStats } from "../repositories/reports.js";
import { requireBusiness } from "./team.js";

export const readReport = async (app, businessId, dayCount) => {
  const { timezone } = await requireBusiness(app.db, businessId);
  const days = daysUpTo(dayIn(app.clock.now(), timezone), dayCount);
  return { timezone, ...reportOf(days, await sumDailyStats(app.db, businessId, days)) };
};
