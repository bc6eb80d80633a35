import { SECOND } from "#core/time";
import { secureStorage } from "../device/secureStorage";
import { Unreachable } from "./errors";
import { createRequest } from "./http";

const KEY = "pending-sign-outs";
const RETRY_MS = 5 * SECOND;

const readPending = async () => JSON.parse((await secureStorage.get(KEY)) ?? "[]");

const writePending = (pending) =>
  pending.length > 0 ? secureStorage.set(KEY, JSON.stringify(pending)) : secureStorage.remove(KEY);

const tellServer = async (signOut) => {
  const { serverUrl, refreshToken } = signOut;
  try {
    await createRequest(serverUrl)({
      method: "post",
      url: "/auth/sign-out",
      data: { refreshToken },
    });
  } catch (error) {
    if (error instanceof Unreachable) return void setTimeout(tellServer, RETRY_MS, signOut);
  }
  await writePending((await readPending()).filter((other) => other.refreshToken !== refreshToken));
};

/** Until the server hears of a sign-out, it would keep notifying this device. */
export const endSessionWhenOnline = async (signOut) => {
  await writePending([...(await readPending()), signOut]);
  tellServer(signOut);
};

export const resumeEndingSessions = async () => (await readPending()).forEach(tellServer);
