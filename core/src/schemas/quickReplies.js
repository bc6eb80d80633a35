import * as z from "zod";
import { LIMITS } from "../limits.js";
import { words } from "./common.js";

export const quickReplyBody = z.object({
  // Stored without the slash that opens the picker.
  shortcut: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^\/?[\p{L}\p{M}\p{N}_-]{1,40}$/u, "Use one word of up to 40 letters or digits.")
    .transform((shortcut) => shortcut.replace("/", "")),
  body: words(LIMITS.messageText, "Write the reply."),
});
