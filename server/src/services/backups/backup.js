import path from "node:path";
import { HOUR, toIso } from "#core/time";
import { getMigrations } from "../../db/migrate.js";
import { readSnapshot } from "../../db/snapshot.js";
import { removeDrafts } from "../../platform/durableFile.js";
import { isMissingFile } from "../../platform/fileStore.js";
import { loadMasterKey } from "../../platform/masterKey.js";
import { findFile } from "../../repositories/files.js";
import { FORMAT, MANIFEST, writeArchive } from "./archive.js";
import { checkTarget } from "./target.js";

const ofRecordedSize = async function* (content, { id, size }) {
  let length = 0;
  for await (const chunk of content) {
    length += chunk.length;
    yield chunk;
  }
  if (length !== size) {
    throw new Error(`Stored file ${id} has ${length} bytes, not ${size}. Repair or delete it.`);
  }
};

const addFiles = async (app, add, listed) => {
  const absent = [];
  for (const file of listed) {
    const content = await app.files.read(file.id).catch((error) => {
      if (!isMissingFile(error)) throw error;
      absent.push(file);
    });
    if (content) await add(`files/${file.id}`, ofRecordedSize(content, file), file.size);
  }
  const missingFiles = [];
  // A file whose row has gone too was only deleted after the rows were read.
  for (const { businessId, id } of absent) {
    if (await findFile(app.db, businessId, id)) missingFiles.push(id);
  }
  return { files: listed.length - absent.length, missingFiles };
};

const addRows = async (db, add) => {
  const files = [];
  let page = 0;
  await readSnapshot(db, (table, json) => {
    for (const { id, size, business_id: businessId } of table === "files" ? JSON.parse(json) : []) {
      files.push({ id, size, businessId });
    }
    return add(`rows/${table}/${page++}.json`, json);
  });
  return files;
};

/** Writes the database, the key and every file to one archive. */
export const backUp = async (app, { file, allowMissing }) => {
  const replacing = await checkTarget(app, file);
  await removeDrafts(path.dirname(file), Date.now() - HOUR, `${path.basename(file)}.`);
  let outcome;
  await writeArchive(file, async (add) => {
    const manifest = {
      format: FORMAT,
      createdAt: toIso(app.clock.now()),
      database: app.embedded ? "embedded" : "postgres",
      migrations: Object.keys(await getMigrations()),
      secretKey: await loadMasterKey(app.config),
    };
    await add(MANIFEST, JSON.stringify(manifest));
    outcome = await addFiles(app, add, await addRows(app.db, add));
    if (replacing && !allowMissing && outcome.files === 0 && outcome.missingFiles.length > 0) {
      throw new Error(
        `No stored file was found, so ${file} was not replaced. Check DATA_DIR and the S3 settings, ` +
          "or add --allow-missing.",
      );
    }
  });
  return { file, format: FORMAT, ...outcome };
};
