export default {
  title: "Manage",
  sections: { campaigns: "Campaigns", templates: "Templates", reports: "Reports" },
  refused: {
    title: "Only admins can open this",
    hint: "Ask an admin of {{business}} if you need it.",
    action: "Go to the inbox",
  },
};
