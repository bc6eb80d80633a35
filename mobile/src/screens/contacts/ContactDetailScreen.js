import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { QueryState } from "../../components/QueryState";
import { Screen, ScrollBody } from "../../components/Screen";
import { showToast } from "../../components/toast";
import { ToggleRow } from "../../components/Toggle";
import { t } from "../../i18n";
import { ContactFields } from "./components/ContactFields";
import { ContactSummary } from "./components/ContactRow";
import { PastChats } from "./components/PastChats";
import { StartChat } from "./components/StartChat";
import { useContact, useContactChats, useOptOut } from "./hooks/useContact";
import { useContactForm } from "./hooks/useContactForm";

const Detail = ({ contact }) => {
  const chats = useContactChats(contact.id);
  const optOut = useOptOut(contact);
  const form = useContactForm(contact, () => showToast(t("contacts.saved")));
  const save = { label: t("common.save"), busy: form.saving, onPress: form.save };
  return (
    // In the header, Save stays in sight of any field while the keyboard is up.
    <Screen back title={t("contacts.one")} end={form.unsaved && <Button kind="link" {...save} />}>
      <ScrollBody>
        <ContactSummary contact={contact} />
        <StartChat contact={contact} chats={chats.data ?? []} />
        <PastChats query={chats} />
        <ContactFields form={form} />
        <Card>
          <ToggleRow
            title={t("contacts.optOut.title")}
            hint={t("contacts.optOut.hint")}
            {...optOut}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
};

export const ContactDetailScreen = ({ route }) => {
  const query = useContact(route.params.contactId);
  if (query.data) return <Detail key={query.data.id} contact={query.data} />;
  return (
    <Screen back title={t("contacts.one")}>
      <QueryState query={query} />
    </Screen>
  );
};
