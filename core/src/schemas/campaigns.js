import * as z from "zod";
import { AUDIENCE_TYPES, CAMPAIGN_LIMITS, withName } from "../campaigns.js";
import { id, instant } from "./common.js";
import { tag } from "./contacts.js";
import { templateVariables, valueProblems, variablesFor } from "./templateVariables.js";

// As long as a name can get, in a text and once escaped for a link.
const LONGEST_NAME = "界".repeat(CAMPAIGN_LIMITS.name);

/** Values that `template` can carry, whichever recipient's name goes into them. */
export const campaignVariablesFor = (template) =>
  variablesFor(template).superRefine((variables, context) => {
    for (const problem of valueProblems(template, withName(template, variables, LONGEST_NAME))) {
      context.addIssue({ code: "custom", ...problem });
    }
  });

const nameFallback = z
  .string()
  .trim()
  .max(CAMPAIGN_LIMITS.name, `Use at most ${CAMPAIGN_LIMITS.name} characters.`);

/** What is typed into the composer once its template is chosen. */
export const campaignWordsFor = (template) =>
  z.object({ variables: campaignVariablesFor(template), nameFallback });

export const audienceBody = z
  .object({
    audienceType: z.enum(AUDIENCE_TYPES),
    audienceTag: tag.nullish(),
    contactIds: z
      .array(id)
      .max(CAMPAIGN_LIMITS.picked, `Pick at most ${CAMPAIGN_LIMITS.picked}, or use a tag.`)
      .nullish(),
  })
  .refine(({ audienceType, audienceTag }) => audienceType !== "tag" || audienceTag, {
    path: ["audienceTag"],
    error: "Choose a tag.",
  });

export const campaignBody = audienceBody.safeExtend({
  clientId: id.optional(),
  templateId: id,
  variables: templateVariables.prefault({}),
  nameFallback: nameFallback.default(""),
  scheduledAt: instant.nullable().default(null),
  // The count that the admin agreed to pay for. A larger audience is refused.
  expectedCount: z.int().min(0).optional(),
});
