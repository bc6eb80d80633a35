import { showError } from "../../components/toast";
import { openUrl } from "../../device/openUrl";

export const isWebLink = (url) => /^https?:\/\//i.test(url ?? "");

/** Addresses come from customers too, so only web pages, mail and calls open. */
export const canOpen = (url) => isWebLink(url) || /^(mailto|tel):/i.test(url ?? "");

export const openLink = (url) => canOpen(url) && openUrl(url).catch((error) => showError(error));

// Encoded, so that an address cannot add recipients or a body of its own.
export const mailLink = (address) =>
  `mailto:${address.split("@").map(encodeURIComponent).join("@")}`;

export const phoneLink = (phone) => `tel:${phone.replace(/[^\d+]/g, "")}`;

export const mapLink = ({ latitude, longitude }) =>
  `https://www.google.com/maps/search/?api=1&query=${Number(latitude)}%2C${Number(longitude)}`;
