import { useOpenTicketForm } from "../hooks/useOpenTicketForm";
import { t } from "../i18n";
import { Button } from "./Button";
import { FieldError, FormField } from "./FormField";
import { Text } from "./Text";
import { showToast } from "./toast";

export const OpenTicketForm = ({ conversation, drafts, onOpened }) => {
  const { form, submit } = useOpenTicketForm(conversation, drafts, () => {
    onOpened();
    showToast(t("tickets.opened"));
  });
  const { control, formState } = form;
  return (
    <>
      <Text tone="muted" numberOfLines={1}>
        {t("tickets.about", { name: conversation.contact.name })}
      </Text>
      <FormField
        control={control}
        name="subject"
        label={t("tickets.subject")}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("body")}
      />
      <FormField
        control={control}
        name="body"
        label={t("tickets.details")}
        hint={t("tickets.detailsHint")}
        multiline
      />
      <FieldError message={formState.errors.root?.message} />
      <Button label={t("tickets.openTicket")} busy={formState.isSubmitting} onPress={submit} />
    </>
  );
};
