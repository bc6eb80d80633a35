import { createContext } from "react";
import { createSelectorHook } from "react-redux";
import { accountSlice } from "./account";
import { createPersistedStore } from "./persistedStore";
import { preferencesSlice } from "./preferences";

export const {
  store: deviceStore,
  persistor: devicePersistor,
  ready: deviceStoreReady,
} = createPersistedStore("device", [accountSlice, preferencesSlice]);

// react-redux's plain hooks belong to the signed-in account's store.
export const DeviceStoreContext = createContext(null);

export const useDeviceSelector = createSelectorHook(DeviceStoreContext);
