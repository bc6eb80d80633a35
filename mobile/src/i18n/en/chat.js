export default {
  waiting: "{{span}} waiting",
  wakes: "Wakes {{when}}",
  windowOpen: "Open · {{span}} left",
  windowClosed: "Window closed",
  assign: { me: "{{name}} (you)", nobody: "Nobody", away: "Away", current: "Current assignee" },
  snooze: {
    oneHour: "1 hour",
    fourHours: "4 hours",
    tomorrow: "Tomorrow 9:00",
    beforeWindow: "1 h before the window closes",
    afterWindow: "After the reply window closes",
    bothZones: "{{there}} in {{place}} · {{here}} on your phone",
    custom: "Pick a time",
    until: "Snooze until",
    past: "Pick a time in the future.",
    confirm: "Snooze until then",
  },
};
