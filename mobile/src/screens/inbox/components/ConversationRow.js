import { memo, useEffect, useRef } from "react";
import { Pressable, View } from "react-native";
import { haptics } from "../../../device/haptics";
import { keepSwipeFromPage } from "../../../device/swipeTouches";
import { useBusiness } from "../../../hooks/useBusiness";
import { t } from "../../../i18n";
import { actionsFor, swipesFor } from "../rowActions";
import { RowContent } from "./RowContent";
import { SwipeableRow } from "./SwipeableRow";

const asScreenReaderAction = (name) => ({ name, label: t(`inbox.actions.${name}`) });

/** `current` marks the chat that is open beside the list. `on` holds the list's handlers. */
export const ConversationRow = memo(function ConversationRow({ aside, current, on, ...content }) {
  const { conversation, checked } = content;
  const business = useBusiness();
  const selecting = checked !== undefined;
  // A mouse's drag ends in a click, which is no tap.
  const dragged = useRef(false);
  const front = useRef(null);
  useEffect(() => keepSwipeFromPage(front.current), []);

  const select = () => {
    haptics.tick();
    on.toggle(conversation);
  };
  const press = () => {
    if (dragged.current) dragged.current = false;
    else if (aside) on.rest(conversation.id);
    else if (selecting) select();
    else on.open(conversation);
  };
  const act = (name) => (name === "select" ? select() : on.act(name, [conversation]));

  return (
    <SwipeableRow
      swipes={swipesFor(conversation, business)}
      aside={aside}
      locked={selecting}
      onAct={act}
      onSwipe={() => {
        dragged.current = true;
        on.swipe(conversation.id);
      }}
      onRest={() => on.rest(conversation.id)}
      onScrollable={(scrollable) => {
        if (scrollable) dragged.current = false;
        on.scrollable(scrollable);
      }}
    >
      <Pressable
        // On the web another role is another element, and the long press would lose its finger.
        role="button"
        aria-pressed={checked}
        accessibilityState={{ selected: checked }}
        ref={front}
        aria-current={current || undefined}
        accessibilityActions={[...actionsFor([conversation], business), "select"].map(
          asScreenReaderAction,
        )}
        onAccessibilityAction={({ nativeEvent }) => act(nativeEvent.actionName)}
        onPress={press}
        onLongPress={select}
        className={`select-none border-b border-divider active:bg-surface ${checked || current ? "bg-surface" : "bg-page"}`}
      >
        <RowContent {...content} />
        {current && <View className="absolute inset-y-0 left-0 w-1 bg-accent" />}
      </Pressable>
    </SwipeableRow>
  );
});
