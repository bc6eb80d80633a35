import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { t } from "../i18n";
import { IconButton } from "./Button";
import { Input } from "./Input";

export const SearchField = ({ label, value, onChange, end }) => (
  <Input
    label={label}
    placeholder={label}
    icon={Search}
    value={value}
    onChangeText={onChange}
    maxLength={200}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    end={
      <>
        {value !== "" && (
          <IconButton
            label={t("common.clearSearch")}
            icon={X}
            size={18}
            tone="muted"
            onPress={() => onChange("")}
          />
        )}
        {end}
      </>
    }
  />
);
