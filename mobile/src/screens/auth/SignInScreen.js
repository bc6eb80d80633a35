import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Inbox from "lucide-react-native/icons/inbox";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { signIn } from "../../api/currentAccount";
import { Button, IconButton } from "../../components/Button";
import { FieldError, FormField } from "../../components/FormField";
import { t } from "../../i18n";
import { selectLastEmail, selectServerUrl } from "../../store/account";
import { useDeviceSelector } from "../../store/deviceStore";
import { AS_TYPED, EmailField, ServerField } from "./components/AuthFields";
import { AuthPage } from "./components/AuthPage";
import { useAuthForm } from "./hooks/useAuthForm";

export const SignInScreen = ({ navigation }) => {
  const serverUrl = useDeviceSelector(selectServerUrl);
  const email = useDeviceSelector(selectLastEmail);
  const { form, submit } = useAuthForm("signIn", { serverUrl, email, password: "" }, signIn);
  const { control, formState } = form;
  const [passwordShown, showPassword] = useState(false);
  const [serverShown, showServer] = useState(!serverUrl);
  const resetPassword = () => {
    const { password, ...typed } = form.getValues();
    navigation.navigate("ForgotPassword", typed);
  };

  return (
    <AuthPage icon={Inbox} title={t("auth.title")} subtitle={t("auth.subtitle")}>
      {serverShown && <ServerField control={control} />}
      <EmailField
        control={control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        control={control}
        name="password"
        label={t("auth.password")}
        icon={Lock}
        secureTextEntry={!passwordShown}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
        end={
          <IconButton
            label={t(passwordShown ? "auth.hidePassword" : "auth.showPassword")}
            icon={passwordShown ? EyeOff : Eye}
            tone="muted"
            size={19}
            onPress={() => showPassword(!passwordShown)}
          />
        }
        {...AS_TYPED}
      />
      <FieldError message={formState.errors.root?.message} />
      <Button label={t("auth.signIn")} busy={formState.isSubmitting} onPress={submit} />
      <Button kind="link" label={t("auth.reset.open")} onPress={resetPassword} />
      {!serverShown && (
        <Button
          kind="link"
          label={t("auth.changeServer", { host: serverUrl.split("://")[1] })}
          onPress={() => showServer(true)}
        />
      )}
    </AuthPage>
  );
};
