import { ActivityIndicator, Pressable } from "react-native";
import { useColors } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

const KINDS = {
  primary: { box: "min-h-[52px] bg-accent px-5", tone: "onAccent" },
  secondary: { box: "min-h-[52px] border border-border bg-surface px-5", tone: "text" },
  danger: { box: "min-h-[52px] border border-border bg-surface px-5", tone: "danger" },
  link: { box: "min-h-[44px] min-w-[44px] px-2", tone: "accentText" },
};

export const Button = ({
  label,
  icon,
  kind = "primary",
  busy,
  disabled,
  className = "",
  ...props
}) => {
  const { box, tone } = KINDS[kind];
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={`flex-row items-center justify-center gap-2 rounded-button py-2 active:opacity-70 ${box} ${disabled ? "opacity-50" : ""} ${className}`}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon as={icon} tone={tone} />
      )}
      <Text
        tone={tone}
        weight={kind === "link" ? "semibold" : "bold"}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
};

export const IconButton = ({
  label,
  icon,
  tone,
  size = 22,
  disabled,
  className = "",
  ...props
}) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${disabled ? "opacity-50" : ""} ${className}`}
    {...props}
  >
    <Icon as={icon} tone={tone} size={size} />
  </Pressable>
);
