import { useWindowDimensions } from "react-native";

const TWO_PANE_WIDTH = 900;
const ROOMY_WIDTH = 384;

/** Whether the list and a conversation fit side by side. */
export const useWide = () => useWindowDimensions().width >= TWO_PANE_WIDTH;

/** False on a narrow phone, where words need the room of the icon or avatar beside them. */
export const useRoomy = () => useWindowDimensions().width >= ROOMY_WIDTH;
