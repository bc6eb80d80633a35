import { openApp } from "../../app.js";
import { readConfig } from "../../platform/config.js";
import { serveInForeground } from "../foreground.js";

export const register = (program) =>
  program
    .command("serve")
    .description("run the API, sockets, jobs, the web app and the widget")
    .action(async (_, command) => {
      const { url } = await serveInForeground(await openApp(readConfig(process.env)));
      console.log(
        command.optsWithGlobals().json ? JSON.stringify({ url }) : `Team Inbox is at ${url}`,
      );
    });
