import { zodResolver } from "@hookform/resolvers/zod";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useForm } from "react-hook-form";
import { startChatBody } from "#core/schemas/contacts";
import { CHANNEL_ICONS } from "../../../components/Avatar";
import { Button } from "../../../components/Button";
import { Card, Row } from "../../../components/Card";
import { FormField } from "../../../components/FormField";
import { Icon } from "../../../components/Icon";
import { Sheet } from "../../../components/Sheet";
import { Text } from "../../../components/Text";
import { t } from "../../../i18n";
import { useStartChat } from "../hooks/useStartChat";

const say = (key) => t(`contacts.start.${key}`);

const resolver = zodResolver(startChatBody.pick({ subject: true }));

const SubjectForm = ({ busy, writeEmail }) => {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { subject: "" } });
  const submit = handleSubmit(writeEmail);
  return (
    <>
      <FormField control={control} name="subject" label={say("subject")} onSubmitEditing={submit} />
      <Button label={say("write")} busy={busy} onPress={submit} />
    </>
  );
};

const Channels = ({ ways, busy, choose }) => (
  <Card>
    {ways.map(({ channel, usable }) => (
      <Row
        key={channel}
        title={t(`common.channels.${channel}`)}
        hint={say(usable ? channel : "notConnected")}
        start={<Icon as={CHANNEL_ICONS[channel]} tone="accentText" />}
        disabled={!usable || busy}
        onPress={() => choose(channel)}
      />
    ))}
  </Card>
);

export const StartChat = ({ contact, chats }) => {
  const start = useStartChat(contact, chats);
  const noWay = start.ways.length === 0;
  return (
    <>
      <Button
        label={say("title")}
        icon={MessageCircle}
        busy={start.busy}
        disabled={noWay}
        onPress={start.begin}
      />
      {noWay && (
        <Text variant="small" tone="muted" className="text-center">
          {say("noWay")}
        </Text>
      )}
      <Sheet open={start.step !== null} title={say("title")} onClose={start.cancel}>
        {start.step === "subject" ? <SubjectForm {...start} /> : <Channels {...start} />}
      </Sheet>
    </>
  );
};
