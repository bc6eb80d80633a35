import { useEffect, useRef } from "react";
import { View } from "react-native";

const listeners = new WeakMap();

const sizes = new ResizeObserver((entries) => {
  for (const { target } of entries) {
    const { offsetLeft: x, offsetTop: y, offsetWidth: width, offsetHeight: height } = target;
    // A screen beneath another has no size. Its rows come back as they were.
    if (width > 0) listeners.get(target)({ nativeEvent: { layout: { x, y, width, height } } });
  }
});

/** react-native-web's own `onLayout` walks twice to the top of the page for every row. */
export const ListCell = ({ onLayout, onFocusCapture, style, children }) => {
  const cell = useRef(null);
  useEffect(() => {
    const element = cell.current;
    listeners.set(element, onLayout);
    sizes.observe(element);
    return () => sizes.unobserve(element);
  }, [onLayout]);
  return (
    <View ref={cell} style={style} onFocusCapture={onFocusCapture}>
      {children}
    </View>
  );
};
