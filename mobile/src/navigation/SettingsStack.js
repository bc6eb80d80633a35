import { lazyScreen } from "./lazyScreen";
import { stackOf } from "./stacks";

const screens = () => import("../screens/settings");

export const SettingsStack = stackOf({
  SettingsHome: lazyScreen(screens, "SettingsScreen"),
  QuickReplies: lazyScreen(screens, "QuickRepliesScreen"),
  QuickReply: lazyScreen(screens, "QuickReplyScreen"),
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
