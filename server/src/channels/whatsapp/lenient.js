// An odd field or item is dropped alone: refusing a batch would make Meta repeat it for days.
import * as z from "zod";
import { SECOND, toIso } from "#core/time";

const LATEST_SECONDS = 1e11;

export const ifValid = (schema) => schema.optional().catch(undefined);

export const validOnes = (schema) =>
  z
    .array(ifValid(schema))
    .default([])
    .catch([])
    .transform((items) => items.filter(Boolean));

export const text = ifValid(z.string().min(1));

/** Meta writes the same id as a number in one place and as a string in another. */
export const platformId = z.union([z.string().min(1).max(500), z.number()]).transform(String);

export const digits = ifValid(
  z
    .string()
    .regex(/^\+?\d{5,20}$/)
    .transform((number) => number.replace("+", "")),
);

/** Seconds, as an ISO time. */
export const timestamp = ifValid(
  z.coerce
    .number()
    .positive()
    .max(LATEST_SECONDS)
    .transform((seconds) => toIso(seconds * SECOND)),
);
