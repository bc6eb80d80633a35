import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { OUTCOME_UNKNOWN } from "#core/messages";
import { MINUTE } from "#core/time";
import { until } from "./until.js";
import { newCustomer } from "./world.js";

const PAUSE_MS = 100;
const TURNS_A_PHOTO = 10;
const PATIENCE_MS = 4 * MINUTE;

const wholeThread = async (api, { id }) => {
  const messages = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await api.get(`/conversations/${id}/messages?limit=100&cursor=${cursor}`);
    messages.push(...page.items);
    cursor = page.nextCursor;
  }
  return messages.sort((one, other) => one.seq - other.seq);
};

const isSettled = ({ status, attachments }) => status !== "queued" && !attachments[0]?.pending;

const bodiesOf = (messages) => messages.map(({ body }) => body);

/** Holds one chat's acknowledged messages against the stored and the sent. Gives the counts. */
const auditChat = async ({ api, line }, chat) => {
  const thread = await until(async () => {
    const messages = await wholeThread(api(), chat);
    return messages.every(isSettled) && messages;
  }, PATIENCE_MS);
  const [inbound, replies] = ["in", "out"].map((way) => thread.filter((m) => m.direction === way));
  assert.deepEqual(bodiesOf(inbound), chat.written);
  assert.deepEqual(bodiesOf(replies), chat.answered);

  const flagged = replies.filter(({ status }) => status === "failed");
  for (const { errorCode } of flagged) assert.equal(errorCode, OUTCOME_UNKNOWN);
  const sent = line.sentTo(chat.customer);
  const due = replies.filter((reply) => !flagged.includes(reply) || sent.includes(reply.body));
  assert.deepEqual(sent, bodiesOf(due));

  for (const { body, attachments } of inbound.filter(({ kind }) => kind === "image")) {
    assert.ok(chat.photos.get(body).equals(await api().get(`/files/${attachments[0].id}`)));
  }
  return {
    webhooks: chat.written.length,
    stored: inbound.length,
    photos: chat.photos.size,
    replies: chat.answered.length,
    sent: sent.length,
    flagged: flagged.length,
  };
};

/**
 * Customers who write and an agent who answers. Like Meta and the app, each repeats a call until it
 * is acknowledged, and never after. `answers` counts the HTTP statuses, with 0 for no answer.
 */
export const startTraffic = async (trial, { chatCount = 6 } = {}) => {
  const { line, api, ended } = trial;
  const answers = new Map();
  const insist = async (call) => {
    while (!ended.aborted) {
      const status = await call().catch(() => 0);
      answers.set(status, (answers.get(status) ?? 0) + 1);
      if (status === 200) return;
      await delay(PAUSE_MS);
    }
  };

  const photo = (chat, caption) => {
    const file = { mime: "image/jpeg", bytes: randomBytes(50_000) };
    chat.photos.set(caption, file.bytes);
    return { type: "image", image: { id: line.keepMedia(file), mime_type: file.mime, caption } };
  };
  const write = async (chat) => {
    const text = `Question ${chat.written.length + 1}`;
    const isPhoto = chat.written.length % TURNS_A_PHOTO === 1;
    const entry = line.entryFrom(chat.customer, isPhoto ? photo(chat, text) : text);
    await insist(() => line.post(entry));
    chat.written.push(text);
  };
  const answer = async (chat) => {
    const reply = { clientId: randomUUID(), body: `Answer ${chat.answered.length + 1}` };
    const path = `/conversations/${chat.id}/messages`;
    await insist(async () => (await api().call("POST", path, reply)).status);
    chat.answered.push(reply.body);
  };

  const chats = [];
  while (chats.length < chatCount) {
    const customer = newCustomer(`Customer ${chats.length}`);
    const chat = { customer, written: [], answered: [], photos: new Map() };
    await write(chat);
    const { items } = await api().get("/conversations?view=unassigned");
    chats.push({ ...chat, id: items.find(({ contact }) => contact.phone === customer.phone).id });
  }

  let flowing = false;
  let flows = [];
  const flow = async (step, chat) => {
    while (flowing && !ended.aborted) await Promise.all([step(chat), delay(PAUSE_MS)]);
  };
  const pause = () => {
    flowing = false;
    return Promise.all(flows);
  };
  const counts = (status) => answers.get(status) ?? 0;

  return {
    pause,
    flow: () => {
      flowing = true;
      flows = chats.flatMap((chat) => [flow(write, chat), flow(answer, chat)]);
    },
    /** Resolves once `count` more calls have been answered with `status`. */
    more: (count, status = 200) => {
      const goal = counts(status) + count;
      return until(() => counts(status) >= goal, PATIENCE_MS);
    },
    /** Ends the traffic and checks every chat. Calls may have been turned away only with `refusals`. */
    audit: async (t, { refusals = [], mostFlagged = 0 } = {}) => {
      await pause();
      const total = {};
      for (const chat of chats) {
        for (const [name, count] of Object.entries(await auditChat(trial, chat))) {
          total[name] = (total[name] ?? 0) + count;
        }
      }
      t.diagnostic(JSON.stringify({ ...total, answers: Object.fromEntries(answers) }));
      const unexpected = [...answers.keys()].filter((got) => ![200, ...refusals].includes(got));
      assert.deepEqual(unexpected, []);
      assert.ok(total.flagged <= mostFlagged, `${total.flagged} replies were flagged`);
    },
  };
};
