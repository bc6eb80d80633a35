// Meta's rules for templates. They share no code with the server's, so that each checks the other.
import * as z from "zod";
import { GraphError, validated } from "./graphError.js";

const SUBCODES = { HEADER: 2388047, BODY: 2388072, BUTTONS: 2388072, edge: 2388299 };

export const placeholdersIn = (text = "") => [...new Set(text.match(/(?<=\{\{)\w+(?=\}\})/g))];

const samples = z.array(z.string().min(1));

const linkButton = z.strictObject({
  type: z.literal("URL"),
  text: z.string().min(1).max(25),
  url: z
    .string()
    .max(2000)
    .regex(/^https?:\/\/[^{}]+(\{\{1\}\})?$/),
  example: samples.length(1).optional(),
});

const writtenPart = z.discriminatedUnion("type", [
  z.strictObject({
    type: z.literal("HEADER"),
    format: z.literal("TEXT"),
    text: z.string().min(1).max(60),
    example: z.strictObject({ header_text: samples.length(1) }).optional(),
  }),
  z.strictObject({
    type: z.literal("BODY"),
    text: z.string().min(1).max(1024),
    example: z.strictObject({ body_text: z.tuple([samples]) }).optional(),
  }),
  z.strictObject({ type: z.literal("FOOTER"), text: z.string().regex(/^(?!.*\{\{).{1,60}$/) }),
  z.strictObject({ type: z.literal("BUTTONS"), buttons: z.array(linkButton).min(1).max(2) }),
]);

const codePart = z.discriminatedUnion("type", [
  z.strictObject({ type: z.literal("BODY"), add_security_recommendation: z.boolean().optional() }),
  z.strictObject({ type: z.literal("FOOTER"), code_expiration_minutes: z.int().min(1).max(90) }),
  z.strictObject({
    type: z.literal("BUTTONS"),
    buttons: z.tuple([
      z.strictObject({ type: z.literal("OTP"), otp_type: z.literal("COPY_CODE") }),
    ]),
  }),
]);

const withBody = (part) =>
  z.array(part).refine((parts) => parts.some(({ type }) => type === "BODY"), "BODY is required.");

const definition = z.discriminatedUnion("category", [
  z.object({ category: z.enum(["MARKETING", "UTILITY"]), components: withBody(writtenPart) }),
  z.object({ category: z.literal("AUTHENTICATION"), components: withBody(codePart) }),
]);

export const templateIdentity = z.object({
  name: z.string().regex(/^[a-z0-9_]{1,512}$/),
  language: z.string().regex(/^[a-z]{2,3}(_[A-Z]{2,3})?$/),
});

const checkVariables = (type, text, given = []) => {
  const numbers = placeholdersIn(text).sort((a, b) => a - b);
  if (numbers.some((number, at) => Number(number) !== at + 1) || /\}\}\s*\{\{/.test(text)) {
    throw new GraphError(100, `The variables of ${type} are not well formed.`, SUBCODES[type]);
  }
  if (given.length !== numbers.length) {
    throw new GraphError(100, `${type} needs one example for each variable.`, SUBCODES[type]);
  }
};

const checkPart = ({ type, text, example, buttons = [] }) => {
  if (type === "BODY" && /^\{\{|\}\}$/.test(text)) {
    throw new GraphError(100, "Variables can't be at the start or end.", SUBCODES.edge);
  }
  checkVariables(type, text, example?.header_text ?? example?.body_text[0]);
  for (const button of buttons) checkVariables(type, button.url, button.example);
};

// Meta writes an authentication template's words, and lists its button as a link.
const CODE_WORDING = {
  BODY: (part) => ({
    text: `*{{1}}* is your verification code.${part.add_security_recommendation ? " For your security, do not share this code." : ""}`,
  }),
  FOOTER: (part) => ({ text: `This code expires in ${part.code_expiration_minutes} minutes.` }),
  BUTTONS: () => ({
    buttons: [{ type: "URL", text: "Copy code", url: "https://otp.example/?code=otp{{1}}" }],
  }),
};

/** A definition's `category` and `components`, as the platform then lists them. */
export const asListed = ({ category, components }) => ({
  category,
  components: components.map((part) =>
    category === "AUTHENTICATION" ? { ...part, ...CODE_WORDING[part.type](part) } : part,
  ),
});

export const acceptDefinition = (given) => {
  const accepted = validated(definition, given);
  accepted.components.forEach(checkPart);
  return asListed(accepted);
};
