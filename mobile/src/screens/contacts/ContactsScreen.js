import SearchX from "lucide-react-native/icons/search-x";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { IconButton } from "../../components/Button";
import { ChipChoice } from "../../components/Chip";
import { EmptyState } from "../../components/EmptyState";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { SearchField } from "../../components/SearchField";
import { useContactSearch } from "../../hooks/useContactSearch";
import { useOpenContact } from "../../hooks/useOpenContact";
import { useTags } from "../../hooks/useResource";
import { t } from "../../i18n";
import { ContactRow } from "./components/ContactRow";

const TagFilter = ({ tags, value, onChange }) => (
  <View>
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <ChipChoice
        label={t("contacts.tagFilter")}
        options={[
          { value: undefined, label: t("contacts.allTags") },
          ...tags.map(({ name }) => ({ value: name, label: name })),
        ]}
        value={value}
        onChange={onChange}
        className="px-4"
      />
    </ScrollView>
  </View>
);

export const ContactsScreen = ({ navigation }) => {
  const { data: tags = [] } = useTags();
  const [chosenTag, setTag] = useState();
  // The chosen tag goes when its last contact loses it.
  const tag = tags.find(({ name }) => name === chosenTag)?.name;
  const { text, setText, query } = useContactSearch({ tag });
  const open = useOpenContact();
  const add = { label: t("contacts.add"), onPress: () => navigation.navigate("AddContact") };
  const emptiness = text.trim() || tag ? "noMatch" : "empty";
  return (
    <Screen
      title={t("contacts.title")}
      end={<IconButton {...add} icon={UserPlus} tone="onAccent" className="bg-accent" />}
    >
      <View className="px-4 pb-1">
        <SearchField label={t("contacts.search")} value={text} onChange={setText} />
      </View>
      {tags.length > 0 && <TagFilter tags={tags} value={tag} onChange={setTag} />}
      <QueryList
        query={query}
        renderRow={(contact) => <ContactRow contact={contact} onOpen={open} />}
        empty={
          <EmptyState
            icon={emptiness === "empty" ? Users : SearchX}
            title={t(`contacts.${emptiness}.title`)}
            hint={t(`contacts.${emptiness}.hint`)}
          />
        }
      />
    </Screen>
  );
};
