import { createSlice } from "@reduxjs/toolkit";
import { chatMerged, chatsErased } from "./removals";
import { businessLost } from "./workspace";

const find = ({ sends }, clientId) => sends.find((send) => send.clientId === clientId);

const isHeld = ({ refusal }) => refusal?.code === "reply_held";

/** The sends that will go without their author's help. A held one holds those behind it. */
const queuedAmong = (sends) => {
  const heldChats = new Set();
  return sends.filter((send) => {
    if (isHeld(send)) heldChats.add(send.conversationId);
    return !send.refusal && !heldChats.has(send.conversationId);
  });
};

/** Messages that the server has not stored yet, oldest first. One with a `refusal` awaits its author. */
const slice = createSlice({
  name: "outbox",
  initialState: { sends: [] },
  reducers: {
    sendQueued: ({ sends }, { payload }) => {
      // By time, so that two tabs agree, but never before an earlier send when the clock goes back.
      const order = Math.max(Date.parse(payload.createdAt) || 0, (sends.at(-1)?.order ?? 0) + 1);
      sends.push({ ...payload, order });
    },
    fileUploaded: (state, { payload: { clientId, localId, id } }) => {
      const file = find(state, clientId)?.attachments.find((file) => file.localId === localId);
      if (file) file.id = id;
    },
    sendPosted: (state, { payload }) =>
      void Object.assign(find(state, payload) ?? {}, { posted: true }),
    sendRefused: (state, { payload: { clientId, refusal } }) =>
      void Object.assign(find(state, clientId) ?? {}, { refusal }),
    sendRetried: (state, { payload: { clientId, sendAnyway } }) => {
      const send = find(state, clientId);
      if (!send) return;
      // The server deletes an upload that no message claimed, in the end.
      if (send.refusal?.code === "not_found") send.attachments?.forEach((file) => delete file.id);
      send.refusal = null;
      // The parts that one tap on Send became are one decision.
      for (const part of state.sends)
        if (part === send || (send.partOf && part.partOf === send.partOf))
          part.sendAnyway ||= sendAnyway;
    },
    sendRemoved: (state, { payload }) => {
      state.sends = state.sends.filter(({ clientId }) => clientId !== payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(chatsErased, (state, { payload: { ids } }) => {
        state.sends = state.sends.filter(({ conversationId }) => !ids.includes(conversationId));
      })
      .addCase(chatMerged, ({ sends }, { payload: { fromId, intoId } }) => {
        for (const send of sends.filter(({ conversationId }) => conversationId === fromId)) {
          send.conversationId = intoId;
          // It was refused only for its old address.
          if (send.refusal?.code === "not_found") send.refusal = null;
        }
      })
      .addCase(businessLost, (state, { payload }) => {
        state.sends = state.sends.filter(({ businessId }) => businessId !== payload);
      }),
  selectors: {
    selectSends: (state) => state.sends,
    selectSend: find,
    selectQueuedSends: (state) => queuedAmong(state.sends),
    selectQueuedCount: (state) => queuedAmong(state.sends).length,
    selectUnsentCount: (state) => state.sends.length,
  },
});

const records = {
  split: ({ sends }) => Object.fromEntries(sends.map((send) => [send.clientId, send])),
  join: (byId) => ({
    sends: Object.values(byId).sort(
      (a, b) => a.order - b.order || (a.clientId < b.clientId ? -1 : 1),
    ),
  }),
};

export const outboxSlice = { ...slice, records };

export const { sendQueued, fileUploaded, sendPosted, sendRefused, sendRetried, sendRemoved } =
  slice.actions;
export const { selectSends, selectSend, selectQueuedSends, selectQueuedCount, selectUnsentCount } =
  slice.selectors;
