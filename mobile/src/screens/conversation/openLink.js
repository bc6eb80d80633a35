import { Linking } from "react-native";
import { showError } from "../../components/toast";

/** Addresses come from customers too, so only web pages open. */
export const isWebLink = (url) => /^https?:\/\//i.test(url ?? "");

export const openLink = (url) => isWebLink(url) && Linking.openURL(url).catch(showError);
