import * as z from "zod";
import { valueProblem } from "../templateChecks.js";
import { renderTemplate, slotsOf, TEMPLATE_LIMITS, valueIn } from "../templates.js";

const MOST_VALUES = 200;

/** `{ "1": "Sam" }` as `["Sam"]`, and anything else as it is. */
const unnumbered = (given) =>
  given &&
  typeof given === "object" &&
  Object.keys(given).every((key, index) => Number(key) === index + 1)
    ? Object.values(given)
    : given;

const value = z.preprocess(
  (given) => (typeof given === "number" ? String(given) : given),
  z.string("Give text.").trim().max(TEMPLATE_LIMITS.link).default(""),
);

const values = z.preprocess(unnumbered, z.array(value).max(MOST_VALUES)).default([]);

// Most templates have variables only in their body: `["Sam"]` and `{ "1": "Sam" }` fill those.
const expandShorthand = (given) => {
  const listed = unnumbered(given ?? []);
  return Array.isArray(listed) ? { body: listed } : given;
};

/** A template's values, in the order of its slots. */
export const templateVariables = z.preprocess(
  expandShorthand,
  z.strictObject({ header: values, body: values, links: values }),
);

const lengthProblems = (template, variables, slots) => {
  const { header, body, buttons } = renderTemplate(template, variables);
  const tooLong = ({ part, button }) =>
    part === "links"
      ? buttons[button].url.length > TEMPLATE_LIMITS.link
      : { header, body }[part].length > TEMPLATE_LIMITS[part];
  return slots.filter(tooLong).map(({ part, index }) => ({
    path: [part, index],
    message: `Filled in, this part is over ${TEMPLATE_LIMITS[part] ?? TEMPLATE_LIMITS.link} characters.`,
  }));
};

/** `{ path, message }` for each value that WhatsApp would refuse. */
export const valueProblems = (template, variables) => {
  const slots = slotsOf(template);
  const problems = slots
    .map((slot) => ({
      path: [slot.part, slot.index],
      message: valueProblem(valueIn(variables, slot), template),
    }))
    .filter(({ message }) => message);
  return problems.length > 0 ? problems : lengthProblems(template, variables, slots);
};

/** Exactly the values that `template` needs. */
export const variablesFor = (template) =>
  templateVariables.superRefine((variables, context) => {
    const problems = valueProblems(template, variables);
    if (
      problems.length === 0 &&
      Object.values(variables).flat().length > slotsOf(template).length
    ) {
      problems.push({ message: "There are more values than the template has variables." });
    }
    for (const problem of problems) context.addIssue({ code: "custom", ...problem });
  });
