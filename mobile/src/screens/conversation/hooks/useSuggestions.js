import { useState } from "react";
import { matchQuickReplies, shortcutBeingTyped, withQuickReply } from "#core/quickReplies";
import { useQuickReplies } from "../../../hooks/useResource";

// More than fit on a screen. Another letter narrows the rest.
const MOST_OFFERED = 30;

/** The quick replies for the "/word" being typed. `keys` maps key names to what they do meanwhile. */
export const useSuggestions = ({ text, setText }) => {
  const { data: replies } = useQuickReplies();
  const [choice, setChoice] = useState({ text: null });
  const { index = 0, dismissed = false } = choice.text === text ? choice : {};
  const shortcut = dismissed ? null : shortcutBeingTyped(text);
  const matches =
    shortcut && replies ? matchQuickReplies(replies, shortcut.typed).slice(0, MOST_OFFERED) : [];
  const active = matches[index] ?? matches[0];

  const pick = ({ body }) => {
    const filled = withQuickReply(text, body);
    setText(filled);
    // A reply that itself ends in "/word" must not open the picker again.
    setChoice({ text: filled, dismissed: true });
  };
  const move = (step) => () =>
    setChoice({ text, index: (index + step + matches.length) % matches.length });

  return {
    matches,
    active,
    pick,
    noneSaved: text === "/" && replies?.length === 0,
    keys: active && {
      ArrowDown: move(1),
      ArrowUp: move(-1),
      Enter: () => pick(active),
      Tab: () => pick(active),
      Escape: () => setChoice({ text, dismissed: true }),
    },
  };
};
