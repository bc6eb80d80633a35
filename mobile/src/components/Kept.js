import { createContext, useContext, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

const MOST_KEPT = 3;

// Unlike `display: none`, these leave the layout and the scroll position in place.
const OUT_OF_SIGHT = {
  opacity: 0,
  pointerEvents: "none",
  ...Platform.select({ web: { contentVisibility: "hidden" } }),
};

const ShownContext = createContext(true);

/** False inside children that `Kept` has put out of sight. */
export const useIsShown = () => useContext(ShownContext);

// By name, since an element that moves among its siblings is laid out anew.
const inSteadyOrder = (layers) => [...layers].sort((a, b) => (a.name < b.name ? -1 : 1));

/**
 * Fills its parent with `children`. When `name` changes, the last few stay mounted out of sight,
 * with the props that they last had, so that going back to one draws only what has changed.
 */
export const Kept = ({ name, children }) => {
  const [layers, setLayers] = useState([{ name, children }]);
  if (layers[0].children !== children || layers[0].name !== name) {
    const others = layers.filter((layer) => layer.name !== name);
    setLayers([{ name, children }, ...others].slice(0, MOST_KEPT));
  }
  return (
    <View className="flex-1">
      {inSteadyOrder(layers).map((layer) => {
        const shown = layer.name === name;
        return (
          <View
            key={layer.name}
            collapsable={false}
            aria-hidden={!shown}
            style={[StyleSheet.absoluteFill, !shown && OUT_OF_SIGHT]}
          >
            <ShownContext.Provider value={shown}>{layer.children}</ShownContext.Provider>
          </View>
        );
      })}
    </View>
  );
};
