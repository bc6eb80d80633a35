import { useDispatch, useSelector } from "react-redux";
import { useBusiness } from "../../../hooks/useBusiness";
import { draftChanged, selectDraft } from "../../../store/drafts";

/** Unsent words that outlive a restart. A chat's reply is the main draft; `part` names any other. */
export const useDraft = (chatId, part) => {
  const { businessId } = useBusiness();
  const dispatch = useDispatch();
  const conversationId = part ? `${chatId}:${part}` : chatId;
  return [
    useSelector((state) => selectDraft(state, businessId, conversationId)),
    (text) => dispatch(draftChanged({ businessId, conversationId, text })),
  ];
};
