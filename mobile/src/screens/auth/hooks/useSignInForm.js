import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod";
import { signInBody } from "#core/schemas/auth";
import { signIn } from "../../../api/currentAccount";
import { describeError } from "../../../api/errors";
import { t } from "../../../i18n";
import { selectLastEmail, selectServerUrl } from "../../../store/account";
import { useDeviceSelector } from "../../../store/deviceStore";

export const serverAddress = z
  .string()
  .trim()
  .transform((text) => (text.includes("://") ? text : `https://${text}`).replace(/\/+$/, ""))
  .pipe(z.string().regex(/^https?:\/\/[^\s/?#]+$/i, t("auth.serverInvalid")));

const resolver = zodResolver(signInBody.extend({ serverUrl: serverAddress }));

export const useSignInForm = () => {
  const serverUrl = useDeviceSelector(selectServerUrl);
  const email = useDeviceSelector(selectLastEmail);
  const form = useForm({ resolver, defaultValues: { serverUrl, email, password: "" } });
  const submit = form.handleSubmit((values) =>
    signIn(values).catch((error) => form.setError("root", { message: describeError(error) })),
  );
  return { form, submit, serverUrl };
};
