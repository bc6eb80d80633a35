import ExternalLink from "lucide-react-native/icons/external-link";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Mail from "lucide-react-native/icons/mail";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Pressable, View } from "react-native";
import { MINUTE } from "#core/time";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { useBusiness } from "../../../hooks/useBusiness";
import { useClock } from "../../../hooks/useClock";
import { t } from "../../../i18n";
import { formatSpan } from "../../../i18n/format";
import { isWebLink, openLink } from "../openLink";

const STRIP = "min-h-[44px] flex-row items-center gap-2 px-4 py-1.5";

const whereabouts = (leftAt, now) => {
  if (!leftAt) return t("conversation.page.on");
  const gone = now - Date.parse(leftAt);
  if (gone < MINUTE) return t("conversation.page.justLeft");
  return t("conversation.page.lastSeen", { span: formatSpan(gone) });
};

/** The page of the website that the visitor is on, or was last seen on. */
const PageBanner = ({ url, details: { pageTitle: title, visitorLeftAt } }) => {
  const lead = useClock((now) => whereabouts(visitorLeftAt, now));
  const address = url.replace(/^https?:\/\//i, "");
  const path = address.replace(/^[^/]*/, "") || "/";
  return (
    <Pressable
      role="link"
      accessibilityHint={t("conversation.page.open")}
      onPress={() => openLink(url)}
      className={`${STRIP} bg-avatar active:opacity-70`}
    >
      <Icon
        as={visitorLeftAt ? EyeOff : Eye}
        size={16}
        tone={visitorLeftAt ? "muted" : "accentText"}
      />
      <Text variant="small" tone="soft" numberOfLines={visitorLeftAt ? 2 : 1} className="flex-1">
        {lead}{" "}
        <Text variant="small" tone="soft" weight="bold">
          {title || address}
        </Text>
        {title ? ` · ${path}` : ""}
      </Text>
      <Icon as={ExternalLink} size={16} tone="soft" />
    </Pressable>
  );
};

const SubjectBanner = ({ subject }) => (
  <View className={`${STRIP} bg-avatar`}>
    <Icon as={Mail} size={16} tone="accentText" />
    <Text selectable variant="small" tone="soft" weight="bold" numberOfLines={2} className="flex-1">
      {subject}
    </Text>
  </View>
);

const ChannelBanner = ({ channel, problem }) => (
  <View role="status" className={`${STRIP} bg-note`}>
    <Icon as={TriangleAlert} size={16} tone="warning" />
    <Text variant="small" tone="warning" numberOfLines={4} className="flex-1">
      <Text variant="small" tone="warning" weight="bold">
        {t("conversation.channelBroken", { channel: t(`common.channels.${channel}`) })}
      </Text>{" "}
      {problem}
    </Text>
  </View>
);

export const Banners = ({ conversation: { channel, currentPageUrl, subject, details } }) => {
  const broken = useBusiness().channelProblems.find((entry) => entry.channel === channel);
  return (
    <>
      {broken && <ChannelBanner {...broken} />}
      {Boolean(subject) && <SubjectBanner subject={subject} />}
      {isWebLink(currentPageUrl) && <PageBanner url={currentPageUrl} details={details} />}
    </>
  );
};
