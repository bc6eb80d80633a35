import { randomUUID } from "expo-crypto";
import { useDispatch } from "react-redux";
import { LIMITS, textLimitFor } from "#core/limits";
import { allowsFreeText } from "#core/replyWindow";
import { toIso } from "#core/time";
import { serverNow } from "../../../api/serverClock";
import { haptics } from "../../../device/haptics";
import { useBusiness } from "../../../hooks/useBusiness";
import { useClock } from "../../../hooks/useClock";
import { sendQueued } from "../../../store/outbox";
import { useAnnouncePresence } from "./useAnnouncePresence";
import { useComposition } from "./useComposition";

/** What stands in the way of a free-form reply: "window", "noMailbox" or nothing. */
const useObstacle = (conversation) => {
  const { channels } = useBusiness();
  const windowOpen = useClock((now) => allowsFreeText(conversation, now));
  if (!windowOpen) return "window";
  const { channel, details } = conversation;
  return channel === "email" && details?.replyAddress && !channels.includes("email")
    ? "noMailbox"
    : null;
};

/** The composition of a reply or a note, with whether and how it can be sent. */
export const useComposer = (conversation, reading, direction) => {
  const { id: conversationId, businessId, channel } = conversation;
  const { displayName: authorName } = useBusiness();
  const dispatch = useDispatch();
  const composition = useComposition(conversationId, direction);
  const { text, buttons, files } = composition;
  const isNote = direction === "note";
  const replyObstacle = useObstacle(conversation);
  const obstacle = isNote ? null : replyObstacle;
  const body = text.trim();
  const charactersLeft = textLimitFor(channel, buttons) - body.length;
  const canSend =
    !obstacle && !files.busy && charactersLeft >= 0 && Boolean(body || files.items.length);
  useAnnouncePresence(conversationId, isNote ? "" : text);

  const sendOf = (content) => ({
    clientId: randomUUID(),
    businessId,
    conversationId,
    direction,
    authorName,
    lastSeenMessageId: reading.lastSeenMessageId,
    createdAt: toIso(serverNow()),
    ...content,
  });

  return {
    ...composition,
    isNote,
    obstacle,
    charactersLeft,
    canSend,
    buttonsLeft: LIMITS.linkButtons[channel] - buttons.length,
    send: () => {
      if (!canSend) return;
      files.queue(sendOf({ body, buttons }), channel);
      composition.setText("");
      composition.setButtons([]);
      haptics.tick();
      reading.showLatest();
    },
    sendTemplate: (content) => {
      dispatch(sendQueued(sendOf(content)));
      reading.showLatest();
    },
  };
};
