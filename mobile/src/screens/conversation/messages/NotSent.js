import { useMutation, useQueryClient } from "@tanstack/react-query";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CirclePause from "lucide-react-native/icons/circle-pause";
import { View } from "react-native";
import { useDispatch } from "react-redux";
import { OUTCOME_UNKNOWN } from "#core/messages";
import { putMessage } from "../../../api/thread/cache";
import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { showError, showToast } from "../../../components/toast";
import { useBusiness } from "../../../hooks/useBusiness";
import { useOnline } from "../../../hooks/useOnline";
import { t } from "../../../i18n";
import { sendRemoved, sendRetried } from "../../../store/outbox";
import { useChat } from "../ChatContext";
import { useComposition } from "../hooks/useComposition";
import { Receipt } from "./Receipt";

const LOOKS = {
  notSent: { icon: CircleAlert, tone: "danger" },
  unconfirmed: { icon: CircleAlert, tone: "warning" },
  held: { icon: CirclePause, tone: "warning" },
};

const Problem = ({ kind, reason, children }) => {
  const { icon, tone } = LOOKS[kind];
  return (
    <View className="max-w-full items-end">
      <View className="max-w-full flex-row gap-1.5 px-1">
        <View className="pt-0.5">
          <Icon as={icon} size={14} tone={tone} />
        </View>
        <Text role="alert" variant="small" tone={tone} className="shrink">
          {t(`conversation.${kind}`, { reason })}
        </Text>
      </View>
      <View className="max-w-full flex-row flex-wrap justify-end">{children}</View>
    </View>
  );
};

/** A reply that the server stored and the channel did not deliver. */
export const FailedReply = ({ message: { id, conversationId, passive, error, errorCode } }) => {
  const { api, businessId } = useBusiness();
  const queryClient = useQueryClient();
  const retry = useMutation({
    mutationFn: () => api.post(`/conversations/${conversationId}/messages/${id}/retry`),
    onSuccess: (message) => putMessage(queryClient, { businessId, conversationId, message }),
    onError: (refusal) => showError(refusal),
  });
  return (
    <Problem kind={errorCode === OUTCOME_UNKNOWN ? "unconfirmed" : "notSent"} reason={error}>
      {/* A campaign never sends to anyone twice. */}
      {!passive && (
        <Button
          kind="link"
          label={t("common.retry")}
          busy={retry.isPending}
          onPress={() => retry.mutate()}
        />
      )}
    </Problem>
  );
};

/** Gives a function that moves a send from the outbox back into the composer. */
const useTakeBack = (send) => {
  const dispatch = useDispatch();
  const { setDirection } = useChat();
  const { restore } = useComposition(send.conversationId, send.direction);
  return () => {
    if (!send.templateId) restore(send);
    setDirection(send.direction);
    dispatch(sendRemoved(send.clientId));
  };
};

const CancelSend = ({ send }) => {
  const takeBack = useTakeBack(send);
  const cancel = () => {
    takeBack();
    // Perhaps only the server's answer was lost.
    if (send.posted) showToast(t("conversation.mayHaveGone"));
  };
  return <Button kind="link" label={t("conversation.cancelSend")} onPress={cancel} />;
};

/** A send in the outbox. It can be called back while it waits for a connection or an upload. */
export const QueuedSend = ({ send }) => {
  const waiting = !useOnline() || send.attachments?.some(({ id }) => !id);
  return (
    <View className="flex-row items-center">
      {waiting && <CancelSend send={send} />}
      <Receipt message={send} />
    </View>
  );
};

/** A send that the server refused. Its words stay until their author decides. */
export const RefusedSend = ({ send }) => {
  const { clientId, templateId, refusal } = send;
  const dispatch = useDispatch();
  const edit = useTakeBack(send);
  const held = refusal.code === "reply_held";
  return (
    <Problem kind={held ? "held" : "notSent"} reason={refusal.reason}>
      <Button
        kind="link"
        label={t(held ? "conversation.sendAnyway" : "common.retry")}
        onPress={() => dispatch(sendRetried({ clientId, sendAnyway: held }))}
      />
      {!templateId && <Button kind="link" label={t("common.edit")} onPress={edit} />}
      <Button
        kind="link"
        label={t("common.discard")}
        onPress={() => dispatch(sendRemoved(clientId))}
      />
    </Problem>
  );
};
