import { itemParams as params } from "#core/schemas/common";
import { templateBody as body } from "#core/schemas/templates";
import * as library from "../../services/templates/library.js";
import { submitTemplate } from "../../services/templates/submit.js";
import { pullTemplates } from "../../services/templates/sync.js";
import { wholeList } from "../lists.js";

const forAdmins = (summary, schema) => ({
  config: { role: "admin" },
  schema: { summary, ...schema },
});

export default (http, app) => {
  const list = async (member) => wholeList(await library.listTemplates(app, member));

  http.get(
    "/templates",
    { schema: { summary: "The templates; for an agent, the approved ones" } },
    ({ member }) => list(member),
  );

  http.post("/templates", forAdmins("Save a draft template", { body }), ({ member, body }) =>
    library.addTemplate(app, member.businessId, body),
  );

  http.post("/templates/sync", forAdmins("Pull in the account's templates"), async ({ member }) => {
    await pullTemplates(app, member.businessId);
    return list(member);
  });

  http.get("/templates/:id", forAdmins("One template", { params }), ({ member, params }) =>
    library.requireTemplate(app, member.businessId, params.id),
  );

  http.put(
    "/templates/:id",
    forAdmins("Change a draft or rejected template", { params, body }),
    ({ member, params, body }) => library.changeTemplate(app, member.businessId, params.id, body),
  );

  http.delete("/templates/:id", forAdmins("Delete a draft", { params }), ({ member, params }) =>
    library.removeTemplate(app, member.businessId, params.id),
  );

  http.post(
    "/templates/:id/submit",
    forAdmins("Submit a template for approval", { params }),
    ({ member, params }) => submitTemplate(app, member.businessId, params.id),
  );
};
