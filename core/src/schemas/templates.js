import * as z from "zod";
import * as checks from "../templateChecks.js";
import {
  authenticationContent,
  TEMPLATE_CATEGORIES,
  TEMPLATE_LIMITS as MOST,
  valueIn,
  variablesFrom,
} from "../templates.js";
import { webLink, words } from "./common.js";
import { templateVariables, valueProblems } from "./templateVariables.js";

const passing = (check) => (text, context) => {
  const message = check(text);
  if (message) context.addIssue({ code: "custom", message });
};

const optionalLine = (max, check) =>
  z
    .string()
    .trim()
    .max(max, `Use at most ${max} characters.`)
    .superRefine(passing(check))
    .nullish()
    .transform((text) => text || null);

const identity = {
  name: words(MOST.name, "Give the template a name.").regex(
    /^[a-z0-9_]*$/,
    "Use only lowercase letters, digits and underscores.",
  ),
  language: z
    .string("Give a language code.")
    .trim()
    .regex(/^[a-z]{2,3}(_[A-Z]{2,3})?$/, "Use a WhatsApp language code, such as en or pt_BR."),
};

const button = z.object({
  label: words(MOST.buttonLabel, "Give the button a label.").superRefine(
    passing(checks.fixedTextProblem),
  ),
  url: z.string().trim().superRefine(passing(checks.linkProblem)).pipe(webLink),
});

const written = (bodyCheck) =>
  z
    .object({
      ...identity,
      category: z.enum(["marketing", "utility"]),
      header: optionalLine(MOST.header, checks.headerProblem),
      body: words(MOST.body, "Write the message.").superRefine(passing(bodyCheck)),
      footer: optionalLine(MOST.footer, checks.fixedTextProblem),
      buttons: z
        .array(button)
        .max(MOST.buttons, `Add at most ${MOST.buttons} buttons.`)
        .default([]),
      examples: templateVariables.optional(),
    })
    .superRefine(({ examples, ...template }, context) => {
      for (const { path, message } of examples ? valueProblems(template, examples) : []) {
        context.addIssue({ code: "custom", path: ["examples", ...path], message });
      }
    })
    .transform(({ examples, ...template }) => ({
      ...template,
      options: {},
      // Meta refuses a variable without a sample, so a caller who gives none gets neutral ones.
      examples: variablesFrom(template, (slot) => valueIn(examples, slot) || `sample${slot.name}`),
    }));

const EXPIRY_PROBLEM = `Give a whole number from 1 to ${MOST.expiryMinutes}.`;

const typedNumber = (given) => {
  if (given === "" || given === undefined) return null;
  return typeof given === "string" ? Number(given) : given;
};

const authentication = z
  .object({
    ...identity,
    category: z.literal("authentication"),
    options: z
      .object({
        securityAdvice: z.boolean().default(true),
        expiryMinutes: z.preprocess(
          typedNumber,
          z
            .int(EXPIRY_PROBLEM)
            .min(1, EXPIRY_PROBLEM)
            .max(MOST.expiryMinutes, EXPIRY_PROBLEM)
            .nullable(),
        ),
      })
      .prefault({ expiryMinutes: null }),
  })
  .transform((template) => ({
    ...template,
    ...authenticationContent(template.options),
    examples: { body: ["123456"] },
  }));

const anyCategory = (bodyCheck) =>
  z.discriminatedUnion("category", [written(bodyCheck), authentication], {
    error: `Choose one of: ${TEMPLATE_CATEGORIES.join(", ")}.`,
  });

/** Where in the body a variable may stand is Meta's to decide, so the server lets Meta answer. */
export const templateBody = anyCategory(checks.numberingProblem);

/** The editor also warns of that, before anything is submitted. */
export const templateForm = anyCategory(checks.bodyProblem);
