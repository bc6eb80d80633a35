import fs from "node:fs";
import { buildWebApp } from "./buildWebApp.js";
import { buildWidget } from "./buildWidget.js";
import { fromRoot, whenNotInstalled } from "./run.js";

// npm runs this as `prepare`: after an install, and before it packs.
if (!fs.existsSync(fromRoot("node_modules", "expo"))) {
  console.error("The build tools are missing. Run `npm ci --include=dev` first.");
  process.exit(1);
}
if (["ci", "install"].includes(process.env.npm_command)) await whenNotInstalled();
fs.mkdirSync(fromRoot("dist"), { recursive: true });
await buildWidget();
await buildWebApp();
