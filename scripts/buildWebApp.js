import fs from "node:fs";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { EXPO_SETTINGS, filesIn, fromRoot, run, whenStale } from "./run.js";

const SOURCES = ["core/src", "mobile/src", "mobile/public", "mobile/assets", "package-lock.json"];
const CONFIGS = [
  "index.js",
  "app.config.js",
  "metro.config.js",
  "tailwind.config.js",
  "global.css",
];
const BUILD_SETTING = /^(EXPO_PUBLIC_|SENTRY_DSN$)/;

const precompress = (file) => {
  const bytes = fs.readFileSync(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  fs.writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params }));
  fs.writeFileSync(`${file}.gz`, gzipSync(bytes));
};

export const buildWebApp = () => {
  const files = filesIn(
    ...SOURCES,
    ...CONFIGS.map((name) => `mobile/${name}`),
    "scripts/buildWebApp.js",
  );
  const settings = Object.entries(process.env).filter(([name]) => BUILD_SETTING.test(name));
  return whenStale("dist/.web", { files, settings: String(settings.sort()) }, async () => {
    await run("expo", ["export", "--platform", "web", "--output-dir", "../dist/web"], {
      cwd: fromRoot("mobile"),
      env: EXPO_SETTINGS,
      // `npm pack --json` and the like own the standard output.
      stdio: ["ignore", 2, 2],
    });
    for (const file of filesIn("dist/web"))
      if (/\.(js|css)$/.test(file)) precompress(fromRoot(file));
  });
};
