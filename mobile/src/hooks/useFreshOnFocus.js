import { useIsFocused } from "@react-navigation/native";

/** Query options for data that also changes with no event: it reloads when its screen is shown. */
export const useFreshOnFocus = () => ({ staleTime: 0, subscribed: useIsFocused() });
