import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { isFromCustomer, isReply, previewOf } from "#core/messages";
import { latest, toIso } from "#core/time";
import { EVENT_WORDS } from "./eventWords.js";

const MESSAGE_DEFAULTS = {
  kind: "text",
  passive: false,
  body: "",
  attachments: [],
  buttons: [],
  details: {},
  templateId: null,
  campaignId: null,
  status: "sent",
  error: null,
  errorCode: null,
  clientId: null,
  externalId: null,
  delivery: {},
  sendAfter: null,
  revision: 0,
};

/** A conversation that a transaction has locked. Changes gather here and are saved together. */
export class LockedChat {
  /** Each touched message by id, as `{ before, after }`; `before` is null for a new one. */
  messages = new Map();
  #touched = false;
  #work;

  constructor(work, { threadKey, timezone, assigneeAway, ...conversation }) {
    Object.assign(this, { threadKey, timezone, conversation, before: conversation });
    this.#work = work;
    this.awayMemberId = assigneeAway ? conversation.assigneeId : null;
  }

  get assigneeAway() {
    return this.awayMemberId !== null && this.awayMemberId === this.conversation.assigneeId;
  }

  get changed() {
    const { before, conversation } = this;
    // A new message spares most commits the deep comparison.
    return (
      this.#touched ||
      before.lastSeq !== conversation.lastSeq ||
      !isDeepStrictEqual(before, conversation)
    );
  }

  /** Announces the conversation although its own row is the same, as after a contact's change. */
  touch() {
    this.#touched = true;
  }

  set(changes) {
    this.conversation = { ...this.conversation, ...changes };
  }

  /** Applies a rule from core's transitions.js. */
  apply(rule, facts = {}) {
    const { assigneeAway } = this;
    this.conversation = rule(this.conversation, { ...facts, assigneeAway, now: this.#work.now });
    this.lostOwner ||= assigneeAway && !facts.actor && this.conversation.assigneeId === null;
  }

  append({ author, ...fields }) {
    const {
      id: conversationId,
      businessId,
      lastSeq,
      lastMessage,
      lastMessageAt,
    } = this.conversation;
    const message = {
      ...MESSAGE_DEFAULTS,
      id: randomUUID(),
      businessId,
      conversationId,
      seq: lastSeq + 1,
      authorId: author?.id ?? null,
      authorName: author?.displayName ?? null,
      createdAt: toIso(this.#work.now),
      ...fields,
    };
    this.messages.set(message.id, { before: null, after: message });
    this.set({ lastSeq: message.seq, listed: this.conversation.listed || !message.passive });
    if (isFromCustomer(message) || isReply(message)) {
      this.set({
        lastMessage: previewOf(message),
        lastMessageAt: latest(lastMessage && lastMessageAt, message.createdAt),
      });
    }
    return message;
  }

  /** The message as this transaction has left it so far. */
  current(message) {
    return this.messages.get(message.id)?.after ?? message;
  }

  /** `message` must have been read after the lock was taken. */
  amend(message, changes) {
    const { before, after } = this.messages.get(message.id) ?? { before: message, after: message };
    const amended = { ...after, ...changes, revision: after.revision + 1 };
    this.messages.set(message.id, { before, after: amended });
    if (this.conversation.lastMessage?.id === message.id)
      this.set({ lastMessage: previewOf(amended) });
    return amended;
  }

  /** Adds an event line to the thread. */
  log(type, { actor, target, ...details } = {}) {
    return this.append({
      direction: "event",
      kind: "event",
      author: actor,
      body: EVENT_WORDS[type]({
        ...details,
        actor: actor?.displayName,
        target: target?.displayName,
      }),
      details: { type, ...details },
    });
  }

  /** Something that may deserve a notification. The listeners decide. */
  notice(kind, facts = {}) {
    const { id: conversationId, businessId } = this.conversation;
    this.#work.notices.push({ kind, businessId, conversationId, ...facts });
  }
}
