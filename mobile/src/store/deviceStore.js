import AsyncStorage from "@react-native-async-storage/async-storage";
import { createContext } from "react";
import { createSelectorHook } from "react-redux";
import { getStoredState } from "redux-persist";
import { onOtherTabWrite } from "../device/otherTabs";
import { accountSlice } from "./account";
import { createPersistedStore } from "./persistedStore";
import { preferencesSlice } from "./preferences";

const PREFIX = "device";

export const {
  store: deviceStore,
  persistor: devicePersistor,
  ready: deviceStoreReady,
} = createPersistedStore(PREFIX, [accountSlice, preferencesSlice]);

/** Calls `listener` with the account slice as another tab has just saved it. */
export const onAccountSavedElsewhere = (listener) => {
  const key = `${PREFIX}:${accountSlice.name}`;
  return onOtherTabWrite(async (storageKey, text) => {
    if (text && storageKey === `persist:${key}`)
      listener(await getStoredState({ key, storage: AsyncStorage }));
  });
};

// react-redux's plain hooks belong to the signed-in account's store.
export const DeviceStoreContext = createContext(null);

export const useDeviceSelector = createSelectorHook(DeviceStoreContext);
