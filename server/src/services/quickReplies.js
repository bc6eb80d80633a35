import { conflict, notFound } from "#core/refusal";
import { isDuplicate } from "../db/errors.js";
import * as stored from "../repositories/quickReplies.js";
import { announceResource } from "./resources.js";

const saved = async (app, businessId, write) => {
  const quickReply = await write.catch((error) => {
    if (!isDuplicate(error)) throw error;
    throw conflict("shortcut_taken", "Another quick reply has that shortcut.");
  });
  if (!quickReply) throw notFound("quick reply");
  announceResource(app, businessId, "quickReplies");
  return quickReply;
};

export const listQuickReplies = (app, businessId) => stored.listQuickReplies(app.db, businessId);

export const addQuickReply = (app, businessId, fields) =>
  saved(app, businessId, stored.insertQuickReply(app.db, { ...fields, businessId }));

export const changeQuickReply = (app, businessId, id, fields) =>
  saved(app, businessId, stored.updateQuickReply(app.db, businessId, id, fields));

export const removeQuickReply = (app, businessId, id) =>
  saved(app, businessId, stored.deleteQuickReply(app.db, businessId, id));
