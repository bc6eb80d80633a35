import fs from "node:fs/promises";
import path from "node:path";
import { refuseRootIn } from "./dataFolder.js";
import { removeDrafts, writeDurably } from "./durableFile.js";

const onDisk = ({ dataDir }) => {
  const folder = path.join(dataDir, "files");
  const pathOf = (id) => path.join(folder, id.slice(0, 2), id);
  return {
    write: async (id, source) => {
      await refuseRootIn(dataDir);
      await fs.mkdir(path.dirname(pathOf(id)), { recursive: true });
      await writeDurably(pathOf(id), source, { draftFolder: folder });
    },
    read: async (id) => (await fs.open(pathOf(id))).createReadStream(),
    remove: (id) => fs.rm(pathOf(id), { force: true }),
    removeDrafts: (olderThan) => removeDrafts(folder, olderThan),
  };
};

/**
 * File contents by id. `write(id, source)` takes any async iterable of bytes, and leaves nothing
 * behind if it throws. `read(id)` gives a stream. `removeDrafts(olderThan)` clears the writes
 * that a crash cut off.
 */
export const openFileStore = async (config) =>
  // Its library takes tens of megabytes, which other installations need not spend.
  config.s3Bucket ? (await import("./bucket.js")).inBucket(config) : onDisk(config);

export const isMissingFile = (error) => error.code === "ENOENT" || error.name === "NoSuchKey";
