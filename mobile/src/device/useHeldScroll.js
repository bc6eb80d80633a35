const HELD = { maintainVisibleContentPosition: { minIndexForVisible: 0 } };

/** Props for a list that, while `held`, keeps its visible rows still as others come and go. */
export const useHeldScroll = (_list, held) => (held ? HELD : {});
