import NetInfo from "@react-native-community/netinfo";

/** Calls `onChange(online)` as the network comes and goes. Returns a function that stops it. */
export const watchNetwork = (serverUrl, onChange) => {
  // By default iOS would poll Google to learn whether it is online.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
};
