import { sql } from "kysely";

const sessionsOf = (userId) => sql`select id from sessions where user_id = ${userId}`;

/** A sign-in has one subscription, and a subscription one sign-in: the one that came last. */
export const replaceDevice = async (tx, device) => {
  await sql`
    delete from devices
    where session_id = ${device.sessionId} or endpoint = ${device.endpoint}`.execute(tx);
  await tx.insertInto("devices").values(device).execute();
};

export const keepNewestDevices = (tx, userId, count) =>
  sql`
    delete from devices where session_id in (
      select session_id from devices where session_id in (${sessionsOf(userId)})
      order by registered_at desc offset ${count}
    )`.execute(tx);

export const deleteDeviceOfSession = (db, sessionId) =>
  db.deleteFrom("devices").where("sessionId", "=", sessionId).execute();

export const deleteDeviceAt = (db, endpoint) =>
  db.deleteFrom("devices").where("endpoint", "=", endpoint).execute();
