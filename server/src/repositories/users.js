export const findUserByEmail = (db, email) =>
  db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();

export const insertUser = (db, user) =>
  db.insertInto("users").values(user).returningAll().executeTakeFirstOrThrow();

export const setPasswordHash = (db, id, passwordHash) =>
  db.updateTable("users").set({ passwordHash }).where("id", "=", id).execute();

export const insertPasswordLink = (db, link) =>
  db.insertInto("passwordLinks").values(link).execute();

export const findPasswordLink = (db, tokenHash, now) =>
  db
    .selectFrom("passwordLinks")
    .innerJoin("users", "users.id", "passwordLinks.userId")
    .select(["userId", "email"])
    .where("tokenHash", "=", tokenHash)
    .where("expiresAt", ">", now)
    .executeTakeFirst();

export const deletePasswordLinks = (db, userId) =>
  db.deleteFrom("passwordLinks").where("userId", "=", userId).returning("tokenHash").execute();

export const deleteExpiredPasswordLinks = (db, now) =>
  db.deleteFrom("passwordLinks").where("expiresAt", "<=", now).execute();
