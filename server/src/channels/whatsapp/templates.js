// A template as we keep it, to and from the platform's `components`.
import { escapeForLink, renderTemplate, slotsOf, valueIn, variablesIn } from "#core/templates";

const textPart = (type, text, more) => text && { type, text, ...more };

const writtenComponents = (template) => {
  const { header, body, footer, buttons, examples } = template;
  const sampled = renderTemplate(template, examples);
  return [
    textPart("HEADER", header, {
      format: "TEXT",
      ...(examples.header?.length > 0 && { example: { header_text: examples.header } }),
    }),
    textPart(
      "BODY",
      body,
      examples.body?.length > 0 && { example: { body_text: [examples.body] } },
    ),
    textPart("FOOTER", footer),
    buttons.length > 0 && {
      type: "BUTTONS",
      buttons: buttons.map(({ label, url }, at) => ({
        type: "URL",
        text: label,
        url,
        ...(variablesIn(url).length > 0 && { example: [sampled.buttons[at].url] }),
      })),
    },
  ];
};

const authenticationComponents = ({ options: { securityAdvice, expiryMinutes } }) => [
  { type: "BODY", add_security_recommendation: securityAdvice },
  expiryMinutes && { type: "FOOTER", code_expiration_minutes: expiryMinutes },
  { type: "BUTTONS", buttons: [{ type: "OTP", otp_type: "COPY_CODE" }] },
];

/** The `category` and `components` that create or edit the template. */
export const definitionOf = (template) => ({
  category: template.category.toUpperCase(),
  components: (template.category === "authentication"
    ? authenticationComponents(template)
    : writtenComponents(template)
  ).filter(Boolean),
});

const linkValue = (button, text) => ({
  type: "button",
  sub_type: "url",
  index: String(button),
  parameters: [{ type: "text", text }],
});

/** The `template` field of a send. */
export const templateSend = (template, variables) => {
  const slots = slotsOf(template);
  const inPart = (part) => slots.filter((slot) => slot.part === part);
  const texts = ["header", "body"].map((part) => ({
    type: part,
    parameters: inPart(part).map((slot) => ({
      type: "text",
      text: valueIn(variables, slot),
      ...(!/^\d+$/.test(slot.name) && { parameter_name: slot.name }),
    })),
  }));
  const links =
    template.category === "authentication"
      ? [linkValue(0, variables.body[0])]
      : inPart("links").map((slot) =>
          linkValue(slot.button, escapeForLink(valueIn(variables, slot))),
        );
  return {
    name: template.name,
    language: { code: template.language },
    components: [...texts.filter(({ parameters }) => parameters.length > 0), ...links],
  };
};
