import "./global.css";
import { registerRootComponent } from "expo";
import App from "./src/App";
import { announceDeviceNews } from "./src/components/deviceNews";

registerRootComponent(App);
announceDeviceNews();
