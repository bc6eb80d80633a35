const path = require("node:path");

const UNCOMPILED = [
  ...["react-native", "@react-native", "expo", "@expo", "@react-navigation", "standard-navigation"],
  ...["@sentry/react-native", "@notifee", "@gorhom", "gifted-charts-core", "nativewind"],
  ...["immer", "react-redux", "@reduxjs", "react-error-boundary"],
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/**/*.test.js"],
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "./test/support/phone.js",
    "./test/support/hermes.js",
  ],
  setupFilesAfterEnv: ["./test/support/timers.js", "./test/support/styles.js"],
  resolver: "./test/support/resolver.js",
  moduleNameMapper: {
    "^#core/(.*)$": "<rootDir>/../core/src/$1.js",
    // Its React Native build uses a fetch that the preset stubs out.
    "^axios$": require.resolve("axios"),
    "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src/index.ts",
    "^react-native-linear-gradient$": "expo-linear-gradient",
    "^lucide-react-native/icons/(.*)$": `${path.dirname(require.resolve("lucide-react-native"))}/icons/$1.js`,
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = {
  projects: ["ios", "android"].map(project),
  globalSetup: "./test/support/compileStyles.js",
  testTimeout: 240_000,
};
