export { DecisionsScreen } from "./DecisionsScreen";
export { NotificationSettingsScreen } from "./NotificationSettingsScreen";
