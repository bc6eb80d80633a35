import { onlineManager } from "@tanstack/react-query";
import { Refusal } from "#core/refusal";
import { SECOND } from "#core/time";
import { inOneTab } from "../../device/otherTabs";
import { selectQueuedSends, selectSend, selectSends, sendRefused } from "../../store/outbox";
import { describeError, Unreachable } from "../errors";
import { LIVE } from "../live";
import { deliver } from "./deliver";

/** A local event on the account's `live`, with the send that now awaits its author. */
export const SEND_REFUSED = "outbox:refused";

const FIRST_RETRY_MS = SECOND;
const LONGEST_RETRY_MS = 30 * SECOND;

// An ended sign-in and a rate limit say nothing about the message itself.
const mayPassLater = (error) =>
  error instanceof Unreachable || (error instanceof Refusal && [401, 429].includes(error.status));

/** Sends what is queued, for every business, one message at a time in each chat. */
export const runOutbox = (account) => {
  const { store, persistor, live } = account;
  /** By chat: `{ clientId, controller }` of the send that is on its way, or `timer` while waiting. */
  const busy = new Map();
  let seenSends;
  let stopped = false;

  const nextIn = (chatId) =>
    selectQueuedSends(store.getState()).find(({ conversationId }) => conversationId === chatId);

  /** Gives whether the chat can go on at once. */
  const attempt = async (chatId) => {
    // Another tab may have sent it while this one waited its turn.
    const send = !stopped && nextIn(chatId);
    if (!send) return true;
    const { clientId } = send;
    const controller = new AbortController();
    busy.set(chatId, { clientId, controller });
    try {
      await deliver(account, send, controller);
    } catch (error) {
      // Discarded meanwhile, or moved to the chat into which its own was merged.
      if (stopped || selectSend(store.getState(), clientId)?.conversationId !== chatId) return true;
      if (mayPassLater(error)) return false;
      const refusal = { code: error.code, reason: describeError(error) };
      store.dispatch(sendRefused({ clientId, refusal }));
      // A chat that is gone cannot be opened. Its removal drops the send, or moves it.
      if (error.code !== "not_found") live.deliver(SEND_REFUSED, send);
    }
    // The next tab in line must find it done.
    await persistor.flush();
    return true;
  };

  const drain = async (chatId, waitMs = FIRST_RETRY_MS) => {
    busy.set(chatId, {});
    const goOn = await inOneTab(`outbox ${chatId}`, () => attempt(chatId));
    if (goOn || stopped || !onlineManager.isOnline()) {
      busy.delete(chatId);
      return sendQueued();
    }
    const timer = setTimeout(drain, waitMs, chatId, Math.min(waitMs * 2, LONGEST_RETRY_MS));
    busy.set(chatId, { timer });
  };

  const sendQueued = () => {
    if (stopped || !onlineManager.isOnline()) return;
    for (const { conversationId } of selectQueuedSends(store.getState()))
      if (!busy.has(conversationId)) drain(conversationId);
  };

  const followStore = () => {
    const state = store.getState();
    if (selectSends(state) === seenSends) return;
    seenSends = selectSends(state);
    // Discarding a send stops its upload.
    for (const { clientId, controller } of busy.values())
      if (clientId && !selectSend(state, clientId)) controller.abort();
    sendQueued();
  };

  const stopWaiting = () => {
    for (const [chatId, { timer }] of busy) {
      if (!timer) continue;
      clearTimeout(timer);
      busy.delete(chatId);
    }
    sendQueued();
  };

  const stop = () => {
    stopped = true;
    stopWaiting();
    busy.forEach(({ controller }) => controller?.abort());
  };

  followStore();
  return [
    store.subscribe(followStore),
    onlineManager.subscribe(stopWaiting),
    live.on(LIVE.connected, stopWaiting),
    stop,
  ];
};
