export { TicketScreen } from "./TicketScreen";
export { TicketsScreen } from "./TicketsScreen";
