import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useMemo } from "react";
import { Keyboard } from "react-native";
import { t } from "../i18n";
import { useTheme } from "../theme";

const DOCUMENT_TITLE = { formatter: () => t("common.appName") };

/** A navigation container in the app's theme, with a place for sheets above its screens. */
export const Container = ({ children, ...props }) => {
  const { scheme, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: {
        ...DefaultTheme.colors,
        background: colors.page,
        card: colors.page,
        text: colors.text,
      },
    }),
    [scheme, colors],
  );
  useEffect(() => SplashScreen.hide(), []);
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      // Otherwise the keyboard can stay up over the next screen, for a field of the last.
      onStateChange={Keyboard.dismiss}
      {...props}
    >
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </NavigationContainer>
  );
};
