import { deviceBody, missedQuery, notifiedChatsBody } from "#core/schemas/notifications";
import { missedNotifications, standingOfChats } from "../../services/notifications/checks.js";
import { pushKey, registerDevice, unregisterDevice } from "../../services/notifications/devices.js";
import { wholeList } from "../lists.js";

export default (http, app) => {
  http.get("/push", { schema: { summary: "The server's Web Push key, if any" } }, async () => ({
    publicKey: pushKey(app),
  }));

  http.put(
    "/push/device",
    { schema: { summary: "Receive Web Push under this sign-in", body: deviceBody } },
    async ({ user, body }) => {
      await registerDevice(app, user, body);
      return {};
    },
  );

  http.delete(
    "/push/device",
    { schema: { summary: "Stop Web Push under this sign-in" } },
    async ({ user }) => {
      await unregisterDevice(app, user);
      return {};
    },
  );

  http.post(
    "/notifications/chats",
    { schema: { summary: "How the chats of my notifications stand", body: notifiedChatsBody } },
    async ({ user, body }) => wholeList(await standingOfChats(app, user.userId, body.ids)),
  );

  http.get(
    "/notifications/missed",
    { schema: { summary: "My notifications since a time", querystring: missedQuery } },
    async ({ user, query }) => wholeList(await missedNotifications(app, user.userId, query.since)),
  );
};
