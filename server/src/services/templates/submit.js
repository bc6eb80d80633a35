import { badInput, conflict } from "#core/refusal";
import { templateBody } from "#core/schemas/templates";
import { isEditable } from "#core/templates";
import { category, reviewOf } from "../../channels/whatsapp/templateReviews.js";
import { definitionOf } from "../../channels/whatsapp/templates.js";
import { updateTemplate } from "../../repositories/templates.js";
import { announceTemplates, requireTemplate, saveTemplate } from "./library.js";
import { askPlatform } from "./platformCall.js";

/** What the platform's answer changes. It may decide at once, or choose another category. */
const handIn = async (api, { externalId, name, language }, definition) => {
  if (externalId) return api.editTemplate(externalId, definition).then(() => ({ externalId }));
  const answer = await api.createTemplate({ name, language, ...definition });
  return {
    externalId: answer.id && String(answer.id),
    category: category.safeParse(answer.category).data,
    ...reviewOf(answer.status),
  };
};

export const submitTemplate = async (app, businessId, id) => {
  const template = await requireTemplate(app, businessId, id);
  // A second tap on Submit finds it already on its way.
  if (template.status === "pending") return template;
  if (!isEditable(template)) {
    throw conflict("template_locked", "Only a draft or a rejected template can be submitted.");
  }
  // One that was written in Meta's own tools has not been through our checks.
  const { data: checked, error } = templateBody.safeParse(template);
  if (error || template.limitation) throw badInput("Edit this template before submitting it.");

  // Pending before the call, because the verdict's webhook can overtake the answer.
  const pending = await saveTemplate(app, template, { status: "pending", rejectedReason: null });
  const { status, rejectedReason } = template;
  let outcome = { status, rejectedReason };
  try {
    outcome = await askPlatform(app, businessId, (api) =>
      handIn(api, template, definitionOf(checked)),
    );
  } finally {
    await updateTemplate(app.db, pending, outcome);
    announceTemplates(app, businessId);
  }
  return requireTemplate(app, businessId, id);
};
