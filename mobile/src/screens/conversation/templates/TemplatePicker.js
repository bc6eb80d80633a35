import { Suspense, useState } from "react";
import { QueryState } from "../../../components/QueryState";
import { Sheet } from "../../../components/Sheet";
import { ListSkeleton } from "../../../components/Skeleton";
import { TemplateChoices } from "../../../components/TemplateChoices";
import { useSendableTemplates } from "../../../hooks/useTemplates";
import { t } from "../../../i18n";
import { lazyComponent } from "../../../later";

// Its schema would bring zod into the first download.
const TemplateForm = lazyComponent("templateForm", "TemplateForm");

const Steps = ({ templates, conversation, onSend }) => {
  const [chosenId, setChosenId] = useState(null);
  const chosen = templates.find(({ id }) => id === chosenId);
  if (!chosen) {
    return (
      <TemplateChoices
        templates={templates}
        contact={conversation.contact}
        onChoose={setChosenId}
      />
    );
  }
  return (
    <Suspense fallback={<ListSkeleton rows={2} />}>
      <TemplateForm template={chosen} onSend={onSend} onBack={() => setChosenId(null)} />
    </Suspense>
  );
};

/** `onSend({ templateId, variables, body, details })`; the last two are for the queued bubble. */
export const TemplatePicker = ({ open, onClose, conversation, onSend }) => {
  // Asked for while closed too, so that the templates are at hand offline.
  const query = useSendableTemplates();
  const send = (message) => {
    onClose();
    onSend(message);
  };
  return (
    <Sheet open={open} onClose={onClose} title={t("templates.picker.title")}>
      <QueryState query={query} skeleton={<ListSkeleton rows={3} />}>
        {(templates) => <Steps templates={templates} conversation={conversation} onSend={send} />}
      </QueryState>
    </Sheet>
  );
};
