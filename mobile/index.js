import "./global.css";
import { registerRootComponent } from "expo";
import App from "./src/App";
import { enableOfflineStart } from "./src/device/offlineStart";

registerRootComponent(App);
enableOfflineStart();
