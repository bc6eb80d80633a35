import KeyRound from "lucide-react-native/icons/key-round";
import MailCheck from "lucide-react-native/icons/mail-check";
import { useState } from "react";
import { createRequest } from "../../api/http";
import { Button } from "../../components/Button";
import { FieldError } from "../../components/FormField";
import { t } from "../../i18n";
import { EmailField, ServerField } from "./components/AuthFields";
import { AuthPage } from "./components/AuthPage";
import { useAuthForm } from "./hooks/useAuthForm";

/** Its params are the `email` and `serverUrl` that were typed at Sign-in. */
export const ForgotPasswordScreen = ({ navigation, route }) => {
  const [sentTo, setSentTo] = useState(null);
  const { form, submit } = useAuthForm("reset", route.params, async ({ serverUrl, email }) => {
    await createRequest(serverUrl)({ method: "post", url: "/auth/reset", data: { email } });
    setSentTo(email);
  });
  const { control, formState } = form;
  const back = { label: t("auth.reset.back"), onPress: navigation.goBack };

  if (sentTo) {
    return (
      <AuthPage
        icon={MailCheck}
        title={t("auth.reset.sent")}
        subtitle={t("auth.reset.sentHint", { email: sentTo })}
      >
        <Button {...back} />
      </AuthPage>
    );
  }
  return (
    <AuthPage icon={KeyRound} title={t("auth.reset.title")} subtitle={t("auth.reset.hint")}>
      {(!route.params.serverUrl || formState.errors.serverUrl) && <ServerField control={control} />}
      <EmailField control={control} enterKeyHint="send" onSubmitEditing={submit} />
      <FieldError message={formState.errors.root?.message} />
      <Button label={t("auth.reset.send")} busy={formState.isSubmitting} onPress={submit} />
      <Button kind="link" {...back} />
    </AuthPage>
  );
};
