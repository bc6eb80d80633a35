import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

/** Themes what the system draws: pickers, alerts and the window behind the app. */
export const themeSurroundings = (choice, colors) => {
  Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
  setBackgroundColorAsync(colors.page);
};
