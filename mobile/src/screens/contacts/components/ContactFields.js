import { Button } from "../../../components/Button";
import { FieldError, FormField } from "../../../components/FormField";
import { LeaveGuard } from "../../../components/LeaveGuard";
import { useOpenContact } from "../../../hooks/useOpenContact";
import { t } from "../../../i18n";

const AS_TYPED = { autoCapitalize: "none", autoCorrect: false, autoComplete: "off" };

/** `form` comes from useContactForm. */
export const ContactFields = ({ form: { control, duplicate, problem, unsaved } }) => {
  const open = useOpenContact();
  const field = (name) => ({ control, name, label: t(`contacts.fields.${name}`) });
  const hinted = (name) => ({ ...field(name), hint: t(`contacts.fields.${name}Hint`) });
  const linkToDuplicate = (name) =>
    duplicate?.field === name && (
      <Button
        kind="secondary"
        label={t("contacts.openDuplicate", { name: duplicate.name })}
        onPress={() => open(duplicate.contactId)}
      />
    );
  return (
    <>
      <FormField {...field("name")} autoCapitalize="words" autoComplete="off" />
      <FormField {...hinted("phone")} {...AS_TYPED} inputMode="tel" />
      {linkToDuplicate("phone")}
      <FormField {...field("email")} {...AS_TYPED} inputMode="email" />
      {linkToDuplicate("email")}
      <FormField {...hinted("tags")} {...AS_TYPED} />
      <FormField {...hinted("notes")} multiline />
      <FieldError message={problem} />
      <LeaveGuard unsaved={unsaved} />
    </>
  );
};
