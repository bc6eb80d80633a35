import { useEffect, useRef } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { Card } from "../../../components/Card";
import { QueryState } from "../../../components/QueryState";
import { Text } from "../../../components/Text";
import { useQuickReplies } from "../../../hooks/useResource";
import { t } from "../../../i18n";

const NoneSaved = () => (
  <Text variant="small" tone="muted" className="px-4 py-3">
    {t("conversation.quickReplies.none")}
  </Text>
);

const Replies = ({ replies, active, onPick }) => (
  <Card>
    {replies.map((reply) => (
      <Pressable
        key={reply.id}
        role="button"
        onPress={() => onPick(reply)}
        className={`px-4 py-2 active:opacity-60 ${reply === active ? "bg-avatar" : ""}`}
      >
        <Text weight="bold" tone="accentText" numberOfLines={1}>{`/${reply.shortcut}`}</Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {reply.body}
        </Text>
      </Pressable>
    ))}
  </Card>
);

/** Every quick reply, for a sheet. */
export const AllQuickReplies = ({ onPick }) => (
  <QueryState query={useQuickReplies()}>
    {(replies) =>
      replies.length > 0 ? <Replies replies={replies} onPick={onPick} /> : <NoneSaved />
    }
  </QueryState>
);

/** The matches for "/word", above the message box so that the keyboard stays up. */
export const QuickReplyPicker = ({
  suggestions: { matches, active, noneSaved },
  keyed,
  onPick,
}) => {
  const list = useRef(null);
  const contentHeight = useRef(0);
  const position = (matches.indexOf(active) - 1) / matches.length;
  useEffect(() => {
    list.current?.scrollTo({ y: Math.max(0, position * contentHeight.current), animated: false });
  }, [position]);

  if (noneSaved) return <NoneSaved />;
  if (matches.length === 0) return null;
  return (
    <View
      role="group"
      aria-label={t("conversation.quickReplies.title")}
      className="mx-3 mb-2 max-h-[196px] shrink overflow-hidden rounded-card"
    >
      <ScrollView
        ref={list}
        keyboardShouldPersistTaps="always"
        onContentSizeChange={(_, height) => (contentHeight.current = height)}
      >
        <Replies replies={matches} active={keyed && active} onPick={onPick} />
      </ScrollView>
    </View>
  );
};
