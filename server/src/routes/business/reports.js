import { reportQuery as querystring } from "#core/schemas/reports";
import { readReport } from "../../services/reports.js";

export default (http, app) => {
  http.get(
    "/reports",
    {
      config: { role: "admin" },
      schema: { summary: "Messages sent, read and received on each recent day", querystring },
    },
    ({ member, query }) => readReport(app, member.businessId, query.days),
  );
};
