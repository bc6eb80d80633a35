import { sendTest } from "../../services/notifications/checks.js";
import { recentDecisions } from "../../services/notifications/decisionLog.js";
import { wholeList } from "../lists.js";

export default (http, app) => {
  http.post(
    "/notifications/test",
    { schema: { summary: "Send me a test notification" } },
    ({ member }) => sendTest(app, member),
  );

  http.get(
    "/notifications/decisions",
    { schema: { summary: "Why I was or was not notified, for each recent chat" } },
    async ({ member }) => wholeList(await recentDecisions(app, member)),
  );
};
