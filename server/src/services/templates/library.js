import { conflict, notFound } from "#core/refusal";
import { isDeletable, isEditable } from "#core/templates";
import { toIso } from "#core/time";
import { isDuplicate } from "../../db/errors.js";
import * as stored from "../../repositories/templates.js";
import { announceResource } from "../resources.js";

const nameTaken = () => conflict("name_taken", "Another template has that name in that language.");

export const announceTemplates = (app, businessId) =>
  announceResource(app, businessId, "templates");

const changed = (app, template) => {
  if (!template) throw conflict("template_changed", "This template has just changed. Try again.");
  announceTemplates(app, template.businessId);
  return template;
};

export const requireTemplate = async (app, businessId, id) => {
  const template = await stored.findTemplate(app.db, businessId, id);
  if (!template) throw notFound("template");
  return template;
};

/** Agents see only what they can send. */
export const listTemplates = async (app, { businessId, role }) =>
  (await stored.listTemplates(app.db, businessId)).filter(
    ({ status }) => role === "admin" || status === "approved",
  );

export const addTemplate = async (app, businessId, fields) => {
  const template = await stored.insertTemplate(app.db, { ...fields, businessId });
  if (!template) throw nameTaken();
  return changed(app, template);
};

/** Refuses if the template has changed since it was read. */
export const saveTemplate = async (app, template, changes) => {
  const saved = await stored
    .updateTemplate(app.db, template, { ...changes, changedAt: toIso(app.clock.now()) })
    .catch((error) => {
      throw isDuplicate(error) ? nameTaken() : error;
    });
  return changed(app, saved);
};

export const changeTemplate = async (app, businessId, id, fields) => {
  const template = await requireTemplate(app, businessId, id);
  if (!isEditable(template)) {
    throw conflict("template_locked", "Only a draft or a rejected template can be edited.");
  }
  const isRenamed = fields.name !== template.name || fields.language !== template.language;
  if (template.externalId && isRenamed) {
    throw conflict("template_locked", "A submitted template keeps its name and language.");
  }
  return saveTemplate(app, template, { ...fields, status: "draft", limitation: null });
};

export const removeTemplate = async (app, businessId, id) => {
  const template = await requireTemplate(app, businessId, id);
  if (!isDeletable(template)) {
    throw conflict("template_locked", "Only a draft that was never submitted can be deleted.");
  }
  return changed(app, await stored.deleteTemplate(app.db, template));
};
