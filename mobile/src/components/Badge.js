import { View } from "react-native";
import { formatCount } from "../i18n/format";
import { Icon } from "./Icon";
import { Text } from "./Text";

const TINTS = {
  muted: "bg-muted/10",
  accentText: "bg-accentText/10",
  good: "bg-good/10",
  warning: "bg-warning/10",
  danger: "bg-danger/10",
};

export const Badge = ({ label, icon, tone = "muted" }) => (
  <View
    className={`max-w-full shrink flex-row items-center gap-1 rounded-full px-2 py-0.5 ${TINTS[tone]}`}
  >
    {icon && <Icon as={icon} size={12} tone={tone} />}
    <Text variant="caption" weight="semibold" tone={tone} numberOfLines={1} className="shrink">
      {label}
    </Text>
  </View>
);

export const CountBadge = ({ count }) =>
  count > 0 && (
    <View className="min-h-[20px] min-w-[20px] items-center justify-center rounded-full bg-accent px-1.5">
      <Text variant="caption" weight="bold" tone="onAccent">
        {formatCount(count)}
      </Text>
    </View>
  );
