// What Meta accepts in a send or an upload.
import * as z from "zod";
import { GraphError } from "./graphError.js";

const MEGABYTE = 1024 * 1024;

const UPLOADS = [
  { type: "image", mime: /^image\/(jpeg|png)$/, bytes: 5 * MEGABYTE },
  { type: "video", mime: /^video\/(mp4|3gpp)$/, bytes: 16 * MEGABYTE },
  { type: "audio", mime: /^audio\/(aac|amr|mpeg|mp4|ogg)$/, bytes: 16 * MEGABYTE },
  {
    type: "document",
    mime: /^text\/plain$|^application\/(pdf|msword|vnd\.(ms-(excel|powerpoint)|openxmlformats-.+))$/,
    bytes: 100 * MEGABYTE,
  },
];

/** The type of message that may carry the upload. */
export const acceptUpload = (mime, size) => {
  const rule = UPLOADS.find((candidate) => candidate.mime.test(mime));
  if (!rule) throw new GraphError(100, `Files of type ${mime} are not accepted.`);
  if (size > rule.bytes) throw new GraphError(131053, "The file is too large.");
  return rule.type;
};

const upTo = (length) => z.string().min(1).max(length);
const caption = upTo(1024).optional();
const file = z.strictObject({ id: z.string() });
const namedFile = file.extend({ filename: z.string().optional() });

const oneOf = (shapes, shared = {}) =>
  z.discriminatedUnion(
    "type",
    Object.entries(shapes).map(([type, shape]) =>
      z.strictObject({ ...shared, type: z.literal(type), [type]: shape }),
    ),
  );

const parameters = z
  .array(
    z.strictObject({
      type: z.literal("text"),
      text: upTo(2000),
      parameter_name: z.string().optional(),
    }),
  )
  .min(1);

const templateValues = z.union([
  z.strictObject({ type: z.enum(["header", "body"]), parameters }),
  z.strictObject({
    type: z.literal("button"),
    sub_type: z.literal("url"),
    index: z.string().regex(/^\d$/),
    parameters,
  }),
]);

const CONTENTS = {
  text: z.strictObject({ body: upTo(4096), preview_url: z.boolean().optional() }),
  image: file.extend({ caption }),
  video: file.extend({ caption }),
  audio: file,
  document: namedFile.extend({ caption }),
  interactive: z.strictObject({
    type: z.literal("cta_url"),
    header: oneOf({ text: upTo(60), image: file, video: file, document: namedFile }).optional(),
    body: z.strictObject({ text: upTo(1024) }),
    action: z.strictObject({
      name: z.literal("cta_url"),
      parameters: z.strictObject({ display_text: upTo(20), url: z.url({ protocol: /^https?$/ }) }),
    }),
  }),
  template: z.strictObject({
    name: z.string(),
    language: z.strictObject({ code: z.string() }),
    components: z.array(templateValues).optional(),
  }),
};

export const messageSend = oneOf(CONTENTS, {
  messaging_product: z.literal("whatsapp"),
  recipient_type: z.literal("individual").optional(),
  // Without the plus, Meta may add the business's own country code.
  to: z
    .string()
    .regex(/^\+\d{5,20}$/)
    .optional(),
  recipient: z
    .string()
    .regex(/^[A-Z]{2}\.[A-Za-z\d]{1,128}$/)
    .optional(),
  biz_opaque_callback_data: z.string().max(512).optional(),
}).refine(({ to, recipient }) => to || recipient, "The parameter to is required.");

export const readReceipt = z.strictObject({
  messaging_product: z.literal("whatsapp"),
  status: z.literal("read"),
  message_id: z.string(),
});
