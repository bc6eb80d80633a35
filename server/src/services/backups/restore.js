import fs from "node:fs/promises";
import { json, text } from "node:stream/consumers";
import { id as uuid } from "#core/schemas/common";
import { getMigrations } from "../../db/migrate.js";
import { writeSnapshot } from "../../db/snapshot.js";
import { keyFile, readKeyFile, replaceMasterKey } from "../../platform/masterKey.js";
import { keyCheckOf } from "../../platform/secrets.js";
import { listFileIds } from "../../repositories/files.js";
import { belongsToKey, holdsData, isInUse } from "../../repositories/installation.js";
import { FORMAT, readArchive, readManifest, verifyArchive } from "./archive.js";

const requireManifest = async (file) => {
  const found = await fs.stat(file).catch((error) => {
    throw error.code === "ENOENT" ? new Error(`${file} does not exist.`) : error;
  });
  if (!found.isFile()) throw new Error(`${file} is not a file. Give a file's name.`);
  const manifest = await readManifest(file);
  if (!manifest) throw new Error(`${file} is not a Team Inbox backup.`);
  const known = await getMigrations();
  if (manifest.format > FORMAT || manifest.migrations.some((name) => !(name in known))) {
    throw new Error(`${file} was made by a newer Team Inbox. Upgrade, then restore it.`);
  }
  return manifest;
};

const refuseIfInUse = async (db) => {
  if (await isInUse(db)) throw new Error("Stop every server on this database, then restore.");
};

const refuseToOverwrite = async ({ config, db }, secretKey) => {
  if (await holdsData(db)) {
    throw new Error("This installation already holds data. Add --replace to overwrite it.");
  }
  const key = await readKeyFile(config);
  if (key && key !== secretKey && !(await belongsToKey(db, keyCheckOf(key)))) {
    throw new Error(
      `${keyFile(config)} is the key of another database. Choose another DATA_DIR, or add --replace.`,
    );
  }
};

const loadInto = (app, file) => async (addPage, tx) => {
  await app.jobs.clear(tx);
  for await (const entry of readArchive(file)) {
    const [folder, name] = entry.header.name.split("/");
    if (folder === "files") await app.files.write(uuid.parse(name), entry);
    else if (folder !== "rows") entry.resume();
    else if (name !== "jobs") await addPage(name, await text(entry));
    else for (const job of await json(entry)) await app.jobs.enqueue(tx, job.name, [job.data]);
  }
};

/** Nothing changes unless the whole backup can be read. `app` is opened with no key and no bus. */
export const restore = async (app, { file, replace }) => {
  const { config, db } = app;
  const { secretKey, migrations, createdAt } = await requireManifest(file);
  await refuseIfInUse(db);
  if (!replace) await refuseToOverwrite(app, secretKey);
  if (config.secretKey && config.secretKey.trim() !== secretKey) {
    throw new Error("SECRET_KEY is not the backup's key. Unset it; the key goes into DATA_DIR.");
  }
  const unchanged = (cause) => {
    throw new Error(`${file} could not be restored, and nothing was changed: ${cause.message}`);
  };
  // Files are written outside the transaction, and gzip's checksum comes only at the very end.
  await verifyArchive(file).catch(unchanged);

  const earlierFiles = await listFileIds(db);
  const steps = { load: loadInto(app, file), beforeCommit: refuseIfInUse };
  await replaceMasterKey(config, secretKey, () =>
    writeSnapshot(db, migrations, steps).catch(unchanged),
  );
  // By the rows, not the entries: a backup may name a file that it could not read.
  const kept = new Set(await listFileIds(db));
  for (const id of earlierFiles) if (!kept.has(id)) await app.files.remove(id);
  return { file, createdAt };
};
