// NativeWind switches itself off under Jest. This draws the screens with a phone's styles.
import "react-native-css-interop/dist/runtime/components";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";

injectData(require(process.env.PHONE_STYLES));
