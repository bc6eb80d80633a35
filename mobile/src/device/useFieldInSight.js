import { useCallback, useRef } from "react";
import { TextInput } from "react-native";

// Room for the error or hint beneath a field.
const MARGIN = 40;

/**
 * Props for a scroll view. When the keyboard shortens it, the focused field is scrolled back into
 * sight, which iOS does not do for us.
 */
export const useFieldInSight = () => {
  const ref = useRef(null);
  const offset = useRef(0);
  const onLayout = ({ nativeEvent: { layout } }) => {
    const reveal = (_left, top, _width, height) => {
      const y = Math.min(top, top + height + MARGIN - layout.height);
      if (y > offset.current) ref.current?.scrollTo({ y });
    };
    // A field of another screen or sheet cannot be measured, so nothing moves for it.
    const content = ref.current?.getInnerViewRef();
    if (content) TextInput.State.currentlyFocusedInput()?.measureLayout(content, reveal);
  };
  const onScroll = useCallback(({ nativeEvent }) => {
    offset.current = nativeEvent.contentOffset.y;
  }, []);
  return { ref, onLayout, onScroll };
};
