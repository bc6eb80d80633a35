import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";

const DRAFT = /\.[\da-f-]{36}\.part$/;

export const unless = (code) => (error) => {
  if (error.code !== code) throw error;
};

const syncFolder = async (folder) => {
  // Windows cannot open a folder.
  if (process.platform === "win32") return;
  const handle = await fs.open(folder);
  await handle.sync().finally(() => handle.close());
};

/**
 * Writes `source`, any iterable of bytes, for the owner's eyes only. Whatever fails or loses power,
 * the file is whole: as it was, or as written. A crash leaves its draft in `draftFolder`.
 */
export const writeDurably = async (
  file,
  source,
  { place = fs.rename, draftFolder = path.dirname(file) } = {},
) => {
  const draft = path.join(draftFolder, `${path.basename(file)}.${randomUUID()}.part`);
  try {
    const handle = await fs.open(draft, "wx", 0o600);
    await handle
      .writeFile(source)
      .then(() => handle.sync())
      .finally(() => handle.close());
    await place(draft, file);
    await syncFolder(path.dirname(file));
  } finally {
    await fs.rm(draft, { force: true });
  }
};

/** Clears the drafts that crashes left in `folder`, of the files whose names begin with `prefix`. */
export const removeDrafts = async (folder, olderThan, prefix = "") => {
  const names = (await fs.readdir(folder).catch(unless("ENOENT"))) ?? [];
  for (const name of names.filter((entry) => entry.startsWith(prefix) && DRAFT.test(entry))) {
    const draft = path.join(folder, name);
    const found = await fs.stat(draft).catch(unless("ENOENT"));
    if (found?.mtimeMs < olderThan) await fs.rm(draft, { force: true });
  }
};
