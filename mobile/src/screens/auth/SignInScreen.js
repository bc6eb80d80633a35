import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Inbox from "lucide-react-native/icons/inbox";
import Lock from "lucide-react-native/icons/lock";
import Mail from "lucide-react-native/icons/mail";
import Server from "lucide-react-native/icons/server";
import { useState } from "react";
import { Button, IconButton } from "../../components/Button";
import { FieldError, FormField } from "../../components/FormField";
import { t } from "../../i18n";
import { AuthPage } from "./components/AuthPage";
import { useSignInForm } from "./hooks/useSignInForm";

const AS_TYPED = { autoCapitalize: "none", autoCorrect: false };

export const SignInScreen = () => {
  const { form, submit, serverUrl } = useSignInForm();
  const { control, formState } = form;
  const [passwordShown, showPassword] = useState(false);
  const [serverShown, showServer] = useState(!serverUrl);

  return (
    <AuthPage icon={Inbox} title={t("auth.title")} subtitle={t("auth.subtitle")}>
      {serverShown && (
        <FormField
          control={control}
          name="serverUrl"
          label={t("auth.server")}
          icon={Server}
          inputMode="url"
          {...AS_TYPED}
        />
      )}
      <FormField
        control={control}
        name="email"
        label={t("auth.email")}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
        {...AS_TYPED}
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
