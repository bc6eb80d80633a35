import { useEffect } from "react";
import { Button } from "../../components/Button";
import { Screen, ScrollBody } from "../../components/Screen";
import { useOpenContact } from "../../hooks/useOpenContact";
import { t } from "../../i18n";
import { ContactFields } from "./components/ContactFields";
import { useContactForm } from "./hooks/useContactForm";

export const AddContactScreen = ({ navigation }) => {
  const form = useContactForm();
  const open = useOpenContact();
  const addedId = form.saved?.id;

  // After the render that lifts the leave guard.
  useEffect(() => {
    if (!addedId) return;
    navigation.goBack();
    open(addedId);
  }, [addedId, navigation, open]);

  return (
    <Screen back title={t("contacts.add")}>
      <ScrollBody>
        <ContactFields form={{ ...form, unsaved: form.unsaved && !addedId }} />
        <Button label={t("common.save")} busy={form.saving} onPress={form.save} />
      </ScrollBody>
    </Screen>
  );
};
