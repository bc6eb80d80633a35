import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { it } from "node:test";
import { EXPO_SETTINGS, fromRoot, run } from "../scripts/run.js";
import { removeFolder, scratchFolder } from "../server/test/support/programs.js";

it("exports the iOS and Android bundles", async (test) => {
  const folder = scratchFolder();
  test.after(() => removeFolder(folder));
  // Hermes's compiler does not ship for Arm Linux.
  const options = process.arch === "x64" ? [] : ["--no-bytecode"];
  await run("expo", ["export", "-p", "ios", "-p", "android", "--output-dir", folder, ...options], {
    cwd: fromRoot("mobile"),
    env: EXPO_SETTINGS,
    stdio: ["ignore", "ignore", "inherit"],
  });
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(folder, "metadata.json")));
  for (const platform of ["ios", "android"]) {
    assert.ok(
      fs.readFileSync(path.join(folder, fileMetadata[platform].bundle)).includes("Nothing waiting"),
    );
  }
});
