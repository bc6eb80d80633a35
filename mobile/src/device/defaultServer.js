import { Platform } from "react-native";

/** A build setting. The web app otherwise talks to the server that served it. */
export const DEFAULT_SERVER_URL =
  process.env.EXPO_PUBLIC_SERVER_URL || (Platform.OS === "web" ? location.origin : "");
