import { useAttachments } from "../attachments";
import { useDraft } from "./useDraft";

/**
 * The reply or note being written: its text, link buttons and files. A note is kept apart
 * from a reply, so that it cannot reach the customer by a slip.
 */
export const useComposition = (conversationId, direction) => {
  const isNote = direction === "note";
  const [text, setText] = useDraft(conversationId, isNote && "note");
  const [storedButtons, storeButtons] = useDraft(conversationId, "buttons");
  const files = useAttachments(isNote ? `${conversationId}:note` : conversationId);
  const buttons = storedButtons && !isNote ? JSON.parse(storedButtons) : [];
  const setButtons = (list) => isNote || storeButtons(list.length > 0 ? JSON.stringify(list) : "");
  return {
    text,
    setText,
    buttons,
    setButtons,
    files,
    /** Takes back a send, ahead of whatever has been written since. */
    restore: (send) => {
      setText([send.body, text].filter(Boolean).join("\n"));
      setButtons([...(send.buttons ?? []), ...buttons]);
      files.restore(send.attachments);
    },
  };
};
