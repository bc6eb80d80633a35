import { conflict } from "#core/refusal";

/** The content of a template message: `{ kind, templateId, body, buttons, details, delivery }`. */
export const composeFromTemplate = async () => {
  throw conflict("template_not_approved", "Only an approved template can be sent.");
};
