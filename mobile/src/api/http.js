import { create } from "axios";
import { toApiError } from "./errors";
import { observeServerTime } from "./serverClock";

const TIMEOUT_MS = 20_000;

const readClock = (response) => {
  const serverTime = Number(response?.headers["x-server-time"]);
  if (serverTime) observeServerTime(serverTime, response.config.askedAt);
};

/** `request(config)` gives the response's body, or throws a Refusal or Unreachable. */
export const createRequest = (serverUrl) => {
  const client = create({ baseURL: `${serverUrl}/api/v1`, timeout: TIMEOUT_MS });
  return async (config) => {
    try {
      const response = await client.request({ ...config, askedAt: Date.now() });
      readClock(response);
      return response.data;
    } catch (error) {
      readClock(error.response);
      throw toApiError(error);
    }
  };
};

/** Calls under a path: `get(path, params, config)`, and `post(path, body, config)` and the like. */
export const callsUnder = (request, prefix = "") => {
  const withBody = (method) => (path, data, config) =>
    request({ method, url: prefix + path, data, ...config });
  return {
    get: (path, params, config) => request({ url: prefix + path, params, ...config }),
    post: (path, data = {}, config) => withBody("post")(path, data, config),
    put: withBody("put"),
    patch: withBody("patch"),
    delete: withBody("delete"),
  };
};
