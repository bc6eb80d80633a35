import { sql } from "kysely";

// The driver would write a JavaScript array as a PostgreSQL one.
const toRow = ({ buttons, ...fields }) => ({
  ...fields,
  ...(buttons && { buttons: JSON.stringify(buttons) }),
});

const ofBusiness = (db, businessId) =>
  db.selectFrom("templates").selectAll().where("businessId", "=", businessId);

export const listTemplates = (db, businessId) =>
  ofBusiness(db, businessId).orderBy("name").orderBy("language").execute();

export const findTemplate = (db, businessId, id) =>
  ofBusiness(db, businessId).where("id", "=", id).executeTakeFirst();

/** By the platform's id, or by name while the call that brings that id is still under way. */
export const lockReviewedTemplate = (tx, businessId, { externalId, name, language }) =>
  ofBusiness(tx, businessId)
    .where(
      sql`(external_id = ${externalId}
        or external_id is null and name = ${name} and language = ${language})`,
    )
    .orderBy("externalId")
    .forUpdate()
    .executeTakeFirst();

/** Undefined if the name is taken in that language. */
export const insertTemplate = (db, template) =>
  db
    .insertInto("templates")
    .values(toRow(template))
    .onConflict((taken) => taken.doNothing())
    .returningAll()
    .executeTakeFirst();

const asRead = (query, { id, revision }) =>
  query.where("id", "=", id).where("revision", "=", revision).returningAll().executeTakeFirst();

/** Undefined if the template has changed since it was read. */
export const updateTemplate = (db, template, changes) =>
  asRead(
    db.updateTable("templates").set(toRow({ ...changes, revision: template.revision + 1 })),
    template,
  );

export const deleteTemplate = (db, template) => asRead(db.deleteFrom("templates"), template);
