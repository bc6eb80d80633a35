import { toIso } from "#core/time";
import { getMigrations } from "../../db/migrate.js";
import { readSnapshot } from "../../db/snapshot.js";
import { isMissingFile } from "../../platform/fileStore.js";
import { loadMasterKey } from "../../platform/masterKey.js";
import { FORMAT, MANIFEST, writeArchive } from "./archive.js";

/** Writes the database, the key and every file to one archive. */
export const backUp = async (app, { file }) => {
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
