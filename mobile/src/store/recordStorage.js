import AsyncStorage from "@react-native-async-storage/async-storage";

const CACHE_RECORD = /^persist:account:[^:]+:cache\//;

const failureListeners = new Set();

/** Calls `listener` when something that a person wrote could not be saved. */
export const onSaveFailure = (listener) => void failureListeners.add(listener);

const reportFailure = () => failureListeners.forEach((listener) => listener());

const keysWhere = async (matches) => (await AsyncStorage.getAllKeys()).filter(matches);

// async-storage rejects an empty list.
const removeAll = async (keys) => keys.length > 0 && AsyncStorage.multiRemove(keys);

/** One damaged record must not cost the others. */
const parseRecord = (text) => {
  try {
    return JSON.parse(text) ?? undefined;
  } catch {
    return undefined;
  }
};

/**
 * A redux-persist storage that saves each record of a slice under a key of its own, and writes only
 * those that changed. No value outgrows Android's limit, and no tab overwrites another's records.
 * `split(state)` gives the records by id, and `join(records)` the state. A `disposable` slice
 * gives way when the storage is full, and does not follow other tabs.
 */
export const createRecordStorage = (key, { split, join, disposable }, currentState) => {
  const prefix = `persist:${key}/`;
  const isOurs = (storageKey) => storageKey.startsWith(prefix);
  const saved = new Map();
  let writing = Promise.resolve();

  const write = async (records) => {
    const changed = Object.entries(records).filter(([id, record]) => saved.get(id) !== record);
    const gone = [...saved.keys()].filter((id) => !(id in records));
    gone.forEach((id) => saved.delete(id));
    changed.forEach(([id, record]) => saved.set(id, record));
    const pairs = changed.map(([id, record]) => [prefix + id, JSON.stringify(record)]);
    try {
      await Promise.all([
        removeAll(gone.map((id) => prefix + id)),
        pairs.length > 0 && AsyncStorage.multiSet(pairs),
      ]);
    } catch (error) {
      // Whatever is on disk for these is unknown, so the next write covers them again.
      [...gone, ...changed.map(([id]) => id)].forEach((id) => saved.set(id, null));
      throw error;
    }
  };

  // Not the state that was handed over: another tab's record may have come in since.
  const writeLatest = () => write(split(currentState()));
  const makeRoomAndWrite = async () => {
    if (disposable) return;
    await removeAll(await keysWhere((storageKey) => CACHE_RECORD.test(storageKey)));
    await writeLatest();
  };

  return {
    getItem: async () => {
      const keys = await keysWhere(isOurs);
      for (const [storageKey, text] of keys.length > 0 ? await AsyncStorage.multiGet(keys) : []) {
        const record = parseRecord(text);
        if (record !== undefined) saved.set(storageKey.slice(prefix.length), record);
      }
      return join(Object.fromEntries(saved));
    },
    setItem: () => {
      writing = writing.then(writeLatest).catch(makeRoomAndWrite).catch(reportFailure);
      return writing;
    },
    removeItem: async () => {
      await writing;
      await removeAll(await keysWhere(isOurs));
    },
    /** Takes note of another tab's write, and gives `{ id, record }` if it was to this slice. */
    hear: (storageKey, text) => {
      if (disposable || !isOurs(storageKey)) return null;
      const [id, record] = [storageKey.slice(prefix.length), parseRecord(text)];
      if (record === undefined) saved.delete(id);
      else saved.set(id, record);
      return { id, record };
    },
  };
};
