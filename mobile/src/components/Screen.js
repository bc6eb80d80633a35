import { useIsFocused, useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { KeyboardAvoidingView, Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFieldInSight } from "../device/useFieldInSight";
import { useBusiness } from "../hooks/useBusiness";
import { t } from "../i18n";
import { IconButton } from "./Button";
import { OfflineBanner } from "./OfflineBanner";
import { Text } from "./Text";

export const BackButton = () => {
  const navigation = useNavigation();
  return (
    <IconButton label={t("common.back")} icon={ChevronLeft} size={26} onPress={navigation.goBack} />
  );
};

/** A title over the business's name, so that nobody works in the wrong one. */
export const Header = ({ title, back, end }) => {
  const business = useBusiness();
  return (
    <View className={`min-h-[60px] flex-row items-center gap-1 pr-3 ${back ? "pl-1" : "pl-4"}`}>
      {back && <BackButton />}
      <View className="flex-1 py-1.5">
        <Text variant="title" numberOfLines={2}>
          {title}
        </Text>
        {business && (
          <Text variant="caption" weight="semibold" tone="accentText" numberOfLines={1}>
            {business.businessName}
          </Text>
        )}
      </View>
      {end}
    </View>
  );
};

/**
 * A page clear of the status bar and the keyboard, in a readable column unless it is `full`.
 * `title`, `back` and `end` make its Header.
 */
export const Screen = ({ children, full, ...header }) => {
  const { top, left, right } = useSafeAreaInsets();
  // On the web, tabs that are behind this one stay in the page, and the Tab key would find them.
  const hidden = !useIsFocused() && Platform.OS === "web";
  return (
    // Android draws edge to edge, so there too the window does not shrink for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      style={[{ flex: 1 }, hidden && { visibility: "hidden" }]}
    >
      <View
        className="flex-1 bg-page"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        {useBusiness() && <OfflineBanner />}
        <View className={`w-full flex-1 self-center ${full ? "" : "max-w-column"}`}>
          {Boolean(header.title) && <Header {...header} />}
          {children}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
};

/** The scrolling body of a form or settings page. */
export const ScrollBody = ({ children }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={{ flexGrow: 1 }}
    {...useFieldInSight()}
  >
    <View
      className="grow gap-4 px-4 pt-1"
      style={{ paddingBottom: useSafeAreaInsets().bottom + 24 }}
    >
      {children}
    </View>
  </ScrollView>
);
