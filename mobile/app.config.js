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
    },
  },
  android: {
    package: "org.teaminbox.app",
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: PALETTES.dark.page },
    // The cache holds customers' messages.
    allowBackup: false,
    blockedPermissions: [
      "SYSTEM_ALERT_WINDOW",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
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
    "@sentry/react-native/expo",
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
