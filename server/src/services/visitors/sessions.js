import { randomUUID } from "node:crypto";
import { unauthorized } from "#core/refusal";
import * as web from "../../channels/web/visitors.js";
import { findVisitorChat } from "../../repositories/visitorChats.js";
import { requireBusiness } from "../team.js";
import { requireAllowedOrigin } from "../widgetSites.js";

/** Keeps a valid token and replaces any other. Nothing is stored. */
export const openSession = async (app, { businessId, origin, token }) => {
  await requireAllowedOrigin(app, businessId, origin);
  const visitor = web.readVisitor(app.secrets, businessId, token) ?? {
    businessId,
    visitorId: randomUUID(),
  };
  const { name } = await requireBusiness(app.db, businessId);
  return { token: web.signVisitor(app.secrets, visitor), businessName: name };
};

export const requireVisitor = async (app, { businessId, origin, token }) => {
  const visitor = web.readVisitor(app.secrets, businessId, token);
  if (!visitor) throw unauthorized("unauthorized", "Reload the page to chat.");
  await requireAllowedOrigin(app, businessId, origin);
  return visitor;
};

/** `{ id, contactId }`, once the visitor has written. */
export const chatOf = (app, visitor) =>
  findVisitorChat(app.db, visitor, web.visitorKey(visitor.visitorId));
