// An inbound message's own fields, as the fields of one of our messages.
import { extension } from "mime-types";
import * as z from "zod";
import { webLink } from "#core/schemas/common";
import { ifValid, platformId, text, validOnes } from "./lenient.js";

const lines = (...parts) => parts.filter(Boolean).join("\n");
const saying = (body) => ({ kind: "text", body });
const coordinate = (most) => z.coerce.number().min(-most).max(most);

const FILE_NAMES = { image: "photo", voice: "voice-note" };

const media = (type) =>
  z
    .object({
      id: platformId,
      mime_type: z.string().catch("application/octet-stream"),
      caption: text,
      filename: text,
      voice: ifValid(z.boolean()),
    })
    .transform(({ id, mime_type: fullType, caption = "", filename, voice }) => {
      const kind = voice ? "voice" : type;
      const mime = fullType.split(";")[0].trim().toLowerCase();
      // "oga", the registered ending, is one that few apps open.
      const ending = mime === "audio/ogg" ? "ogg" : extension(mime) || "bin";
      const name = filename ?? `${FILE_NAMES[kind] ?? kind}.${ending}`;
      const attachments = [{ name, mime, pending: true }];
      return { kind, body: caption, attachments, delivery: { mediaId: id } };
    });

const location = z
  .object({ latitude: coordinate(90), longitude: coordinate(180), name: text, address: text })
  .transform((place) => ({
    kind: "location",
    body: lines(place.name, place.address) || `${place.latitude}, ${place.longitude}`,
    details: { location: place },
  }));

const contactCard = z
  .object({
    name: ifValid(z.object({ formatted_name: text })),
    phones: validOnes(z.object({ phone: z.string() })),
    emails: validOnes(z.object({ email: z.string() })),
  })
  .transform(({ name, phones, emails }) => ({
    name: name?.formatted_name ?? "",
    phones: phones.map(({ phone }) => phone),
    emails: emails.map(({ email }) => email),
  }));

const contacts = validOnes(contactCard)
  .refine((cards) => cards.length > 0)
  .transform((cards) => ({
    kind: "contacts",
    body: lines(...cards.flatMap(({ name, phones, emails }) => [name, ...phones, ...emails])),
    details: { contacts: cards },
  }));

const choice = z
  .object({ title: z.string(), description: text })
  .transform(({ title, description }) => lines(title, description));

const formAnswers = z.object({ response_json: z.string() }).transform(({ response_json: json }) => {
  const { flow_token: _, ...answers } = JSON.parse(json);
  const written = (answer) => (typeof answer === "string" ? answer : JSON.stringify(answer));
  return lines(
    "Form answers",
    ...Object.entries(answers).map(([question, answer]) => `${question}: ${written(answer)}`),
  );
});

const interactive = z
  .object({
    button_reply: choice.optional(),
    list_reply: choice.optional(),
    nfm_reply: formAnswers.optional(),
  })
  .transform((answer) => Object.values(answer)[0])
  .pipe(z.string().min(1).transform(saying));

const orderLine = z
  .object({
    product_retailer_id: z.string(),
    quantity: z.coerce.number(),
    item_price: z.coerce.number(),
    currency: z.string(),
  })
  .transform(
    (item) =>
      `${item.quantity} × ${item.product_retailer_id} at ${item.item_price} ${item.currency}`,
  );

const READERS = new Map(
  Object.entries({
    text: z.object({ body: z.string().min(1) }).transform(({ body }) => saying(body)),
    button: z.object({ text: z.string().min(1) }).transform((button) => saying(button.text)),
    order: z
      .object({ text, product_items: validOnes(orderLine) })
      .transform((order) => saying(lines("Catalog order", ...order.product_items, order.text))),
    ...Object.fromEntries(
      ["image", "video", "audio", "document", "sticker"].map((type) => [type, media(type)]),
    ),
    location,
    contacts,
    interactive,
  }),
);

const UNREADABLE = {
  kind: "unsupported",
  body: "This inbox cannot show this kind of message. Ask them to send it as text.",
};

const surroundings = z.object({
  context: ifValid(
    z.object({
      id: ifValid(platformId),
      forwarded: ifValid(z.boolean()),
      frequently_forwarded: ifValid(z.boolean()),
    }),
  ),
  referral: ifValid(z.object({ headline: text, source_url: ifValid(webLink) })),
});

const readOwnFields = (message) => {
  try {
    return READERS.get(message.type)?.parse(message[message.type]) ?? UNREADABLE;
  } catch {
    return UNREADABLE;
  }
};

/** Message fields for any inbound message, so that the team always sees that someone wrote. */
export const contentOf = (message) => {
  const content = readOwnFields(message);
  const { context, referral } = surroundings.parse(message);
  return {
    ...content,
    details: {
      ...content.details,
      ...((context?.forwarded || context?.frequently_forwarded) && { forwarded: true }),
      ...(referral && { referral: { headline: referral.headline, url: referral.source_url } }),
    },
    delivery: { ...content.delivery, ...(context?.id && { quotedId: context.id }) },
  };
};
