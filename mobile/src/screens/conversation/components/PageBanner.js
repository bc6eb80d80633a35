import ExternalLink from "lucide-react-native/icons/external-link";
import Eye from "lucide-react-native/icons/eye";
import { Pressable } from "react-native";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { t } from "../../../i18n";
import { isWebLink, openLink } from "../openLink";

/** The page of the website that the visitor is on. */
export const PageBanner = ({ conversation: { currentPageUrl: url, details } }) => {
  if (!isWebLink(url)) return null;
  const address = url.replace(/^https?:\/\//i, "");
  const title = details?.pageTitle;
  return (
    <Pressable
      role="link"
      aria-label={t("conversation.openPage", { page: title || address })}
      onPress={() => openLink(url)}
      className="min-h-[44px] flex-row items-center gap-2 bg-avatar px-4 active:opacity-70"
    >
      <Icon as={Eye} size={16} tone="accentText" />
      <Text variant="small" tone="soft" numberOfLines={1} className="flex-1">
        {t("conversation.onPage")}{" "}
        <Text variant="small" tone="soft" weight="bold">
          {title || address}
        </Text>
        {title ? ` · ${address}` : ""}
      </Text>
      <Icon as={ExternalLink} size={16} tone="soft" />
    </Pressable>
  );
};
