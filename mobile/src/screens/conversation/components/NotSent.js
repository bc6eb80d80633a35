import { useMutation } from "@tanstack/react-query";
import { View } from "react-native";
import { useDispatch } from "react-redux";
import { Button } from "../../../components/Button";
import { Text } from "../../../components/Text";
import { showError } from "../../../components/toast";
import { useBusiness } from "../../../hooks/useBusiness";
import { t } from "../../../i18n";
import { sendRemoved, sendRetried } from "../../../store/outbox";
import { useDraft } from "../hooks/useDraft";

const NotSent = ({ reason, children }) => (
  <View className="max-w-full items-end">
    <Text role="alert" variant="caption" tone="danger" className="px-1 text-right">
      {t("conversation.notSent", { reason })}
    </Text>
    <View className="flex-row flex-wrap justify-end">{children}</View>
  </View>
);

/** A reply that the server stored and the channel did not deliver. Events bring its new status. */
export const FailedReply = ({ conversationId, message }) => {
  const { api } = useBusiness();
  const retry = useMutation({
    mutationFn: () => api.post(`/conversations/${conversationId}/messages/${message.id}/retry`),
    onError: (error) => showError(error),
  });
  return (
    <NotSent reason={message.error}>
      <Button
        kind="link"
        label={t("common.retry")}
        busy={retry.isPending}
        onPress={() => retry.mutate()}
      />
    </NotSent>
  );
};

/** A send that the server refused. Its words stay until their author decides. */
export const RefusedSend = ({ send: { clientId, conversationId, direction, body, refusal } }) => {
  const dispatch = useDispatch();
  const [draft, setDraft] = useDraft(conversationId);
  const held = refusal.code === "reply_held";
  const discard = () => dispatch(sendRemoved(clientId));
  const edit = () => {
    setDraft(draft ? `${body}\n${draft}` : body);
    discard();
  };
  return (
    <NotSent reason={refusal.reason}>
      <Button
        kind="link"
        label={t(held ? "conversation.sendAnyway" : "common.retry")}
        onPress={() => dispatch(sendRetried({ clientId, sendAnyway: held }))}
      />
      {direction === "out" && <Button kind="link" label={t("common.edit")} onPress={edit} />}
      <Button kind="link" label={t("common.discard")} onPress={discard} />
    </NotSent>
  );
};
