import { Pressable, View } from "react-native";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { useOnline } from "../../../hooks/useOnline";
import { t } from "../../../i18n";
import { ROW_ACTIONS } from "../rowActions";

export const ACTION_WIDTH = 80;

const Face = ({ name }) => (
  <View className="items-center gap-1 px-1" style={{ minWidth: ACTION_WIDTH }}>
    <Icon as={ROW_ACTIONS[name].icon} tone="onAccent" />
    <Text variant="caption" weight="bold" tone="onAccent" maxFontSizeMultiplier={1.3}>
      {t(`inbox.actions.${name}`)}
    </Text>
  </View>
);

const Leading = ({ name }) => (
  <View aria-hidden className={`flex-1 items-start justify-center pl-2 ${ROW_ACTIONS[name].fill}`}>
    <Face name={name} />
  </View>
);

const Trailing = ({ names, disabled, onAct }) => (
  <View className={`flex-1 flex-row justify-end ${ROW_ACTIONS[names[0]].fill}`}>
    {names.map((name) => (
      <Pressable
        key={name}
        role="button"
        disabled={disabled}
        onPress={() => onAct(name)}
        className={`justify-center active:opacity-70 ${ROW_ACTIONS[name].fill}`}
      >
        <Face name={name} />
      </Pressable>
    ))}
  </View>
);

const Revealed = ({ side, swipes: { leading, trailing }, far, onAct }) => {
  const online = useOnline();
  return (
    <View className={`flex-1 flex-row ${online ? "" : "opacity-40"}`}>
      {side === "leading" ? (
        <Leading name={leading} />
      ) : (
        <Trailing names={far ? trailing.slice(-1) : trailing} disabled={!online} onAct={onAct} />
      )}
    </View>
  );
};

/** What lies behind a row, drawn only while a `side` shows. SwipeRow adds `rightActionActivated`. */
export const SwipeActions = ({ side, swipes, onAct, rightActionActivated }) =>
  side && <Revealed side={side} swipes={swipes} far={rightActionActivated} onAct={onAct} />;
