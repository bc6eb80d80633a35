import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { Platform } from "react-native";
import { t } from "../i18n";
import { useTheme } from "../theme";
import { Chip, ChipRow } from "./Chip";

const ANDROID_PARTS = { date: "EEE d MMM yyyy", time: "HH:mm" };

/** Picks a Date as the phone's clock shows it. `mode` is "datetime" or "time". */
export const DateTimeField = ({ label, value, onChange, mode = "datetime" }) => {
  const { scheme, colors } = useTheme();
  const onValueChange = (_, date) => onChange(date);
  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        accessibilityLabel={label}
        mode={mode}
        value={value}
        onValueChange={onValueChange}
        themeVariant={scheme}
        accentColor={colors.accentText}
        style={{ alignSelf: "flex-start" }}
      />
    );
  }
  // Android has one dialog for a date and another for a time.
  return (
    <ChipRow>
      {(mode === "time" ? ["time"] : ["date", "time"]).map((part) => (
        <Chip
          key={part}
          label={format(value, ANDROID_PARTS[part])}
          accessibilityHint={`${label}, ${t(`common.${part}`)}`}
          onPress={() =>
            DateTimePickerAndroid.open({ mode: part, value, is24Hour: true, onValueChange })
          }
        />
      ))}
    </ChipRow>
  );
};
