import { randomUUID } from "expo-crypto";
import Lock from "lucide-react-native/icons/lock";
import Send from "lucide-react-native/icons/send-horizontal";
import { TextInput, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch } from "react-redux";
import { textLimitFor } from "#core/limits";
import { allowsFreeText } from "#core/replyWindow";
import { toIso } from "#core/time";
import { serverNow } from "../../../api/serverClock";
import { IconButton } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { useBusiness } from "../../../hooks/useBusiness";
import { useClock } from "../../../hooks/useClock";
import { t } from "../../../i18n";
import { firstName } from "../../../i18n/format";
import { sendQueued } from "../../../store/outbox";
import { useTheme } from "../../../theme";
import { useDraft } from "../hooks/useDraft";
import { QuickReplyPicker } from "./QuickReplyPicker";

const Locked = ({ contact }) => (
  <View className="flex-row items-center gap-2.5 px-1 pb-2.5">
    <Icon as={Lock} size={16} tone="muted" />
    <Text variant="small" tone="muted" className="flex-1">
      {t("conversation.composer.locked", { name: firstName(contact.name) })}
    </Text>
  </View>
);

/** The browser's text area does not grow by itself, so an unseen copy of the text sizes it. */
const GrowingInput = ({ value, ...props }) => {
  const { colors, scheme } = useTheme();
  return (
    <View className="max-h-[140px] flex-1 overflow-hidden rounded-[24px] border border-border bg-surface">
      <Text aria-hidden variant="message" className="px-4 py-3 opacity-0">{`${value}\u200b`}</Text>
      <TextInput
        multiline
        value={value}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        className="absolute inset-0 px-4 py-3 text-[16px] leading-[22px] text-text"
        style={{ textAlignVertical: "top", outlineWidth: 0, outlineStyle: "solid" }}
        {...props}
      />
    </View>
  );
};

export const Composer = ({ conversation, lastSeenMessageId }) => {
  const { id: conversationId, businessId, channel, contact } = conversation;
  const { displayName: authorName } = useBusiness();
  const { bottom } = useSafeAreaInsets();
  const dispatch = useDispatch();
  const [draft, setDraft] = useDraft(conversationId);
  const open = useClock((now) => allowsFreeText(conversation, now));
  const body = draft.trim();
  const label = t("conversation.composer.message");

  const send = () => {
    dispatch(
      sendQueued({
        clientId: randomUUID(),
        businessId,
        conversationId,
        direction: "out",
        body,
        authorName,
        lastSeenMessageId,
        createdAt: toIso(serverNow()),
      }),
    );
    setDraft("");
  };

  return (
    <>
      {open && <QuickReplyPicker draft={draft} onPick={setDraft} />}
      <View
        className="border-t border-divider bg-sheet px-3 pt-3"
        style={{ paddingBottom: bottom + 12 }}
      >
        {!open && <Locked contact={contact} />}
        <View className={`flex-row items-end gap-2 ${open ? "" : "opacity-50"}`}>
          <GrowingInput
            aria-label={label}
            aria-disabled={!open}
            placeholder={label}
            value={draft}
            onChangeText={setDraft}
            readOnly={!open}
            maxLength={textLimitFor(channel)}
          />
          <IconButton
            label={t("conversation.composer.send")}
            icon={Send}
            tone="onAccent"
            className="mb-0.5 bg-accent"
            disabled={!open || !body}
            onPress={send}
          />
        </View>
      </View>
    </>
  );
};
