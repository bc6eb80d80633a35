// What the spec and Meta refuse in a template's text. Each check gives words, or nothing if it passes.
import { TEMPLATE_LIMITS, variablesIn } from "./templates.js";

const withoutVariables = (text) => text.replace(/\{\{[1-9]\d*\}\}/g, " ");

export const numberingProblem = (text) => {
  if (/\{\{|\}\}/.test(withoutVariables(text))) return "Write variables as {{1}}, {{2}} and so on.";
  if (variablesIn(text).some((name, index) => Number(name) !== index + 1)) {
    return "Number the variables from {{1}}, with no gaps.";
  }
};

const lineProblem = (text) => (/[\r\n]/.test(text) ? "Keep this on one line." : undefined);

export const headerProblem = (text) => {
  if (text.split("{{").length > 2) return "A header holds one variable at most.";
  return lineProblem(text) ?? numberingProblem(text);
};

export const bodyProblem = (text) => {
  const misnumbered = numberingProblem(text);
  if (misnumbered) return misnumbered;
  if (/^\{\{|\}\}$/.test(text))
    return "WhatsApp refuses a body that starts or ends with a variable.";
  if (/\}\}\s*\{\{/.test(text)) return "Put some words between two variables.";
};

export const fixedTextProblem = (text) =>
  text.includes("{{") ? "Variables are not allowed here." : lineProblem(text);

export const linkProblem = (url) => {
  const fixed = url.replace(/\{\{1\}\}$/, "");
  if (/[{}]/.test(fixed)) return "A link holds one variable, {{1}}, at its very end.";
  // Otherwise whoever fills the variable in would choose the site.
  if (fixed !== url && !/\/\/[^/?#]+[/?#]/.test(fixed)) return "Put a / before the variable.";
};

export const valueProblem = (value, { category }) => {
  if (value === "") return "Fill this in.";
  if (/[\r\n\t]| {5}/.test(value)) {
    return "WhatsApp refuses line breaks, tabs and more than four spaces in a row.";
  }
  if (category === "authentication" && value.length > TEMPLATE_LIMITS.code) {
    return `A code has at most ${TEMPLATE_LIMITS.code} characters.`;
  }
};
