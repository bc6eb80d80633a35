import fs from "node:fs/promises";

/** Every module in a folder, in name order. Adding a route, worker or command is adding a file. */
export const importFolder = async (folderUrl) => {
  const files = (await fs.readdir(folderUrl)).filter((file) => file.endsWith(".js")).sort();
  return Promise.all(files.map((file) => import(new URL(file, folderUrl))));
};

/** State that belongs to one running app, made on first use. */
export const perApp = (create) => {
  const states = new WeakMap();
  return (app) => {
    if (!states.has(app)) states.set(app, create(app));
    return states.get(app);
  };
};
