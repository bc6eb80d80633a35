import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** Its children are rows, with a line between them. */
export const Card = ({ children, className = "" }) => (
  <View className={`overflow-hidden rounded-card border border-border bg-surface ${className}`}>
    {Children.toArray(children).map((row, index) => (
      <View key={row.key} className={index > 0 ? "border-t border-border" : ""}>
        {row}
      </View>
    ))}
  </View>
);

/** A line of a card or list. With `onPress` it is a button, and shows a chevron unless `end` is set. */
export const Row = ({ title, titleLines, hint, tone, start, end, onPress, disabled, ...props }) => {
  const Box = onPress ? Pressable : View;
  return (
    <Box
      {...(onPress && { role: "button", onPress, disabled })}
      className={`min-h-[52px] flex-row items-center gap-3 px-4 py-2.5 ${onPress ? "active:opacity-60" : ""} ${disabled ? "opacity-50" : ""}`}
      {...props}
    >
      {start}
      <View className="flex-1">
        <Text tone={tone} weight="medium" numberOfLines={titleLines}>
          {title}
        </Text>
        {Boolean(hint) && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      {end === undefined && onPress ? <Icon as={ChevronRight} size={18} tone="muted" /> : end}
    </Box>
  );
};

export const Section = ({ title, children }) => (
  <View className="gap-1.5">
    <Text
      role="heading"
      variant="caption"
      weight="semibold"
      tone="muted"
      className="px-1 uppercase tracking-wider"
    >
      {title}
    </Text>
    {children}
  </View>
);
