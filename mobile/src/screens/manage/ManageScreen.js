import { ChipChoice } from "../../components/Chip";
import { Screen } from "../../components/Screen";
import { t } from "../../i18n";

/** `sections` maps each inner tab's name to its body. The route names the one that shows. */
export const ManageScreen = ({ sections, route, navigation }) => {
  const names = Object.keys(sections);
  const shown = names.find((name) => name === route.params?.section) ?? names[0];
  const Body = sections[shown];
  return (
    <Screen title={t("manage.title")}>
      <ChipChoice
        tabs
        label={t("manage.title")}
        options={names.map((value) => ({ value, label: t(`manage.sections.${value}`) }))}
        value={shown}
        onChange={(section) => navigation.setParams({ section })}
        className="px-4 pb-1"
      />
      <Body />
    </Screen>
  );
};
