export default {
  theme: "Theme",
  themes: { system: "System", light: "Light", dark: "Dark" },
  account: "Account",
  signOutTitle: "Sign out?",
  signOutHint: "Drafts on this device are removed.",
  unsent_one: "{{count}} message has not been sent, and will be lost.",
  unsent_other: "{{count}} messages have not been sent, and will be lost.",
};
