import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import MessageSquareDot from "lucide-react-native/icons/message-square-dot";
import Ticket from "lucide-react-native/icons/ticket";
import User from "lucide-react-native/icons/user";
import { useState } from "react";
import { IconButton } from "../../../components/Button";
import { performAction } from "../../../components/chatActions";
import { MenuSheet } from "../../../components/MenuSheet";
import { OpenTicketSheet } from "../../../components/OpenTicketSheet";
import { useBusiness } from "../../../hooks/useBusiness";
import { useOnline } from "../../../hooks/useOnline";
import { t } from "../../../i18n";

export const ChatMenu = ({ conversation, back, onContact }) => {
  const business = useBusiness();
  const [navigation, queryClient, online] = [useNavigation(), useQueryClient(), useOnline()];
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const markUnread = () => {
    performAction(queryClient, business, "markUnread", [conversation]);
    if (back) navigation.goBack();
  };
  const choices = [
    { title: t("conversation.menu.contact"), icon: User, onPress: onContact },
    {
      title: t("conversation.menu.markUnread"),
      icon: MessageSquareDot,
      disabled: !online,
      onPress: markUnread,
    },
    {
      title: t("tickets.openTicket"),
      icon: Ticket,
      disabled: !online,
      onPress: () => setSheet("ticket"),
    },
  ];

  return (
    <>
      <IconButton
        label={t("conversation.menu.open")}
        icon={EllipsisVertical}
        onPress={() => setSheet("menu")}
      />
      <MenuSheet
        open={sheet === "menu"}
        title={conversation.contact.name}
        choices={choices}
        onClose={closeSheet}
      />
      <OpenTicketSheet open={sheet === "ticket"} conversation={conversation} onClose={closeSheet} />
    </>
  );
};
