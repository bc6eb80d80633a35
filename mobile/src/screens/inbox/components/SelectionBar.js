import { useIsFocused } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { useEffect } from "react";
import { View } from "react-native";
import { LIMITS } from "#core/limits";
import { Button, IconButton } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { useIsShown } from "../../../components/Kept";
import { Text } from "../../../components/Text";
import { onBackPress } from "../../../device/backPress";
import { useBusiness } from "../../../hooks/useBusiness";
import { useOnline } from "../../../hooks/useOnline";
import { t } from "../../../i18n";
import { actionsFor, ROW_ACTIONS } from "../rowActions";
import { Tile, TileRow } from "./Tiles";

const say = (key, values) => t(`inbox.selection.${key}`, values);

const BEFORE_ANY_IS_CHOSEN = ["assign", "snooze", "close"];

const ActionTile = ({ name, disabled, onPress }) => (
  <Tile role="button" disabled={disabled} onPress={onPress}>
    <Icon as={ROW_ACTIONS[name].icon} size={18} tone="accentText" />
    <Text variant="caption" weight="semibold" tone="soft">
      {t(`inbox.actions.${name}`)}
    </Text>
  </Tile>
);

/** Selecting ends with Android's back button, or on leaving for another business. */
const useEnding = (stop) => {
  const [onTop, shown] = [useIsFocused(), useIsShown()];
  useEffect(() => (onTop ? onBackPress(stop) : undefined), [onTop, stop]);
  useEffect(() => void (shown || stop()), [shown, stop]);
};

/** As tall as the search field and the tabs that it replaces, so that no row moves. */
export const SelectionBar = ({ selection: { chats, full, pickAll, stop }, onAct }) => {
  const business = useBusiness();
  const online = useOnline();
  useEnding(stop);
  const names = chats.length > 0 ? actionsFor(chats, business) : BEFORE_ANY_IS_CHOSEN;
  return (
    <View>
      <View className="mb-2.5 min-h-[48px] flex-row items-center gap-1 px-2">
        <IconButton label={say("stop")} icon={X} onPress={stop} />
        <View role="status" className="flex-1">
          <Text variant="message" weight="bold">
            {say("count", { count: chats.length })}
          </Text>
          {full && (
            <Text variant="caption" tone="muted">
              {say("full", { count: LIMITS.bulkConversations })}
            </Text>
          )}
        </View>
        <Button kind="link" label={say("all")} onPress={pickAll} />
      </View>
      <TileRow>
        {names.map((name) => (
          <ActionTile
            key={name}
            name={name}
            disabled={!online || chats.length === 0}
            onPress={() => onAct(name, chats)}
          />
        ))}
      </TileRow>
    </View>
  );
};
