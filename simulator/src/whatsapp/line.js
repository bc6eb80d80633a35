import { createHmac, randomInt, randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { DAY, SECOND } from "#core/time";
import { GraphError } from "./graphError.js";
import { TemplateShelf } from "./templateShelf.js";

const WEBHOOK_ATTEMPTS = 8;
const FIRST_RETRY_MS = 100;
const WINDOW_CLOSED = 131047;
const UNDELIVERABLE = 131026;

const digitsOf = (phone) => phone.replace(/\D/g, "");
const newMessageId = () => `wamid.${randomUUID()}`;

// Meta writes all but ASCII as escapes, which catches a receiver that signs re-written JSON.
const toAsciiJson = (value) =>
  JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );

/** One business number as the platform keeps it: its credentials, its chats and its webhooks. */
export class Line {
  /** What follows each accepted message. */
  statuses = ["sent", "delivered", "read"];
  /** Error codes with which the next sends are refused, one each. */
  refusals = [];
  /** Error codes with which the next sends are accepted and then reported as failed. */
  failures = [];
  subscribed = false;
  media = new Map();
  templates = new TemplateShelf((field, value) => this.announce(field, value));
  #chats = new Map();
  #clock;
  #stopped;

  /** `account` is `{ name, accountId, phoneNumberId, number, token, appSecret, webhookUrl() }`. */
  constructor(account, { clock, stopped }) {
    Object.assign(this, account);
    this.#clock = clock;
    this.#stopped = stopped;
  }

  #timestamp = () => String(Math.floor(this.#clock.now() / SECOND));

  /** Both sides' messages, oldest first. `address` is a phone number or a user id. */
  chatWith(address) {
    const key = address.includes(".") ? address : digitsOf(address);
    return this.#chats.get(key) ?? this.#chats.set(key, []).get(key);
  }

  /** Someone never seen here may have written before the simulator started, so is let through. */
  windowIsOpen(address) {
    const last = this.chatWith(address).findLast(({ fromCustomer }) => fromCustomer);
    return !last || this.#clock.now() - last.at < DAY;
  }

  /** The texts that were accepted for the customer. */
  sentTo = ({ phone, userId }) =>
    this.chatWith(phone ?? userId)
      .filter(({ fromCustomer }) => !fromCustomer)
      .map(({ text }) => text);

  /** Gives the file's id. `file` is `{ mime, bytes }`, and for tests `failingDownloads` or `url`. */
  keepMedia(file) {
    const id = String(randomInt(1e14, 2e14));
    this.media.set(id, file);
    return id;
  }

  entry = (value, field = "messages") => ({
    id: this.accountId,
    changes: [
      {
        field,
        value: {
          messaging_product: "whatsapp",
          metadata: {
            display_phone_number: digitsOf(this.number),
            phone_number_id: this.phoneNumberId,
          },
          ...value,
        },
      },
    ],
  });

  /** An entry with one message. `content` is a text, or the message's own fields. */
  entryFrom = ({ name, phone, userId }, content) => {
    const from = phone && digitsOf(phone);
    const fields =
      typeof content === "string" ? { type: "text", text: { body: content } } : content;
    const envelope = {
      id: newMessageId(),
      from,
      from_user_id: userId,
      timestamp: this.#timestamp(),
    };
    return this.entry({
      contacts: [{ wa_id: from, user_id: userId, profile: { name } }],
      messages: [{ ...envelope, ...fields }],
    });
  };

  /** Posts the entries once under this line's signature, and gives the HTTP status. */
  post = (...entries) =>
    this.postBody(toAsciiJson({ object: "whatsapp_business_account", entry: entries }));

  postBody = async (body) => {
    const signature = createHmac("sha256", this.appSecret).update(body).digest("hex");
    const response = await fetch(this.webhookUrl(), {
      method: "POST",
      headers: { "content-type": "application/json", "x-hub-signature-256": `sha256=${signature}` },
      body,
    });
    await response.arrayBuffer();
    return response.status;
  };

  /** Repeats with back-off as Meta does, though for seconds rather than days. */
  async #deliver(entry) {
    for (let attempt = 0; attempt < WEBHOOK_ATTEMPTS && !this.#stopped.aborted; attempt++) {
      if ((await this.post(entry).catch(() => null)) === 200) return true;
      await delay(FIRST_RETRY_MS * 2 ** attempt, null, { ref: false });
    }
    return false;
  }

  /** Resolves once the server has stored the entry. */
  async tell(entry) {
    if (!(await this.#deliver(entry))) throw new Error("The server did not accept the webhook.");
  }

  /** News of the account as a whole, which names no number. */
  announce = (field, value) =>
    this.tell({ id: this.accountId, time: Number(this.#timestamp()), changes: [{ field, value }] });

  /** The customer writes. Gives the message's id once the server has stored it. */
  write = async (customer, content) => {
    const entry = this.entryFrom(customer, content);
    const [{ id, type, text }] = entry.changes[0].value.messages;
    const said = { id, fromCustomer: true, type, text: text?.body ?? `[${type}]` };
    this.chatWith(customer.phone ?? customer.userId).push({ ...said, at: this.#clock.now() });
    await this.tell(entry);
    return id;
  };

  markRead(id) {
    const chat = [...this.#chats.values()].find((said) => said.some((one) => one.id === id));
    const at = chat?.findIndex((one) => one.id === id && one.fromCustomer) ?? -1;
    if (at < 0) throw new GraphError(100, "That is not a message from a customer.");
    for (const earlier of chat.slice(0, at + 1)) earlier.read ||= earlier.fromCustomer;
    return { success: true };
  }

  async #report(id, { to, recipient, biz_opaque_callback_data }, failure) {
    const about = to ? { recipient_id: digitsOf(to) } : { recipient_user_id: recipient };
    for (const status of failure ? ["failed"] : this.statuses) {
      const error = { code: failure ?? UNDELIVERABLE, title: "Failed on request" };
      const errors = status === "failed" ? [error] : undefined;
      const report = { id, status, timestamp: this.#timestamp(), biz_opaque_callback_data, errors };
      await this.#deliver(this.entry({ statuses: [{ ...report, ...about }] }));
    }
  }

  /** `{ text, file, links }`: what the customer gets from a send, or from its header. */
  #received({ type, [type]: content }) {
    if (type === "text") return { text: content.body ?? content };
    if (type === "template") return this.templates.render(content);
    if (type === "interactive") {
      const { header, body, action } = content;
      return { ...(header && this.#received(header)), ...body, links: [action.parameters.url] };
    }
    const file = this.media.get(content.id);
    if (file?.type !== type) throw new GraphError(131053, `That upload is not of type ${type}.`);
    return { text: content.caption ?? "", file: { ...file, name: content.filename } };
  }

  /** Takes a well-formed send. Its statuses race the answer, as Meta's do. */
  accept(send) {
    const { to, recipient, type } = send;
    const received = this.#received(send);
    if (this.refusals.length > 0)
      throw new GraphError(this.refusals.shift(), "Refused on request.");
    if (type !== "template" && !this.windowIsOpen(to ?? recipient)) {
      throw new GraphError(WINDOW_CLOSED, "The customer last wrote more than 24 hours ago.");
    }
    const id = newMessageId();
    const failure = this.failures.shift();
    if (!failure) this.chatWith(to ?? recipient).push({ id, ...received, at: this.#clock.now() });
    void this.#report(id, send, failure);
    const contact = to
      ? { input: to, wa_id: digitsOf(to) }
      : { input: recipient, user_id: recipient };
    return { messaging_product: "whatsapp", contacts: [contact], messages: [{ id }] };
  }
}
