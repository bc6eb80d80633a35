import formBody from "@fastify/formbody";
import * as z from "zod";
import { html, sendPage } from "../../../server/src/routes/page.js";

const TITLE = "Play a WhatsApp customer";
const REFRESH_SECONDS = 2;

const playedCustomer = z.object({
  line: z.string().catch(""),
  name: z.string().catch("Sam Carter"),
  phone: z.string().catch("+447700900999"),
  text: z.string().catch(""),
});

const joined = (pieces) => pieces.reduce((all, piece) => html`${all}${piece}`, html``);

const addressOf = ({ line, name, phone }) => new URLSearchParams({ line, name, phone });

const choice = ({ phoneNumberId, name }, chosen) =>
  html`<option value="${phoneNumberId}" ${phoneNumberId === chosen ? "selected" : ""}>
    ${name}
  </option>`;

const form = (lines, played, problem) =>
  html`<form method="post" action="/">
      <label>
        Write to
        <select
          name="line"
          style="width: 100%; min-height: 52px; margin: 6px 0 16px; font: inherit"
        >
          ${joined(lines.map((line) => choice(line, played.line)))}
        </select>
      </label>
      <label>Your name <input name="name" value="${played.name}" required /></label>
      <label>Your number <input name="phone" type="tel" value="${played.phone}" required /></label>
      <label>
        Message
        <input
          name="text"
          value="${played.text}"
          maxlength="4096"
          autocomplete="off"
          autofocus
          required
        />
      </label>
      <p role="alert">${problem}</p>
      <button>Send</button>
    </form>
    <iframe
      title="The chat"
      src="/chat?${addressOf(played)}"
      style="width: 100%; height: 24rem; border: 0"
    ></iframe>`;

const chat = (line, phone) => {
  const said = line
    .chatWith(phone)
    .map(
      ({ fromCustomer, text }) =>
        html`<p style="white-space: pre-wrap; overflow-wrap: anywhere">
          <b>${fromCustomer ? "You" : line.name}:</b> ${text}
        </p>`,
    );
  return said.length > 0 ? joined(said.reverse()) : html`<p>Send a message. Replies show here.</p>`;
};

export const customerPage = (lines) => async (http) => {
  await http.register(formBody);
  const lineOf = ({ line }) =>
    lines.find(({ phoneNumberId }) => phoneNumberId === line) ?? lines[0];

  http.get("/", ({ query }, reply) =>
    sendPage(reply, TITLE, form(lines, playedCustomer.parse(query))),
  );

  http.get("/chat", ({ query }, reply) => {
    const played = playedCustomer.parse(query);
    reply.header("refresh", REFRESH_SECONDS);
    return sendPage(reply, "Newest first", chat(lineOf(played), played.phone));
  });

  http.post("/", async ({ body = {} }, reply) => {
    const played = playedCustomer.parse(body);
    const again = (status, problem) =>
      sendPage(reply.code(status), TITLE, form(lines, played, problem));
    const phone = played.phone.replace(/[\s().-]/g, "");
    if (!z.e164().safeParse(phone).success)
      return again(400, "Give a number with + and its country code.");
    if (!played.text.trim()) return again(400, "Write a message.");
    try {
      await lineOf(played).write({ name: played.name, phone }, played.text);
    } catch (error) {
      return again(502, error.message);
    }
    return reply.redirect(`/?${addressOf({ ...played, phone })}`, 303);
  });
};
