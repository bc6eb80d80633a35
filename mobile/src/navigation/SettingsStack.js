import { lazyScreen } from "./lazyScreen";
import { stackOf } from "./stacks";

export const SettingsStack = stackOf({
  SettingsHome: lazyScreen("settings", "SettingsScreen"),
  QuickReplies: lazyScreen("settings", "QuickRepliesScreen"),
  QuickReply: lazyScreen("settings", "QuickReplyScreen"),
});

export const settingsLinks = {
  path: "settings",
  initialRouteName: "SettingsHome",
  screens: {
    SettingsHome: "",
    QuickReplies: "quick-replies",
    QuickReply: "quick-replies/:quickReplyId",
  },
};
