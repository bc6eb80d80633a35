export default {
  search: "Search people and messages",
  views: {
    mine: "Mine",
    unassigned: "Unassigned",
    waiting: "Waiting",
    snoozed: "Snoozed",
    closed: "Closed",
  },
  empty: {
    mine: { title: "No chats of yours", hint: "Take one over from Unassigned." },
    unassigned: { title: "Nothing unassigned", hint: "New chats arrive here." },
    waiting: { title: "Nothing waiting", hint: "Every customer has an answer." },
    snoozed: { title: "Nothing snoozed", hint: "A snoozed chat rests here until it wakes." },
    closed: { title: "Nothing closed yet", hint: "Close a chat when it is done." },
    search: { title: "Nothing found", hint: "Try a name, a number or a word from a message." },
  },
  you: "You",
  notSent: "Not sent",
  assignedTo: "Assigned to {{name}}",
  wakes: "Wakes {{day}} {{time}}",
};
