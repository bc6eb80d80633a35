import * as z from "zod";
import { email } from "./common.js";

export const newPassword = z
  .string()
  .min(8, "Use at least 8 characters.")
  .max(200, "Use at most 200 characters.");

export const signInBody = z.object({
  email,
  password: z.string().min(1, "Enter your password.").max(200),
});

export const refreshBody = z.object({ refreshToken: z.string().min(1).max(200) });

export const resetBody = z.object({ email });
