import { useSelector } from "react-redux";
import { useBusiness } from "../../../hooks/useBusiness";
import { usePresence } from "../../../hooks/usePresence";
import { selectDraft } from "../../../store/drafts";
import { selectSends } from "../../../store/outbox";
import { previewLine } from "../wording";

/** The chat's send that needs its author, or else its newest reply that is on its way. */
const selectUnsent = (state, id) => {
  const sends = selectSends(state).filter(({ conversationId }) => conversationId === id);
  return (
    sends.find(({ refusal }) => refusal) ?? sends.findLast((send) => send.direction !== "note")
  );
};

export const usePreviewLine = ({ id, lastMessage }) => {
  const { businessId, memberId } = useBusiness();
  const { typing } = usePresence(id);
  const draft = useSelector((state) => selectDraft(state, businessId, id));
  const unsent = useSelector((state) => selectUnsent(state, id));
  return previewLine({ lastMessage, typing, draft, unsent, memberId });
};
