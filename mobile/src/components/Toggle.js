import { Pressable, View } from "react-native";
import { Row } from "./Card";

const Track = ({ value }) => (
  <View
    className={`h-[30px] w-[50px] justify-center rounded-full px-[3px] ${value ? "items-end bg-accent" : "bg-muted/60"}`}
  >
    <View className="size-6 rounded-full bg-knob" />
  </View>
);

const asSwitch = ({ value, onChange, disabled }) => ({
  role: "switch",
  "aria-checked": value,
  disabled,
  onPress: () => onChange(!value),
});

/** A switch that stands alone, so it needs a `label`. */
export const Toggle = ({ label, ...state }) => (
  <Pressable
    {...asSwitch(state)}
    aria-label={label}
    className={`min-h-[44px] justify-center active:opacity-60 ${state.disabled ? "opacity-50" : ""}`}
  >
    <Track value={state.value} />
  </Pressable>
);

/** A card's row, all of which is the switch. */
export const ToggleRow = ({ value, onChange, disabled, ...row }) => (
  <Row {...row} {...asSwitch({ value, onChange, disabled })} end={<Track value={value} />} />
);
