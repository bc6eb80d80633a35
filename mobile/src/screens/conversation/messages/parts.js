// The pieces that a bubble is made of. `tone` is that of the bubble's text.
import ExternalLink from "lucide-react-native/icons/external-link";
import MapPin from "lucide-react-native/icons/map-pin";
import User from "lucide-react-native/icons/user";
import { Pressable, View } from "react-native";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { t } from "../../../i18n";
import { mailLink, mapLink, openLink, phoneLink } from "../openLink";
import { TextAction } from "./MessageText";

const RULES = { text: "border-text/20", onAccent: "border-onAccent/20" };

export const Caption = ({ children, tone, weight = "bold" }) =>
  Boolean(children) && (
    <Text variant="caption" weight={weight} tone={tone}>
      {children}
    </Text>
  );

export const LinkButton = ({ label, url, tone }) => (
  <Pressable
    role="link"
    onPress={() => openLink(url)}
    className={`-mb-2 mt-1 min-h-[44px] flex-row items-center justify-center gap-2 border-t px-2 active:opacity-60 ${RULES[tone]}`}
  >
    <Icon as={ExternalLink} size={15} tone={tone} />
    <Text tone={tone} weight="bold" className="shrink">
      {label}
    </Text>
  </Pressable>
);

export const Quote = ({ quote: { body }, tone }) => (
  <View
    className={`my-0.5 rounded-[6px] border-l-[3px] px-2.5 py-1.5 ${tone === "text" ? "border-accentText bg-text/5" : "border-onAccent bg-onAccent/10"}`}
  >
    <Caption tone={tone}>{t("conversation.inReplyTo")}</Caption>
    <Text variant="small" tone={tone} numberOfLines={3}>
      {body || t("conversation.earlierMessage")}
    </Text>
  </View>
);

const Titled = ({ icon, title, tone }) => (
  <View className="flex-row items-center gap-2">
    <Icon as={icon} size={18} tone={tone} />
    <Text variant="message" weight="semibold" tone={tone} className="shrink">
      {title}
    </Text>
  </View>
);

export const Location = ({ location, tone }) => (
  <>
    <Titled icon={MapPin} title={location.name || t("conversation.location")} tone={tone} />
    <Text variant="small" tone={tone}>
      {location.address || `${location.latitude}, ${location.longitude}`}
    </Text>
    <LinkButton label={t("conversation.openMap")} url={mapLink(location)} tone={tone} />
  </>
);

export const ContactCard = ({ contact: { name, phones = [], emails = [] }, tone }) => (
  <View className="pt-1">
    <Titled icon={User} title={name || t("conversation.contactCard")} tone={tone} />
    {[
      ...phones.map((phone) => [phone, phoneLink(phone)]),
      ...emails.map((email) => [email, mailLink(email)]),
    ].map(([label, url], index) => (
      <TextAction key={index} role="link" label={label} tone={tone} onPress={() => openLink(url)} />
    ))}
  </View>
);
