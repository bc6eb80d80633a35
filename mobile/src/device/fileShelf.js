import { Directory, File, Paths } from "expo-file-system";

// A name may come from a stranger. Its end is kept, as the extension picks the app that opens it.
const safeName = (name) =>
  [...name.replace(/[^\p{L}\p{M}\p{N}._-]+/gu, "_")].slice(-60).join("").replace(/^\.+/, "") ||
  "file";

const removeIfThere = (place) => place.exists && place.delete();

/**
 * Files kept on the device, each known by `{ key, name, mime }`. The system may empty a shelf that
 * is not `durable`.
 */
export const openShelf = (shelfName, { durable }) => {
  const root = () => new Directory(durable ? Paths.document : Paths.cache, safeName(shelfName));
  // A folder each, so that a shared file has its own name.
  const folderOf = (key) => new Directory(root(), key);
  const placeOf = ({ key, name }) => new File(folderOf(key), safeName(name));

  const put = async (file, write) => {
    folderOf(file.key).create({ intermediates: true, idempotent: true });
    // A write that breaks off must not pass for the whole file.
    const partial = new File(folderOf(file.key), ".partial");
    await write(partial);
    await partial.move(placeOf(file), { overwrite: true });
  };

  const uriOf = async (file) => (placeOf(file).exists ? placeOf(file).uri : null);

  return {
    uriOf,
    add: (file, uri) => put(file, (place) => new File(uri).copy(place, { overwrite: true })),
    download: (file, url, headers) =>
      put(file, (place) => File.downloadFileAsync(url, place, { headers, idempotent: true })),
    /** What FormData takes, or null if the file is gone. React Native streams it from disk. */
    formPartOf: async (file) => {
      const uri = await uriOf(file);
      return uri && { uri, name: safeName(file.name), type: file.mime };
    },
    list: async () =>
      (root().exists ? root().list() : []).map((folder) => ({
        key: folder.name,
        size: folder.size,
        savedAt: folder.info().modificationTime,
      })),
    remove: async (key) => removeIfThere(folderOf(key)),
    clear: async () => removeIfThere(root()),
  };
};

export const sizeAt = async (uri) => new File(uri).size;
