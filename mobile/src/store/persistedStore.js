import AsyncStorage from "@react-native-async-storage/async-storage";
import { configureStore } from "@reduxjs/toolkit";
import { persistReducer, persistStore } from "redux-persist";

// Raise this, and give `persistReducer` a `migrate`, when a slice's stored shape changes.
const FORMAT_VERSION = 1;

/**
 * A store whose slices are each saved under a key of their own, so that a keystroke in a draft
 * does not rewrite the cache. A slice's `persistence` overrides redux-persist's options.
 */
export const createPersistedStore = (prefix, slices) => {
  const persisted = ({ name, reducer, persistence }) =>
    persistReducer(
      {
        key: `${prefix}:${name}`,
        storage: AsyncStorage,
        version: FORMAT_VERSION,
        // After a time-out redux-persist would start empty, and overwrite what is stored.
        timeout: 0,
        ...persistence,
      },
      reducer,
    );
  const store = configureStore({
    reducer: Object.fromEntries(slices.map((slice) => [slice.name, persisted(slice)])),
    middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
  });
  let persistor;
  const ready = new Promise((resolve) => (persistor = persistStore(store, null, resolve)));
  return { store, persistor, ready };
};
