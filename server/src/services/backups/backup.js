import fs from "node:fs/promises";
import path from "node:path";
import { toIso } from "#core/time";
import { getMigrations } from "../../db/migrate.js";
import { readSnapshot } from "../../db/snapshot.js";
import { isMissingFile } from "../../platform/fileStore.js";
import { loadMasterKey } from "../../platform/masterKey.js";
import { holdsData } from "../../repositories/installation.js";
import { FORMAT, MANIFEST, writeArchive } from "./archive.js";

const refuseBadTarget = async ({ db }, file) => {
  const [folder, existing] = await Promise.all(
    [path.dirname(file), file].map((place) => fs.stat(place).catch(() => null)),
  );
  if (!folder?.isDirectory()) throw new Error(`The folder ${path.dirname(file)} does not exist.`);
  if (existing && !existing.isFile()) throw new Error(`${file} is not a file. Give a file's name.`);
  // Run from the wrong folder, as by cron, the command finds a new installation.
  if (existing?.size > 0 && !(await holdsData(db))) {
    throw new Error(
      `This installation is empty, so ${file} was not replaced. Check DATA_DIR and DATABASE_URL.`,
    );
  }
};

/** Writes the database, the key and every file to one archive. */
export const backUp = async (app, { file }) => {
  await refuseBadTarget(app, file);
  const files = [];
  const missingFiles = [];
  await writeArchive(file, async (add) => {
    const manifest = {
      format: FORMAT,
      createdAt: toIso(app.clock.now()),
      migrations: Object.keys(await getMigrations()),
      secretKey: await loadMasterKey(app.config),
    };
    await add(MANIFEST, JSON.stringify(manifest));
    let page = 0;
    await readSnapshot(app.db, (table, json) => {
      if (table === "files") files.push(...JSON.parse(json).map(({ id, size }) => ({ id, size })));
      return add(`rows/${table}/${page++}.json`, json);
    });
    for (const { id, size } of files) {
      const content = await app.files.read(id).catch((error) => {
        if (!isMissingFile(error)) throw error;
        missingFiles.push(id);
      });
      if (content) await add(`files/${id}`, content, size);
    }
  });
  return { file, format: FORMAT, files: files.length - missingFiles.length, missingFiles };
};
