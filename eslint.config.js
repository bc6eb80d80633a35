import fs from "node:fs";
import { fileURLToPath } from "node:url";
import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import globals from "globals";

const fromRoot = (place) => fileURLToPath(new URL(place, import.meta.url));

/** Imports run down the list and never back up. */
const downward = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
  }));

const featuresApart = fs.readdirSync(fromRoot("mobile/src/screens")).map((feature) => ({
  target: `mobile/src/screens/${feature}`,
  from: "mobile/src/screens",
  except: [`./${feature}`],
}));

const zones = [
  { target: "core/src", from: ["server", "mobile", "widget", "simulator"] },
  ...downward("server/src", [
    "cli",
    "routes",
    "realtime",
    "workers",
    "listeners",
    "services",
    "repositories",
    "db",
    "platform",
  ]),
  ...downward("mobile/src", [
    "navigation",
    "screens",
    "components",
    "hooks",
    "api",
    "store",
    "device",
    "theme",
    "i18n",
  ]),
  ...featuresApart,
];

export default [
  { ignores: ["dist/", "data/", ".cache/", "mobile/.expo/", "mobile/android/", "mobile/ios/"] },
  js.configs.recommended,
  ...expo
    .map((config) => ({ ...config, files: ["mobile/**/*.js"] }))
    .filter(({ plugins }) => !plugins?.["@typescript-eslint"]),
  {
    ignores: ["mobile/src/**", "widget/src/**", "core/src/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["widget/src/**", "e2e/**", "bench/**", "simulator/src/**/public/**"],
    languageOptions: { globals: globals.browser },
  },
  { files: ["core/src/**"], languageOptions: { globals: globals["shared-node-browser"] } },
  { files: ["mobile/serviceWorker/**"], languageOptions: { globals: globals.serviceworker } },
  { files: ["mobile/test/**"], languageOptions: { globals: globals.jest } },
  {
    plugins: { import: expo.find(({ plugins }) => plugins?.import).plugins.import },
    languageOptions: {
      ecmaVersion: "latest",
      parserOptions: { ecmaVersion: "latest", ecmaFeatures: { jsx: true } },
    },
    settings: {
      "import/resolver": { [fromRoot("scripts/eslintResolver.cjs")]: {}, node: {} },
      "import/ignore": ["node_modules"],
    },
    rules: {
      eqeqeq: ["error", "smart"],
      "no-unused-vars": [
        "error",
        { varsIgnorePattern: "^_", argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "prefer-const": "error",
      "import/named": "error",
      "import/namespace": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { basePath: fromRoot("."), zones }],
    },
  },
];
