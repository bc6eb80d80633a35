import fs from "node:fs";
import { gzipSync } from "node:zlib";
import { filesIn, fromRoot, whenStale } from "./run.js";

const SOURCES = ["widget/src", "core/src", "scripts/buildWidget.js", "package-lock.json"];
// The widget is a guest on other people's pages. Sizes are gzipped bytes.
const BUDGETS = { loader: 3000, total: 30_000 };

const precompress = (name) => {
  const file = fromRoot("dist/widget", name);
  const packed = gzipSync(fs.readFileSync(file), { level: 9 });
  fs.writeFileSync(`${file}.gz`, packed);
  return packed.length;
};

export const buildWidget = () =>
  whenStale("dist/.widget", { files: filesIn(...SOURCES) }, async () => {
    const { build } = await import("esbuild");
    await build({
      absWorkingDir: fromRoot(),
      entryPoints: { widget: "widget/src/loader.js", "widget-chat": "widget/src/main.js" },
      outdir: "dist/widget",
      bundle: true,
      minify: true,
      format: "iife",
      target: "es2020",
      loader: { ".css": "text" },
    });
    const loader = precompress("widget.js");
    const total = loader + precompress("widget-chat.js");
    if (loader > BUDGETS.loader || total > BUDGETS.total) {
      throw new Error(`The widget is over its budget: loader ${loader}, total ${total} bytes.`);
    }
  });
