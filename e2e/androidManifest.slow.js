import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { it } from "node:test";
import { EXPO_SETTINGS, fromRoot, run } from "../scripts/run.js";
import { removeFolder, scratchFolder } from "../server/test/support/programs.js";

it("declares Stay connected as a lasting service in the Android project", async (test) => {
  const folder = scratchFolder();
  test.after(() => removeFolder(folder));
  const app = path.join(folder, "mobile");
  // A copy, because prebuild rewrites the project that it runs in.
  for (const part of ["package.json", "app.config.js", "assets", "plugins", "src/theme"]) {
    fs.cpSync(fromRoot("mobile", part), path.join(app, part), { recursive: true });
  }
  fs.copyFileSync(fromRoot("package.json"), path.join(folder, "package.json"));
  fs.symlinkSync(fromRoot("node_modules"), path.join(folder, "node_modules"));
  const template = fromRoot("node_modules/expo/template.tgz");
  await run("expo", ["prebuild", "-p", "android", "--no-install", "--template", template], {
    cwd: app,
    env: { ...EXPO_SETTINGS, CI: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });

  const main = path.join(app, "android/app/src/main");
  const manifest = fs.readFileSync(path.join(main, "AndroidManifest.xml"), "utf8");
  const [service] = manifest.match(
    /<service [^>]*app\.notifee\.core\.ForegroundService[^]*?<\/service>/,
  );
  assert.match(service, /android:foregroundServiceType="specialUse"/);
  assert.match(service, /tools:replace="android:foregroundServiceType"/);
  assert.match(service, /android:exported="false"/);
  assert.match(service, /PROPERTY_SPECIAL_USE_FGS_SUBTYPE/);
  assert.match(manifest, /xmlns:tools=/);
  for (const name of [
    "POST_NOTIFICATIONS",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_SPECIAL_USE",
  ]) {
    assert.ok(manifest.includes(`<uses-permission android:name="android.permission.${name}"/>`));
  }
  assert.ok(fs.existsSync(path.join(main, "res/drawable/ic_notification.xml")));
});
