import { once } from "node:events";
import formBody from "@fastify/formbody";
import Fastify from "fastify";
import { simpleParser } from "mailparser";
import MailComposer from "nodemailer/lib/mail-composer";
import { SMTPServer } from "smtp-server";
import * as z from "zod";
import { html, sendPage } from "../../server/src/routes/page.js";
import { saveConnection } from "../../server/src/services/connections.js";
import { receiveEmail } from "../../server/src/services/email/receive.js";
import { joined, select } from "./pageParts.js";

const HOST = "127.0.0.1";
const REFRESH_SECONDS = 2;
const MOST_SHOWN = 50;

const playedEmail = z.object({
  to: z.string().catch(""),
  from: z.email().catch("sam@example.com"),
  subject: z.string().catch("A question"),
  text: z.string().catch(""),
});

const addressOf = ({ name }) => `hello@${name.toLowerCase().replace(/\W+/g, "-")}.example`;

const topicOf = (subject) => subject.replace(/^(re: ?)+/i, "");

const form = (addresses, { to, from, subject }) =>
  html`<form method="post" action="/">
      ${select(
        "Write to",
        "to",
        addresses.map((address) => [address, address]),
        to,
      )}
      <label>Your address <input name="from" type="email" value="${from}" required /></label>
      <label>Subject <input name="subject" value="${subject}" /></label>
      <label>Message <input name="text" autocomplete="off" required autofocus /></label>
      <button>Send</button>
    </form>
    <p>Once the team has replied, the same address and subject answer that reply.</p>
    <iframe
      title="The team's emails"
      src="/sent"
      style="width: 100%; height: 24rem; border: 0"
    ></iframe>`;

const shown = ({ from, to, subject, text, files }) =>
  html`<p style="overflow-wrap: anywhere">
    <b>${subject}</b><br />${from} to ${to}<br />
    <span style="white-space: pre-wrap">${[text, ...files].join(" ")}</span>
  </p>`;

/** An SMTP server that delivers nothing, and keeps the newest emails at the start of `sent`. */
const startSmtp = async (sent) => {
  const keep = ({ from, to, subject = "", text = "", messageId, attachments }) => {
    const files = attachments.map(({ filename }) => `[${filename}]`);
    sent.unshift({ from: from.value[0].address, to: to.text, subject, text, messageId, files });
    sent.splice(MOST_SHOWN);
  };
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username }, _, done) => done(null, { user: username }),
    onData: (stream, _, done) =>
      simpleParser(stream)
        .then(keep)
        .then(() => done(), done),
  });
  await once(server.on("error", () => {}).listen(0, HOST), "listening");
  return server;
};

/** Gives each business a mailbox on this computer, and a page on which to play its customers. */
export const startMail = async (app, businesses) => {
  const sent = [];
  const smtp = await startSmtp(sent);
  const mailboxes = new Map(businesses.map((business) => [addressOf(business), business.id]));
  for (const [address, businessId] of mailboxes) {
    await saveConnection(app, {
      businessId,
      channel: "email",
      settings: { address, user: address, smtp: `smtp://${HOST}:${smtp.server.address().port}` },
      secrets: { password: "demo" },
    });
  }

  const http = Fastify({ forceCloseConnections: true });
  await http.register(formBody);
  http.get("/", ({ query }, reply) =>
    sendPage(
      reply,
      "Play an email customer",
      form([...mailboxes.keys()], playedEmail.parse(query)),
    ),
  );
  http.get("/sent", (_, reply) =>
    sendPage(
      reply.header("refresh", REFRESH_SECONDS),
      "Sent by the team",
      sent.length > 0
        ? joined(sent.map(shown))
        : html`<p>Replies show here, and go nowhere else.</p>`,
    ),
  );
  http.post("/", async ({ body = {} }, reply) => {
    const { text, ...played } = playedEmail.parse(body);
    if (!mailboxes.has(played.to)) return reply.callNotFound();
    const answered = sent.find(
      ({ from, to, subject }) =>
        from === played.to &&
        to === played.from.toLowerCase() &&
        topicOf(subject) === topicOf(played.subject),
    );
    const email = new MailComposer({ ...played, text, inReplyTo: answered?.messageId }).compile();
    await receiveEmail(app, mailboxes.get(played.to), email.createReadStream(), "from the demo");
    return reply.redirect(`/?${new URLSearchParams(played)}`, 303);
  });

  return {
    url: await http.listen({ host: HOST, port: 0 }),
    close: () => Promise.all([http.close(), new Promise((resolve) => smtp.close(resolve))]),
  };
};
