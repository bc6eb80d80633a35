import * as z from "zod";
import { id } from "#core/schemas/common";
import { SECOND, toIso } from "#core/time";
import { contentOf } from "./content.js";
import { failureFrom } from "./failures.js";
import { senderOf } from "./identity.js";

const LATEST_SECONDS = 1e11;

// An odd field or item is dropped alone: refusing the batch would make Meta repeat it for days.
const ifValid = (schema) => schema.optional().catch(undefined);
const validOnes = (schema) =>
  z
    .array(ifValid(schema))
    .catch([])
    .transform((items) => items.filter(Boolean));

const platformId = z.string().min(1).max(500);
const digits = ifValid(
  z
    .string()
    .regex(/^\+?\d{5,20}$/)
    .transform((text) => text.replace("+", "")),
);

const contact = z.object({
  wa_id: digits,
  user_id: ifValid(platformId),
  profile: ifValid(z.object({ name: ifValid(z.string()), username: ifValid(platformId) })),
});

const message = z
  .looseObject({
    id: platformId,
    from: digits,
    from_user_id: ifValid(platformId),
    timestamp: ifValid(z.coerce.number().positive().max(LATEST_SECONDS)),
  })
  .refine(({ from, from_user_id: userId }) => from || userId);

const status = z.object({
  id: platformId,
  status: z.enum(["sent", "delivered", "read", "played", "failed"]),
  biz_opaque_callback_data: ifValid(id),
  errors: validOnes(z.looseObject({ code: ifValid(z.number()) })),
});

const change = z.object({
  field: z.literal("messages"),
  value: z.object({
    metadata: z.object({ phone_number_id: z.union([z.string(), z.number()]).transform(String) }),
    contacts: validOnes(contact),
    messages: validOnes(message),
    statuses: validOnes(status),
  }),
});

const webhook = z
  .object({ entry: validOnes(z.object({ changes: validOnes(change) })) })
  .catch({ entry: [] });

const toArrival = (inbound, contacts) => {
  const { from, from_user_id: userId, timestamp } = inbound;
  const card = contacts.find(
    (candidate) => (from && candidate.wa_id === from) || (userId && candidate.user_id === userId),
  );
  return {
    channel: "whatsapp",
    sender: senderOf({
      digits: from ?? card?.wa_id,
      userId: userId ?? card?.user_id,
      ...card?.profile,
    }),
    sentAt: timestamp && toIso(timestamp * SECOND),
    message: { externalId: inbound.id, ...contentOf(inbound) },
  };
};

const toReport = ({ id: externalId, status, biz_opaque_callback_data: messageId, errors }) => {
  const report = { messageId, externalId, status: status === "played" ? "read" : status };
  if (status !== "failed") return report;
  const failure = failureFrom(errors[0] ?? {});
  return { ...report, error: failure.message, errorCode: failure.code };
};

/** A parsed webhook body as `{ phoneNumberId, arrivals, reports }` for each of its changes. */
export const readUpdates = (body) =>
  webhook
    .parse(body)
    .entry.flatMap(({ changes }) => changes)
    .map(({ value: { metadata, contacts, messages, statuses } }) => ({
      phoneNumberId: metadata.phone_number_id,
      arrivals: messages.map((inbound) => toArrival(inbound, contacts)),
      reports: statuses.map(toReport),
    }));
