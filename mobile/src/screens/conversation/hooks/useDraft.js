import { useDispatch, useSelector } from "react-redux";
import { useBusiness } from "../../../hooks/useBusiness";
import { draftChanged, selectDraft } from "../../../store/drafts";

export const useDraft = (conversationId) => {
  const { businessId } = useBusiness();
  const dispatch = useDispatch();
  return [
    useSelector((state) => selectDraft(state, businessId, conversationId)),
    (text) => dispatch(draftChanged({ businessId, conversationId, text })),
  ];
};
