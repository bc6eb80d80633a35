const { version } = require("../package.json");
const { PALETTES } = require("./src/theme/palettes");

module.exports = {
  name: "Team Inbox",
  slug: "team-inbox",
  version,
  scheme: "teaminbox",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: "org.teaminbox.app",
    supportsTablet: true,
    infoPlist: {
      NSCameraUsageDescription: "Take a photo to send to a customer.",
      NSPhotoLibraryUsageDescription: "Choose a photo to send to a customer.",
      // For the share sheet's "Save Image".
      NSPhotoLibraryAddUsageDescription: "Save a photo from a chat.",
      NSLocalNetworkUsageDescription: "Reach your Team Inbox server when it is on this network.",
    },
  },
  android: {
    package: "org.teaminbox.app",
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: PALETTES.dark.sheet,
    },
    // The cache holds customers' messages.
    allowBackup: false,
    // Libraries ask for these, for features that the app does not use.
    blockedPermissions: [
      "SYSTEM_ALERT_WINDOW",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "ACCESS_WIFI_STATE",
      "ACCESS_NOTIFICATION_POLICY",
      "RECEIVE_BOOT_COMPLETED",
      "SCHEDULE_EXACT_ALARM",
    ].map((name) => `android.permission.${name}`),
  },
  web: { bundler: "metro", output: "single", favicon: "./assets/icon.png" },
  plugins: [
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/mark.png",
        imageWidth: 200,
        backgroundColor: PALETTES.light.page,
        dark: { backgroundColor: PALETTES.dark.page },
      },
    ],
    "@react-native-community/datetimepicker",
    // It uploads source maps, and without a token would fail every release build.
    ...(process.env.SENTRY_AUTH_TOKEN ? ["@sentry/react-native/expo"] : []),
    "./plugins/notifications",
    [
      "expo-build-properties",
      // Notifee ships its Android core inside its package.
      {
        android: { extraMavenRepos: ["../../../node_modules/@notifee/react-native/android/libs"] },
      },
    ],
  ],
};
