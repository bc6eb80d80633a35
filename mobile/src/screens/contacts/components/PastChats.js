import { shorten } from "#core/text";
import { CHANNEL_ICONS } from "../../../components/Avatar";
import { Card, Row, Section } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { MoreButton } from "../../../components/MoreButton";
import { QueryState } from "../../../components/QueryState";
import { ListSkeleton } from "../../../components/Skeleton";
import { useClock } from "../../../hooks/useClock";
import { t } from "../../../i18n";
import { formatRecent } from "../../../i18n/format";
import { useOpenChat } from "../hooks/useOpenChat";

const PREVIEW_LENGTH = 70;

const say = (key) => t(`contacts.chats.${key}`);

const gistOf = ({ subject, lastMessage, listed }) => {
  if (!listed) return say("campaignOnly");
  return shorten(subject || lastMessage?.body || say("attachment"), PREVIEW_LENGTH);
};

const ChatRow = ({ chat }) => {
  const { channel, listed, status, lastMessageAt } = chat;
  const open = useOpenChat();
  const time = useClock((now) => formatRecent(lastMessageAt, now));
  const facts = [t(`common.channels.${channel}`), listed && say(`statuses.${status}`), time];
  return (
    <Row
      title={gistOf(chat).replace(/\s+/g, " ")}
      hint={facts.filter(Boolean).join(" · ")}
      start={<Icon as={CHANNEL_ICONS[channel]} tone="accentText" />}
      onPress={() => open(chat)}
    />
  );
};

export const PastChats = ({ query }) => (
  <Section title={say("title")}>
    <QueryState query={query} skeleton={<ListSkeleton rows={1} />}>
      {(chats) => (
        <Card>
          {chats.length === 0 && <Row title={say("none")} tone="muted" />}
          {chats.map((chat) => (
            <ChatRow key={chat.id} chat={chat} />
          ))}
        </Card>
      )}
    </QueryState>
    <MoreButton query={query} label={say("more")} />
  </Section>
);
