const one = (query, businessId, channel) =>
  query.where("businessId", "=", businessId).where("channel", "=", channel);

export const findConnection = (db, businessId, channel) =>
  one(db.selectFrom("channelConnections").selectAll(), businessId, channel).executeTakeFirst();

export const listConnections = (db, channel) =>
  db.selectFrom("channelConnections").selectAll().where("channel", "=", channel).execute();

export const upsertConnection = (db, connection) =>
  db
    .insertInto("channelConnections")
    .values(connection)
    .onConflict((existing) => existing.columns(["businessId", "channel"]).doUpdateSet(connection))
    .execute();

/** True only for the call that turned a working channel into a broken one, or back. */
export const setConnectionProblem = async (db, businessId, channel, problem) => {
  const changed = await one(
    db.updateTable("channelConnections").set({ problem }),
    businessId,
    channel,
  )
    .where("problem", problem === null ? "is not" : "is", null)
    .returning("channel")
    .executeTakeFirst();
  return changed !== undefined;
};
