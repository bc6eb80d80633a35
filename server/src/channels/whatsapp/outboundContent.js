import { LIMITS } from "#core/limits";
import { badInput, tooLarge } from "#core/refusal";

const MEGABYTE = 1024 * 1024;
const OFFICE = "application/vnd.openxmlformats-officedocument";

const MEDIA = [
  { type: "image", megabytes: 5, mimes: ["image/jpeg", "image/png"] },
  { type: "video", megabytes: 16, mimes: ["video/mp4", "video/3gpp"] },
  {
    type: "audio",
    megabytes: 16,
    mimes: ["audio/aac", "audio/amr", "audio/mpeg", "audio/mp4", "audio/ogg"],
  },
  {
    type: "document",
    megabytes: 100,
    mimes: [
      ...["application/pdf", "text/plain", "application/msword"],
      ...["application/vnd.ms-excel", "application/vnd.ms-powerpoint"],
      `${OFFICE}.wordprocessingml.document`,
      `${OFFICE}.spreadsheetml.sheet`,
      `${OFFICE}.presentationml.presentation`,
    ],
  },
];

const mediaOf = ({ mime }) => MEDIA.find(({ mimes }) => mimes.includes(mime));

const refuseFile = (file, { body, buttons }) => {
  const media = mediaOf(file);
  if (!media) {
    throw badInput(
      "WhatsApp cannot carry this kind of file. Send a JPEG or PNG photo, an MP4 video, audio, a PDF, plain text or an Office document.",
    );
  }
  if (file.size > media.megabytes * MEGABYTE) {
    throw tooLarge(`WhatsApp takes such a file up to ${media.megabytes} MB.`);
  }
  if (media.type === "audio" && (body || buttons.length > 0)) {
    throw badInput("WhatsApp sends audio without text or a button. Send those separately.");
  }
};

/** Throws a Refusal for a free-form reply that WhatsApp would refuse. */
export const refuseUncarriable = ({ body, attachments, buttons }) => {
  if (attachments.length > 1) throw badInput("A WhatsApp message carries one file.");
  if (attachments.length > 0) refuseFile(attachments[0], { body, buttons });
  if (buttons.length > 0 && !body) throw badInput("Write some text to go with the link button.");
  if (attachments.length + buttons.length > 0 && body.length > LIMITS.whatsappCaption) {
    throw badInput(
      `With a file or a button, the text holds at most ${LIMITS.whatsappCaption} characters.`,
    );
  }
};

const mediaFields = (file, id, caption) => {
  const { type } = mediaOf(file);
  const filename = type === "document" ? file.name : undefined;
  return { type, [type]: { id, filename, caption: caption || undefined } };
};

/** A send's `type` and the field of that name. `mediaId` is the uploaded attachment's. */
export const contentFields = (
  { body, attachments: [file], buttons: [button], delivery },
  mediaId,
) => {
  if (delivery.template) return { type: "template", template: delivery.template };
  if (!button) return file ? mediaFields(file, mediaId, body) : { type: "text", text: { body } };
  return {
    type: "interactive",
    interactive: {
      type: "cta_url",
      header: file && mediaFields(file, mediaId),
      body: { text: body },
      action: { name: "cta_url", parameters: { display_text: button.label, url: button.url } },
    },
  };
};
