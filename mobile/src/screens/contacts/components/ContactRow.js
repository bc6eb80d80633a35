import BellOff from "lucide-react-native/icons/bell-off";
import { memo } from "react";
import { Pressable, View } from "react-native";
import { readablePhone } from "#core/phones";
import { Avatar } from "../../../components/Avatar";
import { Badge } from "../../../components/Badge";
import { Text } from "../../../components/Text";
import { t } from "../../../i18n";

const addressLine = ({ phone, email }) =>
  [phone && readablePhone(phone), email].filter(Boolean).join(" · ") || t("contacts.noAddress");

/** Who someone is at a glance. `lines` is the most that the name and addresses may each take. */
export const ContactSummary = ({ contact, lines }) => (
  <View className="flex-row items-center gap-3">
    <Avatar name={contact.name} />
    <View className="flex-1 gap-1">
      <Text weight="semibold" numberOfLines={lines}>
        {contact.name}
      </Text>
      <Text variant="small" tone="muted" numberOfLines={lines}>
        {addressLine(contact)}
      </Text>
      {(contact.optedOut || contact.tags.length > 0) && (
        <View className="flex-row flex-wrap gap-1">
          {contact.optedOut && (
            <Badge icon={BellOff} tone="warning" label={t("contacts.optedOut")} />
          )}
          {contact.tags.map((tag) => (
            <Badge key={tag} tone="accentText" label={tag} />
          ))}
        </View>
      )}
    </View>
  </View>
);

export const ContactRow = memo(function ContactRow({ contact, onOpen }) {
  return (
    <Pressable
      role="button"
      onPress={() => onOpen(contact.id)}
      className="border-b border-divider px-4 py-3 active:bg-surface"
    >
      <ContactSummary contact={contact} lines={1} />
    </Pressable>
  );
});
