import { useLayoutEffect } from "react";

// The browser's own anchoring does nothing at the very start of a list, and Safari has none.
const OWN_ANCHORING = { style: { overflowAnchor: "none" } };

const holdStill = (scroller) => {
  const content = scroller.firstElementChild;
  let anchor;
  const follow = () => {
    const moved = anchor?.row.isConnected ? anchor.row.offsetTop - anchor.top : 0;
    if (moved) scroller.scrollTop += moved;
    // The list's spacers are empty, and stand for rows that are not drawn.
    const row = [...content.children].find(
      (child) => child.firstChild && child.offsetTop + child.offsetHeight > scroller.scrollTop,
    );
    anchor = row && { row, top: row.offsetTop };
  };
  const [sizes, rows] = [new ResizeObserver(follow), new MutationObserver(follow)];
  follow();
  sizes.observe(content);
  rows.observe(content, { childList: true });
  scroller.addEventListener("scroll", follow, { passive: true });
  return () => {
    sizes.disconnect();
    rows.disconnect();
    scroller.removeEventListener("scroll", follow);
  };
};

/** react-native-web lacks `maintainVisibleContentPosition`. */
export const useHeldScroll = (list, held) => {
  useLayoutEffect(
    () => (held ? holdStill(list.current.getScrollableNode()) : undefined),
    [list, held],
  );
  return OWN_ANCHORING;
};
