import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { after, before, it } from "node:test";
import { EXPO_SETTINGS, fromRoot, run } from "../scripts/run.js";
import { removeFolder, scratchFolder } from "../server/test/support/programs.js";

const folder = scratchFolder();
const app = path.join(folder, "mobile");
const read = (file) => fs.readFileSync(path.join(app, file), "utf8");
const androidManifest = () => read("android/app/src/main/AndroidManifest.xml");

before(async () => {
  // A copy, because prebuild rewrites the project that it runs in.
  for (const part of ["package.json", "app.config.js", "assets", "plugins", "src/theme"]) {
    fs.cpSync(fromRoot("mobile", part), path.join(app, part), { recursive: true });
  }
  fs.copyFileSync(fromRoot("package.json"), path.join(folder, "package.json"));
  fs.symlinkSync(fromRoot("node_modules"), path.join(folder, "node_modules"));
  const template = fromRoot("node_modules/expo/template.tgz");
  await run("expo", ["prebuild", "--no-install", "--template", template], {
    cwd: app,
    env: { ...EXPO_SETTINGS, CI: "1", SENTRY_AUTH_TOKEN: "" },
    stdio: ["ignore", "ignore", "inherit"],
  });
});

after(() => removeFolder(folder));

it("declares Stay connected as a lasting service in the Android project", () => {
  const manifest = androidManifest();
  const [service] = manifest.match(
    /<service [^>]*app\.notifee\.core\.ForegroundService[^]*?<\/service>/,
  );
  assert.match(service, /android:foregroundServiceType="specialUse"/);
  assert.match(service, /tools:replace="android:foregroundServiceType"/);
  assert.match(service, /android:exported="false"/);
  assert.match(service, /PROPERTY_SPECIAL_USE_FGS_SUBTYPE/);
  assert.match(manifest, /xmlns:tools=/);
  assert.match(read("android/app/src/main/res/drawable/ic_notification.xml"), /^<vector/);
});

it("asks Android only for what the app uses, and removes what libraries would add", () => {
  const named = (ending) =>
    [...androidManifest().matchAll(new RegExp(`android\\.permission\\.(\\w+)"${ending}`, "g"))]
      .map(([, name]) => name)
      .sort();
  assert.deepEqual(named("/>"), [
    ...["FOREGROUND_SERVICE", "FOREGROUND_SERVICE_SPECIAL_USE"],
    ...["INTERNET", "POST_NOTIFICATIONS", "VIBRATE"],
  ]);
  assert.deepEqual(named(' tools:node="remove"'), [
    ...["ACCESS_NOTIFICATION_POLICY", "ACCESS_WIFI_STATE", "READ_EXTERNAL_STORAGE"],
    ...["RECEIVE_BOOT_COMPLETED", "SCHEDULE_EXACT_ALARM", "SYSTEM_ALERT_WINDOW"],
    "WRITE_EXTERNAL_STORAGE",
  ]);
  assert.match(androidManifest(), /android:allowBackup="false"/);
  assert.doesNotMatch(androidManifest(), /usesCleartextTraffic/);
});

it("gives iOS a reason of our own for each permission", () => {
  const reasons = read("ios/TeamInbox/Info.plist").matchAll(
    /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)<\/string>/g,
  );
  assert.deepEqual(Object.fromEntries([...reasons].map(([, name, reason]) => [name, reason])), {
    Camera: "Take a photo to send to a customer.",
    LocalNetwork: "Reach your Team Inbox server when it is on this network.",
    PhotoLibrary: "Choose a photo to send to a customer.",
    PhotoLibraryAdd: "Save a photo from a chat.",
  });
});

it("has the link scheme, icon and splash screen on both phones", () => {
  assert.match(androidManifest(), /<data android:scheme="teaminbox"\/>/);
  assert.match(read("ios/TeamInbox/Info.plist"), /<string>teaminbox<\/string>/);
  assert.match(read("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml"), /<monochrome /);
  assert.match(read("android/app/src/main/res/values/styles.xml"), /splashscreen_logo/);
  assert.match(read("ios/TeamInbox/Images.xcassets/AppIcon.appiconset/Contents.json"), /1024.*png/);
  assert.match(read("ios/TeamInbox/SplashScreen.storyboard"), /SplashScreenLogo/);
});

it("builds without a Sentry account", () => {
  assert.doesNotMatch(read("android/app/build.gradle"), /sentry/i);
  assert.doesNotMatch(read("ios/TeamInbox.xcodeproj/project.pbxproj"), /sentry/i);
});
