import { randomInt } from "node:crypto";
import { GraphError, validated } from "./graphError.js";
import { acceptDefinition, placeholdersIn, templateIdentity } from "./templateRules.js";

const NAME_TAKEN = 2388024;
const DEFAULT_FIELDS = "id,name,language,category,status,components";
const STATUS_AFTER = { REINSTATED: "APPROVED" };
const UNSENDABLE_CODES = { PAUSED: 132015, DISABLED: 132016 };

const fillIn = (text, parameters = []) => {
  const names = placeholdersIn(text);
  if (names.length !== parameters.length) {
    throw new GraphError(132000, "The number of parameters does not match the template.");
  }
  if (parameters.some((parameter) => /[\n\t]| {5}/.test(parameter.text))) {
    throw new GraphError(132018, "A parameter holds a line break, a tab or too many spaces.");
  }
  return text?.replace(/\{\{(\w+)\}\}/g, (_, name) => {
    const given = parameters[name - 1] ?? parameters.find((p) => p.parameter_name === name);
    if (!given) throw new GraphError(100, `The parameter ${name} is missing.`);
    return given.text;
  });
};

/** An account's templates. `announce(field, value)` posts a webhook about one. */
export class TemplateShelf {
  all = [];
  /** Meta may give fewer rows than were asked for. */
  pageSize = 25;
  #announce;

  constructor(announce) {
    this.#announce = announce;
  }

  /** Adds one with no checks, as if it had been made in Meta's own tools. */
  keep(fields) {
    const id = String(randomInt(1e14, 2e14));
    const template = { id, language: "en", category: "UTILITY", status: "APPROVED", ...fields };
    this.all.push(template);
    return template;
  }

  #named(name, language) {
    return this.all.find((template) => template.name === name && template.language === language);
  }

  create(given) {
    const identity = validated(templateIdentity, given);
    const definition = acceptDefinition(given);
    if (this.#named(identity.name, identity.language)) {
      throw new GraphError(100, "There is already content in this language.", NAME_TAKEN);
    }
    const { id, status, category } = this.keep({ ...identity, ...definition, status: "PENDING" });
    return { id, status, category };
  }

  withId(id) {
    const template = this.all.find((candidate) => candidate.id === id);
    if (!template) throw new GraphError(100, "No such object for this token.");
    return template;
  }

  edit(id, given) {
    const template = this.withId(id);
    if (!["APPROVED", "REJECTED", "PAUSED"].includes(template.status)) {
      throw new GraphError(100, "A template cannot be edited in this state.");
    }
    const definition = acceptDefinition({ category: template.category, ...given });
    Object.assign(template, definition, { status: "PENDING", rejected_reason: "NONE" });
    return { success: true };
  }

  list({ fields = DEFAULT_FIELDS, limit = this.pageSize, after = 0 }, address) {
    const end = Number(after) + Math.min(limit, this.pageSize);
    const pick = (row) => Object.fromEntries(fields.split(",").map((field) => [field, row[field]]));
    const cursors = { before: String(after), after: String(end) };
    const next = end < this.all.length ? `${address}?after=${end}` : undefined;
    return { data: this.all.slice(after, end).map(pick), paging: { cursors, next } };
  }

  /** Meta's verdict, such as "APPROVED". Resolves once the server has stored it. */
  review(id, event, { reason = "NONE", ...more } = {}) {
    const template = this.withId(id);
    Object.assign(template, { status: STATUS_AFTER[event] ?? event, rejected_reason: reason });
    return this.#announce("message_template_status_update", {
      event,
      message_template_id: Number(id),
      message_template_name: template.name,
      message_template_language: template.language,
      reason,
      ...more,
    });
  }

  /** `{ text, links }` as the customer gets a send's `template`. Throws what Meta would answer. */
  render({ name, language, components: values = [] }) {
    const template = this.#named(name, language.code);
    if (template?.status !== "APPROVED") {
      throw new GraphError(
        UNSENDABLE_CODES[template?.status] ?? 132001,
        "No such approved template.",
      );
    }
    const part = (type) => template.components.find((candidate) => candidate.type === type);
    const given = (type, index) =>
      values.find((value) => value.type === type && value.index === index)?.parameters;
    const texts = ["HEADER", "BODY", "FOOTER"].map((type) =>
      fillIn(part(type)?.text, given(type.toLowerCase())),
    );
    const links = (part("BUTTONS")?.buttons ?? []).map(({ url }, index) =>
      fillIn(url, given("button", String(index))),
    );
    return { text: texts.filter(Boolean).join("\n"), links: links.filter(Boolean) };
  }
}
