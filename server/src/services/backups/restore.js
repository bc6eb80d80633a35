import { json, text } from "node:stream/consumers";
import { id as uuid } from "#core/schemas/common";
import { getMigrations } from "../../db/migrate.js";
import { writeSnapshot } from "../../db/snapshot.js";
import { replaceMasterKey } from "../../platform/masterKey.js";
import { listFileIds } from "../../repositories/files.js";
import { holdsData, isInUse } from "../../repositories/installation.js";
import { FORMAT, MANIFEST, readArchive } from "./archive.js";

const readManifest = async (entries, file) => {
  const { value: first } = await entries.next().catch((error) => {
    if (error.code === "ENOENT") throw new Error(`${file} does not exist.`);
    return {};
  });
  const manifest = first?.header.name === MANIFEST ? await json(first).catch(() => null) : null;
  if (!manifest?.format) throw new Error(`${file} is not a Team Inbox backup.`);
  const known = await getMigrations();
  if (manifest.format > FORMAT || manifest.migrations.some((name) => !(name in known))) {
    throw new Error(`${file} was made by a newer Team Inbox. Upgrade, then restore it.`);
  }
  return manifest;
};

const refuseUnlessFree = async ({ config, db }, { secretKey }, replace) => {
  if (await isInUse(db)) throw new Error("Stop every server on this database, then restore.");
  if (!replace && (await holdsData(db))) {
    throw new Error("This installation already holds data. Add --replace to overwrite it.");
  }
  if (config.secretKey && config.secretKey.trim() !== secretKey) {
    throw new Error("SECRET_KEY is not the backup's key. Unset it; the key goes into DATA_DIR.");
  }
};

/** Nothing changes unless the whole backup can be read. `app` is opened with no key and no bus. */
export const restore = async (app, { file, replace }) => {
  const entries = readArchive(file);
  const manifest = await readManifest(entries, file);
  await refuseUnlessFree(app, manifest, replace);
  const replacedFiles = new Set(await listFileIds(app.db));

  const load = async (addPage, tx) => {
    for await (const entry of entries) {
      const [folder, name] = entry.header.name.split("/");
      if (folder === "files") {
        await app.files.write(uuid.parse(name), entry);
        replacedFiles.delete(name);
      } else if (name === "jobs") {
        for (const job of await json(entry)) await app.jobs.enqueue(tx, job.name, [job.data]);
      } else await addPage(name, await text(entry));
    }
  };
  await writeSnapshot(app.db, manifest.migrations, load).catch((cause) => {
    throw new Error(`${file} could not be restored, and nothing was changed: ${cause.message}`);
  });
  await replaceMasterKey(app.config, manifest.secretKey);
  for (const id of replacedFiles) await app.files.remove(id);
  return { file, createdAt: manifest.createdAt };
};
