import Check from "lucide-react-native/icons/check";
import UserX from "lucide-react-native/icons/user-x";
import { View } from "react-native";
import { useBusiness } from "../hooks/useBusiness";
import { useMembers } from "../hooks/useResource";
import { t } from "../i18n";
import { Avatar } from "./Avatar";
import { Card, Row } from "./Card";
import { Icon } from "./Icon";
import { QueryState } from "./QueryState";

const say = (key, values) => t(`chat.assign.${key}`, values);

/** Who `conversations` can go to. `onPick` gets a member's id, or null for nobody. */
export const AssignChoices = ({ conversations, onPick, disabled }) => {
  const { memberId } = useBusiness();
  const choice = (id) => ({
    disabled,
    onPress: () => onPick(id),
    end: conversations.every(({ assigneeId }) => assigneeId === id) && (
      <View role="img" aria-label={say("current")}>
        <Icon as={Check} tone="accentText" />
      </View>
    ),
  });
  return (
    <QueryState query={useMembers()}>
      {(members) => (
        <Card>
          {members.map(({ id, displayName: name, away }) => (
            <Row
              key={id}
              title={id === memberId ? say("me", { name }) : name}
              hint={away && say("away")}
              start={<Avatar name={name} size={32} />}
              {...choice(id)}
            />
          ))}
          <Row
            title={say("nobody")}
            start={
              <View className="w-8 items-center">
                <Icon as={UserX} tone="muted" />
              </View>
            }
            {...choice(null)}
          />
        </Card>
      )}
    </QueryState>
  );
};
