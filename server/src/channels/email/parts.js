import { createHash } from "node:crypto";
import { pipeline } from "node:stream/promises";
import { MailParser } from "mailparser";
import { extension } from "mime-types";

const REPORT_TYPE = /^(message\/|text\/rfc822-headers)/;
const REPORT_BYTES = 256 * 1024;
const PARSING = {
  keepDeliveryStatus: true,
  skipTextToHtml: true,
  // The parser's own conversion has no time limit, and holds up the whole server.
  maxHtmlLengthToParse: 200_000,
};

/** An email that no retry will make readable. */
export class UnreadableEmail extends Error {}

/** Streams the parts, so that an attachment never sits whole in memory. */
export const readParts = async (source, keepAttachment) => {
  const parser = new MailParser(PARSING);
  const hash = createHash("sha256");
  const read = { attachments: [], report: "", written: {} };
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
      if (part.type === "text") read.written = part;
      else await takeAttachment(part).catch((error) => parser.destroyed || outside(error));
    }
  }).catch((cause) => {
    throw outsideError ?? new UnreadableEmail("its structure is broken", { cause });
  });
  return { ...read, headers: parser.headers, digest: hash.digest("hex") };
};
