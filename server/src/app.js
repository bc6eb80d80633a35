import fs from "node:fs/promises";
import path from "node:path";
import { openDatabase } from "./db/database.js";
import { createBus } from "./platform/bus.js";
import { createFileStore } from "./platform/fileStore.js";
import { createJobs } from "./platform/jobs.js";
import { createLog } from "./platform/log.js";
import { importFolder } from "./platform/modules.js";
import { loadSecrets } from "./platform/secrets.js";
import { joinCluster } from "./realtime/cluster.js";

/**
 * What every service takes as its first argument. It serves nothing by itself, so commands use
 * it too. Tests pass a `clock` that they move, their own `log`, or `inMemory`.
 */
export const openApp = async (config, { clock = Date, log, inMemory = false } = {}) => {
  log ??= createLog(config.logLevel);
  await fs.mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const secrets = await loadSecrets(config.dataDir);
  const database = await openDatabase({
    databaseUrl: config.databaseUrl,
    directory: inMemory ? undefined : path.join(config.dataDir, "database"),
    log,
  });
  const bus = createBus(log);
  const jobs = createJobs(database, log);
  const workers = await importFolder(new URL("./workers/", import.meta.url));
  await jobs.start(Object.assign({}, ...workers.map(({ queues }) => queues)));
  const leaveCluster = database.embedded ? null : await joinCluster(config, bus, log);

  return {
    config,
    clock,
    log,
    secrets,
    bus,
    jobs,
    workers,
    db: database.db,
    embedded: database.embedded,
    files: createFileStore(config),
    listeners: await importFolder(new URL("./listeners/", import.meta.url)),
    close: async () => {
      await jobs.stop();
      await leaveCluster?.();
      await database.close();
    },
  };
};
