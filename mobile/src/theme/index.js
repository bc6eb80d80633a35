import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import { createContext, useContext, useLayoutEffect } from "react";
import { useColorScheme, View } from "react-native";
import { PALETTES } from "./palettes";
import { themeSurroundings } from "./surroundings";

const channelsOf = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(" ");

const themeNamed = (scheme) => ({
  scheme,
  colors: PALETTES[scheme],
  variables: vars(
    Object.fromEntries(
      Object.entries(PALETTES[scheme]).map(([token, hex]) => [`--${token}`, channelsOf(hex)]),
    ),
  ),
});

const THEMES = { light: themeNamed("light"), dark: themeNamed("dark") };

const ThemeContext = createContext(THEMES.dark);

export const useTheme = () => useContext(ThemeContext);

/** Token values, for props that take no class name. */
export const useColors = () => useTheme().colors;

/** `choice` is "system", "light" or "dark". */
export const ThemeProvider = ({ choice, children }) => {
  const system = useColorScheme();
  const theme = THEMES[choice] ?? THEMES[system] ?? THEMES.light;
  useLayoutEffect(() => themeSurroundings(choice, theme.colors), [choice, theme]);
  return (
    <ThemeContext.Provider value={theme}>
      <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
      <View style={[theme.variables, { flex: 1, backgroundColor: theme.colors.page }]}>
        {children}
      </View>
    </ThemeContext.Provider>
  );
};
