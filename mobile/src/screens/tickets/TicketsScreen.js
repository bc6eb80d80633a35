import Ticket from "lucide-react-native/icons/ticket";
import { useState } from "react";
import { TICKET_STATUSES } from "#core/schemas/tickets";
import { ChipChoice } from "../../components/Chip";
import { EmptyState } from "../../components/EmptyState";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { usePagedResource } from "../../hooks/useResource";
import { t } from "../../i18n";
import { TicketRow } from "./components/TicketRow";

export const TicketsScreen = ({ navigation }) => {
  const [status, setStatus] = useState("open");
  const open = (ticketId) => navigation.navigate("Ticket", { ticketId });
  return (
    <Screen title={t("tickets.title")}>
      <ChipChoice
        tabs
        label={t("tickets.status")}
        options={TICKET_STATUSES.map((value) => ({ value, label: t(`tickets.statuses.${value}`) }))}
        value={status}
        onChange={setStatus}
        className="px-4 pb-1"
      />
      <QueryList
        key={status}
        query={usePagedResource("tickets", "/tickets", { status })}
        renderRow={(ticket) => <TicketRow ticket={ticket} onOpen={open} />}
        empty={
          <EmptyState
            icon={Ticket}
            title={t(`tickets.empty.${status}.title`)}
            hint={t(`tickets.empty.${status}.hint`)}
          />
        }
      />
    </Screen>
  );
};
