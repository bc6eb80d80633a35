// The one place that decides who a caller is and which business they may touch.
import { webcrypto } from "node:crypto";
import { jwtVerify, SignJWT } from "jose";
import { LruMap } from "toad-cache";
import { forbidden, notFound, unauthorized } from "#core/refusal";
import { MINUTE, SECOND } from "#core/time";
import { perApp } from "../platform/modules.js";
import { findSessionMember } from "../repositories/members.js";
import { findSession } from "../repositories/sessions.js";

const ACCESS_TOKEN_MS = 15 * MINUTE;
const REMEMBERED_TOKENS = 5000;

const signingKey = perApp(({ secrets }) =>
  webcrypto.subtle.importKey(
    "raw",
    secrets.keyFor("access tokens"),
    { name: "HMAC", hash: "SHA-256" },
    false,
    ["sign", "verify"],
  ),
);

const signInAgain = () => unauthorized("unauthorized", "Sign in to continue.");

export const issueAccessToken = async (app, session) =>
  new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(session.userId)
    .setExpirationTime(Math.floor((app.clock.now() + ACCESS_TOKEN_MS) / SECOND))
    .sign(await signingKey(app));

const verifiedTokens = perApp(() => new LruMap(REMEMBERED_TOKENS));

/** Checks the token alone; the functions below also check that its sign-in still stands. */
export const readAccessToken = async (app, token) => {
  const known = verifiedTokens(app).get(token);
  if (known?.expiresAt > app.clock.now()) return known.caller;
  const { payload } = await jwtVerify(token, await signingKey(app), {
    algorithms: ["HS256"],
    currentDate: new Date(app.clock.now()),
  }).catch(() => {
    throw signInAgain();
  });
  const caller = Object.freeze({ userId: payload.sub, sessionId: payload.sid });
  verifiedTokens(app).set(token, { caller, expiresAt: payload.exp * SECOND });
  return caller;
};

export const requireSession = async (app, sessionId) => {
  if (!(await findSession(app.db, sessionId))) throw signInAgain();
};

export const requireUser = async (app, token) => {
  const caller = await readAccessToken(app, token);
  await requireSession(app, caller.sessionId);
  return caller;
};

/** Someone else's business looks the same as one that does not exist. */
export const requireMember = async (app, { sessionId }, businessId, role) => {
  const member = await findSessionMember(app.db, sessionId, businessId);
  if (!member) throw signInAgain();
  if (!member.id) throw notFound("business");
  if (role === "admin" && member.role !== "admin") throw forbidden("Only an admin can do this.");
  return member;
};
