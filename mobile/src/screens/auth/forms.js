import { zodResolver } from "@hookform/resolvers/zod";
import * as z from "zod";
import { resetBody, signInBody } from "#core/schemas/auth";
import { t } from "../../i18n";

const serverUrl = z
  .string()
  .trim()
  .transform((text) => (text.includes("://") ? text : `https://${text}`).replace(/\/+$/, ""))
  .pipe(z.string().regex(/^https?:\/\/[^\s/?#]+$/i, t("auth.serverInvalid")));

export const RESOLVERS = {
  signIn: zodResolver(signInBody.extend({ serverUrl })),
  reset: zodResolver(resetBody.extend({ serverUrl })),
};
