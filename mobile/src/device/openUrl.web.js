import { Linking } from "react-native";

/** In a new tab. expo-linking would leave the app for the page. */
export const openUrl = (url) => Linking.openURL(url);
