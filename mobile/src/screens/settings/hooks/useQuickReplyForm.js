import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { quickReplyBody } from "#core/schemas/quickReplies";
import { describeError } from "../../../api/errors";
import { useResourceChange } from "../../../hooks/useResource";

export const NEW_QUICK_REPLY = "new";

const resolver = zodResolver(quickReplyBody);

/** Without `stored`, also when a teammate deletes it meanwhile, saving adds a quick reply. */
export const useQuickReplyForm = (stored) => {
  const navigation = useNavigation();
  const form = useForm({
    resolver,
    defaultValues: { shortcut: stored?.shortcut ?? "", body: stored?.body ?? "" },
  });
  const change = useResourceChange("quickReplies", (api, call) => call(api));
  const path = `/quick-replies/${stored?.id}`;

  const perform = (call) =>
    change.mutateAsync(call).catch((error) => {
      const field = error.code === "shortcut_taken" ? "shortcut" : "root";
      form.setError(field, { message: describeError(error) });
    });

  // After the render that lifts the leave guard.
  useEffect(() => void (change.isSuccess && navigation.goBack()), [change.isSuccess, navigation]);

  return {
    form,
    unsaved: form.formState.isDirty && !change.isSuccess,
    save: form.handleSubmit((fields) =>
      perform((api) => (stored ? api.put(path, fields) : api.post("/quick-replies", fields))),
    ),
    remove: () => perform((api) => api.delete(path)),
  };
};
