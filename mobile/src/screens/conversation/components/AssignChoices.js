import Check from "lucide-react-native/icons/check";
import { Avatar } from "../../../components/Avatar";
import { Card, Row } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { QueryState } from "../../../components/QueryState";
import { useMembers } from "../../../hooks/useResource";
import { t } from "../../../i18n";

export const AssignChoices = ({ conversation, act, disabled }) => {
  const choice = (assigneeId) => ({
    disabled,
    onPress: () => act({ path: "assign", assigneeId }),
    end: assigneeId === conversation.assigneeId && <Icon as={Check} tone="accentText" />,
  });
  return (
    <QueryState query={useMembers()}>
      {(members) => (
        <Card>
          {members.map(({ id, displayName, away }) => (
            <Row
              key={id}
              title={displayName}
              hint={away && t("conversation.assign.away")}
              start={<Avatar name={displayName} size={32} />}
              {...choice(id)}
            />
          ))}
          <Row title={t("conversation.assign.nobody")} {...choice(null)} />
        </Card>
      )}
    </QueryState>
  );
};
