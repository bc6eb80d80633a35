import LayoutTemplate from "lucide-react-native/icons/layout-template";
import Link from "lucide-react-native/icons/link";
import Lock from "lucide-react-native/icons/lock";
import Reply from "lucide-react-native/icons/reply";
import Send from "lucide-react-native/icons/send-horizontal";
import StickyNote from "lucide-react-native/icons/sticky-note";
import X from "lucide-react-native/icons/x";
import Zap from "lucide-react-native/icons/zap";
import { useRef, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../../components/Button";
import { Chip, ChipRow } from "../../../components/Chip";
import { Icon } from "../../../components/Icon";
import { Sheet } from "../../../components/Sheet";
import { Text } from "../../../components/Text";
import { useKeyboardHeight } from "../../../device/useKeyboardHeight";
import { t } from "../../../i18n";
import { AttachButton, AttachmentTray } from "../attachments";
import { useChat } from "../ChatContext";
import { LinkButtonForm } from "../forms/lazy";
import { useComposer } from "../hooks/useComposer";
import { useSuggestions } from "../hooks/useSuggestions";
import { TemplatePicker } from "../templates/TemplatePicker";
import { ComposerInput } from "./ComposerInput";
import { NoMailbox, WindowClosed } from "./Obstacles";
import { AllQuickReplies, QuickReplyPicker } from "./QuickReplyPicker";

const OBSTACLES = { window: WindowClosed, noMailbox: NoMailbox };

const COUNT_FROM = 200;

const say = (key, values) => t(`conversation.composer.${key}`, values);

const NoteHeading = () => (
  <View className="flex-row items-center gap-1.5 px-1 pb-2">
    <Icon as={Lock} size={13} tone="warning" />
    <Text variant="caption" weight="bold" tone="warning" className="shrink">
      {say("noteHeading")}
    </Text>
  </View>
);

const CharactersLeft = ({ count }) =>
  count <= COUNT_FROM && (
    <Text
      role={count < 0 ? "alert" : undefined}
      variant="caption"
      tone={count < 0 ? "danger" : "muted"}
      className="px-1 pb-1.5 text-right"
    >
      {say(count < 0 ? "tooLong" : "charactersLeft", { count: Math.abs(count) })}
    </Text>
  );

const LinkButtons = ({ composer: { buttons, setButtons } }) =>
  buttons.length > 0 && (
    <ChipRow className="pb-1">
      {buttons.map((button, index) => (
        <Chip
          key={index}
          icon={X}
          label={button.label}
          aria-label={t("conversation.linkButton.remove", button)}
          onPress={() => setButtons(buttons.filter((other) => other !== button))}
        />
      ))}
    </ChipRow>
  );

/** What "+" offers beside files. */
const insertions = ({ isNote, buttonsLeft }, openSheet) => {
  const choice = (name, icon, fields) => ({
    title: say(`insert.${name}`),
    hint: say(`insert.${name}Hint`),
    icon,
    onPress: () => openSheet(name),
    ...fields,
  });
  const full = buttonsLeft <= 0 && { disabled: true, hint: say("insert.noMoreButtons") };
  return [
    choice("quickReply", Zap),
    ...(isNote ? [] : [choice("linkButton", Link, full), choice("template", LayoutTemplate)]),
  ];
};

export const Composer = (props) => {
  const { conversation, reading, direction, enterSends, aboveHomeBar, onWriting } = props;
  const composer = useComposer(conversation, reading, direction);
  const { text, files, isNote } = composer;
  const suggestions = useSuggestions(composer);
  const { setDirection } = useChat();
  const [sheet, setSheet] = useState(null);
  const input = useRef(null);
  const [insets, keyboardShown] = [useSafeAreaInsets(), useKeyboardHeight() > 0];
  const Obstacle = OBSTACLES[composer.obstacle];

  const closeSheet = () => setSheet(null);
  const andCloseSheet = (task) => (value) => {
    closeSheet();
    task(value);
  };
  // In a browser, pressing a button takes the focus, and with it the keyboard.
  const andKeepWriting = (task) => (value) => {
    task(value);
    input.current?.focus();
  };

  const noteButton = (
    <IconButton
      label={say(isNote ? "backToReply" : "writeNote")}
      icon={isNote ? Reply : StickyNote}
      size={20}
      tone={isNote ? "warning" : "muted"}
      className={Obstacle ? "border border-border bg-surface" : "mb-px"}
      onPress={andKeepWriting(() => setDirection(isNote ? "out" : "note"))}
    />
  );

  return (
    <>
      {!Obstacle && (
        <QuickReplyPicker
          suggestions={suggestions}
          keyed={enterSends}
          onPick={andKeepWriting(suggestions.pick)}
        />
      )}
      <View
        className={`border-t px-3 pt-2.5 ${isNote ? "border-warning bg-note" : "border-divider bg-sheet"}`}
        style={{ paddingBottom: 10 + (aboveHomeBar && !keyboardShown ? insets.bottom : 0) }}
      >
        {Obstacle ? (
          <Obstacle
            conversation={conversation}
            draft={text}
            noteButton={noteButton}
            onTemplate={() => setSheet("template")}
          />
        ) : (
          <>
            {isNote && <NoteHeading />}
            <AttachmentTray files={files} />
            <LinkButtons composer={composer} />
            <CharactersLeft count={composer.charactersLeft} />
            <View className="flex-row items-end gap-2">
              <AttachButton
                files={files}
                more={insertions(composer, setSheet)}
                className="mb-0.5"
              />
              <ComposerInput
                ref={input}
                aria-label={say(isNote ? "note" : "message")}
                placeholder={say(isNote ? "note" : "message")}
                value={text}
                onChangeText={composer.setText}
                isNote={isNote}
                autoFocus={isNote}
                keys={enterSends ? { Enter: composer.send, ...suggestions.keys } : {}}
                onWriting={onWriting}
                end={noteButton}
              />
              <IconButton
                label={say(isNote ? "addNote" : "send")}
                icon={isNote ? StickyNote : Send}
                tone="onAccent"
                className={`mb-0.5 ${isNote ? "bg-snoozeFill" : "bg-accent"}`}
                disabled={!composer.canSend}
                onPress={andKeepWriting(composer.send)}
              />
            </View>
          </>
        )}
      </View>
      <Sheet
        open={sheet === "quickReply"}
        title={t("conversation.quickReplies.title")}
        onClose={closeSheet}
      >
        <AllQuickReplies onPick={andCloseSheet(suggestions.pick)} />
      </Sheet>
      <Sheet
        open={sheet === "linkButton"}
        title={t("conversation.linkButton.title")}
        onClose={closeSheet}
      >
        <LinkButtonForm
          onAdd={andCloseSheet((button) => composer.setButtons([...composer.buttons, button]))}
        />
      </Sheet>
      <TemplatePicker
        open={sheet === "template"}
        conversation={conversation}
        onClose={closeSheet}
        onSend={composer.sendTemplate}
      />
    </>
  );
};
