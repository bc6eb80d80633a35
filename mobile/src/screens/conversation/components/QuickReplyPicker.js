import { Pressable, ScrollView, View } from "react-native";
import { Card } from "../../../components/Card";
import { Text } from "../../../components/Text";
import { useQuickReplies } from "../../../hooks/useResource";

/** While the whole draft is "/" and a word, the quick replies whose shortcuts start with it. */
export const QuickReplyPicker = ({ draft, onPick }) => {
  const { data: replies = [] } = useQuickReplies();
  if (!/^\/\S*$/.test(draft)) return null;
  const typed = draft.slice(1).toLowerCase();
  const matches = replies.filter(({ shortcut }) => shortcut.startsWith(typed));
  if (matches.length === 0) return null;
  return (
    <View className="max-h-[180px] shrink px-3 pb-2">
      <ScrollView keyboardShouldPersistTaps="handled">
        <Card>
          {matches.map(({ id, shortcut, body }) => (
            <Pressable
              key={id}
              role="button"
              onPress={() => onPick(body)}
              className="px-4 py-2 active:opacity-60"
            >
              <Text weight="bold" tone="accentText">{`/${shortcut}`}</Text>
              <Text variant="small" tone="muted" numberOfLines={1}>
                {body}
              </Text>
            </Pressable>
          ))}
        </Card>
      </ScrollView>
    </View>
  );
};
