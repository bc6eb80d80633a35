import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod";
import { variablesFor } from "#core/schemas/templateVariables";
import { blankVariables, renderTemplate } from "#core/templates";
import { Button } from "../../../components/Button";
import { TemplateFields } from "../../../components/TemplateFields";
import { Text } from "../../../components/Text";
import { t } from "../../../i18n";

export const TemplateForm = ({ template, onSend, onBack }) => {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { variables: blankVariables(template) },
    resolver: zodResolver(z.object({ variables: variablesFor(template) })),
  });
  const send = ({ variables }) =>
    onSend({
      templateId: template.id,
      variables,
      body: renderTemplate(template, variables).body,
      details: { templateName: template.name },
    });
  return (
    <>
      <Text weight="semibold" tone="soft">
        {template.name}
      </Text>
      <TemplateFields control={control} name="variables" template={template} />
      <Button
        label={t("templates.picker.send")}
        // It can still be tapped while the sheet slides away.
        busy={formState.isSubmitting || formState.isSubmitSuccessful}
        onPress={handleSubmit(send)}
      />
      <Button kind="link" label={t("templates.picker.another")} onPress={onBack} />
    </>
  );
};
