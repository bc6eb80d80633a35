import Plus from "lucide-react-native/icons/plus";
import { Fragment } from "react";
import { useFieldArray } from "react-hook-form";
import { slotsOf, TEMPLATE_LIMITS } from "#core/templates";
import { Button } from "../../../components/Button";
import { Section } from "../../../components/Card";
import { FormField } from "../../../components/FormField";
import { TemplateFields } from "../../../components/TemplateFields";
import { Text } from "../../../components/Text";
import { t } from "../../../i18n";

const say = (key, values) => t(`templates.editor.${key}`, { example: "{{1}}", ...values });

const LinkButtons = ({ control }) => {
  const { fields, append, remove } = useFieldArray({ control, name: "buttons" });
  return (
    <>
      {fields.map(({ id }, index) => {
        const about = { number: index + 1 };
        return (
          <Fragment key={id}>
            <FormField
              control={control}
              name={`buttons.${index}.label`}
              label={say("buttonLabel", about)}
            />
            <FormField
              control={control}
              name={`buttons.${index}.url`}
              label={say("buttonUrl", about)}
              hint={say("buttonUrlHint")}
              placeholder="https://"
              autoCapitalize="none"
              autoCorrect={false}
            />
            <Button
              kind="link"
              className="self-start"
              label={say("removeButton", about)}
              onPress={() => remove(index)}
            />
          </Fragment>
        );
      })}
      {fields.length < TEMPLATE_LIMITS.buttons && (
        <Button
          kind="secondary"
          icon={Plus}
          label={say("addButton")}
          onPress={() => append({ label: "", url: "" })}
        />
      )}
    </>
  );
};

/** A marketing or utility template's own words, its sample values and the preview. */
export const WrittenFields = ({ control, content }) => (
  <>
    <FormField control={control} name="header" label={say("header")} />
    <FormField
      control={control}
      name="body"
      label={say("body")}
      hint={say("bodyHint", { length: content.body.length, most: TEMPLATE_LIMITS.body })}
      multiline
    />
    <FormField control={control} name="footer" label={say("footer")} />
    <LinkButtons control={control} />
    {slotsOf(content).length > 0 && (
      <Section title={say("samples")}>
        <Text variant="small" tone="muted" className="px-1">
          {say("samplesHint")}
        </Text>
      </Section>
    )}
    <TemplateFields control={control} name="examples" template={content} />
  </>
);
