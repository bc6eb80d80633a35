import Plus from "lucide-react-native/icons/plus";
import Zap from "lucide-react-native/icons/zap";
import { Pressable } from "react-native";
import { IconButton } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useQuickReplies } from "../../hooks/useResource";
import { t } from "../../i18n";
import { NEW_QUICK_REPLY } from "./hooks/useQuickReplyForm";

export const QuickRepliesScreen = ({ navigation }) => {
  const open = (quickReplyId) => navigation.navigate("QuickReply", { quickReplyId });
  const add = { label: t("settings.quickReplies.add"), onPress: () => open(NEW_QUICK_REPLY) };
  return (
    <Screen
      back
      title={t("settings.quickReplies.title")}
      end={<IconButton icon={Plus} tone="onAccent" className="bg-accent" {...add} />}
    >
      <QueryList
        query={useQuickReplies()}
        renderRow={({ id, shortcut, body }) => (
          <Pressable
            role="button"
            onPress={() => open(id)}
            className="mx-4 gap-0.5 border-b border-divider py-3 active:opacity-60"
          >
            <Text weight="semibold" tone="accentText">{`/${shortcut}`}</Text>
            <Text variant="small" tone="soft" numberOfLines={2}>
              {body}
            </Text>
          </Pressable>
        )}
        empty={
          <EmptyState
            icon={Zap}
            title={t("settings.quickReplies.empty")}
            hint={t("settings.quickReplies.emptyHint")}
            action={{ ...add, label: t("settings.quickReplies.addFirst") }}
          />
        }
      />
    </Screen>
  );
};
