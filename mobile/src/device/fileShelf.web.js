import { clear, createStore, del, entries, get, set } from "idb-keyval";
import { inertType } from "#core/files";

const blobAt = async (uri) => (await fetch(uri)).blob();

export const openShelf = (shelfName) => {
  const shelf = createStore(shelfName, "files");
  const uris = new Map();

  // Read in full, because a picked file is only a pointer to one that may change or go.
  const put = async ({ key }, response) => {
    if (!response.ok) throw new Error(`The file's address answered ${response.status}`);
    await set(key, { blob: await response.blob(), savedAt: Date.now() }, shelf);
  };

  const blobOf = async ({ key }, type) => {
    const blob = (await get(key, shelf))?.blob;
    return blob?.slice(0, blob.size, type) ?? null;
  };

  const forget = (key) => {
    URL.revokeObjectURL(uris.get(key));
    uris.delete(key);
  };

  return {
    uriOf: async (file) => {
      // A blob's address has the app's own origin, so its type must be one that cannot run.
      const blob = await blobOf(file, inertType(file.mime));
      if (blob && !uris.has(file.key)) uris.set(file.key, URL.createObjectURL(blob));
      return blob && uris.get(file.key);
    },
    add: async (file, uri) => put(file, await fetch(uri)),
    download: async (file, url, headers) => put(file, await fetch(url, { headers })),
    formPartOf: (file) => blobOf(file, file.mime),
    list: async () =>
      (await entries(shelf)).map(([key, { blob, savedAt }]) => ({ key, size: blob.size, savedAt })),
    remove: (key) => {
      forget(key);
      return del(key, shelf);
    },
    clear: () => {
      [...uris.keys()].forEach(forget);
      return clear(shelf);
    },
  };
};

export const sizeAt = async (uri) => (await blobAt(uri)).size;
