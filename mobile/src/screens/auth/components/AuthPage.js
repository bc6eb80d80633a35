import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../../components/Icon";
import { Screen, ScrollBody } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { useColors } from "../../../theme";

export const AuthPage = ({ icon, title, subtitle, children }) => {
  const { page, avatar } = useColors();
  return (
    <Screen full>
      <LinearGradient colors={[page, page, avatar]} style={StyleSheet.absoluteFill} />
      <ScrollBody>
        <View className="w-full max-w-[420px] grow justify-center gap-4 self-center py-6">
          <View className="mb-2 items-center gap-2">
            <View className="mb-2 h-28 w-28 items-center justify-center rounded-[30px] border border-accent/30 bg-avatar">
              <Icon as={icon} size={52} tone="accentText" strokeWidth={1.75} />
            </View>
            <Text variant="hero" className="text-center">
              {title}
            </Text>
            <Text tone="muted" className="text-center">
              {subtitle}
            </Text>
          </View>
          {children}
        </View>
      </ScrollBody>
    </Screen>
  );
};
