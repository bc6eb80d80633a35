import { useWatch } from "react-hook-form";
import { slotsOf, valueIn } from "#core/templates";
import { t } from "../i18n";
import { FormField } from "./FormField";
import { TemplatePreview } from "./TemplatePreview";

const LINK_INPUT = { autoCapitalize: "none", autoCorrect: false };

const labelOf = (template, { part, name, button }) =>
  template.category === "authentication"
    ? t("templates.slots.code")
    : t(`templates.slots.${part}`, {
        variable: `{{${name}}}`,
        button: template.buttons[button]?.label,
      });

/** A field for each of the template's variables, kept in the form under `name`, and the preview. */
export const TemplateFields = ({ control, name, template }) => (
  <>
    {slotsOf(template).map((slot) => {
      const path = `${name}.${slot.part}.${slot.index}`;
      const example = valueIn(template.examples, slot);
      return (
        <FormField
          key={path}
          control={control}
          name={path}
          label={labelOf(template, slot)}
          placeholder={example && t("templates.slots.example", { example })}
          {...(slot.part === "links" && LINK_INPUT)}
        />
      );
    })}
    <TemplatePreview template={template} variables={useWatch({ control, name })} />
  </>
);
