import { useEffect, useRef, useState } from "react";
import { Platform } from "react-native";
import SwipeRow from "react-native-swipe-list-view/components/SwipeRow";
import { haptics } from "../../../device/haptics";
import { ACTION_WIDTH, SwipeActions } from "./SwipeActions";

const LEADING_AT = 96;
const FAR_AT = -240;

const sideAt = (offset) => (offset >= 1 && "leading") || (offset <= -1 && "trailing") || null;

const Front = ({ children }) => children;

/** `aside` says that this is the list's one swiped row, from `onSwipe` until `onRest`. */
export const SwipeableRow = ({ swipes, aside, locked, children, ...on }) => {
  const row = useRef(null);
  const [side, setSide] = useState(null);
  const wasAside = useRef(false);
  useEffect(() => {
    if (wasAside.current && !aside) row.current.closeRow();
    wasAside.current = aside;
  }, [aside]);

  const act = (name) => {
    on.onRest();
    on.onAct(name);
  };
  // The library's own action callbacks wait for the spring to settle.
  const release = (_, { translateX }) => {
    if (translateX > LEADING_AT) act(swipes.leading);
    else if (translateX < FAR_AT) act(swipes.trailing.at(-1));
  };

  return (
    <SwipeRow
      ref={row}
      closeOnRowPress={false}
      disableHiddenLayoutCalculation
      directionalDistanceChangeThreshold={locked ? Infinity : 10}
      leftActivationValue={LEADING_AT}
      stopLeftSwipe={LEADING_AT * 1.5}
      rightOpenValue={-ACTION_WIDTH * swipes.trailing.length}
      rightActivationValue={FAR_AT}
      swipeToOpenPercent={30}
      friction={12}
      tension={90}
      useNativeDriver={Platform.OS !== "web"}
      setScrollEnabled={on.onScrollable}
      swipeGestureBegan={on.onSwipe}
      swipeGestureEnded={release}
      onSwipeValueChange={({ value }) => setSide(sideAt(value))}
      onLeftActionStatusChange={haptics.tick}
      onRightActionStatusChange={haptics.tick}
      onRowClose={on.onRest}
    >
      <SwipeActions side={side} swipes={swipes} onAct={act} />
      <Front>{children}</Front>
    </SwipeRow>
  );
};
