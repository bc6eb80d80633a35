import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { LIMITS } from "#core/limits";
import { linkButton } from "#core/schemas/conversations";
import { Button } from "../../../components/Button";
import { FormField } from "../../../components/FormField";
import { t } from "../../../i18n";

const say = (key, values) => t(`conversation.linkButton.${key}`, values);

export const LinkButtonForm = ({ onAdd }) => {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(linkButton),
    defaultValues: { label: "", url: "" },
  });
  const submit = handleSubmit((button) => onAdd(button));
  return (
    <>
      <FormField
        control={control}
        name="label"
        label={say("label")}
        hint={say("labelHint", { most: LIMITS.linkButtonLabel })}
      />
      <FormField
        control={control}
        name="url"
        label={say("url")}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Button label={say("add")} onPress={submit} />
    </>
  );
};
