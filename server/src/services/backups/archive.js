// A backup is a gzipped tar of manifest.json, then rows/<table>/<page>.json, then files/<id>.
import { createReadStream } from "node:fs";
import { json } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import tar from "tar-stream";
import { writeDurably } from "../../platform/durableFile.js";

export const FORMAT = 1;
export const MANIFEST = "manifest.json";

/** `fill(add)` calls `add(name, bytes)`, or `add(name, stream, size)`, for each entry in turn. */
export const writeArchive = async (file, fill) => {
  const pack = tar.pack();
  const add = (name, source, size) =>
    new Promise((resolve, reject) => {
      const done = (error) => (error ? reject(error) : resolve());
      if (size === undefined) return pack.entry({ name, mode: 0o600 }, source, done);
      pipeline(source, pack.entry({ name, size, mode: 0o600 }, done)).catch(reject);
    });
  // The fastest level, as the embedded database serves nobody else while its rows are read.
  const writing = pipeline(pack, createGzip({ level: 1 }), (bytes) => writeDurably(file, bytes));
  const filling = fill(add).then(
    () => pack.finalize(),
    (error) => pack.destroy(error),
  );
  await writing.finally(() => filling);
};

/** Each entry is a stream with a `header`. The iteration throws if the file is cut or damaged. */
export const readArchive = (file) => {
  const entries = tar.extract();
  pipeline(createReadStream(file), createGunzip(), entries).catch((error) =>
    entries.destroy(error),
  );
  return entries[Symbol.asyncIterator]();
};

/** Throws if the file is cut or damaged. */
export const verifyArchive = async (file) => {
  for await (const entry of readArchive(file)) entry.resume();
};

/** Null if the file is no backup. */
export const readManifest = async (file) => {
  try {
    for await (const first of readArchive(file)) {
      const manifest = first.header.name === MANIFEST && (await json(first));
      return manifest?.format ? manifest : null;
    }
  } catch (error) {
    // A file that cannot be opened may well be one.
    if (error.syscall) throw error;
  }
  return null;
};
