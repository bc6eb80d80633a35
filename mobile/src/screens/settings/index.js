export { QuickRepliesScreen } from "./QuickRepliesScreen";
export { QuickReplyScreen } from "./QuickReplyScreen";
export { SettingsScreen } from "./SettingsScreen";
