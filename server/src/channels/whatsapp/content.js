const isText = (value) => typeof value === "string" && value !== "";
const lines = (...parts) => parts.filter(isText).join("\n");

const media = (label) => (file) => ({
  body: lines(`[${label}: this inbox cannot show it]`, file.filename, file.caption),
});

const mapLink = ({ latitude, longitude }) =>
  Number.isFinite(Number(latitude) + Number(longitude)) &&
  `https://www.openstreetmap.org/?mlat=${Number(latitude)}&mlon=${Number(longitude)}`;

const describeCard = ({ name, phones = [] }) =>
  lines(name?.formatted_name, ...phones.map(({ phone }) => phone));

const READERS = new Map(
  Object.entries({
    text: ({ body }) => ({ body }),
    button: ({ text }) => ({ body: text }),
    interactive: (answer) => ({ body: (answer.button_reply ?? answer.list_reply).title }),
    image: media("Photo"),
    video: media("Video"),
    audio: media("Audio message"),
    document: media("Document"),
    sticker: media("Sticker"),
    location: (place) => ({ body: lines("[Location]", place.name, place.address, mapLink(place)) }),
    contacts: (cards) => ({ body: lines("[Contact card]", ...cards.map(describeCard)) }),
    order: ({ text }) => ({ body: lines("[Catalog order]", text) }),
    edit: ({ message }) => ({ body: lines("[Edited a message]", message?.text?.body) }),
    revoke: () => ({ passive: true, body: "[Deleted a message]" }),
    system: ({ body }) => ({ passive: true, body: lines("[Notice from WhatsApp]", body) }),
    reaction: ({ emoji }) => ({
      passive: true,
      body: isText(emoji) ? `Reacted with ${emoji}` : "Removed a reaction",
    }),
  }),
);

const UNREADABLE = { body: "[A message that this inbox cannot show. Ask them to send it as text]" };

/** Message fields for any inbound message, so that the team always sees that someone wrote. */
export const contentOf = (message) => {
  try {
    const content = READERS.get(message.type)?.(message[message.type] ?? {});
    return isText(content?.body) ? content : UNREADABLE;
  } catch {
    return UNREADABLE;
  }
};
