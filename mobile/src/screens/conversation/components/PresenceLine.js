import { View } from "react-native";
import { Avatar } from "../../../components/Avatar";
import { Text } from "../../../components/Text";
import { usePresence } from "../../../hooks/usePresence";
import { t } from "../../../i18n";
import { firstName } from "../../../i18n/format";

const MOST_AVATARS = 3;

const wordsFor = (activity, people) => {
  const [name, second] = people.map((person) => firstName(person.name));
  const howMany = ["one", "two"][people.length - 1] ?? "many";
  return t(`conversation.${activity}.${howMany}`, { name, second, others: people.length - 1 });
};

/** The teammates who are replying to this chat, or else those who are looking at it. */
export const PresenceLine = ({ conversationId }) => {
  const { viewing, typing } = usePresence(conversationId);
  const [activity, people, tone] =
    typing.length > 0 ? ["replying", typing, "warning"] : ["viewing", viewing, "muted"];
  return (
    <View aria-live="polite">
      {people.length > 0 && (
        <View className="flex-row items-center gap-1 px-4 pb-2 pt-1">
          {people.slice(0, MOST_AVATARS).map(({ memberId, name }) => (
            <Avatar key={memberId} name={name} size={22} />
          ))}
          <Text
            variant="small"
            weight="semibold"
            tone={tone}
            numberOfLines={1}
            className="ml-1 shrink"
          >
            {wordsFor(activity, people)}
          </Text>
        </View>
      )}
    </View>
  );
};
