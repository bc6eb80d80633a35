import { LIMITS } from "#core/limits";
import { shorten, storable } from "#core/text";
import { automaticKind, readBounce } from "./automatic.js";
import { readParts, UnreadableEmail } from "./parts.js";
import { foldedText, textOfHtml } from "./text.js";

const LONGEST_SUBJECT = 500;
const LONGEST_ADDRESS = 254;
const MOST_PARENTS = 50;
const TOO_COMPLEX = "This email is too complex to show. It is attached as email.html.";
const TOO_LONG = "The whole text is attached as email.txt.";
const MAIL_ID = /<[^\s<>]{1,500}>/g;
// Whoever signs in with the shared mailbox's address must not have their reset link shown to all.
const PASSWORD_TOKEN = /(\/set-password\?token=)[\w-]+/g;

const firstAddress = (header) => {
  const [entry] = [header ?? []].flat().flatMap(({ value }) => value);
  const { address = "", name } = entry?.group?.[0] ?? entry ?? {};
  const usable = /^[^\s@]+@[^\s@]+$/.test(address) && address.length <= LONGEST_ADDRESS;
  return { name, address: usable ? address.toLowerCase() : undefined };
};

const mailIdsIn = (header) => [header].flat().join(" ").match(MAIL_ID) ?? [];

const cleaned = (text) =>
  storable(text).replaceAll("\r\n", "\n").replace(PASSWORD_TOKEN, "$1…").trim();

/** The email's text. What a message cannot show or hold goes to `keepAsFile(name, mime, content)`. */
const fullTextOf = async ({ headers, written }, keepAsFile) => {
  const { text = "", html, textConversionError } = written;
  const plain = headers.get("content-type")?.value === "text/html" ? "" : text;
  const fromHtml = html && (!plain.trim() || textConversionError) ? textOfHtml(html) : "";
  if (fromHtml === null) await keepAsFile("email.html", "text/html", cleaned(html));
  const fullText = cleaned(`${plain}\n\n${fromHtml ?? TOO_COMPLEX}`);
  if (fullText.length <= LIMITS.emailText) return fullText;
  await keepAsFile("email.txt", "text/plain", fullText);
  return `${shorten(fullText, LIMITS.emailText)}\n\n${TOO_LONG}`;
};

/**
 * One email's bytes as plain facts. `keepAttachment({ source, name, mime })` stores a file and
 * gives its attachment. `parentIds` are the Message-IDs that it answers, nearest first.
 */
export const readEmail = async (source, keepAttachment) => {
  const parts = await readParts(source, keepAttachment);
  const { headers, attachments } = parts;
  if (!headers?.has?.("from")) throw new UnreadableEmail("it names no sender");
  const from = firstAddress(headers.get("from"));
  const replyTo = firstAddress(headers.get("reply-to"));
  const subject = shorten(
    String(headers.get("subject") ?? "")
      .replace(/\s+/g, " ")
      .trim(),
    LONGEST_SUBJECT,
  );
  const fullText = await fullTextOf(parts, async (name, mime, content) =>
    attachments.push(await keepAttachment({ source: [Buffer.from(content)], name, mime })),
  );
  const automatic = automaticKind(headers, from.address ?? from.name?.toLowerCase());
  return {
    mailId: mailIdsIn(headers.get("message-id"))[0],
    digest: parts.digest,
    parentIds: [
      ...mailIdsIn(headers.get("in-reply-to")),
      ...mailIdsIn(headers.get("references")).reverse(),
    ].slice(0, MOST_PARENTS),
    from,
    replyTo: replyTo.address ? replyTo : from,
    subject,
    fullText,
    body: foldedText(fullText, subject),
    attachments,
    automatic,
    bounce: automatic === "bounce" ? readBounce(subject, `${parts.report}\n${fullText}`) : null,
  };
};
