import { itemParams as params } from "#core/schemas/common";
import { openTicketBody, ticketsQuery } from "#core/schemas/tickets";
import * as tickets from "../../services/tickets.js";

const STATUS_AFTER = { resolve: "resolved", reopen: "open" };

export default (http, app) => {
  http.get(
    "/tickets",
    {
      schema: { summary: "Enquiries and support tickets, newest first", querystring: ticketsQuery },
    },
    ({ member, query }) => tickets.listTickets(app, member.businessId, query),
  );

  http.post(
    "/tickets",
    { schema: { summary: "Open a support ticket about a conversation", body: openTicketBody } },
    ({ member, body }) => tickets.openTicket(app, member, body),
  );

  http.get("/tickets/:id", { schema: { summary: "One ticket", params } }, ({ member, params }) =>
    tickets.requireTicket(app, member.businessId, params.id),
  );

  for (const [action, status] of Object.entries(STATUS_AFTER)) {
    http.post(
      `/tickets/:id/${action}`,
      { schema: { summary: `Mark a ticket ${status}`, params } },
      ({ member, params }) => tickets.setTicketStatus(app, member.businessId, params.id, status),
    );
  }
};
