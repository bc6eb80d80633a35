import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { templateForm } from "#core/schemas/templates";
import { authenticationContent } from "#core/templates";

const resolver = zodResolver(templateForm);

const valuesOf = ({ header, footer, buttons = [], examples, options, ...template } = {}) => ({
  name: template.name ?? "",
  category: template.category ?? "utility",
  language: template.language ?? "en",
  header: header ?? "",
  body: template.body ?? "",
  footer: footer ?? "",
  buttons: buttons.map(({ label, url = "" }) => ({ label, url })),
  examples: { header: [], body: [], links: [], ...examples },
  options: {
    securityAdvice: options?.securityAdvice ?? true,
    expiryMinutes: String(options?.expiryMinutes ?? ""),
  },
});

/** The form, checked as one types, and `content`: the template that it describes so far. */
export const useTemplateForm = (template) => {
  const form = useForm({ defaultValues: valuesOf(template), resolver, mode: "onChange" });
  const { category, options, header, body, footer, buttons } = useWatch({ control: form.control });
  const content =
    category === "authentication"
      ? authenticationContent(options)
      : { header, body, footer, buttons };
  return { ...form, content: { ...content, category } };
};
