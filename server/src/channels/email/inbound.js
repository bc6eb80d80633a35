import { createHash } from "node:crypto";
import { pipeline } from "node:stream/promises";
import { MailParser } from "mailparser";
import { extension } from "mime-types";
import { shorten, storable } from "#core/text";
import { automaticKind, readBounce } from "./automatic.js";
import { foldedText, textOfHtml } from "./text.js";

const LONGEST_SUBJECT = 500;
const LONGEST_ADDRESS = 254;
const MOST_PARENTS = 50;
const REPORT_TYPE = /^(message\/|text\/rfc822-headers)/;
const REPORT_BYTES = 256 * 1024;
const MAIL_ID = /<[^\s<>]{1,500}>/g;
// Whoever signs in with the shared mailbox's address must not have their reset link shown to all.
const PASSWORD_TOKEN = /(\/set-password\?token=)[\w-]+/g;

/** An email that no retry will make readable. */
export class UnreadableEmail extends Error {}

const firstAddress = (header) => {
  const [entry] = [header ?? []].flat().flatMap(({ value }) => value);
  const { address = "", name } = entry?.group?.[0] ?? entry ?? {};
  const usable = /^[^\s@]+@[^\s@]+$/.test(address) && address.length <= LONGEST_ADDRESS;
  return { name, address: usable ? address.toLowerCase() : undefined };
};

const mailIdsIn = (header) => [header].flat().join(" ").match(MAIL_ID) ?? [];

/** Streams the parts, so that an attachment never sits whole in memory. */
const readParts = async (source, keepAttachment) => {
  const parser = new MailParser({ keepDeliveryStatus: true, skipTextToHtml: true });
  const hash = createHash("sha256");
  const read = { attachments: [], report: "" };
  let outsideError;
  const outside = (error) => {
    throw (outsideError = error);
  };

  const hashed = async function* () {
    try {
      for await (const chunk of source) {
        hash.update(chunk);
        yield chunk;
      }
    } catch (error) {
      outside(error);
    }
  };

  const bytesOf = async function* ({ content, contentType }) {
    for await (const chunk of content.iterator({ destroyOnReturn: false })) {
      if (REPORT_TYPE.test(contentType) && read.report.length < REPORT_BYTES) read.report += chunk;
      yield chunk;
    }
    read.report += "\n";
  };

  const takeAttachment = async (part) => {
    const mime = part.contentType;
    const name = part.filename || `attachment.${extension(mime) || "bin"}`;
    // The parser never ends a part whose email broke off.
    const breakOff = () => part.content.destroy();
    parser.once("close", breakOff);
    read.attachments.push(await keepAttachment({ source: bytesOf(part), name, mime }));
    parser.off("close", breakOff);
    part.content.resume();
    part.release();
  };

  await pipeline(hashed, parser, async (parts) => {
    for await (const part of parts) {
      if (part.type === "text") Object.assign(read, { text: part.text, html: part.html });
      else await takeAttachment(part).catch((error) => parser.destroyed || outside(error));
    }
  }).catch((cause) => {
    throw outsideError ?? new UnreadableEmail("its structure is broken", { cause });
  });
  return { ...read, headers: parser.headers, digest: hash.digest("hex") };
};

const fullTextOf = ({ headers, text, html }) => {
  const onlyHtml = html && (!text?.trim() || headers.get("content-type")?.value === "text/html");
  try {
    return storable(onlyHtml ? textOfHtml(html) : (text ?? ""))
      .replaceAll("\r\n", "\n")
      .replace(PASSWORD_TOKEN, "$1…")
      .trim();
  } catch (cause) {
    throw new UnreadableEmail("its HTML is too complex", { cause });
  }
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
  const subject = shorten(
    String(headers.get("subject") ?? "")
      .replace(/\s+/g, " ")
      .trim(),
    LONGEST_SUBJECT,
  );
  const fullText = fullTextOf(parts);
  const automatic = automaticKind(headers, from.address ?? from.name?.toLowerCase());
  return {
    mailId: mailIdsIn(headers.get("message-id"))[0],
    digest: parts.digest,
    parentIds: [
      ...mailIdsIn(headers.get("in-reply-to")),
      ...mailIdsIn(headers.get("references")).reverse(),
    ].slice(0, MOST_PARENTS),
    from,
    replyAddress: firstAddress(headers.get("reply-to")).address ?? from.address,
    subject,
    fullText,
    body: foldedText(fullText, subject),
    attachments,
    automatic,
    bounce: automatic === "bounce" ? readBounce(subject, `${parts.report}\n${fullText}`) : null,
  };
};
