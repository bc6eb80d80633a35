import * as z from "zod";
import { id } from "#core/schemas/common";
import { ACCOUNT_RESTRICTED, failureFrom, isRefusedForAll } from "./failures.js";
import { digits, ifValid, platformId, text, timestamp, validOnes } from "./lenient.js";
import { contactCards, messageItems, readItem, senderAmong } from "./messages.js";
import { TEMPLATE_EVENTS } from "./templateReviews.js";

const status = z.object({
  id: platformId,
  status: z.enum(["sent", "delivered", "read", "played", "failed"]),
  biz_opaque_callback_data: ifValid(id),
  errors: validOnes(z.looseObject({ code: ifValid(z.number()) })),
});

const readStatus = ({ id: externalId, status, biz_opaque_callback_data: messageId, errors }) => {
  const report = { messageId, externalId, status: status === "played" ? "read" : status };
  if (status !== "failed") return { reports: [report] };
  const failure = failureFrom(errors[0] ?? {});
  const reports = [{ ...report, error: failure.message, errorCode: failure.code }];
  return {
    reports,
    refusalsForAll: isRefusedForAll(failure) ? reports : [],
    problems: failure.brokenChannel ? [failure.message] : [],
  };
};

const preference = z.object({
  wa_id: digits,
  user_id: ifValid(platformId),
  category: z.literal("marketing_messages"),
  value: z.enum(["stop", "resume", "signup"]),
  timestamp,
});

const readPreference = ({ wa_id: number, user_id: userId, value, timestamp: at }, cards) => {
  const sender = senderAmong(cards, number, userId);
  return sender ? { preferences: [{ sender, stopped: value === "stop", at }] } : {};
};

const accountUpdate = z.object({
  event: z.string(),
  ban_info: ifValid(z.object({ waba_ban_state: z.coerce.string(), waba_ban_date: text })),
  restriction_info: validOnes(z.object({ restriction_type: z.string() })),
});

/** Words for the team, null once the account is well again, or undefined for other news. */
const accountProblem = ({ event, ban_info: ban, restriction_info: restrictions }) => {
  if (event === "ACCOUNT_DELETED") return "The WhatsApp Business account was deleted.";
  if (event === "ACCOUNT_RESTRICTION") {
    const types = restrictions.map(({ restriction_type: type }) => type);
    return `${ACCOUNT_RESTRICTED} See WhatsApp Manager. ${types.join(", ")}`.trim();
  }
  if (event !== "DISABLED_UPDATE") return undefined;
  if (ban?.waba_ban_state === "REINSTATE") return null;
  return ban?.waba_ban_state === "SCHEDULE_FOR_DISABLE"
    ? `WhatsApp will disable this account on ${ban.waba_ban_date ?? "a coming day"}. See WhatsApp Manager.`
    : "WhatsApp has disabled this account. See WhatsApp Manager.";
};

const aboutNumber = (fields, read) =>
  z
    .object({
      metadata: z.object({ phone_number_id: platformId }),
      contacts: contactCards,
      ...fields,
    })
    .transform((value) =>
      read(value).map((update) => ({ phoneNumberId: value.metadata.phone_number_id, ...update })),
    );

/** Each field that we use, and how its value becomes updates. */
const FIELDS = new Map(
  Object.entries({
    messages: aboutNumber({ messages: messageItems, statuses: validOnes(status) }, (value) => [
      ...value.messages.map((item) => readItem(item, value.contacts)),
      ...value.statuses.map(readStatus),
    ]),
    smb_message_echoes: aboutNumber({ message_echoes: messageItems }, (value) =>
      value.message_echoes.map((item) => readItem(item, value.contacts, { isEcho: true })),
    ),
    user_preferences: aboutNumber({ user_preferences: validOnes(preference) }, (value) =>
      value.user_preferences.map((item) => readPreference(item, value.contacts)),
    ),
    account_update: accountUpdate
      .transform(accountProblem)
      .transform((problem) => (problem === undefined ? [] : [{ problems: [problem] }])),
  }),
);

const readChange = ({ field, value }, at) => {
  if (!Object.hasOwn(TEMPLATE_EVENTS, field)) return FIELDS.get(field)?.safeParse(value).data ?? [];
  const { data: event } = TEMPLATE_EVENTS[field].safeParse(value);
  return event ? [{ templateEvents: [{ ...event, at }] }] : [];
};

const entry = z.object({
  id: ifValid(platformId),
  time: timestamp,
  changes: validOnes(z.object({ field: z.string(), value: z.unknown() })),
});

const webhook = z.object({ entry: validOnes(entry) }).catch({ entry: [] });

/**
 * A parsed webhook body as updates. Each is about a `phoneNumberId` or else the whole `accountId`,
 * and has some of `arrivals`, `amendments`, `moves`, `reports`, `preferences`, `templateEvents`
 * and `problems`.
 */
export const readUpdates = (body) =>
  webhook
    .parse(body)
    .entry.flatMap(({ id: accountId, time, changes }) =>
      changes.flatMap((change) => readChange(change, time)).map((news) => ({ accountId, ...news })),
    );
