import { View } from "react-native";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** `action` is a Button's props. */
export const EmptyState = ({ icon, title, hint, action, children }) => (
  <View className="grow items-center justify-center gap-2 px-8 py-12">
    <View className="mb-2 h-16 w-16 items-center justify-center rounded-card bg-avatar">
      <Icon as={icon} size={28} tone="accentText" />
    </View>
    <Text role="heading" variant="message" weight="bold" className="text-center">
      {title}
    </Text>
    {Boolean(hint) && (
      <Text tone="muted" className="max-w-[360px] text-center">
        {hint}
      </Text>
    )}
    {action && <Button kind="secondary" className="mt-3" {...action} />}
    {children}
  </View>
);
