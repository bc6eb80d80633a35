import Moon from "lucide-react-native/icons/moon";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sun from "lucide-react-native/icons/sun";
import { Section } from "../../../components/Card";
import { ChipChoice } from "../../../components/Chip";
import { t } from "../../../i18n";
import { deviceStore, useDeviceSelector } from "../../../store/deviceStore";
import { selectTheme, themeChosen } from "../../../store/preferences";

const THEMES = Object.entries({ system: Smartphone, light: Sun, dark: Moon }).map(
  ([value, icon]) => ({ value, icon, label: t(`settings.themes.${value}`) }),
);

export const ThemeSection = () => (
  <Section title={t("settings.theme")}>
    <ChipChoice
      label={t("settings.theme")}
      options={THEMES}
      value={useDeviceSelector(selectTheme)}
      onChange={(theme) => deviceStore.dispatch(themeChosen(theme))}
    />
  </Section>
);
