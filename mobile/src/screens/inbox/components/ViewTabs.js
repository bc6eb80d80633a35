import { Pressable, ScrollView, View } from "react-native";
import { VIEWS } from "#core/views";
import { Text } from "../../../components/Text";
import { t } from "../../../i18n";
import { firstName, formatCount } from "../../../i18n/format";
import { useNameOf } from "../hooks/useNameOf";

/** Mine goes by another name while it shows other people's chats. */
const ViewName = ({ view, assignee }) => {
  const nameOf = useNameOf();
  if (view !== "mine" || !assignee) return t(`inbox.views.${view}`);
  return assignee === "everyone" ? t("inbox.views.everyone") : firstName(nameOf(assignee));
};

export const ViewTabs = ({ current, counts, assignee, onChoose }) => (
  <View>
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View role="tablist" className="grow flex-row gap-1 px-4 pb-1">
        {VIEWS.map((view) => {
          const selected = view === current;
          const count = counts ? formatCount(counts[view]) : "–";
          return (
            <Pressable
              key={view}
              role="tab"
              aria-selected={selected}
              onPress={() => onChoose(view)}
              className={`min-h-[48px] min-w-[44px] grow items-center justify-center rounded-field border px-0.5 py-1 active:opacity-70 ${selected ? "border-accent bg-accent" : "border-border bg-surface"}`}
            >
              <Text variant="message" weight="bold" tone={selected ? "onAccent" : "text"}>
                {count}
              </Text>
              <Text variant="caption" weight="semibold" tone={selected ? "onAccent" : "muted"}>
                <ViewName view={view} assignee={assignee} />
              </Text>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  </View>
);
