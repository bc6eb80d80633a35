import Slash from "lucide-react-native/icons/slash";
import { useState } from "react";
import { Button } from "../../components/Button";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { FieldError, FormField } from "../../components/FormField";
import { LeaveGuard } from "../../components/LeaveGuard";
import { QueryState } from "../../components/QueryState";
import { Screen, ScrollBody } from "../../components/Screen";
import { useQuickReplies } from "../../hooks/useResource";
import { t } from "../../i18n";
import { NEW_QUICK_REPLY, useQuickReplyForm } from "./hooks/useQuickReplyForm";

const QuickReplyForm = ({ stored }) => {
  const { form, save, remove, unsaved } = useQuickReplyForm(stored);
  const { control, formState } = form;
  const [confirming, setConfirming] = useState(false);
  return (
    <ScrollBody>
      <FormField
        control={control}
        name="shortcut"
        label={t("settings.quickReplies.shortcut")}
        hint={t("settings.quickReplies.shortcutHint")}
        icon={Slash}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("body")}
      />
      <FormField control={control} name="body" label={t("settings.quickReplies.body")} multiline />
      <FieldError message={formState.errors.root?.message} />
      <Button label={t("common.save")} busy={formState.isSubmitting} onPress={save} />
      {stored && (
        <Button kind="danger" label={t("common.delete")} onPress={() => setConfirming(true)} />
      )}
      <ConfirmSheet
        open={confirming}
        title={t("settings.quickReplies.deleteTitle", { shortcut: stored?.shortcut })}
        message={t("settings.quickReplies.deleteHint")}
        confirmLabel={t("common.delete")}
        onConfirm={remove}
        onClose={() => setConfirming(false)}
      />
      <LeaveGuard unsaved={unsaved} />
    </ScrollBody>
  );
};

export const QuickReplyScreen = ({ route }) => {
  const { quickReplyId } = route.params;
  const quickReplies = useQuickReplies();
  const isNew = quickReplyId === NEW_QUICK_REPLY;
  return (
    <Screen back title={t(`settings.quickReplies.${isNew ? "add" : "edit"}`)}>
      <QueryState query={quickReplies}>
        {(all) => <QuickReplyForm stored={all.find(({ id }) => id === quickReplyId)} />}
      </QueryState>
    </Screen>
  );
};
