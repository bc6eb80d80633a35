// Webhook bodies from other projects' test data. They are not ours to publish, so they may be absent.
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { after, before, describe, it } from "node:test";
import { findConnection } from "../src/services/connections.js";
import { addBusiness } from "../src/services/team.js";
import { insertTemplate } from "../src/repositories/templates.js";
import { ingest } from "./support/ingest.js";
import { until } from "./support/until.js";
import { startWorld } from "./support/world.js";

const FOLDER = path.resolve(import.meta.dirname, "../../../shared/samples/whatsapp");
const files = fs.existsSync(FOLDER)
  ? fs.readdirSync(FOLDER).filter((file) => file.endsWith(".json"))
  : [];

const EARLIER = "wamid.FAKE-EARLIER";
const SENDER = {
  keys: ["bsuid:US.10000000000000000001", "wa:15555550101"],
  phones: ["+15555550101"],
  name: "Fake Customer",
};

const added = (kind, body = /^/, more) => ({ added: { direction: "in", kind, body, ...more } });
const quoting = { details: /"quote":.*"Earlier"/ };
const earlier = (fields) => ({ earlier: fields });
const template = (fields) => ({ template: fields });
const NOTHING = {};

/** What each body changes. The first pattern that matches its file's name applies. */
const RESULTS = [
  [/account-deleted/, { channel: { problem: /deleted/ } }],
  [/account-disabled/, { channel: { problem: /will disable.*January 31/ } }],
  [/account-restriction/, { channel: { problem: /restricted/ } }],
  [/echo-text/, added("text", /^Test message$/, { direction: "out" })],
  [/echo-edit/, earlier({ body: "Text was edited", details: /edited/ })],
  [/message-edit/, earlier({ body: "Updated image caption", details: /edited/ })],
  [/revoke/, earlier({ details: /deleted/ })],
  [/reaction-removed/, earlier({ details: "{}" })],
  [/reaction/, earlier({ details: /😮/ })],
  [/message-audio/, added("audio", /^$/, { details: /forwarded/ })],
  [/message-voice/, added("voice")],
  [/message-button|button-reply/, added("text", /^title$/, quoting)],
  [/flow-reply/, added("text", /comment_text: Comment Text\ndelivery_rating: 4\npurchase/)],
  [/message-contacts/, added("contacts", /Fake Contact3/, { details: /555-555-0112/ })],
  [/unsupported/, added("unsupported", /cannot show/)],
  [/message-document/, added("document", /^caption$/, { file: "example.pdf" })],
  [/image-caption/, added("image", /^Taj Mahal$/)],
  [/message-image/, added("image", /^$/, { file: /^photo\.jpe?g$/ })],
  [/message-video/, added("video", /./)],
  [/message-sticker/, added("sticker")],
  [/message-location/, added("location", /Example Place/, { details: /-45\.678/ })],
  [/message-order/, added("text", /3 × HAMBURGER at 30 ILS/)],
  [
    /number-change/,
    { ...added("event", /changed/, { direction: "event" }), contact: { phone: "+15555550102" } },
  ],
  [/message-system/, added("event", /changed/, { direction: "event" })],
  [/text-reply/, added("text", /^replied text$/, quoting)],
  [/text-referral/, added("text", /more info/, { details: /Chat with us/ })],
  [/message-text/, added("text", /text|color/i)],
  [/preferences-stop/, { contact: { optedOut: true } }],
  [/preferences/, { contact: { optedOut: false } }],
  [/131047/, earlier({ status: "failed", error: /window closed/ })],
  [/131049/, earlier({ status: "failed", error: /limiting marketing/ })],
  [/131053/, earlier({ status: "failed", error: /this file/ })],
  [/status-failed/, earlier({ status: "failed", error: /experiment/ })],
  [/status-delivered/, earlier({ status: "delivered" })],
  [/status-(read|played)/, earlier({ status: "read" })],
  [/status-sent/, earlier({ status: "sent" })],
  [/template-approved/, template({ status: "approved" })],
  [/rejected-scam/, template({ status: "rejected", rejectedReason: /SCAM/ })],
  [
    /template-rejected/,
    template({ status: "rejected", rejectedReason: /next to each other.*Separate/ }),
  ],
  [/template-paused/, template({ status: "paused", rejectedReason: "Fake pause description." })],
  [/template-(disabled|pending-deletion)/, template({ status: "disabled", rejectedReason: /./ })],
  [/category-(changed|update)/, template({ category: "marketing" })],
  [/components-update/, template({ body: "As the account lists it" })],
  [/advance-notice|flagged|quality-update|phone-name/, NOTHING],
];

