// One of each thing that a webhook can say, with every field that the server reads.
import { randomUUID } from "node:crypto";

const FROM = "447400300001";
const USER_ID = "GB.1001";
const timestamp = () => String(Math.floor(Date.now() / 1000));
const newId = () => `wamid.${randomUUID()}`;

export const textMessage = (body) => ({
  ...{ id: newId(), from: FROM, timestamp: timestamp() },
  ...{ type: "text", text: { body } },
});

const contentsAbout = ({ inboundId, mediaId }) => ({
  document: { id: mediaId, mime_type: "text/plain", caption: "Mine", filename: "a", voice: false },
  location: { latitude: 51.5, longitude: 0.1, name: "Shop", address: "1 Quay" },
  contacts: [
    { name: { formatted_name: "Sam" }, phones: [{ phone: "1" }], emails: [{ email: "a" }] },
  ],
  interactive: {
    list_reply: { title: "Red", description: "A bike" },
    nfm_reply: { response_json: '{"size":"M"}' },
  },
  button: { text: "Yes" },
  order: {
    text: "Please",
    product_items: [{ product_retailer_id: "b1", quantity: 1, item_price: 2, currency: "EUR" }],
  },
  reaction: { message_id: inboundId, emoji: "👍" },
  edit: { original_message_id: inboundId, message: { type: "text", text: { body: "Edited" } } },
  revoke: { original_message_id: newId() },
  system: { body: "Moved", wa_id: "447400300002", user_id: "GB.1002", previous_user_id: "GB.1003" },
});

const accountNewsAbout = ({ template }) => {
  const named = {
    message_template_id: template.externalId,
    message_template_name: template.name,
    message_template_language: template.language,
  };
  return {
    account_update: {
      event: "DISABLED_UPDATE",
      ban_info: { waba_ban_state: "SCHEDULE_FOR_DISABLE", waba_ban_date: "Monday" },
      restriction_info: [{ restriction_type: "RESTRICTED_BIZ_INITIATED_MESSAGING" }],
    },
    message_template_status_update: {
      ...{ ...named, event: "REJECTED", reason: "SCAM", message_template_category: "UTILITY" },
      rejection_info: { reason: "Vague", recommendation: "Say more" },
      other_info: { description: "See the policy" },
    },
    template_category_update: { ...named, new_category: "MARKETING" },
  };
};

/**
 * `[name, make, from]`: `make()` gives a new entry, and `from` is the path below which it differs
 * from the first. `about` holds an `inboundId`, `mediaId`, `reply` and `template` that exist.
 */
export const webhookShapes = (line, about) => {
  const value = ["changes", "0", "value"];
  const contacts = [{ wa_id: FROM, user_id: USER_ID, profile: { name: "Lena", username: "lena" } }];
  const fullText = () => ({
    ...textMessage("Hello"),
    from_user_id: USER_ID,
    context: { id: about.inboundId, forwarded: true, frequently_forwarded: true },
    referral: { headline: "Sale", source_url: "https://shop.example/sale" },
  });
  const error = { code: 1234, title: "No", message: "No", error_data: { details: "No" } };
  const lists = {
    statuses: () => ({
      ...{ id: newId(), status: "failed", errors: [error] },
      biz_opaque_callback_data: about.reply.id,
    }),
    message_echoes: () => ({ ...textMessage("Hello"), to: FROM, to_user_id: USER_ID }),
    user_preferences: () => ({
      ...{ wa_id: FROM, user_id: USER_ID, timestamp: timestamp() },
      ...{ category: "marketing_messages", value: "stop" },
    }),
  };
  const fields = { message_echoes: "smb_message_echoes", user_preferences: "user_preferences" };
  return [
    ["text", () => line.entry({ contacts, messages: [fullText()] }), []],
    ...Object.entries(contentsAbout(about)).map(([type, content]) => [
      type,
      () => line.entry({ messages: [{ ...textMessage(), type, [type]: content }] }),
      [...value, "messages", "0", type],
    ]),
    ...Object.entries(lists).map(([list, item]) => [
      list,
      () => line.entry({ [list]: [item()] }, fields[list]),
      [...value, list],
    ]),
    ...Object.entries(accountNewsAbout(about)).map(([field, news]) => [
      field,
      () => ({ id: line.accountId, time: Number(timestamp()), changes: [{ field, value: news }] }),
      [],
    ]),
  ];
};
