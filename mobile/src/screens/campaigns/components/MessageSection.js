import UserRound from "lucide-react-native/icons/user-round";
import { NAME_TOKEN } from "#core/campaigns";
import { slotsOf, valueIn } from "#core/templates";
import { Button } from "../../../components/Button";
import { Card, Row, Section } from "../../../components/Card";
import { Chip, ChipRow } from "../../../components/Chip";
import { FormField } from "../../../components/FormField";
import { TemplateChoices } from "../../../components/TemplateChoices";
import { TemplateFields } from "../../../components/TemplateFields";
import { t } from "../../../i18n";

const say = (key, values) => t(`campaigns.template.${key}`, values);

const NameChips = ({ template, values: { variables }, set }) => (
  <ChipRow>
    {slotsOf(template)
      .filter(({ part }) => part !== "links")
      .map((slot) => {
        const path = `variables.${slot.part}.${slot.index}`;
        const selected = valueIn(variables, slot).includes(NAME_TOKEN);
        return (
          <Chip
            key={path}
            role="checkbox"
            icon={UserRound}
            label={say(`useName.${slot.part}`, { variable: `{{${slot.name}}}` })}
            selected={selected}
            onPress={() => set(path, selected ? "" : NAME_TOKEN)}
          />
        );
      })}
  </ChipRow>
);

const usesName = (variables) =>
  Object.values(variables)
    .flat()
    .some((value) => value?.includes(NAME_TOKEN));

export const MessageSection = ({ templates, form }) => {
  const { control, template, values, chooseTemplate } = form;
  if (!template) {
    return (
      <Section title={say("title")}>
        <TemplateChoices templates={templates} onChoose={chooseTemplate} />
      </Section>
    );
  }
  return (
    <>
      <Section title={say("title")}>
        <Card>
          <Row
            title={`${template.name} · ${template.language}`}
            end={<Button kind="link" label={say("change")} onPress={() => chooseTemplate(null)} />}
          />
        </Card>
        <NameChips {...form} />
      </Section>
      <TemplateFields control={control} name="variables" template={template} />
      {usesName(values.variables) && (
        <FormField
          control={control}
          name="nameFallback"
          label={say("fallback")}
          hint={say("fallbackHint")}
          autoCapitalize="none"
        />
      )}
    </>
  );
};
