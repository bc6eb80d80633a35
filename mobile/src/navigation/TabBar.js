import Inbox from "lucide-react-native/icons/inbox";
import Manage from "lucide-react-native/icons/megaphone";
import Settings from "lucide-react-native/icons/settings";
import Tickets from "lucide-react-native/icons/ticket";
import Contacts from "lucide-react-native/icons/users";
import { Pressable, View } from "react-native";
import { Icon } from "../components/Icon";
import { Text } from "../components/Text";
import { useBusiness } from "../hooks/useBusiness";
import { t } from "../i18n";

const ICONS = { Inbox, Contacts, Tickets, Manage, Settings };

export const TabBar = ({ state, navigation, insets }) => {
  const { role } = useBusiness();
  const tabs = state.routes.filter(({ name }) => name !== "Manage" || role === "admin");
  return (
    <View className="items-center bg-page px-3">
      <View
        role="tablist"
        className="w-full max-w-column flex-row rounded-t-[24px] border border-b-0 border-border bg-bar px-1"
        style={{ paddingBottom: insets.bottom }}
      >
        {tabs.map((route) => {
          const selected = route === state.routes[state.index];
          const tone = selected ? "accentText" : "muted";
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(route.name)}
              className="min-h-[64px] flex-1 items-center justify-center gap-0.5 active:opacity-60"
            >
              <Icon as={ICONS[route.name]} size={22} tone={tone} />
              <Text
                variant="caption"
                weight={selected ? "bold" : "medium"}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t(`common.tabs.${route.name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
};
