import { lazyScreen } from "./lazyScreen";
import { stackOf } from "./stacks";

const screens = () => import("../screens/tickets");

export const TicketsStack = stackOf({
  TicketList: lazyScreen(screens, "TicketsScreen"),
  Ticket: lazyScreen(screens, "TicketScreen"),
});

export const ticketsLinks = {
  path: "tickets",
  initialRouteName: "TicketList",
  screens: { TicketList: "", Ticket: ":ticketId" },
};
