import { t } from "../../i18n";
import { firstName } from "../../i18n/format";

const OWN_KINDS = ["voice", "sticker", "location", "contacts"];

const kindOf = ({ kind, attachments: [file] = [] }) => {
  if (OWN_KINDS.includes(kind)) return kind;
  return file && (file.mime?.match(/^(image|video|audio)\//)?.[1] ?? "document");
};

export const oneLine = (text) => text.slice(0, 200).replace(/\s+/g, " ").trim();

/** A stored or queued message in one line, which names what it carries. */
const summarise = (message) => {
  const kind = kindOf(message);
  const words = oneLine(message.body || (kind === "document" && message.attachments[0].name) || "");
  if (!kind) return words || t(`inbox.kinds.${message.templateId ? "template" : "other"}`);
  return [t(`inbox.kinds.${kind}`), words].filter(Boolean).join(" · ");
};

const labelled = (label, labelTone, text) => ({ label: t(`inbox.${label}`), labelTone, text });

/** A row's second line, `{ text, tone?, label?, labelTone? }`. What needs the reader most comes first. */
export const previewLine = ({ lastMessage, typing, draft, unsent, memberId }) => {
  if (typing.length > 0) {
    const name = firstName(typing[0].name);
    return { tone: "accentText", text: t("inbox.replying", { name, count: typing.length }) };
  }
  if (unsent?.refusal?.code === "reply_held") return labelled("held", "warning", summarise(unsent));
  if (unsent?.refusal) return labelled("notSent", "danger", summarise(unsent));
  if (lastMessage?.status === "failed" && !unsent)
    return labelled("notSent", "danger", summarise(lastMessage));
  if (draft.trim()) return labelled("draft", "warning", oneLine(draft));
  if (unsent) return labelled("queued", "muted", summarise(unsent));
  if (!lastMessage) return { text: "" };
  const { authorId, authorName } = lastMessage;
  const label = authorId === memberId ? t("inbox.you") : authorName && firstName(authorName);
  return { label, labelTone: "muted", text: summarise(lastMessage) };
};
