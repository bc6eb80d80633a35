import { hash } from "@node-rs/argon2";
import { Refusal } from "#core/refusal";
import { DAY, toIso } from "#core/time";
import { inTransaction } from "../db/database.js";
import { TOPICS } from "../platform/bus.js";
import { hashToken, randomToken } from "../platform/secrets.js";
import { deleteSessionsOf } from "../repositories/sessions.js";
import * as users from "../repositories/users.js";

const INVITATION_MS = 7 * DAY;

const linkIsSpent = () =>
  new Refusal(404, "not_found", "This link has been used or has expired. Ask for a new one.");

export const hashPassword = (password) => hash(password);

export const createPasswordLink = async (app, userId, lifetimeMs = INVITATION_MS) => {
  const token = randomToken();
  await users.insertPasswordLink(app.db, {
    tokenHash: hashToken(token),
    userId,
    expiresAt: toIso(app.clock.now() + lifetimeMs),
  });
  return `${app.config.publicUrl}/set-password?token=${token}`;
};

export const readPasswordLink = async (app, token) => {
  const link = await users.findPasswordLink(app.db, hashToken(token), toIso(app.clock.now()));
  if (!link) throw linkIsSpent();
  return link;
};

/** Spends the link, and ends every sign-in made with the old password. */
export const setPasswordByLink = async (app, token, password) => {
  const { userId } = await readPasswordLink(app, token);
  const passwordHash = await hashPassword(password);
  const endedSessions = await inTransaction(app.db, async (tx) => {
    const spent = await users.deletePasswordLinks(tx, userId);
    if (!spent.some(({ tokenHash }) => tokenHash === hashToken(token))) throw linkIsSpent();
    await users.setPasswordHash(tx, userId, passwordHash);
    return deleteSessionsOf(tx, userId);
  });
  app.bus.publish(TOPICS.sessionsEnded, endedSessions);
};
