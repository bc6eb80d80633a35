import { h } from "preact";
import { LIMITS } from "#core/limits";

const FIELDS = {
  name: { label: "Name (optional)", autocomplete: "name", maxLength: LIMITS.visitorName },
  email: { label: "Email", type: "email", autocomplete: "email", required: true },
  subject: { label: "Subject (optional)", maxLength: LIMITS.ticketSubject },
  message: { label: "Your enquiry", rows: 4, maxLength: LIMITS.messageText, required: true },
};

/** By the route that each is posted to. */
export const FORMS = {
  details: {
    title: "Leave your email",
    hint: "If you have gone when we answer, we can write to you.",
    names: ["name", "email"],
    action: "Save",
  },
  enquiries: {
    title: "Send an enquiry",
    hint: "We will answer by email.",
    names: ["name", "email", "subject", "message"],
    action: "Send enquiry",
  },
};

export const Form = ({ form, fields, formError, submitting, chat, focusRef }) => {
  const { hint, names, action } = FORMS[form];
  const field = (name, index) => {
    const { label, ...input } = FIELDS[name];
    return h(
      "label",
      { key: name },
      label,
      h(input.rows ? "textarea" : "input", {
        ...input,
        name,
        ref: index === 0 ? focusRef : undefined,
        value: fields[name] ?? "",
        onInput: ({ target }) => chat.setField(name, target.value),
      }),
    );
  };
  const onSubmit = (event) => {
    event.preventDefault();
    chat.submitForm();
  };
  return h(
    "form",
    { class: "fields", onSubmit },
    h("p", { class: "muted" }, hint),
    names.map(field),
    formError && h("p", { class: "problem", role: "alert" }, formError),
    h("button", { class: "filled", "aria-busy": submitting }, action),
  );
};
