import fs from "node:fs/promises";
import path from "node:path";
import { refuseRootIn } from "./dataFolder.js";
import { unless, writeDurably } from "./durableFile.js";
import { randomToken } from "./secrets.js";

export const SHORTEST_KEY = 32;

export const keyFile = ({ dataDir }) => path.join(dataDir, "secret.key");

export const readKeyFile = async (config) =>
  (await fs.readFile(keyFile(config), "utf8").catch(unless("ENOENT")))?.trim();

/** `SECRET_KEY`, or else the key in the data folder, which the first start makes. */
export const loadMasterKey = async (config) => {
  const known = config.secretKey?.trim() ?? (await readKeyFile(config));
  if (known !== undefined) return known;
  await refuseRootIn(config.dataDir);
  // Linking fails if another process got there first, so all end up with one whole key.
  await writeDurably(keyFile(config), [randomToken()], { place: fs.link }).catch(unless("EEXIST"));
  return readKeyFile(config);
};

/**
 * Puts `key` in the data folder once `change()` has succeeded. It is on disk before the change
 * begins, so that no room or no permission changes nothing. Another key is kept beside it.
 */
export const replaceMasterKey = async (config, key, change) => {
  if ((await readKeyFile(config)) === key) return change();
  const place = async (draft, file) => {
    await change();
    await fs.link(file, `${file}.${Date.now()}`).catch(unless("ENOENT"));
    await fs.rename(draft, file);
  };
  await writeDurably(keyFile(config), [key], { place });
};
