import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** Whether the screen is on top, in an app that is in the foreground. */
export const useInView = () => {
  const inForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && inForeground;
};
