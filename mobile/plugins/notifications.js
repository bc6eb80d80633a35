const fs = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const SERVICE = "app.notifee.core.ForegroundService";
const PERMISSIONS = ["POST_NOTIFICATIONS", "FOREGROUND_SERVICE", "FOREGROUND_SERVICE_SPECIAL_USE"];

// Android draws a status bar icon from its outline alone, so the app's own would be a blank square.
const ICON = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="@android:color/white"
    android:pathData="M7,3h10a5,5 0,0 1,5 5v5a5,5 0,0 1,-5 5h-7l-5,4v-4.4a5,5 0,0 1,-3 -4.6v-5a5,5 0,0 1,5 -5z" />
</vector>
`;

// Notifee declares its service as a short one, which Android ends after three minutes.
const withLastingService = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const service = {
      $: {
        "android:name": SERVICE,
        "android:exported": "false",
        "android:foregroundServiceType": "specialUse",
        "tools:replace": "android:foregroundServiceType",
      },
      property: [
        {
          $: {
            "android:name": "android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE",
            "android:value":
              "Holds a connection to the business's own server, to notify of customers' messages without a push vendor",
          },
        },
      ],
    };
    const others = (application.service ?? []).filter(({ $ }) => $["android:name"] !== SERVICE);
    application.service = [...others, service];
    return mod;
  });

const withStatusBarIcon = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const resources = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res");
      await fs.mkdir(path.join(resources, "drawable"), { recursive: true });
      await fs.writeFile(path.join(resources, "drawable/ic_notification.xml"), ICON);
      return mod;
    },
  ]);

module.exports = (config) =>
  AndroidConfig.Permissions.withPermissions(
    withStatusBarIcon(withLastingService(config)),
    PERMISSIONS.map((name) => `android.permission.${name}`),
  );
