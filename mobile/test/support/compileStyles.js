// Jest's global setup: compiles the classes into native styles once, as Metro does for a phone.
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { cssToReactNativeRuntimeOptions } = require("nativewind/dist/metro/common");
const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");

module.exports = async () => {
  // NativeWind's preset reads this as it loads.
  process.env.NATIVEWIND_OS = "android";
  const app = path.resolve(__dirname, "../..");
  const config = require("../../tailwind.config");
  const content = config.content.map((pattern) => path.join(app, pattern));
  const source = fs.readFileSync(path.join(app, "global.css"));
  const { css } = await require("postcss")([
    require("tailwindcss")({ ...config, content }),
  ]).process(source, { from: undefined });
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });

  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "team-inbox-styles-"));
  process.once("exit", () => fs.rmSync(folder, { recursive: true }));
  process.env.PHONE_STYLES = path.join(folder, "styles.json");
  fs.writeFileSync(process.env.PHONE_STYLES, JSON.stringify(styles));
};
