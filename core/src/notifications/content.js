// Worded on the server, because a push is shown while none of the app is running.
import { shorten } from "../text.js";

const NAME_LENGTH = 60;
const BODY_LENGTH = 200;
const CHANNEL_NAMES = { whatsapp: "WhatsApp", web: "Website chat", email: "Email" };

const chats = (count) => (count === 1 ? "1 chat is" : `${count} chats are`);

const handedOn = ({ notice: { actorName, actorId, assigneeId }, reason }) => {
  if (reason === "assignedToYou") return `${actorName} assigned this chat to you`;
  if (assigneeId === actorId) return `${actorName} took over this chat`;
  return `${actorName} ${assigneeId ? "reassigned" : "unassigned"} this chat`;
};

const preview = ({ conversation: { lastMessage } }) => {
  if (lastMessage?.direction !== "in") return null;
  return lastMessage.body || (lastMessage.attachments.length > 0 ? "Sent an attachment" : null);
};

const BURST = { plain: () => "Many chats need you" };

/** `plain` names no customer and quotes nothing; `full` may. */
const WORDS = {
  message: { plain: () => "New message", full: preview },
  assignment: {
    plain: ({ reason }) =>
      reason === "assignedToYou" ? "A chat was assigned to you" : "A chat is no longer yours",
    full: handedOn,
  },
  snoozeEnded: { plain: () => "A snooze has ended" },
  windowClosing: { plain: () => "Still waiting. The reply window closes within an hour" },
  sendFailed: {
    plain: () => "Your reply was not sent",
    full: ({ notice }) => notice.error && `Your reply was not sent: ${notice.error}`,
  },
  channelDown: {
    plain: ({ notice }) => `${CHANNEL_NAMES[notice.channel]} has stopped working`,
    full: ({ notice }) => `${CHANNEL_NAMES[notice.channel]} has stopped working: ${notice.problem}`,
  },
  summary: { plain: ({ notice }) => `${chats(notice.count)} still waiting` },
  burst: BURST,
  unreadBurst: BURST,
  test: { plain: () => "This is a test notification" },
};

/** Notifications with the same tag replace each other on a device. */
export const tagOf = ({ kind, businessId, conversationId, channel = "" }) =>
  conversationId ?? `${businessId}:${kind}:${channel}`;

/** What a device shows for a notice, and where a tap on it leads. */
export const composeNotification = ({ notice, reason, conversation, member }) => {
  const { showText } = member.notifications;
  const { plain, full } = WORDS[notice.kind];
  const facts = { notice, reason, conversation };
  const businessName = shorten(member.businessName, NAME_LENGTH);
  const customer = showText && conversation && shorten(conversation.contact.name, NAME_LENGTH);
  return {
    tag: tagOf(notice),
    kind: notice.kind,
    businessId: notice.businessId,
    conversationId: notice.conversationId ?? null,
    businessName,
    title: customer ? `${customer} · ${businessName}` : businessName,
    body: shorten((showText && full?.(facts)) || plain(facts), BODY_LENGTH),
    at: notice.at,
  };
};
