// Writes docs/openapi.json from the routes' own schemas.
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { format, resolveConfig } from "prettier";
import { openApp } from "../server/src/app.js";
import { readConfig } from "../server/src/platform/config.js";
import { createHttpServer } from "../server/src/routes/http.js";
import { fromRoot } from "./run.js";

const filepath = fromRoot("docs/openapi.json");
const DATA_DIR = await fs.mkdtemp(path.join(os.tmpdir(), "team-inbox-"));
const app = await openApp(readConfig({ DATA_DIR }), { inMemory: true });
try {
  const http = await createHttpServer(app);
  await http.ready();
  const style = { ...(await resolveConfig(filepath)), filepath };
  await fs.writeFile(filepath, await format(JSON.stringify(http.swagger()), style));
  await http.close();
} finally {
  await app.close();
  await fs.rm(DATA_DIR, { recursive: true });
}
