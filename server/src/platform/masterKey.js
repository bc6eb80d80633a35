import fs from "node:fs/promises";
import path from "node:path";
import { writeDurably } from "./durableFile.js";
import { randomToken } from "./secrets.js";

const keyFile = ({ dataDir }) => path.join(dataDir, "secret.key");

const unless = (code) => (error) => {
  if (error.code !== code) throw error;
};

/** `SECRET_KEY`, or else the key in the data folder, which the first start makes. */
export const loadMasterKey = async (config) => {
  const known =
    config.secretKey ?? (await fs.readFile(keyFile(config), "utf8").catch(unless("ENOENT")));
  if (known) return known.trim();
  // Linking fails if another process got there first, so all end up with one whole key.
  await writeDurably(keyFile(config), [randomToken()], { place: fs.link }).catch(unless("EEXIST"));
  return fs.readFile(keyFile(config), "utf8");
};

export const replaceMasterKey = (config, key) => writeDurably(keyFile(config), [key]);
