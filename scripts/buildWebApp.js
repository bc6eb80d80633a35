import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { EXPO_SETTINGS, filesIn, fromRoot, run, whenStale } from "./run.js";

const SOURCES = [
  "core/src",
  "mobile/src",
  "mobile/public",
  "mobile/assets",
  "mobile/serviceWorker",
  "package-lock.json",
];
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
  fs.writeFileSync(`${file}.br`, brotliCompressSync(bytes));
  fs.writeFileSync(`${file}.gz`, gzipSync(bytes));
};

// Written here, so that its name and colours come from where the phone apps get theirs.
const writeManifest = async () => {
  const {
    default: { name },
  } = await import("../mobile/app.config.js");
  const { PALETTES } = await import("../mobile/src/theme/palettes.js");
  const manifest = {
    name,
    id: "/",
    start_url: "/",
    display: "standalone",
    theme_color: PALETTES.dark.page,
    background_color: PALETTES.dark.page,
    icons: [192, 512].map((side) => ({
      src: `/icon-${side}.png`,
      sizes: `${side}x${side}`,
      type: "image/png",
      purpose: "any maskable",
    })),
  };
  fs.writeFileSync(fromRoot("dist/web/manifest.webmanifest"), JSON.stringify(manifest));
};

const buildServiceWorker = async () => {
  const appFiles = filesIn("dist/web").map((file) => {
    const url = `/${path.relative("dist/web", file).replaceAll(path.sep, "/")}`;
    // A bundle's name holds its hash. Without a revision it comes from the browser's own cache.
    if (url.startsWith("/_expo/static/")) return { url, revision: null };
    const hash = createHash("sha256").update(fs.readFileSync(fromRoot(file)));
    return { url, revision: hash.digest("hex").slice(0, 16) };
  });
  const { build } = await import("esbuild");
  await build({
    entryPoints: [fromRoot("mobile/serviceWorker/index.js")],
    outfile: fromRoot("dist/web/sw.js"),
    alias: { "#core": fromRoot("core/src") },
    bundle: true,
    minify: true,
    target: "es2020",
    define: { "self.APP_FILES": JSON.stringify(appFiles), "process.env.NODE_ENV": '"production"' },
  });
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
    await writeManifest();
    await buildServiceWorker();
    for (const file of filesIn("dist/web"))
      if (/\.(js|css|ico)$/.test(file)) precompress(fromRoot(file));
  });
};
