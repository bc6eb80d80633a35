import { reportCrashesTo } from "../device/crashReports";
import { LIVE } from "./live";

/** The server says where crashes go, so one build of the app serves every operator. */
export const followCrashSettings = ({ api, live }) => [
  live.on(LIVE.connected, () =>
    api
      .get("/app-settings")
      .then(({ sentryDsn }) => reportCrashesTo(sentryDsn))
      // Asked again at the next connection.
      .catch(() => {}),
  ),
  () => reportCrashesTo(null),
];