describe("sample webhooks", { skip: files.length === 0 && "the samples are absent" }, () => {
  let world;
  before(async () => (world = await startWorld()));
  after(() => world.close());

  /** A business that holds the message, contact and template to which the sample refers. */
  const businessFor = async ({ field, value }) => {
    const business = await addBusiness(world.app, {
      name: "Samples",
      timezone: "UTC",
      currency: "EUR",
      pricePerTemplateMsg: 5,
    });
    const line = await world.platform.connect(world.app, business);
    const message = {
      externalId: value.statuses?.[0].id ?? EARLIER,
      body: "Earlier",
      direction: value.statuses || field === "smb_message_echoes" ? "out" : "in",
      details: value.messages?.[0].reaction ? { reaction: "👍" } : {},
      // Backing off, so that the reply worker leaves it alone.
      ...(value.statuses && { status: "queued", sendAfter: "2999-01-01T00:00:00.000Z" }),
    };
    await ingest(world.app, business.id, [{ channel: "whatsapp", sender: SENDER, message }]);
    if (/resume|signup/.test(value.user_preferences?.[0].value)) {
      await world.app.db
        .updateTable("contacts")
        .set({ optedOut: true })
        .where("businessId", "=", business.id)
        .execute();
    }
    const externalId = String(value.message_template_id);
    const identity = { name: "sample", language: "en" };
    await insertTemplate(world.app.db, {
      ...identity,
      businessId: business.id,
      externalId,
      category: "utility",
      body: "Hi",
      status: "pending",
    });
    const components = [{ type: "BODY", text: "As the account lists it" }];
    line.templates.keep({ ...identity, id: externalId, status: "PENDING", components });
    return { business, line };
  };

  const stateOf = async ({ id }) => {
    const rows = (table) => world.app.db.selectFrom(table).selectAll().where("businessId", "=", id);
    const [earlier, added, ...extra] = (await rows("messages").orderBy("seq").execute()).map(
      ({ direction, kind, body, status, error, details, attachments }) => ({
        ...{ direction, kind, body, status, error },
        details: JSON.stringify(details),
        file: attachments[0]?.name,
      }),
    );
    const [{ phone, optedOut }, ...strangers] = await rows("contacts").execute();
    assert.deepEqual([extra, strangers], [[], []]);
    const { status, category, body, rejectedReason } = await rows("templates").executeTakeFirst();
    const { problem } = await findConnection(world.app, id, "whatsapp");
    const template = { status, category, body, rejectedReason };
    return { earlier, added, template, contact: { phone, optedOut }, channel: { problem } };
  };

  const assertChanged = (was, is, result) => {
    for (const part of Object.keys(is)) {
      if (!result[part]) assert.deepEqual(is[part], was[part], part);
      for (const [field, wanted] of Object.entries(result[part] ?? {})) {
        assert[wanted instanceof RegExp ? "match" : "equal"](is[part][field], wanted);
      }
    }
    return true;
  };

  for (const file of files) {
    it(`${file} gives its result, twice over`, async () => {
      const sample = fs.readFileSync(`${FOLDER}/${file}`, "utf8");
      const { business, line } = await businessFor(JSON.parse(sample).entry[0].changes[0]);
      const body = sample
        .replaceAll("100000000000001", line.accountId)
        .replaceAll("200000000000002", line.phoneNumberId);
      const [, result] = RESULTS.find(([pattern]) => pattern.test(file));
      const was = await stateOf(business);
      for (let round = 0; round < 2; round++) {
        assert.equal(await line.postBody(body), 200);
        await until(async () => assertChanged(was, await stateOf(business), result));
      }
    });
  }
});
