import { audienceBody, campaignBody } from "#core/schemas/campaigns";
import { itemParams as params } from "#core/schemas/common";
import { pageQuery } from "#core/schemas/contacts";
import * as campaigns from "../../services/campaigns/campaigns.js";

const forAdmins = (schema) => ({ config: { role: "admin" }, schema });

export default (http, app) => {
  http.get(
    "/campaigns",
    forAdmins({ summary: "The campaigns, newest first", querystring: pageQuery }),
    ({ member, query }) => campaigns.listCampaigns(app, member.businessId, query),
  );

  http.post(
    "/campaigns/preview",
    forAdmins({ summary: "Count an audience and estimate its cost", body: audienceBody }),
    ({ member, body }) => campaigns.previewCampaign(app, member.businessId, body),
  );

  http.post(
    "/campaigns",
    forAdmins({ summary: "Confirm a campaign, for now or a set time", body: campaignBody }),
    ({ member, body }) => campaigns.confirmCampaign(app, member.businessId, body),
  );

  http.get("/campaigns/:id", forAdmins({ summary: "One campaign", params }), ({ member, params }) =>
    campaigns.requireCampaign(app, member.businessId, params.id),
  );

  http.post(
    "/campaigns/:id/cancel",
    forAdmins({ summary: "Cancel a scheduled or running campaign", params }),
    ({ member, params }) => campaigns.cancelCampaign(app, member.businessId, params.id),
  );
};
