import { shareAsync } from "expo-sharing";

/** Ways to give a file to another app. The system's sheet both opens and shares. */
export const HAND_OVERS = {
  share: (uri, { name, mime }) => shareAsync(uri, { mimeType: mime, dialogTitle: name }),
};
