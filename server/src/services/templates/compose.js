import { badInput, conflict, notFound } from "#core/refusal";
import { variablesFor } from "#core/schemas/templateVariables";
import { renderTemplate, whyNotSendable } from "#core/templates";
import { templateSend } from "../../channels/whatsapp/templates.js";
import { findTemplate } from "../../repositories/templates.js";

/** The template, if it may be sent. With a `contact`, also if it may be sent to them. */
export const requireSendableTemplate = async (db, businessId, id, contact) => {
  const template = await findTemplate(db, businessId, id);
  if (!template) throw notFound("template");
  const obstacle = whyNotSendable(template, contact);
  if (obstacle) throw conflict(obstacle.code, obstacle.message);
  return template;
};

/** The content of a template message: `{ kind, templateId, body, buttons, details, delivery }`. */
export const contentFromTemplate = (template, given) => {
  const { data: variables, error } = variablesFor(template).safeParse(given);
  if (error) {
    const [{ path, message }] = error.issues;
    throw badInput(`${["variables", ...path].join(".")}: ${message}`);
  }
  const { header, body, footer, buttons } = renderTemplate(template, variables);
  return {
    kind: "template",
    templateId: template.id,
    body,
    buttons: buttons.filter(({ url }) => url),
    details: { templateName: template.name, header, footer },
    delivery: { template: templateSend(template, variables), templateCategory: template.category },
  };
};

// Other channels know no templates, so there it is ordinary text.
const asText = ({ templateId, details: { header, footer }, body, buttons }) => ({
  templateId,
  body: [header, body, footer].filter(Boolean).join("\n\n"),
  attachments: [],
  buttons,
});

export const composeFromTemplate = async (tx, conversation, { templateId, variables }) => {
  const { businessId, contact, channel } = conversation;
  const template = await requireSendableTemplate(tx, businessId, templateId, contact);
  const content = contentFromTemplate(template, variables);
  return channel === "whatsapp" ? content : asText(content);
};
