import Check from "lucide-react-native/icons/check";
import MessageCircle from "lucide-react-native/icons/message-circle";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { View } from "react-native";
import { readablePhone } from "#core/phones";
import { Avatar } from "../../components/Avatar";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Card, Row } from "../../components/Card";
import { QueryState } from "../../components/QueryState";
import { Screen, ScrollBody } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useClock } from "../../hooks/useClock";
import { useOnline } from "../../hooks/useOnline";
import { useOpenContact } from "../../hooks/useOpenContact";
import { t } from "../../i18n";
import { formatClock, formatDay } from "../../i18n/format";
import { SourceBadge } from "./components/SourceBadge";
import { useTicket } from "./hooks/useTicket";

const STATUS_LOOKS = {
  open: { tone: "accentText", action: "resolve", icon: Check },
  resolved: { tone: "good", action: "reopen", icon: RotateCcw },
};

const addressOf = ({ replyAddress, contact }) => {
  if (replyAddress) return t("tickets.unverified", { address: replyAddress });
  return contact.phone ? readablePhone(contact.phone) : contact.email;
};

const TicketDetail = ({ ticket, change, navigation }) => {
  const { businessId, conversationId, contact, channel, source, status, createdAt } = ticket;
  const { tone, action, icon } = STATUS_LOOKS[status];
  const day = useClock((now) => formatDay(createdAt, now));
  const online = useOnline();
  const openContact = useOpenContact();
  return (
    <ScrollBody>
      <View className="gap-2">
        <Text variant="title" selectable>
          {ticket.subject}
        </Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <Badge tone={tone} label={t(`tickets.statuses.${status}`)} />
          <SourceBadge source={source} />
          <Text variant="caption" tone="muted">
            {t("tickets.openedAt", { day, time: formatClock(createdAt) })}
          </Text>
        </View>
      </View>
      <Card>
        <Row
          title={contact.name}
          hint={addressOf(ticket)}
          start={<Avatar name={contact.name} channel={channel} />}
          onPress={() => openContact(contact.id)}
        />
        {Boolean(ticket.body) && (
          <Text variant="message" selectable className="p-4">
            {ticket.body}
          </Text>
        )}
      </Card>
      {Boolean(conversationId) && (
        <Button
          icon={MessageCircle}
          label={t("tickets.viewConversation")}
          onPress={() => navigation.navigate("Conversation", { businessId, conversationId })}
        />
      )}
      <Button
        kind="secondary"
        icon={icon}
        label={t(`tickets.${action}`)}
        busy={change.isPending}
        disabled={!online}
        onPress={() => change.mutate(action)}
      />
    </ScrollBody>
  );
};

export const TicketScreen = ({ route, navigation }) => {
  const { query, change } = useTicket(route.params.ticketId);
  return (
    <Screen back title={t("tickets.ticket")}>
      <QueryState query={query}>
        {(ticket) => <TicketDetail ticket={ticket} change={change} navigation={navigation} />}
      </QueryState>
    </Screen>
  );
};
