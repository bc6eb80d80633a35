import Mail from "lucide-react-native/icons/mail";
import Server from "lucide-react-native/icons/server";
import { FormField } from "../../../components/FormField";
import { t } from "../../../i18n";

export const AS_TYPED = { autoCapitalize: "none", autoCorrect: false };

export const ServerField = ({ control }) => (
  <FormField
    control={control}
    name="serverUrl"
    label={t("auth.server")}
    icon={Server}
    inputMode="url"
    {...AS_TYPED}
  />
);

export const EmailField = (props) => (
  <FormField
    name="email"
    label={t("auth.email")}
    icon={Mail}
    inputMode="email"
    autoComplete="email"
    {...AS_TYPED}
    {...props}
  />
);
