import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmptyState } from "../../components/EmptyState";
import { Icon } from "../../components/Icon";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { openPlace } from "../../hooks/places";
import { useBusiness } from "../../hooks/useBusiness";
import { useClock } from "../../hooks/useClock";
import { t } from "../../i18n";
import { formatClock, formatDay } from "../../i18n/format";
import { useDecisions, verdictOf } from "./hooks/useDecisions";

const GOING_WELL = [null, "queued", "accepted"];

const DecisionRow = ({ decision }) => {
  const { businessId } = useBusiness();
  const { conversationId, contactName, kind, notify, pushOutcome, decidedAt } = decision;
  const day = useClock((now) => formatDay(decidedAt, now));
  const what = t(`notifications.kinds.${kind}`);
  return (
    <Pressable
      role="button"
      onPress={() => openPlace({ businessId, conversationId })}
      className="flex-row gap-3 border-b border-divider px-4 py-3 active:opacity-60"
    >
      <View className="size-9 items-center justify-center rounded-full bg-avatar">
        <Icon as={notify ? Bell : BellOff} size={17} tone={notify ? "accentText" : "muted"} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={1}>
          {contactName ?? what}
        </Text>
        <Text variant="small" tone="soft">
          {verdictOf(decision)}
        </Text>
        {notify && (
          <Text variant="small" tone={GOING_WELL.includes(pushOutcome) ? "muted" : "warning"}>
            {t(`notifications.outcomes.${pushOutcome ?? "none"}`)}
          </Text>
        )}
        <Text variant="caption" tone="muted">
          {[contactName && what, `${day} ${formatClock(decidedAt)}`].filter(Boolean).join(" · ")}
        </Text>
      </View>
    </Pressable>
  );
};

/** Answers "why didn't my phone ring?". */
export const DecisionsScreen = () => (
  <Screen back title={t("notifications.decisions.title")}>
    <QueryList
      query={useDecisions()}
      renderRow={(decision) => <DecisionRow decision={decision} />}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: useSafeAreaInsets().bottom + 16 }}
      empty={
        <EmptyState
          icon={Bell}
          title={t("notifications.decisions.empty")}
          hint={t("notifications.decisions.emptyHint")}
        />
      }
    />
  </Screen>
);
