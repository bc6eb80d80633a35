export default {
  state: {
    off: "Muted",
    paused: "Paused until {{time}}",
    quietHours: "Quiet until {{time}}",
    noChannels: "No channels chosen",
    mine: "Mine only",
    mineAndUnassigned: "Mine and unassigned",
    all: "All chats",
  },
  toggle: "Notifications for {{business}}",
  nobodyElse: "Nobody else at {{business}} is notified of new chats.",
};
