import formBody from "@fastify/formbody";
import multipart from "@fastify/multipart";
import * as z from "zod";
import { LIMITS } from "#core/limits";
import { html, sendPage } from "../../../server/src/routes/page.js";
import { joined, select } from "../pageParts.js";
import { lineAmong, lineSelect } from "./lineChoice.js";
import { PLAYED_MESSAGES } from "./playedMessages.js";

const TITLE = "Play a WhatsApp customer";
const REFRESH_SECONDS = 2;
const KINDS = Object.keys(PLAYED_MESSAGES);

const playedCustomer = z.object({
  line: z.string().catch(""),
  name: z.string().catch("Sam Carter"),
  phone: z.string().catch("+447700900999"),
  kind: z.enum(KINDS).catch(KINDS[0]),
  text: z.string().catch(""),
});

const addressOf = ({ line, name, phone }) => new URLSearchParams({ line, name, phone });

const form = (lines, played, problem) =>
  html`<form method="post" action="/" enctype="multipart/form-data">
      ${lineSelect("Write to", lines, played.line)}
      <label>Your name <input name="name" value="${played.name}" required /></label>
      <label>Your number <input name="phone" type="tel" value="${played.phone}" required /></label>
      ${select(
        "Kind",
        "kind",
        KINDS.map((kind) => [kind, kind]),
        played.kind,
      )}
      <label>
        Message
        <input name="text" value="${played.text}" maxlength="4096" autocomplete="off" autofocus />
      </label>
      <label
        >Your own file (optional) <input name="file" type="file" style="padding: 14px"
      /></label>
      <p role="alert">${problem}</p>
      <button>Send</button>
    </form>
    <p><a href="/meta">Play Meta: review a template, or fail a send</a></p>
    <iframe
      title="The chat"
      src="/chat?${addressOf(played)}"
      style="width: 100%; height: 24rem; border: 0"
    ></iframe>`;

const chat = (line, phone) => {
  const said = line.chatWith(phone).map(({ fromCustomer, text, file, links = [], read }) => {
    const words = [file && `[${file.name ?? file.type}]`, text, ...links, read && "✓✓"];
    const shown = words.filter(Boolean).join(" ");
    return html`<p style="overflow-wrap: anywhere">
      <b>${fromCustomer ? "You" : line.name}:</b>
      <span style="white-space: pre-wrap">${shown}</span>
    </p>`;
  });
  return said.length > 0 ? joined(said.reverse()) : html`<p>Send a message. Replies show here.</p>`;
};

const keepFile = async (part) => {
  const bytes = await part.toBuffer();
  part.value = bytes.length > 0 && { name: part.filename, mime: part.mimetype, bytes };
};

export const customerPage = (lines) => async (http) => {
  await http.register(formBody);
  await http.register(multipart, {
    attachFieldsToBody: "keyValues",
    limits: { fileSize: LIMITS.inboundFileBytes },
    onFile: keepFile,
  });

  http.get("/", ({ query }, reply) =>
    sendPage(reply, TITLE, form(lines, playedCustomer.parse(query))),
  );

  http.get("/chat", ({ query }, reply) => {
    const played = playedCustomer.parse(query);
    reply.header("refresh", REFRESH_SECONDS);
    return sendPage(reply, "Newest first", chat(lineAmong(lines, played.line), played.phone));
  });

  http.post("/", async ({ body = {} }, reply) => {
    const played = playedCustomer.parse(body);
    const again = (status, problem) =>
      sendPage(reply.code(status), TITLE, form(lines, played, problem));
    const phone = played.phone.replace(/[\s().-]/g, "");
    if (!z.e164().safeParse(phone).success)
      return again(400, "Give a number with + and its country code.");
    const line = lineAmong(lines, played.line);

    try {
      const content = PLAYED_MESSAGES[played.kind]({
        line,
        chat: line.chatWith(phone),
        text: played.text,
        file: body.file?.bytes ? body.file : undefined,
      });
      await line.write({ name: played.name, phone }, content);
    } catch (error) {
      return again(error instanceof RangeError ? 400 : 502, error.message);
    }
    return reply.redirect(`/?${addressOf({ ...played, phone })}`, 303);
  });
};
