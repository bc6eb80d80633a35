import { createReadStream, createWriteStream } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";

/** File contents by id, on the local disk. */
export const createFileStore = ({ dataDir }) => {
  const pathOf = (id) => path.join(dataDir, "files", id.slice(0, 2), id);
  const remove = (id) => fs.rm(pathOf(id), { force: true });
  return {
    remove,
    /** `source` is a stream or any async iterable of bytes. Nothing is left behind if it throws. */
    write: async (id, source) => {
      await fs.mkdir(path.dirname(pathOf(id)), { recursive: true });
      try {
        await pipeline(source, createWriteStream(pathOf(id), { mode: 0o600, flush: true }));
      } catch (error) {
        await remove(id);
        throw error;
      }
    },
    read: async (id) => createReadStream(pathOf(id)),
  };
};
