export default {
  connecting: "Reconnecting",
  connectingQueued_one: "Reconnecting · {{count}} message queued",
  connectingQueued_other: "Reconnecting · {{count}} messages queued",
  notSent: "A message of yours was not sent.",
  notSentTo: "Your message to {{name}} was not sent.",
  showChat: "Open chat",
  newBuild: "Team Inbox has been updated.",
  reload: "Reload",
  saveFailed: "This device is full. Keep the app open until your messages are sent.",
};
