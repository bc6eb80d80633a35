import { openApp } from "../../app.js";
import { readConfig } from "../../platform/config.js";
import { serveInForeground } from "../foreground.js";
import { print } from "../perform.js";

export const register = (program) =>
  program
    .command("serve")
    .description("run the API, sockets, jobs, the web app and the widget")
    .action(async (_, command) => {
      const { url } = await serveInForeground(await openApp(readConfig(process.env)));
      print(command, { url }, () => `Team Inbox is at ${url}`);
    });
