import { EVENTS } from "#core/events";
import { putMessage } from "./cache";
import { syncPresence } from "./presence";

export const syncThreads = ({ live, queryClient }) => [
  ...[EVENTS.messageNew, EVENTS.messageStatus, EVENTS.messageUpdated].map((event) =>
    live.on(event, (payload) => putMessage(queryClient, payload)),
  ),
  ...syncPresence({ live }),
];
