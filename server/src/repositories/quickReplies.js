export const listQuickReplies = (db, businessId) =>
  db
    .selectFrom("quickReplies")
    .selectAll()
    .where("businessId", "=", businessId)
    .orderBy("shortcut")
    .execute();

export const insertQuickReply = (db, quickReply) =>
  db.insertInto("quickReplies").values(quickReply).returningAll().executeTakeFirstOrThrow();

const one = (query, businessId, id) =>
  query.where("businessId", "=", businessId).where("id", "=", id).returningAll().executeTakeFirst();

export const updateQuickReply = (db, businessId, id, changes) =>
  one(db.updateTable("quickReplies").set(changes), businessId, id);

export const deleteQuickReply = (db, businessId, id) =>
  one(db.deleteFrom("quickReplies"), businessId, id);
