import fs from "node:fs/promises";
import { Migrator } from "kysely";

const FOLDER = new URL("./migrations/", import.meta.url);

/** Each migration by its name, oldest first. */
export const getMigrations = async () => {
  const files = (await fs.readdir(FOLDER)).sort();
  const load = async (file) => [file.replace(/\.js$/, ""), await import(new URL(file, FOLDER))];
  return Object.fromEntries(await Promise.all(files.map(load)));
};

export const migrate = async (db) => {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
};
