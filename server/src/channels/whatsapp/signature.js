import { createHmac } from "node:crypto";
import { sameSecret } from "../../platform/secrets.js";

/** `bytes` are the body as it arrived: parsing and writing it again changes its escapes. */
export const isSignedWith = (appSecret, bytes, signature) =>
  sameSecret(signature, `sha256=${createHmac("sha256", appSecret).update(bytes).digest("hex")}`);
