import { hash, verify } from "@node-rs/argon2";
import { unauthorized } from "#core/refusal";
import { DAY, MINUTE, toIso } from "#core/time";
import { TOPICS } from "../platform/bus.js";
import { perApp } from "../platform/modules.js";
import { hashToken, randomToken } from "../platform/secrets.js";
import { deleteSessionWithToken, insertSession, rotateSession } from "../repositories/sessions.js";
import { findUserByEmail } from "../repositories/users.js";
import { issueAccessToken } from "./access.js";
import { spendAttempt } from "./attempts.js";

const IDLE_SESSION_MS = 90 * DAY;
// Only failures count, so a whole office can sign in from one address.
const FAILURES_FOR_ACCOUNT = { max: 10, periodMs: 15 * MINUTE };
const FAILURES_FOR_ADDRESS = { max: 200, periodMs: 15 * MINUTE };

// An unknown address takes as long to refuse as a wrong password.
const decoyHash = perApp(() => hash(randomToken()));

const wrongCredentials = () => unauthorized("wrong_credentials", "Wrong email or password.");

const expiry = (app) => toIso(app.clock.now() + IDLE_SESSION_MS);

export const signIn = async (app, { email, password }, ip) => {
  const user = await findUserByEmail(app.db, email);
  const attempts = [
    // Counted for each password, so that a reset lets a locked-out person in at once.
    await spendAttempt(app, `sign-in ${ip} ${email} ${user?.passwordHash}`, FAILURES_FOR_ACCOUNT),
    await spendAttempt(app, `sign-in ${ip}`, FAILURES_FOR_ADDRESS),
  ];
  const matches = await verify(user?.passwordHash ?? (await decoyHash(app)), password);
  if (!matches) throw wrongCredentials();
  for (const giveBack of attempts) await giveBack();

  const refreshToken = randomToken();
  const session = await insertSession(app.db, user, {
    refreshHash: hashToken(refreshToken),
    expiresAt: expiry(app),
  });
  if (!session) throw wrongCredentials();
  return {
    accessToken: await issueAccessToken(app, session),
    refreshToken,
    user: { id: user.id, email: user.email, name: user.name },
  };
};

export const refresh = async (app, token) => {
  // Derived, not random: a retry after a lost response, or a second tab, gets the same successor.
  const refreshToken = app.secrets.sign("refresh tokens", token);
  const session = await rotateSession(app.db, {
    hash: hashToken(token),
    nextHash: hashToken(refreshToken),
    now: toIso(app.clock.now()),
    expiresAt: expiry(app),
  });
  if (!session) throw unauthorized("session_ended", "Your sign-in has ended. Sign in again.");
  return { accessToken: await issueAccessToken(app, session), refreshToken };
};

export const signOut = async (app, token) =>
  app.bus.publish(TOPICS.sessionsEnded, await deleteSessionWithToken(app.db, hashToken(token)));
