import { zodResolver } from "@hookform/resolvers/zod";
import { Platform } from "react-native";
import * as z from "zod";
import { resetBody, signInBody } from "#core/schemas/auth";
import { t } from "../../i18n";

// A release build's system refuses plain HTTP, which would look like a server that is down.
const isAllowed = (url) => Platform.OS === "web" || __DEV__ || /^https:/i.test(url);

const serverUrl = z
  .string()
  .trim()
  .transform((text) => (text.includes("://") ? text : `https://${text}`).replace(/\/+$/, ""))
  .pipe(z.string().regex(/^https?:\/\/[^\s/?#]+$/i, t("auth.serverInvalid")))
  .refine(isAllowed, t("auth.serverNotSecure"));

export const RESOLVERS = {
  signIn: zodResolver(signInBody.extend({ serverUrl })),
  reset: zodResolver(resetBody.extend({ serverUrl })),
};
