import AsyncStorage from "@react-native-async-storage/async-storage";
import { configureStore, createAction } from "@reduxjs/toolkit";
import { persistReducer, persistStore } from "redux-persist";
import { onOtherTabWrite } from "../device/otherTabs";
import { createRecordStorage } from "./recordStorage";

// Raise this, and give `persistReducer` a `migrate`, when a slice's stored shape changes.
const FORMAT_VERSION = 1;

const writtenElsewhere = createAction("writtenElsewhere");

const followingOtherTabs =
  ({ name, reducer, records: { split, join } }) =>
  (state, action) => {
    if (!writtenElsewhere.match(action) || action.payload.name !== name)
      return reducer(state, action);
    const { id, record } = action.payload;
    const { [id]: _replaced, ...others } = split(state);
    return join(record === undefined ? others : { ...others, [id]: record });
  };

/**
 * A store whose slices are each saved under a key of their own, or with `records`, under one key
 * for each record.
 */
export const createPersistedStore = (prefix, slices) => {
  const recordStorages = new Map();

  const persisted = (slice) => {
    const { name, reducer, records } = slice;
    const key = `${prefix}:${name}`;
    // After a time-out redux-persist would start empty, and overwrite what is stored.
    const options = { key, version: FORMAT_VERSION, timeout: 0 };
    if (!records) return persistReducer({ storage: AsyncStorage, ...options }, reducer);
    const storage = createRecordStorage(key, records, () => store.getState()[name]);
    recordStorages.set(name, storage);
    return persistReducer(
      { storage, serialize: false, deserialize: false, ...options },
      followingOtherTabs(slice),
    );
  };

  const store = configureStore({
    reducer: Object.fromEntries(slices.map((slice) => [slice.name, persisted(slice)])),
    middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
  });
  let persistor;
  const ready = new Promise((resolve) => (persistor = persistStore(store, null, resolve)));

  const followOtherTabs = () =>
    onOtherTabWrite((storageKey, text) =>
      recordStorages.forEach((storage, name) => {
        const change = storage.hear(storageKey, text);
        if (change) store.dispatch(writtenElsewhere({ name, ...change }));
      }),
    );

  return { store, persistor, ready, followOtherTabs };
};
