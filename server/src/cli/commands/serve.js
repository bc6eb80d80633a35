import { openApp } from "../../app.js";
import { readConfig } from "../../platform/config.js";
import { refuseRootIn } from "../../platform/dataFolder.js";
import { refuseIfServed } from "../control.js";
import { serveInForeground } from "../foreground.js";
import { print } from "../perform.js";

export const register = (program) =>
  program
    .command("serve")
    .description("run the API, sockets, jobs, the web app and the widget")
    .action(async (_, command) => {
      const config = readConfig(process.env);
      await refuseIfServed(config);
      if (!config.s3Bucket) await refuseRootIn(config.dataDir);
      const { url } = await serveInForeground(await openApp(config));
      print(command, { url }, () => `Team Inbox is at ${url}`);
    });
