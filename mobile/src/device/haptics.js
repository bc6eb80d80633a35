import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

// Feedback is a nicety: a phone without a motor must not turn it into an error.
const felt = (vibrate) => () => void (Platform.OS !== "web" && vibrate().catch(() => {}));

export const haptics = {
  tick: felt(() => Haptics.selectionAsync()),
  done: felt(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  refused: felt(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};
