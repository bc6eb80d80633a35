import { useNavigation } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import MessageSquareDot from "lucide-react-native/icons/message-square-dot";
import Ticket from "lucide-react-native/icons/ticket";
import User from "lucide-react-native/icons/user";
import { useState } from "react";
import { putConversation } from "../../../api/inbox/cache";
import { IconButton } from "../../../components/Button";
import { Card, Row } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { OpenTicketSheet } from "../../../components/OpenTicketSheet";
import { Sheet } from "../../../components/Sheet";
import { showError } from "../../../components/toast";
import { useBusiness } from "../../../hooks/useBusiness";
import { useOnline } from "../../../hooks/useOnline";
import { t } from "../../../i18n";

export const ChatMenu = ({ conversation, back, onContact }) => {
  const { api } = useBusiness();
  const [navigation, queryClient, online] = [useNavigation(), useQueryClient(), useOnline()];
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const { mutate: markUnread } = useMutation({
    mutationFn: () => api.post(`/conversations/${conversation.id}/unread`, {}),
    onSuccess: (unread) => {
      putConversation(queryClient, unread);
      if (back) navigation.goBack();
    },
    onError: (error) => showError(error),
  });
  const choice = (title, icon, task) => ({
    title,
    start: <Icon as={icon} tone="accentText" />,
    end: null,
    onPress: () => {
      closeSheet();
      task();
    },
  });

  return (
    <>
      <IconButton
        label={t("conversation.menu.open")}
        icon={EllipsisVertical}
        onPress={() => setSheet("menu")}
      />
      <Sheet open={sheet === "menu"} title={conversation.contact.name} onClose={closeSheet}>
        <Card>
          <Row {...choice(t("conversation.menu.contact"), User, onContact)} />
          <Row
            {...choice(t("conversation.menu.markUnread"), MessageSquareDot, markUnread)}
            disabled={!online}
          />
          <Row
            {...choice(t("tickets.openTicket"), Ticket, () => setSheet("ticket"))}
            disabled={!online}
          />
        </Card>
      </Sheet>
      <OpenTicketSheet open={sheet === "ticket"} conversation={conversation} onClose={closeSheet} />
    </>
  );
};
