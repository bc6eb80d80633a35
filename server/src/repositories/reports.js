import { sql } from "kysely";

/** Only the days that have any traffic. */
export const sumDailyStats = async (db, businessId, days) => {
  const { rows } = await sql`
    select day, sum(sent) as sent, sum(read) as read, sum(received) as received from daily_stats
    where business_id = ${businessId} and day = any(${days}::date[]) group by day`.execute(db);
  return rows;
};
