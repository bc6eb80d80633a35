import { Pressable, View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";

const STATE_PROP = { radio: "aria-checked", checkbox: "aria-checked", tab: "aria-selected" };

/** A pill inside a 44-point target. `role` is "button", "radio", "checkbox" or "tab". */
export const Chip = ({
  label,
  icon,
  iconOnly,
  selected = false,
  role = "button",
  disabled,
  ...props
}) => {
  const tone = selected ? "onAccent" : "soft";
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      className={`min-h-[44px] min-w-[44px] max-w-full justify-center active:opacity-70 ${disabled ? "opacity-50" : ""}`}
      {...(STATE_PROP[role] && { [STATE_PROP[role]]: selected })}
      {...props}
    >
      <View
        className={`min-h-[36px] flex-row items-center justify-center gap-1.5 rounded-chip border px-3 py-1 ${selected ? "border-accent bg-accent" : "border-border bg-surface"}`}
      >
        {icon && <Icon as={icon} size={15} tone={tone} />}
        {!iconOnly && (
          <Text variant="small" weight="semibold" tone={tone} className="shrink">
            {label}
          </Text>
        )}
      </View>
    </Pressable>
  );
};

export const ChipRow = ({ className = "", ...props }) => (
  <View className={`flex-row flex-wrap gap-x-2 ${className}`} {...props} />
);

/** One of `options`, each `{ value, label, icon? }`. With `tabs`, they switch what is shown. */
export const ChipChoice = ({ label, options, value, onChange, tabs, className }) => (
  <ChipRow role={tabs ? "tablist" : "radiogroup"} aria-label={label} className={className}>
    {options.map(({ value: option, ...chip }) => (
      <Chip
        key={String(option)}
        role={tabs ? "tab" : "radio"}
        selected={option === value}
        onPress={() => onChange(option)}
        {...chip}
      />
    ))}
  </ChipRow>
);
