import Inbox from "lucide-react-native/icons/inbox";
import Manage from "lucide-react-native/icons/megaphone";
import Settings from "lucide-react-native/icons/settings";
import Tickets from "lucide-react-native/icons/ticket";
import Contacts from "lucide-react-native/icons/users";
import { memo } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "../components/Icon";
import { Text } from "../components/Text";
import { useBusiness } from "../hooks/useBusiness";
import { useWide } from "../hooks/useWide";
import { t } from "../i18n";

const ICONS = { Inbox, Contacts, Tickets, Manage, Settings };

const LAYOUTS = {
  bar: {
    frame: "items-center px-3",
    list: "w-full max-w-column flex-row rounded-t-[24px] border-b-0 px-1",
    tab: "flex-1",
    clear: ({ bottom }) => ({ paddingBottom: bottom }),
  },
  rail: {
    frame: "",
    list: "flex-1 border-y-0 border-l-0",
    tab: "mt-1.5 w-20",
    clear: ({ top, left }) => ({ paddingTop: top, paddingLeft: left }),
  },
};

const Tab = memo(function Tab({ name, selected, look, navigation }) {
  const tone = selected ? "accentText" : "muted";
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      onPress={() => navigation.navigate(name)}
      className={`min-h-[64px] items-center justify-center gap-0.5 active:opacity-60 ${look}`}
    >
      <Icon as={ICONS[name]} size={22} tone={tone} />
      <Text
        variant="caption"
        weight={selected ? "bold" : "medium"}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {t(`common.tabs.${name}`)}
      </Text>
    </Pressable>
  );
});

export const TabBar = ({ state, navigation, insets }) => {
  const { role } = useBusiness();
  const layout = LAYOUTS[useWide() ? "rail" : "bar"];
  const tabs = state.routes.filter(({ name }) => name !== "Manage" || role === "admin");
  return (
    <View className={`bg-page ${layout.frame}`}>
      <View
        role="tablist"
        className={`border border-border bg-bar ${layout.list}`}
        style={layout.clear(insets)}
      >
        {tabs.map(({ name }) => (
          <Tab
            key={name}
            name={name}
            selected={name === state.routes[state.index].name}
            look={layout.tab}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
};
