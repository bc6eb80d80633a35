import { createHash, randomUUID } from "node:crypto";
import { estimateCost, isCancellable } from "#core/campaigns";
import { badInput, conflict, notFound } from "#core/refusal";
import { campaignVariablesFor } from "#core/schemas/campaigns";
import { MINUTE, toIso } from "#core/time";
import { inTransaction } from "../../db/database.js";
import { lockBusiness } from "../../repositories/businesses.js";
import * as recipients from "../../repositories/campaignRecipients.js";
import * as stored from "../../repositories/campaigns.js";
import { findMessagesByIds } from "../../repositories/messages.js";
import { announceResource } from "../resources.js";
import { requireBusiness } from "../team.js";
import { requireSendableTemplate } from "../templates/compose.js";

const SAME_CONFIRM_MS = MINUTE;

const withCost = (figures) => ({ ...figures, estimatedCost: estimateCost(figures) });

const priceOf = ({ pricePerTemplateMsg: unitPrice, currency }) => ({ unitPrice, currency });

export const previewCampaign = async (app, businessId, audience) =>
  withCost({
    ...(await recipients.countAudience(app.db, businessId, audience)),
    ...priceOf(await requireBusiness(app.db, businessId)),
  });

export const listCampaigns = async (app, businessId, page) => {
  const { items, nextCursor } = await stored.listCampaigns(app.db, businessId, page);
  return { items: items.map(withCost), nextCursor };
};

export const requireCampaign = async (app, businessId, id) => {
  const campaign = await stored.findCampaign(app.db, businessId, id);
  if (!campaign) throw notFound("campaign");
  return withCost(campaign);
};

/** The campaign's template, if it can be sent with the campaign's values. */
export const requireTemplateOf = async (db, { businessId, templateId, variables }) => {
  const template = await requireSendableTemplate(db, businessId, templateId);
  const [issue] = campaignVariablesFor(template).safeParse(variables).error?.issues ?? [];
  if (issue) throw badInput(`${["variables", ...issue.path].join(".")}: ${issue.message}`);
  return template;
};

/** `change(tx)` gives the campaign's id. */
const changeCampaign = async (app, businessId, change) => {
  const id = await inTransaction(app.db, change);
  announceResource(app, businessId, "campaigns");
  return requireCampaign(app, businessId, id);
};

const orderOf = ({ audienceType, audienceTag, contactIds, ...rest }) => ({
  audienceType,
  audienceTag: audienceType === "tag" ? audienceTag : null,
  contactIds: audienceType === "picked" ? [...new Set(contactIds)].sort() : [],
  ...rest,
});

const refuseAudience = ({ recipientCount }, expectedCount) => {
  if (recipientCount === 0) {
    throw conflict("no_recipients", "Nobody in this audience can be sent a campaign.");
  }
  if (recipientCount > expectedCount) {
    throw conflict(
      "audience_grew",
      "The audience has grown. Check the new cost and confirm again.",
    );
  }
};

/** Fixes the recipients and the price. Confirming again gives the same campaign. */
export const confirmCampaign = (app, businessId, { clientId, expectedCount, ...fields }) =>
  changeCampaign(app, businessId, async (tx) => {
    const order = orderOf(fields);
    const fingerprint = createHash("sha256").update(JSON.stringify(order)).digest("base64");
    // Two confirms take turns here, so the second finds the first.
    const business = await lockBusiness(tx, businessId);
    const now = toIso(app.clock.now());
    const since = toIso(app.clock.now() - SAME_CONFIRM_MS);
    const same = await stored.findEarlierConfirm(tx, businessId, { clientId, fingerprint, since });
    if (same?.fingerprint === fingerprint) return same.id;
    if (same) {
      throw conflict("already_confirmed", "This campaign was confirmed before you changed it.");
    }
    if (order.scheduledAt && order.scheduledAt <= now) {
      throw badInput("scheduledAt: Pick a time in the future.");
    }

    const campaign = { ...order, id: randomUUID(), businessId, clientId, fingerprint };
    const template = await requireTemplateOf(tx, campaign);
    const counts = await recipients.insertRecipients(tx, campaign);
    refuseAudience(counts, expectedCount);
    await stored.insertCampaign(tx, {
      ...campaign,
      ...counts,
      ...priceOf(business),
      templateName: template.name,
      status: order.scheduledAt ? "scheduled" : "sending",
      nextRoundAt: order.scheduledAt ?? now,
      createdAt: now,
    });
    return campaign.id;
  });

/** Sends that are already on their way finish, and the cost then covers only what was tried. */
const endEarly = async (tx, { id, status }, ending) =>
  stored.updateCampaign(tx, id, {
    ...ending,
    recipientCount: await recipients.countTried(tx, id),
    ...(status === "scheduled" && { nextRoundAt: null }),
  });

export const cancelCampaign = (app, businessId, id) =>
  changeCampaign(app, businessId, async (tx) => {
    const campaign = await stored.lockCampaign(tx, businessId, id);
    if (!campaign) throw notFound("campaign");
    if (campaign.status === "cancelled") return id;
    if (!isCancellable(campaign)) throw conflict("campaign_ended", "This campaign has ended.");
    await endEarly(tx, campaign, { status: "cancelled", problem: null });
    return id;
  });

/** WhatsApp accepts some sends, such as an unpaid account's, and refuses them in a later report. */
export const failCampaignOf = async (app, businessId, { messageId, externalId, error }) => {
  const wanted = messageId ? { ids: [messageId] } : { externalIds: [externalId] };
  const [message] = await findMessagesByIds(app.db, businessId, wanted, ["id", "campaignId"]);
  if (!message?.campaignId) return;
  await changeCampaign(app, businessId, async (tx) => {
    const campaign = await stored.lockCampaign(tx, businessId, message.campaignId);
    if (campaign.status === "sending")
      await endEarly(tx, campaign, { status: "failed", problem: error });
    return campaign.id;
  });
};
