import { useController } from "react-hook-form";
import { Card } from "../../../components/Card";
import { FormField } from "../../../components/FormField";
import { TemplatePreview } from "../../../components/TemplatePreview";
import { Text } from "../../../components/Text";
import { ToggleRow } from "../../../components/Toggle";
import { t } from "../../../i18n";

const say = (key) => t(`templates.editor.${key}`);

/** The two choices that an authentication template leaves. */
export const CodeFields = ({ control, content }) => {
  const { field: advice } = useController({ control, name: "options.securityAdvice" });
  return (
    <>
      <Text tone="muted" className="px-1">
        {say("fixedWording")}
      </Text>
      <Card>
        <ToggleRow title={say("securityAdvice")} value={advice.value} onChange={advice.onChange} />
      </Card>
      <FormField
        control={control}
        name="options.expiryMinutes"
        label={say("expiryMinutes")}
        inputMode="numeric"
      />
      <TemplatePreview template={content} />
    </>
  );
};
