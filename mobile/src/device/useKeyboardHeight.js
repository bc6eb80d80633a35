import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

// Only iOS tells before the keyboard moves, which lets the page move with it.
const WHEN = Platform.OS === "ios" ? "keyboardWill" : "keyboardDid";

/** 0 while the keyboard is away, and always in a browser. Android leaves out its navigation bar. */
export const useKeyboardHeight = () => {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`${WHEN}Show`, ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener(`${WHEN}Hide`, () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
};
