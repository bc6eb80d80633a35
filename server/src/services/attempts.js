import { tooFast } from "#core/refusal";
import { toIso } from "#core/time";
import { hashToken } from "../platform/secrets.js";
import { countAttempt, uncountAttempt } from "../repositories/attempts.js";

/**
 * Spends one of `max` attempts in each `periodMs`, counted across all instances. Returns a
 * function that gives the attempt back, for limits that should only count failures.
 */
export const spendAttempt = async (app, name, { max, periodMs }) => {
  const key = hashToken(name);
  const now = app.clock.now();
  const count = await countAttempt(app.db, key, {
    now: toIso(now),
    resetsAt: toIso(now + periodMs),
  });
  const giveBack = () => uncountAttempt(app.db, key);
  if (count <= max) return giveBack;
  await giveBack();
  throw tooFast("Too many attempts. Wait a few minutes and try again.");
};
