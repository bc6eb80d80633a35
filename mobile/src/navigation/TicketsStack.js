import { lazyScreen } from "./lazyScreen";
import { stackOf } from "./stacks";

export const TicketsStack = stackOf({
  TicketList: lazyScreen("tickets", "TicketsScreen"),
  Ticket: lazyScreen("tickets", "TicketScreen"),
});

export const ticketsLinks = {
  path: "tickets",
  initialRouteName: "TicketList",
  screens: { TicketList: "", Ticket: ":ticketId" },
};
