import { BackHandler } from "react-native";

/** Takes over Android's back button until the returned function is called. */
export const onBackPress = (handler) => {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    handler();
    return true;
  });
  return () => subscription.remove();
};
