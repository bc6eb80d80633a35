import { EVENTS } from "#core/events";
import { putMessage } from "./cache";

export const syncThreads = ({ live, queryClient }) =>
  [EVENTS.messageNew, EVENTS.messageStatus, EVENTS.messageUpdated].map((event) =>
    live.on(event, (payload) => putMessage(queryClient, payload)),
  );
