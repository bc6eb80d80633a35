import { createHmac, randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { DAY, SECOND } from "#core/time";

const WEBHOOK_ATTEMPTS = 8;
const FIRST_RETRY_MS = 100;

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

  entry = (value) => ({
    id: this.accountId,
    changes: [
      {
        field: "messages",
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
  post = async (...entries) => {
    const body = toAsciiJson({ object: "whatsapp_business_account", entry: entries });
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

  /** The customer writes. Resolves once the server has stored it. */
  write = async (customer, content) => {
    const text = typeof content === "string" ? content : `[${content.type}]`;
    const at = this.#clock.now();
    this.chatWith(customer.phone ?? customer.userId).push({ fromCustomer: true, text, at });
    const stored = await this.#deliver(this.entryFrom(customer, content));
    if (!stored) throw new Error("The server did not accept the webhook.");
  };

  async #report(id, { to, recipient, biz_opaque_callback_data }) {
    const about = to ? { recipient_id: digitsOf(to) } : { recipient_user_id: recipient };
    for (const status of this.statuses) {
      const errors = status === "failed" ? [{ code: 131026, title: "Undeliverable" }] : undefined;
      const report = { id, status, timestamp: this.#timestamp(), biz_opaque_callback_data, errors };
      await this.#deliver(this.entry({ statuses: [{ ...report, ...about }] }));
    }
  }

  /** Takes a valid send. Its statuses race the answer, as Meta's do. */
  accept(send) {
    const { to, recipient, text } = send;
    const id = newMessageId();
    this.chatWith(to ?? recipient).push({ text: text.body, at: this.#clock.now() });
    void this.#report(id, send);
    const contact = to
      ? { input: to, wa_id: digitsOf(to) }
      : { input: recipient, user_id: recipient };
    return { messaging_product: "whatsapp", contacts: [contact], messages: [{ id }] };
  }
}
