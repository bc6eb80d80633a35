import { useForm } from "react-hook-form";
import { describeError } from "../../../api/errors";
import { t } from "../../../i18n";
import { loadPart } from "../../../later";

// Loaded at the first submit, which keeps zod out of the web app's first download.
const resolverOf =
  (name) =>
  (...submitted) =>
    loadPart("authForms").then(
      ({ RESOLVERS }) => RESOLVERS[name](...submitted),
      () => ({ values: {}, errors: { email: { message: t("common.unreachable") } } }),
    );

/** One of the forms in `../forms`. A refusal of `send(values)` becomes the form's root error. */
export const useAuthForm = (name, defaultValues, send) => {
  const form = useForm({ resolver: resolverOf(name), defaultValues });
  const submit = form.handleSubmit((values) =>
    send(values).catch((error) => form.setError("root", { message: describeError(error) })),
  );
  return { form, submit };
};
