import { useState } from "react";
import { QueryState } from "../../../components/QueryState";
import { Sheet } from "../../../components/Sheet";
import { useResource } from "../../../hooks/useResource";
import { t } from "../../../i18n";
import { MessageText, TextAction } from "./MessageText";

const FullText = ({ message: { conversationId, id } }) => {
  const path = `/conversations/${conversationId}/messages/${id}/full-text`;
  return (
    <QueryState query={useResource("fullText", path, undefined, { gcTime: 0 })}>
      {({ text }) => <MessageText text={text} variant="body" selectable whole />}
    </QueryState>
  );
};

/** A bubble leaves out what an email quotes. This shows all of it. */
export const FullEmail = ({ message, tone }) => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <TextAction
        label={t("conversation.showFullEmail")}
        tone={tone}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={message.details.subject || t("conversation.fullEmail")}
        onClose={() => setOpen(false)}
      >
        <FullText message={message} />
      </Sheet>
    </>
  );
};
