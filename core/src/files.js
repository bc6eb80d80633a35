import { LIMITS } from "./limits.js";

// Only types that a browser shows or plays, and never runs.
const INERT_TYPE =
  /^(image\/(jpeg|png|gif|webp)|(audio|video)\/(mp4|mpeg|ogg|aac|amr|3gpp|webm|wav))$/;

/** The type to hand to a browser. Anything that could run is plain bytes. */
export const inertType = (mime) => (INERT_TYPE.test(mime) ? mime : "application/octet-stream");

/** "image", "audio" or "video" if a browser can safely present it, and otherwise "file". */
export const presentationOf = ({ mime }) => (INERT_TYPE.test(mime) ? mime.split("/")[0] : "file");

/**
 * The messages that carry a send's `{ body, buttons, attachments }`. WhatsApp takes one file a
 * message, and words beside it only as a short caption, which audio cannot have.
 */
export const splitForChannel = ({ direction, body, buttons = [], attachments }, channel) => {
  if (channel !== "whatsapp" || direction === "note" || attachments.length === 0)
    return [{ body, buttons, attachments }];
  const parts = attachments.map((file) => ({ body: "", buttons: [], attachments: [file] }));
  const fitsAsCaption =
    buttons.length === 0 &&
    (!body ||
      (body.length <= LIMITS.whatsappCaption && !attachments.at(-1).mime.startsWith("audio/")));
  return fitsAsCaption
    ? [...parts.slice(0, -1), { ...parts.at(-1), body }]
    : [...parts, { body, buttons, attachments: [] }];
};
