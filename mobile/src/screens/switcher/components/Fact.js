import { View } from "react-native";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";

export const Fact = ({ icon, tone, children }) => (
  <View className="shrink flex-row items-center gap-2.5">
    <Icon as={icon} size={17} tone={tone} />
    <Text variant="small" weight="medium" tone={tone} className="shrink">
      {children}
    </Text>
  </View>
);
