import { useWindowDimensions } from "react-native";

const TWO_PANE_WIDTH = 900;

/** Whether the list and a conversation fit side by side. */
export const useWide = () => useWindowDimensions().width >= TWO_PANE_WIDTH;
