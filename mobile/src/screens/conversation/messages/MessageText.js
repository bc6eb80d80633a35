import { find } from "linkifyjs";
import { useMemo, useState } from "react";
import { Pressable } from "react-native";
import { shorten } from "#core/text";
import { Text } from "../../../components/Text";
import { t } from "../../../i18n";
import { canOpen, openLink } from "../openLink";

const FIRST_SHOWN = 1500;
const SHOWN_PER_TAP = 20_000;

/** The words, and between them `{ value, href }` for each link that starts within `length`. */
const partsOf = (text, length) => {
  // Past the cut too, so that a link across it is not shortened into another address.
  const links = find(text.slice(0, length + 2000), { defaultProtocol: "https" }).filter(
    ({ start, href }) => start < length && canOpen(href),
  );
  const endOf = (index) => links[index]?.end ?? 0;
  const lastEnd = endOf(links.length - 1);
  return [
    ...links.flatMap((link, index) => [text.slice(endOf(index - 1), link.start), link]),
    shorten(text.slice(lastEnd), Math.max(1, length - lastEnd)),
  ];
};

/** An underlined action inside a bubble, in the colour of its text. */
export const TextAction = ({ label, tone, onPress, role = "button" }) => (
  <Pressable
    role={role}
    onPress={onPress}
    className="min-h-[44px] justify-center active:opacity-60"
  >
    <Text tone={tone} weight="semibold" className="underline">
      {label}
    </Text>
  </Pressable>
);

/** Someone's words with their links tappable. A long text unfolds on request. */
export const MessageText = ({ text, tone = "text", variant = "message", selectable, whole }) => {
  const [length, setLength] = useState(whole ? SHOWN_PER_TAP : FIRST_SHOWN);
  const parts = useMemo(() => partsOf(text, length), [text, length]);
  const look = { variant, tone };
  return (
    <>
      <Text {...look} selectable={selectable}>
        {parts.map((part, index) =>
          part.href ? (
            <Text
              key={index}
              {...look}
              role="link"
              className="underline"
              onPress={() => openLink(part.href)}
            >
              {part.value}
            </Text>
          ) : (
            part
          ),
        )}
      </Text>
      {text.length > length && (
        <TextAction
          label={t("conversation.showMore")}
          tone={tone}
          onPress={() => setLength(length + SHOWN_PER_TAP)}
        />
      )}
    </>
  );
};
