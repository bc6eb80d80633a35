import { note, picture, sound } from "./playedFiles.js";

const needed = (value, advice) => {
  if (!value) throw new RangeError(advice);
  return value;
};

const written = ({ text }) => needed(text.trim(), "Write a message.");

const lastSaid = ({ chat }, isWanted, advice) => needed(chat.findLast(isWanted), advice).id;
const anyLast = (played) =>
  lastSaid(played, ({ type }) => !isAmendment(type), "Send a message first.");
const ownLast = (played) => lastSaid(played, ({ type }) => type === "text", "Send a text first.");
const isAmendment = (type) => ["reaction", "edit", "revoke"].includes(type);

const typed = (type, fields) => ({ type, [type]: fields });

const media = (type, makeFile, fieldsFor) => (played) => {
  const file = played.file ?? makeFile(played.text);
  return typed(type, {
    id: played.line.keepMedia(file),
    mime_type: file.mime,
    ...fieldsFor(played),
  });
};

const captioned = ({ text }) => ({ caption: text || undefined });

/**
 * Each kind of inbound message, made from `{ line, chat, text, file }`. Throws a RangeError that
 * says what is missing.
 */
export const PLAYED_MESSAGES = {
  Text: written,
  Photo: media("image", () => picture(480, 320), captioned),
  Video: media("video", () => needed(null, "Choose a video file."), captioned),
  "Voice note": media("audio", sound, () => ({ voice: true })),
  Audio: media("audio", sound, () => ({ voice: false })),
  Document: media("document", note, (played) => ({
    ...captioned(played),
    filename: played.file?.name ?? "note.txt",
  })),
  Sticker: media(
    "sticker",
    () => picture(160, 160),
    () => ({ animated: false }),
  ),
  Location: ({ text }) =>
    typed("location", { latitude: 51.5081, longitude: -0.1281, name: text || "Trafalgar Square" }),
  "Contact card": ({ text }) =>
    typed("contacts", [
      { name: { formatted_name: text || "Alex Reed" }, phones: [{ phone: "+44 7700 900123" }] },
    ]),
  "Answer to the last message": (played) => ({
    ...typed("text", { body: written(played) }),
    context: { id: anyLast(played) },
  }),
  Reaction: (played) =>
    typed("reaction", { message_id: anyLast(played), emoji: played.text || "👍" }),
  "Edit of my last text": (played) =>
    typed("edit", {
      original_message_id: ownLast(played),
      message: typed("text", { body: written(played) }),
    }),
  "Deletion of my last text": (played) => typed("revoke", { original_message_id: ownLast(played) }),
  "Tap on a template's button": ({ text }) =>
    typed("button", { text: text || "Yes", payload: "yes" }),
  "Choice from a list": ({ text }) =>
    typed("interactive", typed("list_reply", { id: "first", title: text || "Saturday morning" })),
  "Catalog order": ({ text }) =>
    typed("order", {
      text,
      product_items: [{ product_retailer_id: "BELL", quantity: 2, item_price: 9, currency: "GBP" }],
    }),
  "Change of number, to the one in Message": (played) =>
    typed("system", {
      type: "user_changed_number",
      body: `The customer changed their number to ${played.text}`,
      wa_id: needed(played.text.replace(/\D/g, ""), "Write the new number as the message."),
    }),
  "Unsupported, such as a poll": () => typed("unsupported", { type: "poll" }),
};
