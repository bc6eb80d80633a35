// A scheduled backup with the wrong settings must not take the place of the last good one.
import fs from "node:fs/promises";
import path from "node:path";
import { holdsData } from "../../repositories/installation.js";
import { readManifest } from "./archive.js";

const FOLDER_PROBLEMS = { ENOENT: "does not exist", ENOTDIR: "does not exist" };

const refuseBadFolder = (folder) =>
  fs.access(folder + path.sep, fs.constants.W_OK).catch(({ code }) => {
    const problem = FOLDER_PROBLEMS[code] ?? "cannot be written to by the server's user";
    throw new Error(`The folder ${folder} ${problem}.`);
  });

/** Throws unless a backup may be written to `file`. Gives whether it would replace one. */
export const checkTarget = async (app, file) => {
  await refuseBadFolder(path.dirname(file));
  const existing = await fs.stat(file).catch(() => null);
  if (existing && !existing.isFile()) throw new Error(`${file} is not a file. Give a file's name.`);
  if (!(await holdsData(app.db))) {
    throw new Error(
      "This installation is empty, so nothing was written. Check DATA_DIR and DATABASE_URL.",
    );
  }
  if (!existing?.size) return false;
  const earlier = await readManifest(file).catch(({ code }) => {
    throw new Error(
      `${file} cannot be read (${code}), so it was not replaced. Give it to the server's user, or give another name.`,
    );
  });
  if (!earlier) throw new Error(`${file} is not a Team Inbox backup, so it was not replaced.`);
  // A move to PostgreSQL leaves the old embedded database behind, under the same key.
  if (app.embedded && earlier.database === "postgres") {
    throw new Error(
      `${file} is a backup of PostgreSQL, so it was not replaced. Set DATABASE_URL, or give another name.`,
    );
  }
  return true;
};
