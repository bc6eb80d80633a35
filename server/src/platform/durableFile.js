import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";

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
