import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { PersistGate } from "redux-persist/integration/react";
import { CrashBoundary } from "./components/CrashBoundary";
import { ToastHost } from "./components/toast";
import { pushGateway } from "./device/push/gateway";
import { openPlace } from "./hooks/places";
import { RootNavigator } from "./navigation/RootNavigator";
import {
  devicePersistor,
  deviceStore,
  DeviceStoreContext,
  useDeviceSelector,
} from "./store/deviceStore";
import { selectTheme } from "./store/preferences";
import { ThemeProvider } from "./theme";

// It stays until the stored theme and account are read, so that nothing flashes.
SplashScreen.preventAutoHideAsync();

const ThemedApp = () => {
  useEffect(() => pushGateway.onOpen(openPlace), []);
  return (
    <ThemeProvider choice={useDeviceSelector(selectTheme)}>
      <CrashBoundary>
        <RootNavigator />
      </CrashBoundary>
      <ToastHost />
    </ThemeProvider>
  );
};

const App = () => (
  <GestureHandlerRootView style={{ flex: 1 }}>
    <SafeAreaProvider>
      <Provider store={deviceStore} context={DeviceStoreContext}>
        <PersistGate persistor={devicePersistor}>
          <ThemedApp />
        </PersistGate>
      </Provider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
