import fs from "node:fs/promises";
import path from "node:path";

const MADE_BY_US = ["database", "files", "secret.key"];

/** Call before writing there: what root adds to another user's folder locks their server out. */
export const refuseRootIn = async (dataDir) => {
  if (process.getuid?.() !== 0) return;
  const find = (name) => fs.stat(path.join(dataDir, name)).catch(() => null);
  const made = (await Promise.all(MADE_BY_US.map(find))).filter(Boolean);
  const foreign = (made.length > 0 ? made : [await find("")]).find((entry) => entry?.uid);
  if (foreign) {
    throw new Error(
      `${dataDir} belongs to user ${foreign.uid}. Run as that user or, if the server runs as root, ` +
        "give root the folder with chown -R.",
    );
  }
};
