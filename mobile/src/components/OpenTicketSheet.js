import { Suspense, useState } from "react";
import { t } from "../i18n";
import { lazyComponent } from "../later";
import { Sheet } from "./Sheet";
import { ListSkeleton } from "./Skeleton";

// The form brings zod, which the first download does without.
const OpenTicketForm = lazyComponent("ticketForm", "OpenTicketForm");

/** While this stays mounted, a sheet that is swiped away keeps what was typed in it. */
export const OpenTicketSheet = ({ open, conversation, onClose }) => {
  const [drafts] = useState(() => new Map());
  return (
    <Sheet open={open} title={t("tickets.openTicket")} onClose={onClose}>
      <Suspense fallback={<ListSkeleton rows={3} />}>
        <OpenTicketForm conversation={conversation} drafts={drafts} onOpened={onClose} />
      </Suspense>
    </Sheet>
  );
};
