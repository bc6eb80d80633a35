import { onlineManager } from "@tanstack/react-query";
import { SECOND } from "#core/time";
import { selectSends, sendRefused, sendRemoved } from "../../store/outbox";
import { describeError, Unreachable } from "../errors";
import { putMessage } from "../thread/cache";

const RETRY_MS = 3 * SECOND;

// An ended sign-in and a rate limit say nothing about the message itself.
const mayPassLater = (error) => error instanceof Unreachable || [401, 429].includes(error.status);

const requestFor = (send) => {
  const { clientId, direction, lastSeenMessageId, sendAnyway, templateId, variables } = send;
  const { body, buttons, attachments } = send;
  // The server writes a template's words. Its `body` here is only a preview.
  const content = templateId ? { templateId, variables } : { body, buttons };
  return { clientId, direction, lastSeenMessageId, sendAnyway, attachments, ...content };
};

/** Sends what is queued, one message at a time in each chat. Its `clientId` makes a repeat safe. */
export const runOutbox = ({ store, queryClient, apiFor }) => {
  const busyChats = new Set();
  const timers = new Set();
  let stopped = false;

  const release = (conversationId) => {
    busyChats.delete(conversationId);
    sendWaiting();
  };

  const releaseLater = (conversationId) => {
    const timer = setTimeout(() => {
      timers.delete(timer);
      release(conversationId);
    }, RETRY_MS);
    timers.add(timer);
  };

  const deliver = async (send) => {
    const { businessId, conversationId, clientId } = send;
    busyChats.add(conversationId);
    try {
      const path = `/conversations/${conversationId}/messages`;
      const message = await apiFor(businessId).post(path, requestFor(send));
      putMessage(queryClient, { businessId, conversationId, message });
      store.dispatch(sendRemoved(clientId));
    } catch (error) {
      if (stopped) return;
      if (mayPassLater(error)) return releaseLater(conversationId);
      store.dispatch(
        sendRefused({ clientId, refusal: { code: error.code, reason: describeError(error) } }),
      );
    }
    release(conversationId);
  };

  const sendWaiting = () => {
    if (stopped || !onlineManager.isOnline()) return;
    for (const send of selectSends(store.getState())) {
      if (!send.refusal && !busyChats.has(send.conversationId)) deliver(send);
    }
  };

  const stop = () => {
    stopped = true;
    timers.forEach((timer) => clearTimeout(timer));
  };

  sendWaiting();
  return [store.subscribe(sendWaiting), onlineManager.subscribe(sendWaiting), stop];
};
