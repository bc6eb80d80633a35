import fs from "node:fs/promises";
import path from "node:path";

const MADE_BY_US = ["database", "files", "secret.key"];

/** Call before writing there: what root adds to another user's folder locks their server out. */
export const refuseRootIn = async (dataDir) => {
  if (process.getuid?.() !== 0) return;
  for (const name of MADE_BY_US) {
    const found = await fs.stat(path.join(dataDir, name)).catch(() => null);
    if (found?.uid) {
      throw new Error(
        `${dataDir} holds the data of user ${found.uid}. Run as that user, not root.`,
      );
    }
  }
};
