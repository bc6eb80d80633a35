import path from "node:path";
import { openStorage } from "../../app.js";
import { readConfig } from "../../platform/config.js";
import { refuseRootIn } from "../../platform/dataFolder.js";
import { backUp } from "../../services/backups/backup.js";
import { restore } from "../../services/backups/restore.js";
import { refuseIfServed } from "../control.js";
import { perform, print } from "../perform.js";

const describeBackup = ({ file, files, missingFiles }) =>
  [
    `Wrote ${file}, with ${files} stored files. It holds the secret key, so keep it safe.`,
    ...missingFiles.map((id) => `File ${id} is not in storage, and was left out.`),
  ].join("\n");

const describeRestore = ({ createdAt }) => `Restored the backup of ${createdAt}.`;

export const operations = { backUp };

export const register = (program) => {
  program
    .command("backup")
    .description("write the database, the files and the key to one file")
    .argument("<file>")
    .option("--allow-missing", "succeed even if stored files are lost")
    .action(async (file, { allowMissing }, command) => {
      const input = { file: path.resolve(file), allowMissing };
      const { missingFiles } = await perform(command, backUp, input, describeBackup);
      if (missingFiles.length === 0 || allowMissing) return;
      console.error("The backup lacks files. If they are lost for good, add --allow-missing.");
      process.exitCode = 1;
    });

  program
    .command("restore")
    .description("load a backup, with the server stopped")
    .argument("<file>")
    .option("--replace", "overwrite the data that is here")
    .action(async (file, { replace }, command) => {
      const config = readConfig(process.env);
      await refuseIfServed(config);
      await refuseRootIn(config.dataDir);
      const storage = await openStorage(config);
      const result = await restore(storage, { file, replace }).finally(storage.close);
      print(command, result, describeRestore);
    });
};
