import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Check from "lucide-react-native/icons/check";
import Hand from "lucide-react-native/icons/hand";
import MailOpen from "lucide-react-native/icons/mail-open";
import MessageSquareDot from "lucide-react-native/icons/message-square-dot";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import UserPlus from "lucide-react-native/icons/user-plus";
import { mayAssign, read } from "#core/transitions";

/** Each action's look, and whether it means anything for a chat. */
export const ROW_ACTIONS = {
  takeOver: {
    icon: Hand,
    fill: "bg-accent",
    suits: ({ assigneeId }, { memberId }) => assigneeId !== memberId,
  },
  assign: {
    icon: UserPlus,
    suits: (chat, { memberId, role }) => mayAssign(chat, { id: memberId, role }),
  },
  snooze: { icon: AlarmClock, fill: "bg-snoozeFill", suits: ({ status }) => status !== "closed" },
  close: { icon: Check, fill: "bg-closeFill", suits: ({ status }) => status !== "closed" },
  reopen: { icon: RotateCcw, fill: "bg-accent", suits: ({ status }) => status !== "open" },
  read: {
    icon: MailOpen,
    fill: "bg-accent",
    suits: (chat, { memberId }) => read(chat, { actorId: memberId }).unreadCount < chat.unreadCount,
  },
  markUnread: {
    icon: MessageSquareDot,
    fill: "bg-accent",
    suits: ({ unreadCount }) => unreadCount === 0,
  },
};

/** The names of the actions that suit at least one of `chats`. */
export const actionsFor = (chats, business) =>
  Object.keys(ROW_ACTIONS).filter((name) =>
    chats.some((chat) => ROW_ACTIONS[name].suits(chat, business)),
  );

const BEHIND = { open: ["snooze", "close"], snoozed: ["reopen", "close"], closed: ["reopen"] };

/** A swipe to the right does `leading`. One to the left shows `trailing`; a long one does its last. */
export const swipesFor = (chat, business) => ({
  leading: ["takeOver", "read", "markUnread"].find((name) =>
    ROW_ACTIONS[name].suits(chat, business),
  ),
  trailing: BEHIND[chat.status],
});
