import fs from "node:fs/promises";
import { openDatabase } from "./db/database.js";
import { createBus } from "./platform/bus.js";
import { refuseRootIn } from "./platform/dataFolder.js";
import { openFileStore } from "./platform/fileStore.js";
import { createJobs } from "./platform/jobs.js";
import { createLog } from "./platform/log.js";
import { keyFile, loadMasterKey, SHORTEST_KEY } from "./platform/masterKey.js";
import { importFolder } from "./platform/modules.js";
import { keyCheckOf, secretsFrom } from "./platform/secrets.js";
import { joinCluster } from "./realtime/cluster.js";
import { belongsToKey, claimKey } from "./repositories/installation.js";

const WRONG_KEY =
  "SECRET_KEY: this database was set up with another key. Use the DATA_DIR that holds its " +
  "secret.key, or set SECRET_KEY to that file's contents.";

const requireKey = async ({ config, db }) => {
  const key = await loadMasterKey(config);
  if (key.length < SHORTEST_KEY && !(await belongsToKey(db, keyCheckOf(key)))) {
    throw new Error(
      `${keyFile(config)} has under ${SHORTEST_KEY} characters. Put the installation's key back ` +
        "or, for a new installation, delete the file.",
    );
  }
  if (!(await claimKey(db, keyCheckOf(key)))) throw new Error(WRONG_KEY);
  return key;
};

/** The database, the job queue and the files. */
export const openStorage = async (config, { log = createLog(config.logLevel), inMemory } = {}) => {
  await fs.mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  if (!config.databaseUrl) await refuseRootIn(config.dataDir);
  const database = await openDatabase(config, { log, inMemory });
  const jobs = createJobs(database, log);
  const workers = await importFolder(new URL("./workers/", import.meta.url));
  await jobs.start(Object.assign({}, ...workers.map(({ queues }) => queues)));
  return {
    config,
    log,
    jobs,
    workers,
    db: database.db,
    embedded: database.embedded,
    files: await openFileStore(config),
    close: async () => {
      await jobs.stop();
      await database.close();
    },
  };
};

/**
 * What every service takes as its first argument. It serves nothing by itself, so commands use
 * it too. Tests pass a `clock` that they move, their own `log`, or `inMemory`.
 */
export const openApp = async (config, { clock = Date, ...options } = {}) => {
  const storage = await openStorage(config, options);
  const key = await requireKey(storage).catch(async (error) => {
    await storage.close();
    throw error;
  });
  const bus = createBus(storage.log);
  const leaveCluster = storage.embedded ? null : await joinCluster(config, bus, storage.log);
  return {
    ...storage,
    clock,
    secrets: secretsFrom(key),
    bus,
    listeners: await importFolder(new URL("./listeners/", import.meta.url)),
    close: async () => {
      await storage.close();
      await leaveCluster?.();
    },
  };
};
