import { randomUUID } from "node:crypto";
import { tallyOf } from "#core/messages";
import { notFound } from "#core/refusal";
import { toIso } from "#core/time";
import { dayIn } from "#core/zones";
import { inTransaction } from "../../db/database.js";
import { saveChanges } from "../../repositories/changes.js";
import * as conversations from "../../repositories/conversations.js";
import { LockedChat } from "./LockedChat.js";

const NO_TALLY = { sent: 0, read: 0, received: 0 };

const threadName = ({ contactId, channel, threadKey }) => `${contactId} ${channel} ${threadKey}`;

/** Reports follow from how messages change, so no caller counts anything. */
const talliesOf = ({ messages, timezone }) =>
  [...messages.values()].flatMap(({ before, after }) => {
    const [was, is] = [before ? tallyOf(before) : NO_TALLY, tallyOf(after)];
    const change = {
      sent: is.sent - was.sent,
      read: is.read - was.read,
      received: is.received - was.received,
    };
    if (!Object.values(change).some(Boolean)) return [];
    return { ...change, businessId: after.businessId, day: dayIn(after.createdAt, timezone) };
  });

/** One transaction's hold on conversations. */
class Work {
  chats = new Map();
  notices = [];
  commitCallbacks = [];

  constructor(tx, now) {
    Object.assign(this, { tx, now });
  }

  onCommit(callback) {
    this.commitCallbacks.push(callback);
  }

  /** Takes rows from one of the repository's `lock…` queries. */
  adopt(rows) {
    return rows.map((row) => {
      if (!this.chats.has(row.id)) this.chats.set(row.id, new LockedChat(this, row));
      return this.chats.get(row.id);
    });
  }

  /** Afterwards `chats` holds those of them that are the business's. */
  async lockAll(businessId, ids) {
    return this.adopt(await conversations.lockConversations(this.tx, businessId, ids));
  }

  async lock(businessId, id) {
    const [chat] = await this.lockAll(businessId, [id]);
    if (!chat) throw notFound("conversation");
    return chat;
  }

  /**
   * The chat for each `{ contactId, channel, threadKey, subject }`, started if there is none.
   * A started chat is in no view until someone writes in it.
   */
  async lockThreads(businessId, threads) {
    const found = new Map();
    const lock = async (wanted) => {
      const rows = await conversations.lockConversationsOfContacts(
        this.tx,
        businessId,
        wanted.map(({ contactId }) => contactId),
        wanted.map(({ threadKey }) => threadKey),
      );
      this.adopt(rows).forEach((chat, index) => found.set(threadName(rows[index]), chat));
    };
    await lock(threads);
    const missing = threads.filter((thread) => !found.has(threadName(thread)));
    if (missing.length > 0) {
      const lastMessageAt = toIso(this.now);
      const started = missing.map((thread) => ({
        ...thread,
        id: randomUUID(),
        businessId,
        lastMessageAt,
      }));
      await conversations.insertConversations(this.tx, started);
      await lock(missing);
    }
    return threads.map((thread) => found.get(threadName(thread)));
  }

  /** Saves, and returns what changed. */
  async save() {
    for (const chat of this.chats.values()) if (chat.lostOwner) chat.log("assigneeAway");
    const chats = [...this.chats.values()].filter((chat) => chat.changed || chat.messages.size > 0);
    const changed = chats.filter((chat) => chat.changed);
    for (const chat of changed) chat.set({ version: chat.before.version + 1 });
    const messages = chats.flatMap((chat) => [...chat.messages.values()]);
    await saveChanges(this.tx, {
      conversations: changed.map(({ conversation }) => conversation),
      added: messages.filter(({ before }) => !before).map(({ after }) => after),
      amended: messages.filter(({ before }) => before).map(({ after }) => after),
      tallies: chats.flatMap(talliesOf),
    });
    return { chats, notices: this.notices, now: this.now };
  }
}

/**
 * The only way in which conversations and messages change: lock, apply rules, commit, then tell.
 * `change(work)` may run more than once. If it returns a LockedChat, the caller gets its saved
 * conversation. Each file in `listeners/` hears the outcome through `beforeCommit(app, outcome,
 * tx)` or `afterCommit(app, outcome)`.
 */
export const changeChats = async (app, change) => {
  const { work, result, outcome } = await inTransaction(app.db, async (tx) => {
    const work = new Work(tx, app.clock.now());
    const result = await change(work);
    const outcome = await work.save();
    for (const listener of app.listeners) await listener.beforeCommit?.(app, outcome, tx);
    return { work, result, outcome };
  });
  const tell = async (callback) => callback(app, outcome);
  for (const callback of [...work.commitCallbacks, ...app.listeners.map((l) => l.afterCommit)]) {
    // What is committed stays acknowledged, whatever happens to the telling.
    if (callback) tell(callback).catch((err) => app.log.error({ err }, "a commit listener failed"));
  }
  return result instanceof LockedChat ? result.conversation : result;
};
