export default {
  period: "Period",
  days: "{{days}} days",
  figures: { sent: "Sent", read: "Read", received: "Received" },
  total: "{{figure}}: {{total}}",
  chart: "Line chart of messages on each day. The table below has the same figures.",
  byDay: "By day",
  day: "Day",
  quiet: "No messages in these days.",
  zone: "Days run in {{zone}} time. A read message counts on the day it was sent.",
};
