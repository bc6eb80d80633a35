import { jwtDecode } from "jwt-decode";
import { unauthorized } from "#core/refusal";
import { SECOND } from "#core/time";
import { secureStorage } from "../device/secureStorage";
import { t } from "../i18n";
import { serverNow } from "./serverClock";

const EXPIRY_MARGIN_MS = 10 * SECOND;

export const refreshTokenKey = (userId) => `refresh-token.${userId}`;

/** Keeps one sign-in's tokens fresh. `onEnded` is called only on a definite refusal. */
export const createSession = ({ request, userId, firstAccessToken, onEnded }) => {
  let accessToken = firstAccessToken;
  let refreshing = null;
  let closed = false;

  const exchange = async () => {
    // Read each time, because another tab may have rotated it.
    const refreshToken = await secureStorage.get(refreshTokenKey(userId));
    // Meanwhile another tab may rotate it again, sign out, or sign in anew.
    const isStillOurs = async () =>
      (await secureStorage.get(refreshTokenKey(userId))) === refreshToken && !closed;
    try {
      if (!refreshToken) throw unauthorized("session_ended", t("auth.signIn"));
      const tokens = await request({
        method: "post",
        url: "/auth/refresh",
        data: { refreshToken },
      });
      if (await isStillOurs())
        await secureStorage.set(refreshTokenKey(userId), tokens.refreshToken);
      return (accessToken = tokens.accessToken);
    } catch (error) {
      if (error.status === 401 && (await isStillOurs())) onEnded();
      throw error;
    }
  };

  /** Calls that fail together share one refresh. */
  const refresh = () => (refreshing ??= exchange().finally(() => (refreshing = null)));

  const isUsable = () =>
    accessToken && jwtDecode(accessToken).exp * SECOND - EXPIRY_MARGIN_MS > serverNow();

  const token = async () => (isUsable() ? accessToken : refresh());

  const authorisedRequest = async (config) => {
    const send = (bearer) =>
      request({ ...config, headers: { ...config.headers, authorization: `Bearer ${bearer}` } });
    const used = await token();
    try {
      return await send(used);
    } catch (error) {
      if (error.status !== 401) throw error;
      return send(accessToken === used ? await refresh() : accessToken);
    }
  };

  return { token, refresh, request: authorisedRequest, close: () => (closed = true) };
};
