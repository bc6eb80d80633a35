import { listTags } from "../../services/chats/lists.js";
import { listTeam } from "../../services/team.js";
import { wholeList } from "../lists.js";

export default (http, app) => {
  http.get("/members", { schema: { summary: "The team" } }, async ({ member }) =>
    wholeList(await listTeam(app, member.businessId)),
  );

  http.get("/tags", { schema: { summary: "The contact tags in use" } }, async ({ member }) =>
    wholeList(await listTags(app, member.businessId)),
  );
};
