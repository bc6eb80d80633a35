export const insertBusiness = (db, business) =>
  db.insertInto("businesses").values(business).returningAll().executeTakeFirstOrThrow();

export const updateBusiness = (db, id, changes) =>
  db.updateTable("businesses").set(changes).where("id", "=", id).returningAll().executeTakeFirst();

export const findBusiness = (db, id) =>
  db.selectFrom("businesses").selectAll().where("id", "=", id).executeTakeFirst();

export const lockBusiness = (tx, id) =>
  tx.selectFrom("businesses").selectAll().where("id", "=", id).forNoKeyUpdate().executeTakeFirst();

export const listBusinesses = (db) =>
  db.selectFrom("businesses").selectAll().orderBy("name").execute();
